import type {RecordLookup} from '@stockslip/core/books/references';
import type {PostedDocument} from '@stockslip/core/documents/document';
import type {DocumentInput} from '@stockslip/core/documents/input';
import {defaultEntryConfig} from '@stockslip/core/records/entryConfig';
import {sql, type Expression, type SelectQueryBuilder} from 'kysely';
import {jsonArrayFrom, jsonObjectFrom} from 'kysely/helpers/postgres';
import {selectSession} from '../auth/caller';
import {distinctIds} from '../books/lock';
import {historyReader, selectHoldings} from '../books/stockHistory';
import {asText} from '../db/columns';
import {forEachId, prepare, WANTED_ID, type Params} from '../db/prepare';
import type {Transaction} from '../db/transaction';

/** Every id that a document names. Its own, its products' and its partner's must be locked to post or void it. */
export function idsIn(document: DocumentInput | PostedDocument) {
  const {lines} = document;
  const ways = [...lines, ...(document.payments ?? [])];
  const movedCardIds = distinctIds(ways.map(way => way.memberCardId));
  const cardIds = distinctIds([document.memberCardId, ...movedCardIds]);
  return {
    documentId: document.id,
    productIds: distinctIds(lines.map(line => line.productId)),
    partnerIds: distinctIds([document.partnerId]),
    warehouseIds: distinctIds([document.warehouseId, document.toWarehouseId]),
    accountIds: distinctIds([
      document.accountId,
      document.toAccountId,
      ...ways.map(way => way.accountId),
    ]),
    categoryIds: distinctIds(lines.map(line => line.categoryId)),
    staffIds: distinctIds([document.salespersonId]),
    cardIds,
    // The card that only earns points is locked with them, to keep them in one order.
    lockedCardIds: movedCardIds.length > 0 ? cardIds : undefined,
  };
}

type Ids = ReturnType<typeof idsIn>;
type Wanted = Ids & {
  companyId: string;
  type: DocumentInput['type'];
  sessionId: string | null;
};

// One statement and one column, since each costs more to send than a look-up by key does to run.
const selectReferences = prepare((db, $: Params<Wanted>) => {
  const each = <From, Name extends keyof From, Row>(
    ids: Expression<string[]>,
    query: SelectQueryBuilder<From, Name, Row>,
  ) =>
    jsonArrayFrom(
      forEachId(
        db,
        ids,
        query.where(
          sql<boolean>`company_id = ${$.companyId} and id = ${WANTED_ID}`,
        ),
      ),
    );
  const named = ['id', 'active', 'name'] as const;

  const found = db.selectNoFrom([
    each(
      $.productIds,
      db
        .selectFrom('products')
        .select(({ref}) => [
          ...named,
          'code',
          'spec',
          'unit',
          'packs',
          'taxRateId',
          'service',
          'dated',
          asText(ref('costPrice')).as('costPrice'),
        ]),
    ).as('products'),
    each(
      $.partnerIds,
      db
        .selectFrom('partners')
        .select(({ref}) => [
          ...named,
          'kind',
          'address',
          'taxNumber',
          'taxRateId',
          'creditDays',
          asText(ref('receivable')).as('receivable'),
          asText(ref('payable')).as('payable'),
          asText(ref('creditLimit')).as('creditLimit'),
        ]),
    ).as('partners'),
    each($.warehouseIds, db.selectFrom('warehouses').select(named)).as(
      'warehouses',
    ),
    each(
      $.accountIds,
      db
        .selectFrom('accounts')
        .select(({ref}) => [
          ...named,
          'cash',
          'countedOn',
          asText(ref('balance')).as('balance'),
        ]),
    ).as('accounts'),
    each(
      $.categoryIds,
      db.selectFrom('categories').select([...named, 'kind', 'taxRateId']),
    ).as('categories'),
    // A company has few, and which of them apply depends on the other records.
    jsonArrayFrom(
      db
        .selectFrom('taxRates')
        .select(({ref}) => [...named, asText(ref('percent')).as('percent')])
        .where('companyId', '=', $.companyId),
    ).as('taxRates'),
    each($.staffIds, db.selectFrom('staff').select(named)).as('staff'),
    each(
      $.cardIds,
      db
        .selectFrom('memberCards')
        .select(({ref}) => [
          'id',
          'active',
          'cardNo',
          asText(ref('balance')).as('balance'),
          asText(ref('discount')).as('discount'),
        ]),
    ).as('memberCards'),
    jsonObjectFrom(
      db
        .selectFrom('entryConfigs')
        .select(['allowNegative', 'requiredFields'])
        .where('companyId', '=', $.companyId)
        .where('type', '=', $.type),
    ).as('config'),
    db
      .selectFrom('documents')
      .select('fingerprint')
      .where('companyId', '=', $.companyId)
      .where('id', '=', $.documentId)
      .as('fingerprint'),
    jsonArrayFrom(selectHoldings(db, $)).as('holdings'),
    jsonObjectFrom(selectSession(db, $.sessionId)).as('session'),
  ]);
  return db.selectNoFrom(jsonObjectFrom(found).$notNull().as('found'));
});

const keyed = <Found extends {id: string}>(rows: Found[]) =>
  new Map(rows.map(row => [row.id, row]));

/** All that posting or voiding a document needs to know. */
export async function readReferences(
  tx: Transaction,
  companyId: string,
  type: DocumentInput['type'],
  ids: Ids,
  sessionId: string | null = null,
) {
  const {found} = await tx.one(
    selectReferences,
    Object.assign({companyId, type, sessionId}, ids),
  );
  const records: RecordLookup = {
    products: keyed(found.products),
    partners: keyed(found.partners),
    warehouses: keyed(found.warehouses),
    accounts: keyed(found.accounts),
    categories: keyed(found.categories),
    taxRates: keyed(found.taxRates),
    staff: keyed(found.staff),
    memberCards: keyed(found.memberCards),
  };
  return {
    records,
    config: found.config ?? defaultEntryConfig(type),
    /** The fingerprint of the request which has already posted this id, if one has. */
    storedFingerprint: found.fingerprint,
    session: found.session,
    readStock: historyReader(tx, companyId, found.holdings),
  };
}
