import {OPENING_DAY} from '@stockslip/core/books/entries';
import {cardImporter} from '@stockslip/core/imports/cards';
import type {RecordImportKind} from '@stockslip/core/imports/fields';
import type {
  Importer,
  Opening,
  LedgerBalance,
} from '@stockslip/core/imports/importer';
import {partnerImporter} from '@stockslip/core/imports/partners';
import type {RowPlan} from '@stockslip/core/imports/plan';
import {productImporter} from '@stockslip/core/imports/products';
import type {StoredRecord} from '@stockslip/core/records/rules';
import {BATCHES_OF_STOCK} from '../batches/list';
import {setOpeningBalances, setOpeningStock} from '../books/openings';
import {statement, type Statement} from '../db/transaction';
import * as kinds from '../records/kinds';
import type {Edit, RecordTable} from '../records/table';

/** Where one kind of import is stored. */
export interface Target<
  Whole extends Seen,
  Seen extends StoredRecord,
  Changes,
> {
  importer: Importer<Whole, Seen, Changes>;
  table: RecordTable<Whole, Seen, Changes>;
  /** Renews the statistics of the tables that it fills, and so every plan that is cached for them. */
  analyse: Statement<never>;
  /** Takes the company and the records' ids. */
  findBalances: Statement<LedgerBalance>;
  /** Whether no document may move the record's stock while this row plan is stored. */
  holdsStock?(rowPlan: RowPlan<Whole, Changes>): boolean;
  open(
    edit: Edit,
    rowPlans: {after: Whole; openings: Opening[]}[],
  ): Promise<unknown>;
  /** Deletes records that no document names, with their opening entries. Takes the company and their ids. */
  remove: Statement<never>;
}

const target = <Whole extends Seen, Seen extends StoredRecord, Changes>(
  definition: Target<Whole, Seen, Changes>,
) => definition;

const figuresOf = ({
  after,
  openings,
}: {
  after: StoredRecord;
  openings: Opening[];
}) => ({
  id: after.id,
  ...Object.fromEntries(openings.map(({field, figure}) => [field, figure])),
});

const products = target({
  importer: productImporter,
  table: kinds.products,
  analyse: statement(
    'analyze products, record_keys, product_locks, stock, stock_entries',
  ),
  // "offset 0" keeps it as one look-up a product, whatever the planner believes of the table's size.
  findBalances: statement(`
    select wanted.id, s.warehouse_id as of, s.qty as present, s.batches, s.ordered, opened.*,
      (select max(e.date) from stock_entries e
        where (e.company_id, e.product_id) = ($1, wanted.id)) > '${OPENING_DAY}' as traded
    from unnest($2::uuid[]) as wanted(id), lateral (
      select warehouse_id, qty, reserved + incoming > 0 as ordered, ${BATCHES_OF_STOCK} as batches
      from stock where company_id = $1 and product_id = wanted.id offset 0) s, lateral (
      select coalesce(sum(e.qty), 0) as opening, coalesce(sum(e.value), 0) as "openingValue" from stock_entries e
      where (e.company_id, e.product_id, e.date, e.warehouse_id) = ($1, wanted.id, '${OPENING_DAY}', s.warehouse_id)) opened`),
  remove: statement(`
    with emptied as (
      delete from stock where company_id = $1 and product_id = any($2) returning value
    ), devalued as (
      insert into stock_value_shares select $1, gen_random_uuid(), -sum(value) from emptied having sum(value) <> 0
    ), photos as (
      delete from product_photos where company_id = $1 and product_id = any($2)
    ), locks as (
      delete from product_locks where company_id = $1 and product_id = any($2)
    )
    delete from products where company_id = $1 and id = any($2)`),
  holdsStock: ({before, after, openings}) =>
    openings.length > 0 || before?.unit !== after.unit,
  open: ({tx, caller, now}, rowPlans) =>
    setOpeningStock(
      tx,
      caller,
      now,
      rowPlans.flatMap(({after, openings}) =>
        openings.flatMap(({warehouseId, figure, value, batches}) =>
          warehouseId && value
            ? {productId: after.id, warehouseId, qty: figure, value, batches}
            : [],
        ),
      ),
    ),
});

const partners = target({
  importer: partnerImporter,
  table: kinds.partners,
  analyse: statement('analyze partners, partner_entries'),
  findBalances: statement(`
    select p.id, side.*, entered.date > '${OPENING_DAY}' as traded from partners p,
      lateral (select date from partner_entries e where e.company_id = $1 and e.partner_id = p.id order by date desc limit 1) entered,
      lateral (values ('receivable', opening_receivable, receivable), ('payable', opening_payable, payable)) side(of, opening, present)
    where p.company_id = $1 and p.id = any($2)`),
  remove: statement(`
    with removed as (
      delete from partners where company_id = $1 and id = any($2) returning receivable, payable
    )
    select exists(select from removed where (receivable, payable) <> (0, 0)) as "hadOpenings"`),
  open: ({tx, caller, now}, rowPlans) =>
    setOpeningBalances(tx, caller, now, {partners: rowPlans.map(figuresOf)}),
});

// A card's balance is the sum of its entries, so the first is one too. Only an undo finds an earlier one.
const openCards = statement(`
  with given as (
    select id, coalesce(points, 0) as points, coalesce(balance, 0) as balance
    from json_to_recordset($2) as given(id uuid, points bigint, balance numeric)
  ), cleared as (
    delete from card_entries where company_id = $1 and card_id in (select id from given)
  ), adjusted as (
    insert into card_entries (company_id, card_id, amount, type, date, staff_id, created_at)
    select $1, id, balance, 'opening', '${OPENING_DAY}', $3, $4 from given where balance <> 0
  )
  update member_cards c set opening_points = given.points, points = given.points, balance = given.balance
  from given where c.company_id = $1 and c.id = given.id`);

const cards = target({
  importer: cardImporter,
  table: kinds.memberCards,
  analyse: statement('analyze member_cards, record_keys, card_entries'),
  findBalances: statement(`
    select c.id, figure.*, true as traded from member_cards c,
      lateral (values ('points', opening_points, points), ('balance', balance, balance)) figure(of, opening, present)
    where c.company_id = $1 and c.id = any($2) and (
      c.points <> 0 or c.opening_points <> 0 or c.balance <> 0
      or c.id in (select card_id from card_entries where company_id = $1 and card_id = any($2)))`),
  remove: statement(`
    with cleared as (
      delete from card_entries where company_id = $1 and card_id = any($2)
    )
    delete from member_cards where company_id = $1 and id = any($2)`),
  open: ({tx, caller, now}, rowPlans) =>
    tx.run(openCards, [
      caller.companyId,
      JSON.stringify(rowPlans.map(figuresOf)),
      caller.staffId,
      now,
    ]),
});

type Work<Result> = <Whole extends Seen, Seen extends StoredRecord, Changes>(
  target: Target<Whole, Seen, Changes>,
) => Result;

export const withTarget = <Result>(
  kind: RecordImportKind,
  work: Work<Result>,
) =>
  kind === 'products'
    ? work(products)
    : kind === 'partners'
      ? work(partners)
      : work(cards);
