import type {MovementKind} from '@stockslip/core/books/entries';
import type {Turn} from '@stockslip/core/books/turns';
import {MOST_LINES} from '@stockslip/core/documents/input';
import {shiftDay} from '@stockslip/core/dates/calendar';
import {dec} from '@stockslip/core/numbers/decimal';
import {
  explainGoods,
  type ExpectedGoods,
  type VanProduct,
} from '@stockslip/core/vans/settlement';
import {sql} from 'kysely';
import {turnColumns} from '../books/columns';
import {placed, turnIn} from '../books/turns';
import type {Db} from '../db/database';

export interface VanKey {
  companyId: string;
  warehouseId: string;
}

/** A van's settlements that are not voided, each with its stock count as `d`. */
export const standingSettlements = (db: Db, {companyId, warehouseId}: VanKey) =>
  db
    .selectFrom('vanSettlements as v')
    .innerJoin('documents as d', join =>
      join
        .onRef('d.companyId', '=', 'v.companyId')
        .onRef('d.id', '=', 'v.countId'),
    )
    .where('v.companyId', '=', companyId)
    .where('v.warehouseId', '=', warehouseId)
    .where('d.status', '=', 'posted');

const findPrevious = (db: Db, van: VanKey, turn: Turn, otherThan?: Date) =>
  standingSettlements(db, van)
    .select(['d.id', 'd.number', 'v.transferId', 'v.settledAt'])
    .select(turnColumns.of('d'))
    .where(placed('<', turn))
    .where(sql<boolean>`v.settled_at is distinct from ${otherThan ?? null}`)
    .orderBy(sql.raw(`(${turnIn('d')}, d.seq)`), 'desc')
    .limit(1)
    .executeTakeFirst();

/** A van's first settlement may come the morning after, so it runs from the day of a load within the week before. */
async function firstDayOf(db: Db, van: VanKey, turn: Turn) {
  const load = await db
    .selectFrom('documents as d')
    .select('d.date')
    .where('d.companyId', '=', van.companyId)
    .where('d.type', '=', 'transfer')
    .where('d.toWarehouseId', '=', van.warehouseId)
    .where('d.status', '=', 'posted')
    .where('d.date', '>=', shiftDay(turn.date, -7))
    .where(placed('<', turn))
    .orderBy('d.date', 'desc')
    .limit(1)
    .executeTakeFirst();
  return load?.date ?? turn.date;
}

type Row = Pick<
  VanProduct,
  'productId' | 'code' | 'name' | 'spec' | 'unit' | 'packs'
> & {
  expected: string;
  moved: [MovementKind, string][] | null;
};

/**
 * What a van held just before a turn, worked back from today's stock. It lists what
 * was held, moved since the settlement before, or is among the `counted` products,
 * up to one more than a count can hold.
 */
export async function readExpectedGoods(
  db: Db,
  van: VanKey,
  turn: Turn,
  settled?: {counted: string[]; settledAt: Date},
): Promise<ExpectedGoods> {
  const {companyId, warehouseId} = van;
  const previous = await findPrevious(db, van, turn, settled?.settledAt);
  const counted = settled?.counted ?? [];
  const since = previous?.date ?? (await firstDayOf(db, van, turn));
  const {rows} = await sql<Row>`
    with by_kind as (
      select product_id, kind, ${placed('<', turn)} as before, sum(qty) as qty
      from stock_entries d
      where company_id = ${companyId} and date >= ${since} and warehouse_id = ${warehouseId}
        and ${previous ? placed('>', previous) : sql`true`}
        and (document_id is distinct from ${previous?.transferId ?? null} or not ${placed('<', turn)})
      group by 1, 2, 3 having sum(qty) <> 0
    ), by_product as (
      -- A union and no join, which a planner that knows nothing of a new van would run once for each product.
      select product_id, coalesce(sum(held), 0) as expected, json_agg(moved) filter (where moved is not null) as moved
      from (
        select product_id, case when not before then -qty end as held,
          case when before then json_build_array(kind, qty::text) end as moved from by_kind
        union all
        select product_id, qty, null from stock where company_id = ${companyId} and warehouse_id = ${warehouseId} and qty <> 0
        union all
        select unnest(${counted}::uuid[]), null, null
      ) parts group by 1
      having sum(held) <> 0 or bool_or(held is null)
      order by product_id = any(${counted}) desc, product_id limit ${MOST_LINES + 1}
    )
    select p.id as product_id, p.code, p.name, p.spec, p.unit, p.packs, m.moved, m.expected
    from by_product m, lateral (select * from products where (company_id, id) = (${companyId}, m.product_id) offset 0) p
    order by lower(p.name), p.code`.execute(db);
  return {
    previous: previous
      ? {
          id: previous.id,
          number: previous.number,
          settledAt: previous.settledAt.toISOString(),
        }
      : null,
    products: rows.map(({expected, moved, packs, ...product}) => ({
      ...product,
      packs: packs.map(({unit, factor}) => ({unit, factor})),
      ...explainGoods(dec(expected), Object.fromEntries(moved ?? [])),
    })),
  };
}
