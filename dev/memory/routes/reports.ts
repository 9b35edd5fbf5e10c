import {routes} from '@stockslip/core/api/routes';
import {dayIn} from '@stockslip/core/dates/calendar';
import {reportRequest} from '@stockslip/core/reports/request';
import type {MemoryContext} from '../context';
import {reportPage} from '../reports/answers';

export function serveReports({serve, clock, companyOf}: MemoryContext) {
  serve(routes.getReport, async ({params, query, caller}) => {
    const {staffId: id, roles, company} = caller;
    const today = dayIn(company.timeZone, clock());
    const request = reportRequest(params.name, query, {id, roles}, today);
    return reportPage(companyOf(caller), request, query);
  });
}
