import {dayIn, type Day} from '@stockslip/core/dates/calendar';
import {can} from '@stockslip/core/roles/permissions';
import type {Warning} from '@stockslip/core/warnings/warnings';
import {sql} from 'kysely';
import type {Caller} from '../auth/caller';
import type {Db} from '../db/database';
import {batchValue, expiringBatches} from './list';

/** The products whose warning no longer says what is expiring. With no quantity, nothing of them is. */
export const touchedExpiries = (caller: Caller, today: Day) => sql<{
  id: string;
  qty: string | null;
}>`
  select id, qty from (
    select product_id as id, sum(qty) as qty, min(expires_on) as soonest
    from ${expiringBatches(caller, today)} group by product_id
  ) expiring full join (
    select ref_id as id, figure, "limit" from warnings
    where company_id = ${caller.companyId} and kind = 'expiring' and not resolved
  ) warned using (id)
  where (qty, ${caller.company.expiryDays}::numeric) is distinct from (figure, "limit")
  order by soonest desc`;

type Listed = Omit<Warning, 'message'>;

/** Adds the soonest date and the value at risk, which change with more than the quantity does. */
export async function withExpiryFigures(
  db: Db,
  caller: Caller,
  now: Date,
  warnings: Listed[],
): Promise<Listed[]> {
  const isExpiring = ({kind}: Listed) => kind === 'expiring';
  const ids = warnings.filter(isExpiring).map(({refId}) => refId);
  if (ids.length === 0) return warnings;
  const today = dayIn(caller.company.timeZone, now);
  const {rows} = await sql<Pick<Warning, 'refId' | 'expiresOn' | 'value'>>`
    select product_id as ref_id, min(expires_on) as expires_on
      ${can(caller.roles, 'seeCost') ? sql`, round(sum(${batchValue}), 2) as value` : sql``}
    from ${expiringBatches(caller, today)} and product_id = any(${ids}) group by product_id`.execute(
    db,
  );
  const figures = new Map(rows.map(row => [row.refId, row]));
  return warnings.map(one =>
    isExpiring(one) ? {...one, ...figures.get(one.refId)} : one,
  );
}
