import type {FieldChange} from '@stockslip/core/activity/changes';
import type {RecordCounts, Unrated} from '@stockslip/core/api/records';
import {routes} from '@stockslip/core/api/routes';
import {invalid, refuseProblems} from '@stockslip/core/checks/refusal';
import {revise} from '@stockslip/core/records/rules';
import {logChanges} from '../activity/log';
import type {Caller} from '../auth/caller';
import {lockAllBooks, lockImports} from '../books/lock';
import {lockCompany, type CompanyRow} from '../companies/company';
import {changeSettings} from '../companies/settings';
import type {BookContext} from '../context';
import {transaction} from '../db/transaction';
import {saveRevision} from './handlers';
import {taxRates} from './kinds';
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

/** Activity shows what was done to many records as one event of the rate. */
async function asOneEvent(
  edit: Edit,
  event: {
    subjectId: string;
    action: 'moved' | 'applied';
    fields: FieldChange[];
  },
  work: () => Promise<RecordCounts>,
) {
  const {name} = found(
    await edit.tx.run(taxRates.find, [
      edit.caller.companyId,
      [event.subjectId],
    ]),
  );
  const counts = await work();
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
}

const moveRate = (edit: Edit, from: string, to: string | null) =>
  asOneEvent(
    edit,
    {
      subjectId: from,
      action: 'moved',
      fields: [{field: 'movedToRateId', before: null, after: to}],
    },
    async () => {
      if (to === from) throw invalid({toRateId: 'must_differ'});
      if (to) await requireActiveRate(edit, 'toRateId', to);
      await edit.tx.db
        .updateTable('companies')
        .set({defaultTaxRateId: to})
        .where('id', '=', edit.caller.companyId)
        .where('defaultTaxRateId', '=', from)
        .execute();
      return {
        products: await moveRecords(edit, 'products', {from, to}),
        categories: await moveRecords(edit, 'categories', {from, to}),
        // Last, since a sale waits for its partner's row.
        partners: await moveRecords(edit, 'partners', {from, to}),
      };
    },
  );

const applyRate = (edit: Edit, id: string, {products, categoryIds}: Unrated) =>
  asOneEvent(edit, {subjectId: id, action: 'applied', fields: []}, async () => {
    await requireActiveRate(edit, 'id', id);
    await requireCategories(edit, categoryIds);
    const move = {from: null, to: id};
    return {
      products: products ? await moveRecords(edit, 'products', move) : 0,
      categories: await moveRecords(edit, 'categories', {
        ...move,
        among: categoryIds,
      }),
      partners: 0,
    };
  });

/** A second try after a lost reply finds its rates stored, and may have corrected them. */
async function saveRates(
  edit: Edit,
  rates: {id: string; name: string; percent: string}[],
) {
  const {
    tx,
    caller: {companyId, roles},
  } = edit;
  const known = await tx.run(taxRates.find, [
    companyId,
    rates.map(({id}) => id),
  ]);
  // Posts read a rate's percent with no lock.
  if (known.length > 0) await lockAllBooks(tx, companyId);
  for (const {id, ...fields} of rates) {
    const [stored] = await tx.run(taxRates.lock, [companyId, [id]]);
    await saveRevision(
      edit,
      taxRates,
      revise(taxRates.rules, roles, stored ?? id, fields),
    );
  }
}

/** The routes that give many records a rate, each in one transaction. */
export function serveTaxRateMoves({serve, pool, clock}: BookContext) {
  const inOneStep = <Result>(
    caller: Caller,
    work: (edit: Edit, company: CompanyRow) => Promise<Result>,
  ) =>
    transaction(pool, async tx => {
      // The default rate may change, and the company's row comes before every other lock.
      const company = await lockCompany(tx.db, caller.companyId);
      // An import also locks many records, in another order.
      await lockImports(tx, caller.companyId);
      return work({tx, caller, now: clock()}, company);
    });

  serve(routes.moveTaxRate, ({params, body, caller}) =>
    inOneStep(caller, edit => moveRate(edit, params.id, body.toRateId)),
  );

  serve(routes.applyTaxRate, ({params, body, caller}) =>
    inOneStep(caller, edit => applyRate(edit, params.id, body)),
  );

  serve(routes.setUpTax, ({body, caller}) =>
    inOneStep(caller, async (edit, company) => {
      const {rates, products, categoryIds, ...settings} = body;
      const defaultTaxRateId = rates[0]!.id;
      await saveRates(edit, rates);
      await applyRate(edit, defaultTaxRateId, {products, categoryIds});
      return changeSettings(edit, company, {...settings, defaultTaxRateId});
    }),
  );
}
