import {routes} from '@stockslip/core/api/routes';
import {refuseProblems} from '@stockslip/core/checks/refusal';
import {groupTree} from '@stockslip/core/records/productGroups';
import {FILTERS, type Filters} from '@stockslip/core/reports/columns';
import type {ReportPage} from '@stockslip/core/reports/page';
import {periodBefore} from '@stockslip/core/reports/periods';
import {profitStatement} from '@stockslip/core/reports/profitStatement';
import {
  profitSheet,
  reportFileName,
  reportSheet,
} from '@stockslip/core/reports/reportSheet';
import type {Context} from '../context';
import type {Db} from '../db/database';
import {longRead} from '../db/longReads';
import {FILTERED} from '../http/filters';
import {readGroups} from '../records/productGroups';
import {sharedRuns} from '../sharedRuns';
import {sheetDownload} from '../spreadsheets/download';
import type {ReportScope} from './query';
import {readAtOnce, readPage, readWhole} from './read';
import {scopeOf} from './scope';

const CROWD_REST_MS = 300;

async function readFilterNames(
  db: Db,
  {companyId, name, filters, staffId}: ReportScope,
) {
  const ids =
    name === 'own-sales' ? {...filters, salespersonId: staffId} : filters;
  const names: Filters = {};
  for (const filter of FILTERS) {
    const id = ids[filter];
    if (!id) continue;
    const record = await db
      .selectFrom(FILTERED[filter])
      .select('name')
      .where('companyId', '=', companyId)
      .where('id', '=', id)
      .executeTakeFirst();
    names[filter] = record?.name;
  }
  // A sub-group's own name may be only "Other".
  if (ids.groupId)
    names.groupId = groupTree(await readGroups(db, companyId)).labelOf(
      ids.groupId,
    );
  return names;
}

export function serveReports({serve, pool, clock}: Context) {
  // After a sale, everyone with Home open asks for the same figures at once.
  const share = sharedRuns<ReportPage>(CROWD_REST_MS);

  serve(routes.getReport, async ({params, query, caller}) => {
    const scope = scopeOf(params.name, query, caller, clock());
    const staffId = scope.name === 'own-sales' ? scope.staffId : undefined;
    return share(JSON.stringify([{...scope, staffId}, query]), () =>
      longRead(pool, 'report', caller.companyId, db =>
        readPage(db, scope, query),
      ),
    );
  });

  serve(routes.exportReport, async ({params, query, caller, reply}) => {
    const scope = scopeOf(params.name, query, caller, clock());
    const {format, language} = query;
    const fileName = reportFileName(
      {...scope, company: caller.company},
      language,
      format,
    );
    const usual = periodBefore(scope);
    const earlier = {
      from: query.beforeFrom ?? usual.from,
      to: query.beforeTo ?? usual.to,
    };
    refuseProblems(
      earlier.from > earlier.to ? {beforeTo: 'reversed_range'} : {},
    );
    return sheetDownload(pool, reply, {fileName, ...query}, async db => {
      const filterNames = await readFilterNames(db, scope);
      const title = {...scope, company: caller.company, filterNames};
      if (scope.name !== 'profit-and-loss')
        return reportSheet(title, language, readWhole(db, scope));
      const lines = profitStatement(
        await readAtOnce(db, scope),
        await readAtOnce(db, {...scope, ...earlier}),
      );
      return profitSheet(title, earlier, language, lines);
    });
  });
}
