import {Refusal} from '@stockslip/core/checks/refusal';
import type {Company} from '@stockslip/core/company/company';
import {taxNameOf} from '@stockslip/core/company/tax';
import {
  BOOK_ACCOUNTS,
  CARD_ACCOUNTS,
  TAX_ACCOUNTS,
  type BookAccount,
  type JournalAccount,
} from '@stockslip/core/journal/accounts';
import {journalWords} from '@stockslip/core/journal/words';
import type {Language} from '@stockslip/core/text/languages';
import {changeOf, logChanges} from '../activity/log';
import {lockCompany} from '../companies/company';
import type {Db} from '../db/database';
import type {Edit} from '../records/table';
import {hasTaxRates} from '../records/hasTaxRates';

/** Every account that the company's journal can name. */
export async function readJournalAccounts(
  db: Db,
  company: Company,
  language: Language,
): Promise<JournalAccount[]> {
  const money = await db
    .selectFrom('accounts')
    .select(['id as key', 'name as usualName', 'countedOn'])
    .where('companyId', '=', company.id)
    .orderBy('sortName')
    .execute();
  const categories = await db
    .selectFrom('categories')
    .select(['id as key', 'kind', 'name as usualName'])
    .where('companyId', '=', company.id)
    .orderBy('sortName')
    .execute();
  const named = await db
    .selectFrom('journalAccounts')
    .select(['key', 'name'])
    .where('companyId', '=', company.id)
    .execute();
  const hasTax = await hasTaxRates(db, company.id);
  const hasCardMoney = await db
    .selectFrom('cardEntries')
    .select('date')
    .where('companyId', '=', company.id)
    .limit(1)
    .executeTakeFirst();
  function isUsed(key: BookAccount) {
    if (key === 'cashShort') return money.some(account => account.countedOn);
    if (CARD_ACCOUNTS.includes(key)) return hasCardMoney !== undefined;
    return hasTax || !TAX_ACCOUNTS.includes(key);
  }

  const usualNames = journalWords[language].accounts(
    taxNameOf(company, language),
  );
  const names = new Map(named.map(({key, name}) => [key, name]));
  return [
    ...BOOK_ACCOUNTS.filter(isUsed).map(key => ({
      key,
      kind: 'books' as const,
      usualName: usualNames[key],
    })),
    ...money.map(({countedOn, ...account}) => ({
      ...account,
      kind: 'money' as const,
    })),
    ...categories,
  ].map(account => ({...account, name: names.get(account.key) ?? null}));
}

export async function nameJournalAccount(
  edit: Edit,
  key: string,
  name: string | null,
) {
  const {db} = edit.tx;
  const {company, companyId} = edit.caller;
  await lockCompany(db, companyId);
  const accounts = await readJournalAccounts(db, company, 'en');
  const before = accounts.find(account => account.key === key);
  if (!before)
    throw new Refusal('not_found', 'The journal has no such account.');

  await db
    .deleteFrom('journalAccounts')
    .where(({and}) => and({companyId, key}))
    .execute();
  if (name)
    await db
      .insertInto('journalAccounts')
      .values({companyId, key, name})
      .execute();

  // Activity words one of the books' own accounts in its reader's language.
  const logged =
    before.kind === 'books'
      ? {id: companyId, name: key}
      : {id: key, name: before.usualName};
  await logChanges(edit, [
    changeOf('journal_account', logged, {name: before.name}, {name}),
  ]);
}
