import type {PostingFacts} from '@stockslip/core/books/post';
import type {RecordFacts, Records} from '@stockslip/core/books/references';
import type {PostedDocument} from '@stockslip/core/documents/document';
import type {DocumentInput} from '@stockslip/core/documents/input';
import {defaultEntryConfig} from '@stockslip/core/records/entryConfig';
import {sessionsById, toSession} from '../auth/caller';
import {distinctIds} from '../books/lock';
import {historyReader, holdingsOf} from '../books/stockHistory';
import {forEachId, part, readParts} from '../db/parts';
import type {Transaction} from '../db/transaction';

type Row<Kind extends keyof RecordFacts> = RecordFacts[Kind] & {id: string};

/** For a short list, which is quick by any plan. */
const ofFew = (table: string, fields: string) =>
  `select id, ${fields} from ${table} where company_id = $1 and id = any($2)`;

const ofMany = (table: string, fields: string) =>
  forEachId(
    `select id, ${fields} from ${table} where company_id = $1 and id = wanted.id`,
  );

const byId = {
  products: part<Row<'products'>>(
    ofMany(
      'products',
      'active, code, name, spec, unit, packs, cost_price::text as "costPrice"',
    ),
  ),
  partners: part<Row<'partners'>>(
    ofMany(
      'partners',
      'active, name, kind, receivable::text, payable::text, credit_limit::text as "creditLimit"',
    ),
  ),
  warehouses: part<Row<'warehouses'>>(ofFew('warehouses', 'active, name')),
  accounts: part<Row<'accounts'>>(
    ofFew('accounts', 'active, name, balance::text'),
  ),
  categories: part<Row<'categories'>>(
    ofFew('categories', 'active, name, kind'),
  ),
  staff: part<Row<'staff'>>(ofFew('staff', 'active, name')),
  memberCards: part<Row<'memberCards'>>(
    ofMany('member_cards', 'active, card_no as "cardNo", discount::text'),
  ),
  documents: part<{id: string; fingerprint: string}>(
    ofMany('documents', 'fingerprint'),
  ),
};

const configsOf = part<PostingFacts['config']>(`
  select allow_negative as "allowNegative", required_fields as "requiredFields"
  from entry_configs where company_id = $1 and type = any($2)`);

const keyed = <Found extends {id: string}>(rows: Found[]) =>
  new Map(rows.map(row => [row.id, row]));

type Referrer = DocumentInput | PostedDocument;

/** Every id that the documents name. The first three kinds must be locked to post or void them. */
export function idsIn(documents: Referrer[]) {
  const lines = documents.flatMap<Referrer['lines'][number]>(one => one.lines);
  const named = (
    field: keyof DocumentInput & keyof PostedDocument & `${string}Id`,
  ) => documents.map(one => one[field]);
  return {
    documentIds: documents.map(one => one.id),
    productIds: distinctIds(lines.map(line => line.productId)),
    partnerIds: distinctIds(named('partnerId')),
    warehouseIds: distinctIds(
      named('warehouseId').concat(named('toWarehouseId')),
    ),
    accountIds: distinctIds(
      named('accountId').concat(
        named('toAccountId'),
        lines.map(line => line.accountId),
      ),
    ),
    categoryIds: distinctIds(lines.map(line => line.categoryId)),
    staffIds: distinctIds(named('salespersonId')),
    cardIds: distinctIds(named('memberCardId')),
  };
}

/** All that posting or voiding documents of one type needs to know, by one statement. */
export async function readReferences(
  tx: Transaction,
  companyId: string,
  type: DocumentInput['type'],
  ids: ReturnType<typeof idsIn>,
  sessionIds: string[] = [],
) {
  const found = await readParts(tx, companyId, {
    products: byId.products(ids.productIds),
    partners: byId.partners(ids.partnerIds),
    warehouses: byId.warehouses(ids.warehouseIds),
    accounts: byId.accounts(ids.accountIds),
    categories: byId.categories(ids.categoryIds),
    staff: byId.staff(ids.staffIds),
    memberCards: byId.memberCards(ids.cardIds),
    stored: byId.documents(ids.documentIds),
    configs: configsOf([type]),
    holdings: holdingsOf(ids.productIds),
    sessions: sessionsById(sessionIds),
  });
  const records: Records = {
    products: keyed(found.products),
    partners: keyed(found.partners),
    warehouses: keyed(found.warehouses),
    accounts: keyed(found.accounts),
    categories: keyed(found.categories),
    staff: keyed(found.staff),
    memberCards: keyed(found.memberCards),
  };
  return {
    records,
    config: found.configs[0] ?? defaultEntryConfig(type),
    stored: keyed(found.stored),
    sessions: keyed(found.sessions.map(toSession)),
    readStock: historyReader(tx, companyId, found.holdings),
  };
}
