import type {ParsedOf} from '@stockslip/core/api/route';
import type {Routes} from '@stockslip/core/api/routes';
import type {Context} from '../context';
import {addStarterRecords} from '../records/starter';

type NewCompany = Required<ParsedOf<Routes['createCompany']>['body']>;

/** Adds a company with its owner and first records, unless its id is taken. Says whether it did. */
export async function addCompany(
  {db, clock}: Context,
  userId: string,
  {ownerName, language, ...settings}: NewCompany,
) {
  const added = await db
    .insertInto('companies')
    .values({...settings, createdAt: clock()})
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added) return false;
  await db
    .insertInto('staff')
    .values({
      companyId: added.id,
      userId,
      name: ownerName,
      roles: ['owner'],
      joined: true,
    })
    .execute();
  await addStarterRecords(db, added.id, language);
  return true;
}
