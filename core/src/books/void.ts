import {planBatches, withBatchShortages} from '../batches/posting';
import {Refusal} from '../checks/refusal';
import type {PostedDocument} from '../documents/document';
import {priceDocument} from '../documents/pricing';
import {dec} from '../numbers/decimal';
import {countEntry} from './cashCounts';
import type {BookChange} from './change';
import type {BillEntry} from './entries';
import {moneyChange} from './money';
import {reversed} from './naming';
import {checkedCards} from './payments';
import {requireOpenPeriod} from './periods';
import type {PostingFacts} from './post';
import {replay} from './replay';
import type {ReturnSource} from './returns';
import {describeFrom, refuseShortage} from './stockChecks';

/** For a void, `stock` has the document's own entries and all later ones. */
export type VoidFacts = Omit<PostingFacts, 'turn' | 'source' | 'replaced'> &
  Pick<ReturnSource, 'returns'> & {
    /** What it has against bills. */
    billEntries?: readonly BillEntry[];
  };

/** The entries that leave the books as if the document had never been posted. */
export function planVoid(
  document: PostedDocument,
  reason: string | null,
  facts: VoidFacts,
): {document: PostedDocument; change: BookChange} {
  const {config, records, returns, stock, staff, now} = facts;
  requireOpenPeriod(facts, document.date);
  if (returns.length > 0) {
    const numbers = returns.map(({number}) => number);
    throw new Refusal(
      'has_returns',
      `Void its returns first: ${numbers.join(', ')}`,
      {numbers},
    );
  }

  const goods = replay(stock, {voidedId: document.id});
  const batches =
    facts.batches && planBatches(facts.batches, stock, goods.stockEntries);
  refuseShortage(
    withBatchShortages(
      config.allowNegative ? [] : goods.shortages,
      batches?.shortages,
    ),
    describeFrom(records.products),
  );
  const money = moneyChange(document, priceDocument(document), -1);
  checkedCards(money.cardEntries, records);
  if (document.cashCount) {
    const undone = dec(document.cashCount.difference).neg();
    money.accountEntries.push(countEntry(document, undone, -1));
  }

  return {
    document: {
      ...document,
      status: 'voided',
      voidedAt: now.toISOString(),
      voidedByName: staff.name,
      voidReason: reason,
    },
    change: {
      ...goods,
      ...money,
      batches: batches?.change,
      billEntries: facts.billEntries?.map(reversed),
    },
  };
}
