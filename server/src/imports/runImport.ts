import {dayIn} from '@stockslip/core/dates/calendar';
import {readEntries} from '@stockslip/core/imports/entries';
import type {Importer} from '@stockslip/core/imports/importer';
import {codeMaker} from '@stockslip/core/imports/matching';
import {mentionFinder} from '@stockslip/core/imports/mentions';
import {kindNamedIn, kindOfNew} from '@stockslip/core/imports/partners';
import {findDestinations} from '@stockslip/core/imports/places';
import {createPlanner, destinationsUsed} from '@stockslip/core/imports/plan';
import type {
  ImportPreview,
  ImportProgress,
} from '@stockslip/core/imports/preview';
import {summarise} from '@stockslip/core/imports/summary';
import {rateMatcher} from '@stockslip/core/imports/taxRates';
import type {StoredRecord} from '@stockslip/core/records/rules';
import type {TaxRate} from '@stockslip/core/records/schemas';
import type pg from 'pg';
import {lockForManyRecords} from '../books/lock';
import {queryBuilder} from '../db/database';
import {run, transaction} from '../db/transaction';
import {readActiveRates} from '../records/taxRates';
import {logImport} from './history';
import {idMaker} from './ids';
import {importPrices} from './importPrices';
import type {Job} from './job';
import {lastGeneratedCode, readStored, readWarehouses} from './lookups';
import {createMentioned, readMentionable} from './mentions';
import {readColumns} from './readColumns';
import {createWarehouses, storeRowPlans} from './store';
import {withTarget, type Target} from './targets';

type OnProgress = (progress: ImportProgress) => void;

const ROWS_BETWEEN_REPORTS = 2000;

/** Past this many new rows, the plans that connections have cached may no longer suit the tables. */
const ROWS_WORTH_ANALYSING = 1000;

/** What the file says. Its cells, which take the most memory, are let go on return. */
async function understand<
  Whole extends Seen,
  Seen extends StoredRecord,
  Changes,
>(
  importer: Importer<Whole, Seen, Changes>,
  job: Job,
  warehouseNames: string[],
  taxRates: TaxRate[],
  onProgress: OnProgress,
) {
  const {
    caller: {company},
    options,
    now,
  } = job;
  const {language, totalsAndHeadings, repeats} = options;
  const {title, lines, layout, faults, shape} = await readColumns(job, {
    warehouseNames,
    taxRates,
  });
  const headings = shape.columns.map(({heading}) => heading);
  const entries = readEntries(importer, lines, {
    headings,
    layout,
    language,
    ratesMeantBy: rateMatcher(taxRates),
    defaultTaxRateId: company.defaultTaxRateId,
    today: dayIn(company.timeZone, now),
    faults,
    totalsAndHeadings,
    repeats,
    prices: options.prices,
    onRow(done) {
      if (done % ROWS_BETWEEN_REPORTS === 0)
        onProgress({stage: 'checking', done, total: lines.length});
    },
  });
  return {
    entries,
    faults,
    partnerKind:
      options.partnerKind ??
      [shape.sheet ?? '', title, headings.join()]
        .map(kindNamedIn)
        .find(Boolean),
    shape,
  };
}

async function importInto<
  Whole extends Seen,
  Seen extends StoredRecord,
  Changes,
>(
  target: Target<Whole, Seen, Changes>,
  pool: pg.Pool,
  job: Job,
  onProgress: OnProgress,
): Promise<ImportPreview> {
  const {importer, analyse} = target;
  const {caller, now, options} = job;
  const {roles} = caller;
  const warehouses = await readWarehouses(queryBuilder(pool), caller.companyId);
  const {entries, faults, partnerKind, shape} = await understand(
    importer,
    job,
    warehouses.map(({name}) => name),
    await readActiveRates(queryBuilder(pool), caller.companyId),
    onProgress,
  );

  const summary = await transaction(pool, async tx => {
    const edit = {tx, caller, now};
    // Imports take turns, so a file that is sent twice is stored once.
    const {company} = options.commit ? await lockForManyRecords(edit) : caller;
    const newId = idMaker();
    const existing = await readWarehouses(tx.db, caller.companyId);
    const destinations = findDestinations(entries, {
      ...options,
      roles,
      stored: existing,
      newId,
    });
    const warehouseNames = new Map(
      [...destinations.values()]
        .map(({warehouse}) => warehouse)
        .concat(existing)
        .map(({id, name}) => [id, name]),
    );
    const context = {
      ...options,
      roles,
      partnerKind,
      booksClosed: company.closedThrough !== null,
      destinations,
      faults,
      mentioned: mentionFinder(await readMentionable(edit, entries), newId),
      newId,
      newCode: codeMaker(
        importer.codes?.prefix ?? '',
        entries,
        await lastGeneratedCode(edit, importer.codes),
      ),
    };
    const planner = createPlanner(importer, context);
    const rowPlans = planner.plan(
      entries,
      await readStored(edit, target, entries),
    );
    if (!options.commit)
      return summarise(importer.rules, rowPlans, context, warehouseNames);

    const commit = {...edit, importId: newId(), warehouseNames};
    await createWarehouses(commit, destinationsUsed(rowPlans, destinations));
    await createMentioned(
      commit,
      context.mentioned.neededBy(rowPlans.map(({after}) => after)),
    );
    const stored = await storeRowPlans(
      commit,
      target,
      planner,
      rowPlans,
      done => onProgress({stage: 'storing', done, total: rowPlans.length}),
    );
    const result = summarise(importer.rules, stored, context, warehouseNames);
    if (result.totals.records === 0) return result;
    await logImport(commit, job.kind, options.fileName, result);
    return {...result, importId: commit.importId};
  });

  if (
    options.commit &&
    summary.created + summary.changed >= ROWS_WORTH_ANALYSING
  )
    await run(pool, analyse);

  return {
    ...shape,
    ...summary,
    partnerKind:
      job.kind === 'partners' ? kindOfNew({partnerKind, roles}) : undefined,
  };
}

/** Previews a file, or stores all its accepted rows in one transaction. */
export const runImport = (pool: pg.Pool, job: Job, onProgress: OnProgress) =>
  job.kind === 'prices'
    ? importPrices(pool, job)
    : withTarget(job.kind, target => importInto(target, pool, job, onProgress));
