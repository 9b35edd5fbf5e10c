import {routes} from '@stockslip/core/api/routes';
import {dayIn} from '@stockslip/core/dates/calendar';
import type {ReportSelection} from '@stockslip/core/reports/page';
import {reportRequest} from '@stockslip/core/reports/request';
import {MIME_TYPES} from '@stockslip/core/reports/sheet';
import type {Caller} from '@stockslip/server/auth/caller';
import type {MemoryContext} from '../context';
import {reportFile, reportPage} from '../reports/answers';

export function serveReports({serve, clock, companyOf}: MemoryContext) {
  const requestOf = (
    name: string,
    query: ReportSelection,
    {staffId, roles, company}: Caller,
  ) =>
    reportRequest(
      name,
      query,
      {id: staffId, roles},
      dayIn(company.timeZone, clock()),
    );

  serve(routes.getReport, async ({params, query, caller}) =>
    reportPage(companyOf(caller), requestOf(params.name, query, caller), query),
  );

  serve(routes.exportReport, async ({params, query, caller, reply}) => {
    const request = requestOf(params.name, query, caller);
    reply.type(MIME_TYPES[query.format]);
    return reportFile(companyOf(caller), request, caller.company, query);
  });
}
