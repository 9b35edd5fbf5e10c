/** Why goods are written off. */
export const WRITE_OFF_REASONS = [
  'damaged',
  'expired',
  'lost',
  'own_use',
] as const;
export type WriteOffReason = (typeof WRITE_OFF_REASONS)[number];
