/** Why goods are written off. */
export const WRITE_OFF_REASONS = [
  'damaged',
  'expired',
  'lost',
  'own_use',
] as const;
export type WriteOffReason = (typeof WRITE_OFF_REASONS)[number];

/** The figure that each reason has in the report of write-offs. */
export const REASON_FIGURES = {
  damaged: 'damaged',
  expired: 'expired',
  lost: 'lost',
  own_use: 'ownUse',
} as const satisfies Record<WriteOffReason, string>;
