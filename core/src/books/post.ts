import type {BatchFacts} from '../batches/entries';
import {missingDates, postBatches} from '../batches/posting';
import {refuseProblems} from '../checks/refusal';
import type {UnnumberedDocument} from '../documents/document';
import type {DocumentInput} from '../documents/input';
import {priceDocument} from '../documents/pricing';
import {shapeProblems} from '../documents/shape';
import {
  atOrderPrices,
  checkDelivery,
  refuseOtherOrder,
  type DeliveryMarks,
} from '../orders/delivery';
import type {OrderRecord} from '../orders/order';
import type {EntryConfig} from '../records/entryConfig';
import {refuseExcess} from '../returns/excess';
import {linkedLines} from '../returns/linkedLines';
import {tallyOf} from '../returns/returnable';
import {refuseUnbought, type Bought} from '../returns/unlinked';
import type {BookChange, WhoAndWhen} from './change';
import {composeDocument, composeLines, ratesOf} from './compose';
import {checkedBalance, waivedWithinDebt, waiveProblems} from './debtChecks';
import {withFormerPacks, type FormerPack} from './formerPacks';
import {moneyChange} from './money';
import {movementsOf, withStockFigures} from './movements';
import {checkedCards, roundingProblems, withCashAccount} from './payments';
import {billEntriesOf, namedBills, type NamingFacts} from './naming';
import {dateProblems, requireOpenPeriod, todayOf} from './periods';
import {referenceProblems, type RecordLookup} from './references';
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
import {repeatedReference, type SameReference} from './supplierInvoices';
import {
  replacedProblems,
  withReplacedDefaults,
  type Replaced,
  type Turn,
} from './turns';

/** All that posting needs to know, read under the locks that keep it true. */
export interface PostingFacts extends WhoAndWhen, NamingFacts {
  turn: Turn;
  config: Pick<EntryConfig, 'allowNegative' | 'requiredFields'>;
  records: RecordLookup;
  source?: ReturnSource;
  replaced?: Replaced;
  /** The order that it delivers. */
  order?: OrderRecord;
  /** Those of `productsInFormerPacks`. */
  formerPacks?: readonly FormerPack[];
  /** Of `refusedAsInactive`, those that were still active when a post that waited was made. */
  activeThen?: ReadonlySet<string>;
  /** Where `isLimitedToPurchases`: what its customer has bought of its products. */
  bought?: readonly Bought[];
  /** Where `sharesWaiveLimit`: what its partner's other receipts of that day waived. */
  waivedThatDay?: string;
  /** Where `mayHaveFormerStep`: the cash rounding steps that the company has had. */
  formerSteps?: readonly (string | null)[];
  /** Where `checksReference`: the partner's earlier invoice of the same reference. */
  sameReference?: SameReference;
  /** The document's products, with their entries that come after it. */
  stock: StockHistory;
  /** Only if any of them is dated. */
  batches?: BatchFacts;
}

/** The request with all that it leaves out filled in, and its figures. */
function priceRequest(request: DocumentInput, facts: PostingFacts) {
  const {source, replaced, order} = facts;
  const records = withUnitsAsSold(
    withFormerPacks(
      withFormerPacks(facts.records, facts.formerPacks),
      order?.lines,
    ),
    source,
  );
  const stated = withSourceDefaults(
    withReplacedDefaults(withCashAccount(request, records), replaced),
    source,
  );
  if (stated.orderId) refuseOtherOrder(stated, order);
  const input = order ? atOrderPrices(stated, order, records) : stated;

  const composed = composeLines(input, records);
  const tally = source && tallyOf(source);
  const linked = tally && linkedLines(composed, input.lines, tally);
  const lines = linked?.lines ?? composed;
  const taxes = ratesOf(lines, input, records);
  const partner = records.partners.get(input.partnerId ?? '');
  const waived = waivedWithinDebt(input, lines, partner);
  const pricing = priceDocument({...input, lines, taxes, waived}, tally);
  const describe = describeFrom(records.products);
  return {input, records, partner, lines, linked, pricing, describe};
}

