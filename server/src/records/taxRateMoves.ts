import type {FieldChange} from '@stockslip/core/activity/changes';
import type {RecordCounts} from '@stockslip/core/api/records';
import {routes} from '@stockslip/core/api/routes';
import {invalid, refuseProblems} from '@stockslip/core/checks/refusal';
import {logChanges} from '../activity/log';
import type {Caller} from '../auth/caller';
import {lockImports} from '../books/lock';
import {lockCompany} from '../companies/company';
import type {BookContext} from '../context';
import {transaction} from '../db/transaction';
import {found} from './store';
import type {Edit} from './table';
import {RATED_TABLES, requireActiveRate} from './taxRates';

interface Move {
  from: string | null;
  to: string | null;
  /** Only these records. */
  among?: string[];
}

async function moveRecords(
  {tx, caller}: Edit,
  table: (typeof RATED_TABLES)[number],
  {from, to, among}: Move,
) {
  if (among?.length === 0) return 0;
  const all = tx.db
    .updateTable(table)
    .set({taxRateId: to})
    .where('companyId', '=', caller.companyId)
    .where('taxRateId', 'is not distinct from', from);
  const wanted = among ? all.where('id', 'in', among) : all;
  return Number((await wanted.executeTakeFirst()).numUpdatedRows);
}

async function requireCategories({tx, caller}: Edit, ids: string[]) {
  const own = await tx.db
    .selectFrom('categories')
    .select('id')
    .where('companyId', '=', caller.companyId)
    .execute();
  const unknown = ids.findIndex(id => !own.some(row => row.id === id));
  if (unknown >= 0) refuseProblems({[`categoryIds.${unknown}`]: 'not_found'});
}

/** The routes that give many records a rate in one step. Activity shows each step as one event of the rate. */
export function serveTaxRateMoves({serve, pool, clock}: BookContext) {
  const inOneStep = (
    caller: Caller,
    event: {
      subjectId: string;
      action: 'moved' | 'applied';
      fields: FieldChange[];
    },
    work: (edit: Edit) => Promise<RecordCounts>,
  ) =>
    transaction(pool, async tx => {
      // A move may change the default rate, and the company's row comes before every other lock.
      await lockCompany(tx.db, caller.companyId);
      // An import also locks many records, in another order.
      await lockImports(tx, caller.companyId);
      const {name} = found(
        await tx.db
          .selectFrom('taxRates')
          .select('name')
          .where('companyId', '=', caller.companyId)
          .where('id', '=', event.subjectId)
          .execute(),
      );
      const edit = {tx, caller, now: clock()};
      const counts = await work(edit);
      const fields = event.fields.concat(
        RATED_TABLES.filter(table => counts[table] > 0).map(table => ({
          field: `${table}Moved`,
          before: null,
          after: counts[table],
        })),
      );
      if (fields.length > 0)
        await logChanges(edit, [{...event, subject: 'tax_rate', name, fields}]);
      return counts;
    });

  serve(
    routes.moveTaxRate,
    ({params: {id: from}, body: {toRateId: to}, caller}) =>
      inOneStep(
        caller,
        {
          subjectId: from,
          action: 'moved',
          fields: [{field: 'movedToRateId', before: null, after: to}],
        },
        async edit => {
          if (to === from) throw invalid({toRateId: 'must_differ'});
          if (to) await requireActiveRate(edit, 'toRateId', to);
          await edit.tx.db
            .updateTable('companies')
            .set({defaultTaxRateId: to})
            .where('id', '=', caller.companyId)
            .where('defaultTaxRateId', '=', from)
            .execute();
          return {
            products: await moveRecords(edit, 'products', {from, to}),
            categories: await moveRecords(edit, 'categories', {from, to}),
            // Last, since a sale waits for its partner's row.
            partners: await moveRecords(edit, 'partners', {from, to}),
          };
        },
      ),
  );

  serve(routes.applyTaxRate, ({params: {id}, body, caller}) =>
    inOneStep(
      caller,
      {subjectId: id, action: 'applied', fields: []},
      async edit => {
        await requireActiveRate(edit, 'id', id);
        await requireCategories(edit, body.categoryIds);
        const move = {from: null, to: id};
        return {
          products: body.products
            ? await moveRecords(edit, 'products', move)
            : 0,
          categories: await moveRecords(edit, 'categories', {
            ...move,
            among: body.categoryIds,
          }),
          partners: 0,
        };
      },
    ),
  );
}
