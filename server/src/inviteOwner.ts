import {sql} from 'kysely';
import {issueInvite} from './auth/invites';
import {createKeys} from './auth/keys';
import {withAdvice} from './db/advice';
import {openPool, queryBuilder, type Db} from './db/database';
import {requireMigrated} from './db/migrate';
import {readSettings, secretSettings} from './settings';

const clock = () => new Date();

async function listOwners(db: Db) {
  const owners = await db
    .selectFrom('staff')
    .innerJoin('companies', 'companies.id', 'staff.companyId')
    .leftJoin('users', 'users.id', 'staff.userId')
    .select([
      'staff.companyId',
      'staff.id as staffId',
      'staff.name',
      'companies.name as company',
      'users.address',
    ])
    .where('staff.active', '=', true)
    .where(sql<boolean>`'owner' = any(roles)`)
    .orderBy('companies.name')
    .orderBy('staff.name')
    .execute();
  return owners.map(({companyId, staffId, name, company, address}) => ({
    key: {companyId, staffId},
    reference: `${companyId}/${staffId}`,
    // Quoted, so that no name can pass for another line or steer the terminal.
    label: `${JSON.stringify(name)} of ${JSON.stringify(company)}, ${address ?? 'no address'}`,
  }));
}

async function inviteOwner(db: Db, secret: string, wanted?: string) {
  await requireMigrated(db);
  const owners = await listOwners(db);
  if (!wanted)
    return [
      ...owners.map(({reference, label}) => `${reference}  ${label}`),
      owners.length > 0
        ? 'To invite one of these owners, run this again with the start of their line.'
        : 'There is no company yet.',
    ].join('\n');

  const owner = owners.find(({reference}) => reference === wanted);
  if (!owner)
    throw new Error('there is no such owner. Name none to have them listed.');
  const keys = await createKeys(secret, clock);
  const invite = await issueInvite({db, clock, keys}, owner.key);
  return `Invite code for ${owner.label}: ${invite.inviteCode}\nIt works once, until ${invite.inviteExpiresAt}.`;
}

async function run() {
  const settings = readSettings(secretSettings, process.env);
  const pool = openPool(settings.DATABASE_URL, 1);
  return inviteOwner(
    queryBuilder(pool),
    settings.TOKEN_SECRET,
    process.argv[2],
  ).finally(() => pool.end());
}

run().then(console.log, (error: Error) => {
  console.error(`Nobody was invited: ${withAdvice(error)}`);
  process.exitCode = 1;
});
