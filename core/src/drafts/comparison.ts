import type {PostedDocument} from '../documents/document';
import {enteredQty, isProductLine} from '../documents/lines';
import {documentTypes} from '../documents/types';
import {dec, ZERO, type Decimal, type DecimalSource} from '../numbers/decimal';
import type {Draft} from './draft';
import {amountOn} from './figures';
import {linesToPost} from './partialDelivery';
import {isPriced} from './prices';

export interface ComparedSide {
  qty: Decimal;
  amount: Decimal;
}

export interface ComparedLine {
  key: string;
  name: string | null;
  unit: string | null;
  draft?: ComparedSide;
  posted?: ComparedSide;
}

/** A draft's lines beside a document's, summed by product and unit, or by category. */
export function compareLines(draft: Draft, document: PostedDocument) {
  const rows = new Map<string, ComparedLine>();

  function add(
    side: 'draft' | 'posted',
    subject: {id?: string | null; name: string | null; unit: string | null},
    qty: DecimalSource,
    amount: DecimalSource,
  ) {
    const key = `${subject.id ?? ''} ${subject.unit ?? ''}`;
    const name = subject.id ? subject.name : null;
    const row = rows.get(key) ?? {key, name, unit: subject.unit};
    row[side] = {
      qty: dec(qty).plus(row[side]?.qty ?? ZERO),
      amount: dec(amount).plus(row[side]?.amount ?? ZERO),
    };
    rows.set(key, row);
  }

  for (const line of linesToPost(draft))
    add(
      'draft',
      {...line, id: line.productId},
      line.qty,
      amountOn(draft, line),
    );
  for (const {category, amount} of draft.moneyLines)
    add('draft', {name: null, ...category, unit: null}, ZERO, amount);

  const {type} = document;
  const valuedByBooks = documentTypes[type].stock && !isPriced(type);
  for (const line of document.lines) {
    add(
      'posted',
      {...line, id: line.productId ?? line.categoryId},
      isProductLine(line) ? enteredQty(line) : ZERO,
      valuedByBooks ? ZERO : line.amount,
    );
  }
  return [...rows.values()];
}
