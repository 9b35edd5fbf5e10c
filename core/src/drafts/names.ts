import type {Product} from '../records/schemas';
import {amended, eachAmended} from './amended';
import type {Draft, Named} from './draft';
import {withBatch} from './lineBatches';

export type NamedRecords = Record<
  'partners' | 'warehouses' | 'accounts' | 'categories' | 'staff',
  readonly Named[]
>;

function renamed<Kept extends Named | null>(
  kept: Kept,
  records: readonly Named[],
): Kept {
  const name = records.find(({id}) => id === kept?.id)?.name;
  return name && name !== kept?.name ? {...kept, name} : kept;
}

/** A draft names its records as they are called now. One that is not among them keeps its name. */
export const withRecordNames = (
  draft: Draft,
  {partners, warehouses, accounts, categories, staff}: NamedRecords,
): Draft =>
  amended(draft, {
    partner: renamed(draft.partner, partners),
    warehouse: renamed(draft.warehouse, warehouses),
    toWarehouse: renamed(draft.toWarehouse, warehouses),
    account: renamed(draft.account, accounts),
    toAccount: renamed(draft.toAccount, accounts),
    salesperson: renamed(draft.salesperson, staff),
    otherPayments:
      draft.otherPayments &&
      eachAmended(draft.otherPayments, part => renamed(part, accounts)),
    moneyLines: eachAmended(draft.moneyLines, line =>
      amended(line, {
        category: renamed(line.category, categories),
        account: renamed(line.account, accounts),
      }),
    ),
  });

export const withProductNames = (
  draft: Draft,
  products: ReadonlyMap<string, Product>,
): Draft =>
  amended(draft, {
    lines: eachAmended(draft.lines, line => {
      const product = products.get(line.productId);
      if (!product) return line;
      const {code, name, spec, service} = product;
      const dated = product.dated || undefined;
      // Its batch would be hidden. A draft that was posted once must send the same again.
      const losesBatch = line.dated && !dated && draft.sendState === 'unsent';
      const kept = losesBatch ? withBatch(line) : line;
      return amended(kept, {code, name, spec, service, dated});
    }),
  });
