import type {Holding} from '@stockslip/core/books/entries';
import type {StockHistory} from '@stockslip/core/books/replay';
import {Refusal} from '@stockslip/core/checks/refusal';
import type {Day} from '@stockslip/core/dates/calendar';
import {sql} from 'kysely';
import type {Db} from '../db/database';
import {forEachId, prepare, WANTED_ID, type Params} from '../db/prepare';
import type {Transaction} from '../db/transaction';
import {weigh} from '../heavy/weigh';
import {holdingColumns, stockEntryColumns} from './columns';
import {anchorIn} from './turns';

/** A replay holds its movements in memory, and their products' sales wait for it. */
export const MOST_REPLAYED = 100_000;

type Products = {companyId: string; productIds: string[]};
type Since = Products & {day: Day; anchor: number | null};

/** With the day on which the product last moved, in any warehouse. */
type DatedHolding = Holding & {lastMoved: Day};

const ownEntries = (db: Db, $: Params<Products>) =>
  db
    .selectFrom('stockEntries as e')
    .where('e.companyId', '=', $.companyId)
    .where('e.productId', '=', WANTED_ID);

const laterEntries = (db: Db, $: Params<Since>) =>
  ownEntries(db, $)
    .where('e.date', '>=', $.day)
    .where(
      sql<boolean>`(e.date > ${$.day} or ${sql.raw(anchorIn('e'))} >= ${$.anchor})`,
    );

export const selectHoldings = (db: Db, $: Params<Products>) =>
  forEachId(
    db,
    $.productIds,
    db
      .selectFrom('stock as s')
      .where('s.companyId', '=', $.companyId)
      .where('s.productId', '=', WANTED_ID)
      .select(holdingColumns.of('s'))
      .select(
        ownEntries(db, $)
          .select('e.date')
          .orderBy('e.date', 'desc')
          .limit(sql.lit(1))
          .$asScalar()
          .$notNull()
          .as('lastMoved'),
      ),
  );

export const findHoldings = prepare(selectHoldings);

const countMovements = prepare((db, $: Params<Since>) =>
  db
    .selectFrom(
      forEachId(
        db,
        $.productIds,
        laterEntries(db, $).where('e.postingSign', '=', sql.lit(1)),
      )
        .limit(sql.lit(MOST_REPLAYED + 1))
        .as('counted'),
    )
    .select(sql<number>`count(*)::integer`.as('later')),
);

const MOVEMENT = 'e.date, e.seq, e.line_no, e.kind';

const summed = Object.fromEntries(
  ['qty', 'value', 'correction', 'net'].map(figure => [
    figure,
    `(sum(e.${figure}) over (partition by ${MOVEMENT}))`,
  ]),
);

// One row a movement, however often it has been valued: its last entry, with the sums of them all.
const selectMovements = prepare((db, $: Params<Since>) =>
  forEachId(
    db,
    $.productIds,
    laterEntries(db, $)
      .distinctOn(sql.raw(MOVEMENT))
      .select(stockEntryColumns.of('e', summed))
      .orderBy(sql.raw(MOVEMENT))
      .orderBy('e.id', 'desc'),
  ),
);

async function readMovements(tx: Transaction, values: Since) {
  const {later} = await tx.one(countMovements, values);
  if (later > MOST_REPLAYED) {
    throw new Refusal(
      'too_far_back',
      `Over ${MOST_REPLAYED} later movements would be valued again. Post a correction with a recent date instead`,
      {limit: MOST_REPLAYED},
    );
  }
  weigh(tx, later);
  return later > 0 ? tx.run(selectMovements, values) : [];
}

/** Gives some products' holdings with their movements after a day, or from those of that day that have an anchor. */
export const historyReader =
  (tx: Transaction, companyId: string, all: DatedHolding[]) =>
  async (
    productIds: string[],
    day: Day,
    anchor: number | null = null,
  ): Promise<StockHistory> => {
    const wanted = new Set(productIds);
    const holdings = all.filter(({productId}) => wanted.has(productId));
    const hasLater = holdings.some(
      ({lastMoved}) =>
        lastMoved > day || (lastMoved === day && anchor !== null),
    );
    return {
      holdings,
      entries: hasLater
        ? await readMovements(tx, {companyId, productIds, day, anchor})
        : [],
    };
  };
