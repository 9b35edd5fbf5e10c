import type {PostingFacts} from '@stockslip/core/books/post';
import type {RecordFacts, Records} from '@stockslip/core/books/references';
import type {PostedDocument} from '@stockslip/core/documents/document';
import type {DocumentInput} from '@stockslip/core/documents/input';
import {defaultEntryConfig} from '@stockslip/core/records/entryConfig';
import {distinctIds} from '../books/lock';
import {statement, type Transaction} from '../db/transaction';

type Found = {
  [Kind in keyof RecordFacts]: [string, RecordFacts[Kind]][] | null;
};

const byId = (table: string, ids: string, fields: string) => `(
  select json_agg(json_build_array(wanted.id, found)) from unnest(${ids}::uuid[]) as wanted(id),
    lateral (select active, ${fields} from ${table} where company_id = $1 and id = wanted.id offset 0) found)`;

const selectReferences = statement<
  Found & {fingerprint: string | null; config: PostingFacts['config'] | null}
>(`
  select
    (select fingerprint from documents where company_id = $1 and id = $2),
    (select json_build_object('allowNegative', allow_negative, 'requiredFields', required_fields)
      from entry_configs where company_id = $1 and type = $3) as config,
    ${byId('products', '$4', 'code, name, unit, packs, cost_price::text as "costPrice"')} as products,
    ${byId('partners', '$5', 'name, kind, receivable::text, payable::text, credit_limit::text as "creditLimit"')} as partners,
    ${byId('warehouses', '$6', 'name')} as warehouses,
    ${byId('accounts', '$7', 'name')} as accounts,
    ${byId('categories', '$8', 'name, kind')} as categories,
    ${byId('staff', '$9', 'name')} as staff,
    ${byId('member_cards', '$10', 'card_no as "cardNo"')} as "memberCards"`);

type Referrer = DocumentInput | PostedDocument;

/** What must be locked to post or void it. */
export const subjectsOf = ({id, lines, partnerId}: Referrer) => ({
  documentId: id,
  productIds: distinctIds(lines.map(line => line.productId)),
  partnerIds: distinctIds([partnerId]),
});

/** The records that a document names, its type's settings, and its fingerprint if it is already stored. */
export async function readReferences(
  tx: Transaction,
  companyId: string,
  document: Referrer,
) {
  const {id, type, lines} = document;
  const [found] = await tx.run(selectReferences, [
    companyId,
    id,
    type,
    distinctIds(lines.map(line => line.productId)),
    distinctIds([document.partnerId]),
    distinctIds([document.warehouseId, document.toWarehouseId]),
    distinctIds([
      document.accountId,
      document.toAccountId,
      ...lines.map(line => line.accountId),
    ]),
    distinctIds(lines.map(line => line.categoryId)),
    distinctIds([document.salespersonId]),
    distinctIds([document.memberCardId]),
  ]);
  const records: Records = {
    products: new Map(found?.products),
    partners: new Map(found?.partners),
    warehouses: new Map(found?.warehouses),
    accounts: new Map(found?.accounts),
    categories: new Map(found?.categories),
    staff: new Map(found?.staff),
    memberCards: new Map(found?.memberCards),
  };
  return {
    records,
    config: found?.config ?? defaultEntryConfig(type),
    fingerprint: found?.fingerprint,
  };
}
