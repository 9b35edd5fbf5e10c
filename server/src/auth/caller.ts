import {Refusal} from '@stockslip/core/checks/refusal';
import type {Company} from '@stockslip/core/company/company';
import type {OwnPlaces} from '@stockslip/core/roles/ownPlaces';
import type {Role} from '@stockslip/core/roles/roles';
import {sql, type Expression, type InferResult} from 'kysely';
import {jsonObjectFrom} from 'kysely/helpers/postgres';
import type pg from 'pg';
import {asText, isoTime} from '../db/columns';
import type {Db} from '../db/database';
import {prepare, type Params} from '../db/prepare';
import {QUICK_MS, run} from '../db/transaction';

/** An active staff member, as the database has them at the start of the request. */
export interface Caller extends OwnPlaces {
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

/** Of the session called `s` and its staff member `f`. */
export const isSignedIn = sql<boolean>`(s.staff_id is null or f.active and s.sign_in >= f.first_sign_in)`;

/** It finds nothing once the staff member has been deactivated or signed out everywhere. */
export const selectSession = (db: Db, id: Expression<string | null>) =>
  db
    .selectFrom('sessions as s')
    .leftJoin('staff as f', join =>
      join
        .onRef('f.companyId', '=', 's.companyId')
        .onRef('f.id', '=', 's.staffId'),
    )
    .select(eb => [
      's.id',
      asText(eb.ref('s.signIn')).as('signIn'),
      's.userId',
      's.staffId',
      'f.name',
      'f.roles',
      'f.ownAccountId',
      'f.ownWarehouseId',
      jsonObjectFrom(
        eb
          .selectFrom('companies as c')
          .whereRef('c.id', '=', 's.companyId')
          .select(({ref}) => [
            'c.id',
            'c.name',
            'c.currency',
            'c.timeZone',
            asText(ref('c.waiveLimit')).as('waiveLimit'),
            asText(ref('c.cashStep')).as('cashStep'),
            'c.backdateDays',
            'c.expiryDays',
            asText(ref('c.priceLimit')).as('priceLimit'),
            'c.scaleLabels',
            'c.usesOrders',
            'c.taxName',
            'c.retailIncludesTax',
            'c.wholesaleIncludesTax',
            'c.defaultTaxRateId',
            'c.address',
            'c.phone',
            'c.email',
            'c.taxNumber',
            'c.paymentDetails',
            'c.paperSize',
            'c.logoUrl',
            'c.closedThrough',
            sql.raw<string>(isoTime('c.created_at')).as('createdAt'),
          ]),
      ).as('company'),
    ])
    .where('s.id', '=', id)
    .where(isSignedIn);

const findSession = prepare(
  (db, $: Params<{id: string}>) => selectSession(db, $.id),
  QUICK_MS,
);

type SessionRow = InferResult<ReturnType<typeof selectSession>>[number];

export function toSession(row: SessionRow | null | undefined): Session {
  if (!row) throw signedOut();
  const {id, signIn, userId, staffId, name, roles, company} = row;
  const {ownAccountId, ownWarehouseId} = row;
  const caller =
    staffId && name !== null && roles && company
      ? {
          companyId: company.id,
          staffId,
          name,
          roles,
          ownAccountId,
          ownWarehouseId,
          company,
        }
      : null;
  return {id, signIn, userId, caller};
}

export const signedOut = () => new Refusal('unauthorized', 'Sign in first.');

export const forbidden = () =>
  new Refusal('forbidden', 'Your roles do not allow this.');

export async function loadSession(pool: pg.Pool, id: string): Promise<Session> {
  const [row] = await run(pool, findSession, {id});
  return toSession(row);
}
