import {batchKey} from '../batches/batch';
import {groupBy} from '../collections/groups';
import type {ApiError} from '../checks/refusal';
import {sameRate} from '../documents/rates';
import type {Draft, GoodsLine, Inspection} from '../drafts/draft';
import {
  inspectedUnits,
  NEW_INSPECTION,
  orderedUnits,
  unitsToGo,
} from '../drafts/inspection';
import {lacksDate, withBatch} from '../drafts/lineBatches';
import {unitsByProduct} from '../drafts/lines';
import {cutLines} from '../drafts/partialDelivery';
import {idsBeside} from '../drafts/splitLines';
import {countScan, type Count, type ScannedItem} from '../inspection/counting';
import {dec, isZero, sum, ZERO, type Decimal} from '../numbers/decimal';

/** What is known of the batch that came. With no date, it goes with whatever its line has. */
export type ArrivedBatch = Pick<GoodsLine, 'expiresOn' | 'lot'>;

/** A line, and how much of it has come. */
type Tallied = [line: GoodsLine, units: Decimal];

const talliesOf = ({lines, inspection}: Draft) =>
  lines.map((line): Tallied => [line, inspectedUnits(inspection, line)]);

/** Lines that were cut from one another get ids of their own. */
function withTallies(draft: Draft, tallies: readonly Tallied[]): Draft {
  const idBeside = idsBeside([]);
  const inspected: Inspection['inspected'] = {};
  const lines = tallies.map(([line, units]) => {
    const id = idBeside(line.id);
    if (!isZero(units) && !line.service) inspected[id] = units.toString();
    return id === line.id ? line : {...line, id};
  });
  const {mode} = draft.inspection ?? NEW_INSPECTION;
  return {...draft, lines, inspection: {mode, state: 'in_progress', inspected}};
}

const whole = (line: GoodsLine): Tallied => [line, orderedUnits(line)];

export const withCountedLine = (draft: Draft, line: GoodsLine) =>
  withTallies(draft, [...talliesOf(draft), whole(line)]);

/** What has come of each of those lines keeps its batch, and the rest gets a line with none. */
export const closeBatches = (
  draft: Draft,
  closes: (line: GoodsLine) => boolean,
) =>
  withTallies(
    draft,
    talliesOf(draft).flatMap(([line, units]): Tallied[] => {
      const toGo = unitsToGo(draft.inspection, line);
      if (!closes(line) || isZero(units) || isZero(toGo))
        return [[line, units]];
      return [
        ...cutLines([line], () => units).map(whole),
        ...cutLines([withBatch(line)], () => toGo).map((rest): Tallied => [
          rest,
          ZERO,
        ]),
      ];
    }),
  );

/** Joins a product's lines of one unit, price and batch, so that scanning two batches by turns makes two lines. */
function joined(draft: Draft, productId: string) {
  const tallies = talliesOf(draft);
  const own = tallies.filter(([line]) => line.productId === productId);
  const firstLike = (tally: Tallied) => {
    const [line] = tally;
    if (line.productId !== productId) return tally;
    return own.find(
      ([other]) =>
        other.unit === line.unit &&
        other.taxRate?.id === line.taxRate?.id &&
        batchKey(other) === batchKey(line) &&
        sameRate(other, line),
    );
  };
  return withTallies(
    draft,
    [...groupBy(tallies, firstLike).values()].map((like): Tallied => {
      const [[line]] = like;
      if (like.length === 1) return like[0];
      const qty = sum(like, ([other]) => other.qty).toString();
      return [{...line, qty}, sum(like, ([, units]) => units)];
    }),
  );
}

/** The line on which that product's goods of that batch are counted. */
function countedOn(draft: Draft, from: GoodsLine): Count {
  const line = draft.lines.find(
    other =>
      other.productId === from.productId &&
      other.unit === from.unit &&
      batchKey(other) === batchKey(from) &&
      sameRate(other, from),
  );
  return {result: 'counted', line: line!, inspection: draft.inspection!};
}

/** Counts what came from a supplier. A batch that is new starts a line of its own. */
export function receive(
  draft: Draft,
  item: ScannedItem,
  batch: ArrivedBatch = {},
): {draft: Draft; count: Count} {
  const isOther = (line: GoodsLine) =>
    line.productId === item.productId && batchKey(line) !== batchKey(batch);
  const open = batch.expiresOn ? closeBatches(draft, isOther) : draft;
  const count = countScan(open, item);
  if (count.result !== 'counted') return {draft, count};
  const counted = {...open, inspection: count.inspection};
  if (!batch.expiresOn) return {draft: counted, count};

  const took = ({id}: GoodsLine) =>
    count.inspection.inspected[id] !== open.inspection?.inspected[id];
  const lines = open.lines.map(line =>
    took(line) ? withBatch(line, batch) : line,
  );
  const next = joined({...counted, lines}, item.productId);
  return {draft: next, count: countedOn(next, withBatch(count.line, batch))};
}

/** Notes that more of a product than the order has left is accepted, so that nothing need ask again. */
export function acceptingMoreOf(draft: Draft, productId: string): Draft {
  const {orders = [], beyond} = draft.picking ?? {};
  const left = unitsByProduct(draft.lines).get(productId) ?? ZERO;
  return {
    ...draft,
    picking: {orders, beyond: {[productId]: left.toString(), ...beyond}},
  };
}

export const acceptsMoreOf = ({picking}: Draft, productId: string) =>
  picking?.beyond?.[productId] !== undefined;

/** Whether a refusal tells only of what was accepted. It does not if someone else has received some since. */
export const wasAccepted = ({picking}: Draft, error: ApiError) =>
  error.code === 'over_delivery' &&
  error.products.every(({productId, left}) =>
    dec(left).eq(picking?.beyond?.[productId] ?? '-1'),
  );

/** Makes room for so many more of a line's product, on its terms and in its batch. */
function withRoomFor(draft: Draft, line: GoodsLine, units: Decimal) {
  const more = cutLines([line], () => units).map((extra): Tallied => [
    extra,
    ZERO,
  ]);
  const tallies = talliesOf(draft);
  const after = tallies.findIndex(([{id}]) => id === line.id) + 1;
  tallies.splice(after, 0, ...more);
  return joined(withTallies(draft, tallies), line.productId);
}

/** Counts an item for which there is too little room, and makes the rest. */
export function receiveBeyond(
  draft: Draft,
  item: ScannedItem,
  batch?: ArrivedBatch,
) {
  const tried = receive(draft, item, batch);
  if (tried.count.result !== 'too_many') return tried;
  const own = draft.lines.filter(line => line.productId === item.productId);
  const like =
    own.filter(line => dec(line.factor).eq(item.size ?? item.factor)).at(-1) ??
    own.at(-1)!;
  const lacking = dec(item.factor).minus(tried.count.toGo);
  return receive(withRoomFor(draft, like, lacking), item, batch);
}

/** The lines of which something has come, and whose date has yet to be given. */
export const awaitingDates = (draft: Draft) =>
  draft.lines.filter(
    line =>
      lacksDate(draft, line) && !isZero(inspectedUnits(draft.inspection, line)),
  );
