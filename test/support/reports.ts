import {REPORT_NAMES, reports} from '@stockslip/core/reports/definitions';
import type {ApiClient} from '../../dev/apiClient';

/** A report with the rows of all its pages. */
export async function wholeReport(client: ApiClient, name: string, query = {}) {
  const pageAt = (cursor?: string) =>
    client.getReport({params: {name}, query: {limit: 200, ...query, cursor}});
  let page = await pageAt();
  const rows = [...page.rows];
  while (page.next) {
    page = await pageAt(page.next);
    rows.push(...page.rows);
  }
  return {rows, totals: page.totals, chart: page.chart};
}

/** Every report, with the filter that it needs set to one of a story's cast. */
export const everyReport = REPORT_NAMES.map(name => {
  const {needs} = reports[name];
  return {
    name,
    filters: needs ? {[needs]: needs === 'accountId' ? 'till' : 'hotel'} : {},
  };
});
