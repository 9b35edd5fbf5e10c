import {refuseProblems} from '../checks/refusal';
import type {UnnumberedDocument} from '../documents/document';
import type {DocumentInput} from '../documents/input';
import {shapeProblems} from '../documents/shape';
import {dec, ZERO} from '../numbers/decimal';
import type {EntryConfig} from '../records/entryConfig';
import {linkedBill} from '../returns/linkedBill';
import {refuseUnbought, type Bought} from '../returns/unlinked';
import type {BookChange, WhoAndWhen} from './change';
import {composeBill, composeDocument} from './compose';
import {checkedBalance, waiveProblems} from './debtChecks';
import {withFormerPacks, type FormerPack} from './formerPacks';
import {moneyChange} from './money';
import {movementsOf, withStockFigures} from './movements';
import {dateProblems, requireOpenPeriod, todayOf} from './periods';
import {referenceProblems, type Records} from './references';
import {replay, type StockHistory} from './replay';
import {
  sourceProblems,
  withSourceDefaults,
  withUnitsAsSold,
  type ReturnSource,
} from './returns';
import {
  describeFrom,
  refuseChangedBook,
  refuseOverflow,
  refuseShortage,
} from './stockChecks';
import {
  replacedProblems,
  withReplacedDefaults,
  type Replaced,
  type Turn,
} from './turns';

/** All that posting needs to know, read under the locks that keep it true. */
export interface PostingFacts extends WhoAndWhen {
  turn: Turn;
  config: Pick<EntryConfig, 'allowNegative' | 'requiredFields'>;
  records: Records;
  source?: ReturnSource;
  replaced?: Replaced;
  /** Those of `productsInFormerPacks`. */
  formerPacks?: readonly FormerPack[];
  /** Where `isHeldToPurchases`: what its customer has bought of its products. */
  bought?: readonly Bought[];
  /** Where `sharesWaiveLimit`: what its partner's other receipts of that day waived. */
  waivedThatDay?: string;
  /** The document's products, with their entries that come after it. */
  stock: StockHistory;
}

/** Checks a post against the books, and turns it into a document and its entries. It stores nothing. */
export function planPost(
  request: DocumentInput,
  facts: PostingFacts,
): {document: UnnumberedDocument; change: BookChange} {
  const {config, source, replaced, stock, turn} = facts;
  const records = withUnitsAsSold(
    withFormerPacks(facts.records, facts.formerPacks),
    source,
  );
  const input = withSourceDefaults(
    withReplacedDefaults(request, replaced),
    source,
  );
  const today = todayOf(facts);
  const {date} = turn;
  const describe = describeFrom(records.products);
  const stated = composeBill(input, records);
  const linked = source && linkedBill(stated, source, describe);
  const bill = linked ?? stated;

  const wronglyNamed = {
    ...sourceProblems(input, date, source),
    ...replacedProblems(input, replaced),
    ...referenceProblems(input, records),
  };
  // Ahead of the other problems, since too much returned also upsets what is paid.
  if (linked?.excess && Object.keys(wronglyNamed).length === 0)
    throw linked.excess;
  refuseProblems({
    ...dateProblems(facts, date, today),
    ...waiveProblems(
      dec(bill.waived).minus(linked?.waivedShare ?? ZERO),
      facts.waivedThatDay,
      facts,
    ),
    ...wronglyNamed,
    ...shapeProblems(input, config.requiredFields, bill),
  });
  requireOpenPeriod(facts, date);
  if (facts.bought) refuseUnbought(bill.lines, facts.bought, describe);

  const document = composeDocument(input, turn, bill, facts);
  const goods = replay(stock, {
    added: movementsOf(document, turn, records.products, source?.entries),
  });
  document.lines = withStockFigures(
    document.lines,
    goods.stockEntries.filter(entry => entry.seq === turn.seq),
  );
  refuseChangedBook(input.lines, document.lines, describe);
  if (!config.allowNegative) refuseShortage(goods.shortages, describe);
  refuseOverflow(goods.holdings, input.lines);

  const money = moneyChange(document, 1);
  const [debt] = money.partnerEntries;
  const partner = records.partners.get(document.partnerId ?? '');
  if (debt && partner)
    Object.assign(document, checkedBalance(input, debt, partner, facts));

  return {document, change: Object.assign(goods, money)};
}
