import type {CashCount, Counted} from '../cash/cashCount';
import type {PostedDocument} from '../documents/document';
import type {DocumentLine} from '../documents/lines';
import type {DecimalSource} from '../numbers/decimal';
import type {Language} from '../text/languages';

/** A line of any kind, of which a draft gives only the fields that it has. */
export type SlipLine = Pick<DocumentLine, 'name' | 'amount'> &
  Partial<Pick<DocumentLine, keyof DocumentLine>>;

/** What a slip tells of a posted document or a draft. */
export type SlipContent = Pick<
  PostedDocument,
  'type' | 'date' | 'total' | 'paid' | 'waived' | 'salespersonName'
> &
  Partial<Omit<PostedDocument, 'lines' | 'cashCount'>> & {
    lines: SlipLine[];
    cashCount?: CashCount | Counted;
  };

/** How a slip words things. Figures are written as on the user's screens. */
export interface Wording {
  language: Language;
  currency: string;
  taxName: string;
  format: Record<'amount' | 'price' | 'qty', (figure: string) => string> & {
    percent(share: DecimalSource, places: number): string;
  };
}

export interface TotalRow {
  label: string;
  amount: string;
}
