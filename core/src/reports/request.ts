import type {FieldProblems} from '../checks/problems';
import {Refusal, refuseProblems} from '../checks/refusal';
import type {Day} from '../dates/calendar';
import type {Roles} from '../roles/roles';
import {FILTERS, type Filters, type Sort, type Sorting} from './columns';
import {
  canReadReport,
  REPORT_NAMES,
  reports,
  subjectSortOf,
  type ReportDefinition,
  type ReportName,
} from './definitions';
import type {Period} from './periods';

/** A report as it was asked for, checked and with its defaults filled in. */
export interface ReportRequest extends Period, Sorting {
  name: ReportName;
  filters: Filters;
  /** Who is asking. */
  staffId: string;
}

/** The order in which a column is sorted when none is asked for. */
export function firstOrderOf(report: ReportDefinition, sort: Sort) {
  if (sort === report.sorting.sort) return report.sorting.order;
  return sort === 'name' ? 'asc' : 'desc';
}

export const sortsOf = (report: ReportDefinition) => [
  subjectSortOf(report),
  ...report.figures,
];

export function reportRequest(
  asked: string,
  query: Partial<Period & Sorting> & Filters,
  staff: {id: string; roles: Roles},
  today: Day,
): ReportRequest {
  const name = REPORT_NAMES.find(known => known === asked);
  if (!name)
    throw new Refusal(
      'not_found',
      `There is no such report. The reports are ${REPORT_NAMES.join(', ')}`,
    );
  if (!canReadReport(staff.roles, name))
    throw new Refusal('forbidden', `Your role may not read ${name}`);

  const report = reports[name];
  const {
    to = today,
    from = to,
    sort = report.sorting.sort,
    order = firstOrderOf(report, sort),
  } = query;

  const problems: FieldProblems = {};
  const filters: Filters = {};
  if (from > to) problems.to = 'reversed_range';
  if (!sortsOf(report).includes(sort)) problems.sort = 'not_allowed';
  if (report.needs && !query[report.needs]) problems[report.needs] = 'required';
  for (const filter of FILTERS) {
    if (!query[filter]) continue;
    if (report.filters.includes(filter)) filters[filter] = query[filter];
    else problems[filter] = 'not_allowed';
  }
  refuseProblems(problems);

  return {name, from, to, sort, order, filters, staffId: staff.id};
}
