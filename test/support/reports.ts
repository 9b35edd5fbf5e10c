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

/** The items of all of a list's pages. */
export async function everyPage(client: ApiClient, route: string, parts = {}) {
  const items = [];
  let cursor;
  do {
    const query = {...parts.query, limit: 200, cursor};
    const page = await client[route]({...parts, query});
    items.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return items;
}

/** Every report, with the filter that it needs set to one of a story's cast. */
export const everyReport = REPORT_NAMES.map(name => {
  const {needs} = reports[name];
  return {
    name,
    filters: needs ? {[needs]: needs === 'accountId' ? 'till' : 'hotel'} : {},
  };
});
