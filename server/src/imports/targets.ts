import {OPENING_DAY} from '@stockslip/core/books/entries';
import {cardImporter} from '@stockslip/core/imports/cards';
import type {
  Importer,
  Opening,
  Standing,
} from '@stockslip/core/imports/importer';
import {partnerImporter} from '@stockslip/core/imports/partners';
import type {Step} from '@stockslip/core/imports/plan';
import {productImporter} from '@stockslip/core/imports/products';
import type {StoredRecord} from '@stockslip/core/records/rules';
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
  findStandings: Statement<Standing>;
  /** Whether no document may move the record's stock while this step is stored. */
  holdsStock?(step: Step<Whole, Changes>): boolean;
  open(edit: Edit, steps: Step<Whole, Changes>[]): Promise<unknown>;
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

export const products = target({
  importer: productImporter,
  table: kinds.products,
  analyse: statement(
    'analyze products, record_keys, product_locks, stock, stock_entries',
  ),
  // "offset 0" keeps it as one look-up a product, whatever the planner believes of the table's size.
  findStandings: statement(`
    select wanted.id, s.warehouse_id as of, s.qty as present, opened.*,
      (select max(e.date) from stock_entries e
        where (e.company_id, e.product_id) = ($1, wanted.id)) > '${OPENING_DAY}' as traded
    from unnest($2::uuid[]) as wanted(id), lateral (
      select warehouse_id, qty from stock where company_id = $1 and product_id = wanted.id offset 0) s, lateral (
      select coalesce(sum(e.qty), 0) as opening, coalesce(sum(e.value), 0) as "openingValue" from stock_entries e
      where (e.company_id, e.product_id, e.date, e.warehouse_id) = ($1, wanted.id, '${OPENING_DAY}', s.warehouse_id)) opened`),
  holdsStock: ({before, after, openings}) =>
    openings.length > 0 || before?.unit !== after.unit,
  open: ({tx, caller, now}, steps) =>
    setOpeningStock(
      tx,
      caller,
      now,
      steps.flatMap(({after, openings}) =>
        openings.flatMap(({warehouseId, figure, value}) =>
          warehouseId && value
            ? {productId: after.id, warehouseId, qty: figure, value}
            : [],
        ),
      ),
    ),
});

export const partners = target({
  importer: partnerImporter,
  table: kinds.partners,
  analyse: statement('analyze partners, partner_entries'),
  findStandings: statement(`
    select p.id, side.* from partners p,
      lateral (select from partner_entries e where e.company_id = $1 and e.partner_id = p.id limit 1) entered,
      lateral (values ('receivable', opening_receivable, receivable), ('payable', opening_payable, payable)) side(of, opening, present)
    where p.company_id = $1 and p.id = any($2)`),
  open: ({tx, caller, now}, steps) =>
    setOpeningBalances(tx, caller, now, {partners: steps.map(figuresOf)}),
});

// A card's balance is the sum of its adjustments, so the first is one too.
const openCards = statement(`
  with given as (
    select id, coalesce(points, 0) as points, coalesce(balance, 0) as balance
    from json_to_recordset($2) as given(id uuid, points bigint, balance numeric)
  ), adjusted as (
    insert into card_adjustments (company_id, id, card_id, amount, note, staff_id, created_at)
    select $1, gen_random_uuid(), id, balance, 'Imported', $3, $4 from given where balance <> 0
  )
  update member_cards c set opening_points = given.points, points = given.points, balance = given.balance
  from given where c.company_id = $1 and c.id = given.id`);

export const cards = target({
  importer: cardImporter,
  table: kinds.memberCards,
  analyse: statement('analyze member_cards, record_keys, card_adjustments'),
  findStandings: statement(`
    select c.id, figure.* from member_cards c,
      lateral (values ('points', opening_points, points), ('balance', balance, balance)) figure(of, opening, present)
    where c.company_id = $1 and c.id = any($2) and (
      c.points <> 0 or c.opening_points <> 0 or c.balance <> 0
      or c.id in (select card_id from card_adjustments where company_id = $1 and card_id = any($2)))`),
  open: ({tx, caller, now}, steps) =>
    tx.run(openCards, [
      caller.companyId,
      JSON.stringify(steps.map(figuresOf)),
      caller.staffId,
      now,
    ]),
});