type PricedRequest = ReturnType<typeof priceRequest>;

/** Refuses what is wrong whatever the stock and the balances are. */
function checkRequest(
  {input, records, linked, pricing, describe}: PricedRequest,
  facts: PostingFacts,
) {
  const {company, config, source, replaced, formerSteps, batches} = facts;
  const {date} = facts.turn;
  const wronglyNamed = {
    ...sourceProblems(input, date, source),
    ...replacedProblems(input, replaced),
    ...referenceProblems(input, records, id =>
      Boolean(facts.activeThen?.has(id)),
    ),
  };
  // Ahead of the other problems, since too much returned also upsets what is paid.
  if (source && linked && Object.keys(wronglyNamed).length === 0)
    refuseExcess(
      `More than ${source.document.number} has left to return`,
      linked.passed,
      describe,
    );
  const ownWaived = pricing.roundedOff.minus(pricing.waivedShare);
  refuseProblems({
    ...dateProblems(facts, date, todayOf(facts)),
    ...waiveProblems(ownWaived, facts.waivedThatDay, facts),
    ...roundingProblems(input, pricing, records, company, formerSteps),
    ...(batches && missingDates(input, batches)),
    ...wronglyNamed,
    ...shapeProblems(input, config.requiredFields, pricing),
  });
  requireOpenPeriod(facts, date);
}

/** What it does to stock and batches. The document's lines gain their costs and batches. */
function moveGoods(
  document: UnnumberedDocument,
  {input, records, pricing, describe}: PricedRequest,
  facts: PostingFacts,
) {
  const {config, source, stock, turn} = facts;
  const goods = replay(stock, {
    added: movementsOf(
      document,
      pricing,
      turn,
      records.products,
      source?.entries,
    ),
  });
  const {stockEntries, holdings} = goods;
  document.lines = withStockFigures(
    document.lines,
    stockEntries.filter(entry => entry.seq === turn.seq),
  );
  refuseChangedBook(input.lines, document.lines, describe);
  const shortages = config.allowNegative ? [] : goods.shortages;
  const batches =
    facts.batches &&
    postBatches(
      document,
      {stockEntries, shortages},
      facts.batches,
      facts,
      Boolean(input.waitedSeconds),
    );
  refuseShortage(shortages, describe);
  refuseOverflow(holdings, input.lines);
  return Object.assign(goods, {batches});
}

/** What it does to accounts, cards, debts and bills. The document gains the balances that it leaves. */
function moveMoney(
  document: UnnumberedDocument,
  {input, records, partner, pricing}: PricedRequest,
  facts: PostingFacts,
) {
  const money = moneyChange(document, pricing, 1);
  document.cards = checkedCards(money.cardEntries, records);
  const [debt] = money.partnerEntries;
  if (input.settles?.length) document.settles = namedBills(input, debt, facts);
  if (debt && partner) {
    Object.assign(document, checkedBalance(input, debt, partner, facts));
    money.billEntries = billEntriesOf(document, debt, facts);
  }
  return money;
}

/** Checks a post against the books, and turns it into a document and its entries. It stores nothing. */
export function planPost(
  request: DocumentInput,
  facts: PostingFacts,
): {
  document: UnnumberedDocument;
  change: BookChange;
  delivery?: DeliveryMarks;
} {
  const {order, sameReference, bought, turn} = facts;
  const priced = priceRequest(request, facts);
  const {input, lines, pricing, describe} = priced;

  checkRequest(priced, facts);
  const delivery = order && checkDelivery(input, lines, order, facts);
  if (sameReference) throw repeatedReference(sameReference);
  const document = composeDocument(input, turn, lines, pricing, facts);
  if (bought) refuseUnbought(document, bought, describe);

  const goods = moveGoods(document, priced, facts);
  const money = moveMoney(document, priced, facts);
  return {document, change: Object.assign(goods, money), delivery};
}
