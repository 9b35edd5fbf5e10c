import type {Language} from '../text/languages';

export const PAPER_SIZES = ['a4', 'letter'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

export const PAPER_MM = {
  a4: {width: 210, height: 297},
  letter: {width: 215.9, height: 279.4},
};

export const PDF_TYPE = 'application/pdf';

export const LOGO_LIMITS = {megabytes: 5, megapixels: 16};

export const STATEMENTS = [
  'customer-statement',
  'supplier-statement',
  'account-statement',
] as const;
export type StatementName = (typeof STATEMENTS)[number];

/** A company or partner, with the lines of its address and tax number. */
export interface Party {
  name: string;
  details: string[];
}

export interface Labelled {
  label: string;
  value: string;
  strong?: boolean;
}

/** Text, several lines of it, or text with a lesser line under it. */
export type TableCell = string | string[] | {text: string; under: string};

export interface PrintedTable {
  /** The one `main` column takes the room that the others leave. */
  columns: {heading: string; kind: 'main' | 'text' | 'figure'}[];
  rows: TableCell[][];
  /** Takes the rows in turn. Each part's heading stands over the `main` column. */
  parts?: {heading: string; rows: number}[];
}

/** What a document or statement says on a full page, already worded. The server lays it out as a PDF. */
export interface Printout {
  language: Language;
  title: string;
  /** A document's number, or a statement's dates. */
  subtitle: string;
  /** Written across every page. */
  stamp?: string;
  company: Party;
  partner?: Party & {label: string};
  facts: Labelled[];
  /** Above the lines: a statement's unpaid bills. */
  lead?: PrintedTable;
  /** A sentence over the lines. */
  preface?: string;
  lines: PrintedTable;
  /** Under the lines: the bills that a receipt settles. */
  sequel?: PrintedTable;
  /** Beside the totals: tax by rate, or debts by age. */
  breakdown?: PrintedTable;
  /** A sentence under the breakdown. */
  remark?: string;
  /** The strong one is the figure that the reader looks for. */
  totals: Labelled[];
  notes: Labelled[];
  /** What is to be filled in by hand, each over a rule. */
  blanks: string[];
  footer: string;
}

export type Titled = Pick<Printout, 'title' | 'subtitle'>;

export const nameOf = ({title, subtitle}: Titled) => `${title} ${subtitle}`;

export const fileNameOf = (printout: Titled) =>
  `${nameOf(printout).replace(/\//g, '-')}.pdf`;

/** The items that are there, so that a list can hold `condition && item`. */
export const present = <Item>(
  ...items: (Item | false | '' | null | undefined)[]
) => items.filter((item): item is Item => Boolean(item));

export const labelled = (label: string, value?: string | false | null) =>
  value ? {label, value} : undefined;
