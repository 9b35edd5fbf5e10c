import type {DocumentLine, PostedDocument} from '../documents/document';
import type {Language} from '../text/languages';

export type SlipLine = Pick<DocumentLine, 'name' | 'amount'> &
  Partial<DocumentLine>;

/** What a slip tells of a posted document or a draft. */
export type SlipContent = Pick<
  PostedDocument,
  'type' | 'date' | 'total' | 'paid' | 'waived' | 'salespersonName'
> &
  Partial<Omit<PostedDocument, 'lines'>> & {lines: SlipLine[]};

/** How a slip words things. Figures are written as on the user's screens. */
export interface Wording {
  language: Language;
  currency: string;
  format: Record<'amount' | 'price' | 'qty', (figure: string) => string>;
}
