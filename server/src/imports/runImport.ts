import type {ImportPreview, ImportProgress} from '@stockslip/core/api/imports';
import {layoutOf} from '@stockslip/core/imports/cells';
import {understandColumns} from '@stockslip/core/imports/columns';
import {readEntries} from '@stockslip/core/imports/entries';
import type {Importer} from '@stockslip/core/imports/importer';
import {codeMaker} from '@stockslip/core/imports/matching';
import {kindInHeadings, kindOfNew} from '@stockslip/core/imports/partners';
import {findDestinations} from '@stockslip/core/imports/places';
import {createPlanner, destinationsUsed} from '@stockslip/core/imports/plan';
import {createSifter} from '@stockslip/core/imports/sifter';
import {summarise} from '@stockslip/core/imports/summary';
import type {StoredRecord} from '@stockslip/core/records/rules';
import type pg from 'pg';
import {lockBooks, lockImports, occasionOf} from '../books/lock';
import {queryBuilder} from '../db/database';
import {run, transaction} from '../db/transaction';
import type {Edit} from '../records/table';
import {idMaker} from './ids';
import type {Job} from './job';
import {lastMadeUpCode, readStored, readWarehouses} from './lookups';
import {readFile} from './readFile';
import {createWarehouses, storeSteps} from './store';
import * as targets from './targets';

type OnProgress = (progress: ImportProgress) => void;

const ROWS_BETWEEN_REPORTS = 2000;

/** Past this many new rows, the plans that connections have cached may no longer suit the tables. */
const ROWS_WORTH_ANALYSING = 1000;

/** Waits for the company's other imports, on any server, so that a file sent twice is stored once. */
async function beginCommit({tx, caller, now}: Edit) {
  await lockImports(tx, caller.companyId);
  return lockBooks(tx, occasionOf(caller, now), {});
}

/** What the file says. Its cells, which take the most memory, are let go on return. */
async function understand<
  Whole extends Seen,
  Seen extends StoredRecord,
  Changes,
>(
  importer: Importer<Whole, Seen, Changes>,
  {
    kind,
    bytes,
    caller: {roles},
    options: {mapping, decimalSign, language},
  }: Job,
  warehouseNames: string[],
  onProgress: OnProgress,
) {
  const {table, ignoredSheets} = await readFile(
    kind,
    Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length),
  );
  const {header, lines} = table;
  const columns = understandColumns(kind, table, {
    roles,
    mapping,
    warehouseNames,
  });
  const layout = layoutOf(columns, lines, decimalSign);
  const sifter = createSifter(layout, language);
  const entries = readEntries(importer, lines, {
    headings: columns.map(({heading}) => heading),
    layout,
    language,
    sifter,
    onRow(done) {
      if (done % ROWS_BETWEEN_REPORTS === 0)
        onProgress({stage: 'checking', done, total: lines.length});
    },
  });
  return {
    entries,
    sifter,
    shape: {headerRow: header.row, ignoredSheets, columns},
  };
}

async function importInto<
  Whole extends Seen,
  Seen extends StoredRecord,
  Changes,
>(
  target: targets.Target<Whole, Seen, Changes>,
  pool: pg.Pool,
  job: Job,
  onProgress: OnProgress,
): Promise<ImportPreview> {
  const {importer, analyse} = target;
  const {caller, now, options} = job;
  const {roles} = caller;
  const warehouses = await readWarehouses(queryBuilder(pool), caller.companyId);
  const {entries, sifter, shape} = await understand(
    importer,
    job,
    warehouses.map(({name}) => name),
    onProgress,
  );
  const partnerKind = options.partnerKind ?? kindInHeadings(shape.columns);

  const summary = await transaction(pool, async tx => {
    const edit = {tx, caller, now};
    const {company} = options.commit ? await beginCommit(edit) : caller;
    const newId = idMaker();
    const destinations = findDestinations(entries, {
      ...options,
      roles,
      stored: await readWarehouses(tx.db, caller.companyId),
      newId,
    });
    const circumstances = {
      roles,
      language: options.language,
      partnerKind,
      booksClosed: company.closedThrough !== null,
      destinations,
      sifter,
      newId,
      newCode: codeMaker(
        importer,
        entries,
        await lastMadeUpCode(edit, importer.codes),
      ),
    };
    const planner = createPlanner(importer, circumstances);
    const steps = planner.plan(
      entries,
      await readStored(edit, target, entries),
    );
    if (!options.commit) return summarise(importer.rules, steps, circumstances);

    await createWarehouses(edit, destinationsUsed(steps, destinations));
    const stored = await storeSteps(edit, target, planner, steps, done =>
      onProgress({stage: 'storing', done, total: steps.length}),
    );
    return summarise(importer.rules, stored, circumstances);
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
export function runImport(pool: pg.Pool, job: Job, onProgress: OnProgress) {
  switch (job.kind) {
    case 'products':
      return importInto(targets.products, pool, job, onProgress);
    case 'partners':
      return importInto(targets.partners, pool, job, onProgress);
    case 'cards':
      return importInto(targets.cards, pool, job, onProgress);
  }
}
