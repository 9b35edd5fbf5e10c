import {dayIn} from '@stockslip/core/dates/calendar';
import type {ReportSelection} from '@stockslip/core/reports/page';
import {reportRequest} from '@stockslip/core/reports/request';
import type {Caller} from '../auth/caller';
import type {ReportScope} from './query';

/** The report that a caller asks for, checked against their roles and with its defaults filled in. */
export function scopeOf(
  name: string,
  selection: ReportSelection,
  {companyId, company, staffId, roles}: Caller,
  now: Date,
): ReportScope {
  const today = dayIn(company.timeZone, now);
  return {
    ...reportRequest(name, selection, {id: staffId, roles}, today),
    companyId,
  };
}
