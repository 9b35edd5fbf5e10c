const RECORD_SUBJECTS = [
  'product',
  'partner',
  'card',
  'warehouse',
  'account',
  'category',
] as const;

export const SUBJECTS = [
  'document',
  ...RECORD_SUBJECTS,
  'import',
  'staff',
  'company',
  'entry_config',
] as const;
export type Subject = (typeof SUBJECTS)[number];

export const ACTIONS = [
  'posted',
  'voided',
  'created',
  'changed',
  'imported',
  'undone',
  'invited',
  'signed_out',
] as const;
export type Action = (typeof ACTIONS)[number];

/** The parts that Activity can be narrowed to. */
export const TOPICS = ['documents', 'records', 'settings'] as const;
export type Topic = (typeof TOPICS)[number];

export const subjectsOf: Record<Topic, readonly Subject[]> = {
  documents: ['document'],
  records: [...RECORD_SUBJECTS, 'import'],
  settings: ['staff', 'company', 'entry_config'],
};
