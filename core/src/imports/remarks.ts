export const REMARK_CODES = [
  // Why a row is left out.
  'not_a_record',
  'parent',
  'total_or_heading',
  'above_headings',
  'extra_cells',
  'required',
  'invalid',
  'too_long',
  'too_large',
  'negative',
  'too_many_decimals',
  'below_minimum',
  'not_a_number',
  'unclear_number',
  'unclear_discount',
  'not_a_date',
  'unclear_date',
  'future_date',
  'lost_digits',
  'became_date',
  'error_value',
  'repeated',
  'same_record',
  'shared_key',
  'taken',
  'several_matches',
  'lookalike',
  'unit_in_use',
  'service_in_use',
  'has_no_stock',
  'value_without_stock',
  'unknown_rate',
  'several_rates',
  'no_product',
  'unknown_product',
  'unknown_unit',
  'no_holder',
  'unknown_list',
  'unknown_customer',
  'plain_price',
  'repeated_price',
  'forbidden',
  // What is not taken as written in a row that is accepted.
  'rounded',
  'divided',
  'one_kept',
  'prices_differ',
  'unknown_word',
  'joined',
  'summed',
  'left_as_stored',
  'namesake',
  'stays_inactive',
  'has_entries',
  'not_revalued',
  'lot_without_date',
  'dates_not_set',
  'books_closed',
  'no_warehouse',
  'two_levels',
  'too_many_new',
  'unclear_supplier',
  'not_its_unit',
  'list_not_set',
] as const;
export type RemarkCode = (typeof REMARK_CODES)[number];

export interface Finding {
  code: RemarkCode;
  /** The heading, as the file has it. */
  column?: string;
  value?: string;
  /** The row, record or figure that the value is set against. */
  other?: string;
}

export interface Remark extends Finding {
  row: number;
}

/** Thrown where a row cannot be read any further. */
export class LeftOut extends Error {
  readonly finding: Finding;

  constructor(finding: Finding) {
    super(finding.code);
    this.finding = finding;
  }
}

/** What the user may decide about the rows that get a remark: the query field that says so, and its answers. The first stands until another is given. */
export const DECISIONS = {
  repeats: {remark: 'repeated', answers: ['first', 'sum', 'number']},
  prices: {remark: 'prices_differ', answers: ['earliest', 'highest', 'lowest']},
  dateOrder: {remark: 'unclear_date', answers: ['dayFirst', 'monthFirst']},
  lostDigits: {remark: 'lost_digits', answers: ['skip', 'without']},
  lookalikes: {
    remark: 'lookalike',
    answers: ['skip', 'update', 'overwrite', 'add'],
  },
  namesakes: {remark: 'namesake', answers: ['add', 'overwrite']},
  inactive: {remark: 'stays_inactive', answers: ['keep', 'reactivate']},
  totalsAndHeadings: {remark: 'total_or_heading', answers: ['skip', 'add']},
} as const satisfies Record<string, {remark: RemarkCode; answers: string[]}>;
export type Decision = keyof typeof DECISIONS;

/** Why a whole file is refused. */
export const FILE_CAUSES = [
  'empty',
  'encoding',
  'legacy_excel',
  'not_a_spreadsheet',
  'broken_quotes',
  'side_by_side',
  'too_many_bytes',
  'too_large_unpacked',
  'too_many_rows',
  'too_many_columns',
  'too_many_cells',
  'too_many_figures',
  'too_many_sheets',
  'too_long_row',
  'too_long_cell',
  'too_much_to_hold',
  'too_many_places',
] as const;
export type FileCause = (typeof FILE_CAUSES)[number];
