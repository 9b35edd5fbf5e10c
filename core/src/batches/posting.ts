import type {StockEntry} from '../books/entries';
import type {RecordLookup} from '../books/references';
import {placeOf, type Shortage, type StockHistory} from '../books/replay';
import {
  aboutProducts,
  describeFrom,
  refuseShortage,
  type DescribeProduct,
} from '../books/stockChecks';
import {compareTurns, type Turn} from '../books/turns';
import type {FieldProblems} from '../checks/problems';
import {Refusal} from '../checks/refusal';
import {groupBy} from '../collections/groups';
import type {UnnumberedDocument} from '../documents/document';
import type {DocumentInput} from '../documents/input';
import type {DocumentLine} from '../documents/lines';
import {documentTypes} from '../documents/types';
import {dec, ZERO} from '../numbers/decimal';
import {negated, summedByBatch} from './batch';
import type {BatchEntry, BatchFacts} from './entries';
import {BatchLedger} from './ledger';
import {moveBatches} from './move/run';
import type {Expiry, Occasion} from './move/state';

/** A purchase that waited, or corrects another, may be from before its product was dated. */
export function missingDates(
  {type, lines, waitedSeconds, replacesId}: DocumentInput,
  {productIds}: BatchFacts,
) {
  const problems: FieldProblems = {};
  if (documentTypes[type].stock !== 'buy' || waitedSeconds || replacesId)
    return problems;
  lines.forEach(({productId, expiresOn}, index) => {
    if (productIds.has(productId ?? '') && !expiresOn)
      problems[`lines.${index}.expiresOn`] = 'required';
  });
  return problems;
}

/** The documents of a history that happened after this turn. */
const documentsAfter = (turn: Turn, {entries}: StockHistory) => [
  ...new Set(
    entries.flatMap(entry =>
      compareTurns(entry, turn) > 0 ? (entry.documentId ?? []) : [],
    ),
  ),
];

/** What one change's stock entries do to the batches of its dated products. */
export function planBatches(
  facts: BatchFacts,
  {holdings}: StockHistory,
  stockEntries: readonly StockEntry[],
  occasion: Occasion = {},
) {
  const isDated = ({productId}: {productId: string}) =>
    facts.productIds.has(productId);
  const ledger = new BatchLedger(facts, holdings.filter(isDated));
  const {shortages, expiries} = moveBatches(
    ledger,
    stockEntries.filter(isDated),
    occasion,
  );
  return {change: ledger.change(), shortages, expiries};
}

/** Where a batch is short, that says more than that its product is. */
export function withBatchShortages(
  ofStock: readonly Shortage[],
  ofBatches: readonly Shortage[] = [],
) {
  const named = new Set(ofBatches.map(placeOf));
  return [...ofBatches, ...ofStock.filter(one => !named.has(placeOf(one)))];
}

function refuseExpired(expiries: readonly Expiry[], describe: DescribeProduct) {
  if (expiries.length === 0) return;
  const {list, details} = aboutProducts(
    expiries.map(expiry => ({...expiry, ...describe(expiry.productId)})),
    ({available}) => `${dec(available).toFixed()} in date`,
  );
  throw new Refusal('expired_stock', `Stock has expired: ${list}`, details);
}

const NOT_ON_LINES: BatchEntry['kind'][] = ['cover', 'move_in', 'damaged_out'];

/** Gives each line the batches that it moved. A count's are its differences, with their signs. */
export function withBatches(
  lines: readonly DocumentLine[],
  entries: readonly BatchEntry[],
): DocumentLine[] {
  const byLine = groupBy(
    entries.filter(({kind}) => !NOT_ON_LINES.includes(kind)),
    entry => entry.lineNo,
  );
  return lines.map((line, lineNo) => {
    const own = byLine.get(lineNo);
    if (!own) return line;
    const batches = summedByBatch(own).map(one =>
      line.countedQty === null && ZERO.gt(one.qty) ? negated(one) : one,
    );
    return {...line, batches};
  });
}

/**
 * Moves a post's batches, and notes them on its lines. One that waited has
 * happened already, so it takes what there is, even if that has expired.
 */
export function postBatches(
  document: UnnumberedDocument,
  goods: {stockEntries: readonly StockEntry[]; shortages: readonly Shortage[]},
  facts: BatchFacts,
  {
    stock,
    turn,
    records,
  }: {stock: StockHistory; turn: Turn; records: RecordLookup},
  hasWaited: boolean,
) {
  const {type, lines, replacesId} = document;
  const {change, shortages, expiries} = planBatches(
    facts,
    stock,
    goods.stockEntries,
    {
      lines,
      replacesId,
      laterIds: type === 'count' ? documentsAfter(turn, stock) : [],
    },
  );
  // A correction has the turn of the document that it replaces, and either of them may have waited.
  if (!hasWaited && !turn.waitedSince) {
    const describe = describeFrom(records.products);
    refuseShortage(withBatchShortages(goods.shortages, shortages), describe);
    refuseExpired(expiries, describe);
  }
  document.lines = withBatches(
    lines,
    change.entries.filter(({documentId}) => documentId === document.id),
  );
  return change;
}
