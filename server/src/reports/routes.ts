import type {ReportSelection} from '@stockslip/core/api/reports';
import {routes} from '@stockslip/core/api/routes';
import {dayIn} from '@stockslip/core/dates/calendar';
import {reportFileName, reportSheet} from '@stockslip/core/reports/reportSheet';
import {reportRequest} from '@stockslip/core/reports/request';
import type {Caller} from '../auth/caller';
import type {Context} from '../context';
import {longRead} from '../db/longReads';
import {sheetDownload} from '../spreadsheets/download';
import type {Scope} from './query';
import {readPage, readWhole} from './read';

export function serveReports({serve, pool, clock}: Context) {
  function scopeOf(
    name: string,
    query: ReportSelection,
    {companyId, company, staffId, roles}: Caller,
  ): Scope {
    const today = dayIn(company.timeZone, clock());
    return {
      ...reportRequest(name, query, {id: staffId, roles}, today),
      companyId,
    };
  }

  serve(routes.getReport, async ({params, query, caller}) => {
    const scope = scopeOf(params.name, query, caller);
    return longRead(pool, 'report', db => readPage(db, scope, query));
  });

  serve(routes.exportReport, async ({params, query, caller, reply}) => {
    const scope = scopeOf(params.name, query, caller);
    const {format, language} = query;
    const fileName = reportFileName(scope, language, format);
    return sheetDownload(pool, reply, {fileName, format}, db =>
      reportSheet(scope.name, language, readWhole(db, scope)),
    );
  });
}
