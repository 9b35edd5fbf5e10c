import {Refusal} from '@stockslip/core/checks/refusal';
import type {Company} from '@stockslip/core/company/company';
import type {Role} from '@stockslip/core/roles/roles';
import type pg from 'pg';
import {isoTime} from '../books/columns';
import {forEachId, part} from '../db/parts';
import {QUICK_MS, run, statement} from '../db/transaction';

/** An active staff member, as the database has them at the start of the request. */
export interface Caller {
  companyId: string;
  staffId: string;
  name: string;
  roles: Role[];
  company: Company;
}

export interface Session {
  id: string;
  signIn: string;
  /** Null when it was opened by an invite code alone. */
  userId: string | null;
  /** Null until the user has a company. */
  caller: Caller | null;
}

interface Row extends Company, Pick<Session, 'signIn' | 'userId'> {
  sessionId: string;
  staffId: string | null;
  staffName: string;
  roles: Role[];
}

const sessionsWhere = (chosen: string) => `
  select s.id as "sessionId", s.sign_in::text as "signIn", s.user_id as "userId", s.staff_id as "staffId",
    f.name as "staffName", f.roles, c.id, c.name, c.currency, c.time_zone as "timeZone",
    c.waive_limit::text as "waiveLimit", c.backdate_days as "backdateDays", c.scale_labels as "scaleLabels",
    c.closed_through as "closedThrough", ${isoTime('c.created_at')} as "createdAt"
  from sessions s
  left join staff f on f.company_id = s.company_id and f.id = s.staff_id
  left join companies c on c.id = s.company_id
  where ${chosen} and (s.staff_id is null or f.active and s.sign_in >= f.first_sign_in)`;

const findSession = statement<Row>(sessionsWhere('s.id = $1'), QUICK_MS);

export const sessionsById = part<Row>(
  forEachId(sessionsWhere('s.id = wanted.id and c.id = $1')),
);

export function toSession({
  sessionId: id,
  signIn,
  userId,
  staffId,
  staffName: name,
  roles,
  ...company
}: Row): Session {
  const caller = staffId
    ? {companyId: company.id, staffId, name, roles, company}
    : null;
  return {id, signIn, userId, caller};
}

export const signedOut = () => new Refusal('unauthorized', 'Sign in first.');

export const forbidden = () =>
  new Refusal('forbidden', 'Your roles do not allow this.');

export async function loadSession(pool: pg.Pool, id: string): Promise<Session> {
  const [row] = await run(pool, findSession, [id]);
  if (!row) throw signedOut();
  return toSession(row);
}
