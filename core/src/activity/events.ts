const RECORD_SUBJECTS = [
  'product',
  'product_group',
  'price_list',
  'partner',
  'card',
  'warehouse',
  'account',
  'category',
] as const;

export const SUBJECTS = [
  'document',
  'slip',
  'order',
  ...RECORD_SUBJECTS,
  'import',
  'bulk_change',
  'staff',
  'company',
  'entry_config',
  'tax_rate',
  'journal_account',
] as const;
export type ActivitySubject = (typeof SUBJECTS)[number];

export const ACTIONS = [
  'posted',
  'voided',
  'created',
  'changed',
  'imported',
  'undone',
  'invited',
  'signed_out',
  'moved',
  'applied',
  'kept_prices',
  'slip_changed',
  'slip_deleted',
  'closed',
] as const;
export type ActivityAction = (typeof ACTIONS)[number];

/** The parts that Activity can be narrowed to. */
export const TOPICS = ['documents', 'records', 'settings'] as const;
export type ActivityTopic = (typeof TOPICS)[number];

export const subjectsOf: Record<ActivityTopic, readonly ActivitySubject[]> = {
  documents: ['document', 'slip', 'order'],
  records: [...RECORD_SUBJECTS, 'import', 'bulk_change'],
  settings: ['staff', 'company', 'entry_config', 'tax_rate', 'journal_account'],
};
