import type {BookChange} from '@stockslip/core/books/change';
import type {AccountEntry, PartnerEntry} from '@stockslip/core/books/entries';
import type {Side} from '@stockslip/core/documents/types';
import {sum, ZERO, type Decimal} from '@stockslip/core/numbers/decimal';
import {sql} from 'kysely';
import {storeBatches} from '../batches/store';
import {columns} from '../db/columns';
import {prepare, type Params} from '../db/prepare';
import {statement, type Transaction} from '../db/transaction';
import {
  accountEntryColumns,
  cardEntryColumns,
  holdingColumns,
  partnerEntryColumns,
  stockEntryColumns,
  taxEntryColumns,
} from './columns';
import {distinctIds} from './lock';

const storedHoldingColumns = columns({
  ...holdingColumns.types,
  updatedAt: 'timestamptz',
});

/** Each is a JSON array. */
type Rows = Record<
  | 'holdings'
  | 'stockEntries'
  | 'accountEntries'
  | 'partnerEntries'
  | 'taxEntries'
  | 'partners',
  string
>;

// Its parts run in no particular order, so none may wait: their rows are locked already, or new.
const storeLocked = prepare(
  (
    _,
    $: Params<
      Rows & {companyId: string; valueChange: string; partnerIds: string[]}
    >,
  ) => sql`
  with holdings as (
    ${storedHoldingColumns.insertInto('stock', $.companyId, $.holdings)}
    on conflict (company_id, product_id, warehouse_id) do update set
      qty = excluded.qty, value = excluded.value, idle_cost = excluded.idle_cost,
      low_cost = excluded.low_cost, high_cost = excluded.high_cost,
      updated_at = excluded.updated_at, changed = excluded.changed),
  stock_value as (
    insert into stock_value_shares (company_id, id, value)
    select ${$.companyId}, coalesce(
      (select id from stock_value_shares where company_id = ${$.companyId} limit 1 for no key update skip locked),
      gen_random_uuid()), change
    from cast(${$.valueChange} as numeric) change where change <> 0
    on conflict (company_id, id) do update set value = stock_value_shares.value + excluded.value),
  stock_ledger as (${stockEntryColumns.insertInto('stock_entries', $.companyId, $.stockEntries)}),
  account_ledger as (${accountEntryColumns.insertInto('account_entries', $.companyId, $.accountEntries)}),
  partner_ledger as (${partnerEntryColumns.insertInto('partner_entries', $.companyId, $.partnerEntries)}),
  tax_ledger as (${taxEntryColumns.insertInto('tax_entries', $.companyId, $.taxEntries)})
  update partners p set
    receivable = p.receivable + given.receivable,
    payable = p.payable + given.payable,
    opening_receivable = p.opening_receivable + given.opening_receivable,
    opening_payable = p.opening_payable + given.opening_payable
  from json_to_recordset(${$.partners}) as given(
    id uuid, receivable numeric, payable numeric, opening_receivable numeric, opening_payable numeric)
  where p.company_id = ${$.companyId} and p.id = given.id and p.id = any(${$.partnerIds})`,
);

const storeCardEntries = prepare(
  (_, $: Params<{companyId: string; entries: string}>) => sql`
  with entered as (${cardEntryColumns.insertInto('card_entries', $.companyId, $.entries)} returning card_id, amount)
  update member_cards c set balance = c.balance + entered.amount
  from entered where c.company_id = ${$.companyId} and c.id = entered.card_id`,
);

type PartnerChange = {id: string} & Record<Side | `opening_${Side}`, Decimal>;

function partnerChanges(entries: PartnerEntry[]) {
  const changes = new Map<string, PartnerChange>();
  for (const entry of entries) {
    const {partnerId: id, side, type, owed} = entry;
    if (!id) continue;
    const change = changes.get(id) ?? {
      id,
      receivable: ZERO,
      payable: ZERO,
      opening_receivable: ZERO,
      opening_payable: ZERO,
    };
    const opening = `opening_${side}` as const;
    change[side] = change[side].plus(owed);
    if (type === 'opening') change[opening] = change[opening].plus(owed);
    changes.set(id, change);
  }
  return changes;
}

const storePoints = statement(
  'update member_cards set points = points + $3 where company_id = $1 and id = $2',
);

const moveAccount = statement(`
  update accounts set balance = balance + $3, opening_balance = opening_balance + $4
  where company_id = $1 and id = $2`);

const accountChanges = (entries: AccountEntry[]) =>
  distinctIds(entries.map(entry => entry.accountId))
    .sort()
    .map(accountId => {
      const own = entries.filter(entry => entry.accountId === accountId);
      const total = sum(own, entry => entry.amount);
      const opened = sum(own, entry =>
        entry.type === 'opening' ? entry.amount : ZERO,
      );
      return [accountId, total.toFixed(), opened.toFixed()];
    });

/** Locks the accounts in order of id. They come last of all, since every sale waits on them. */
export function moveAccounts(
  tx: Transaction,
  companyId: string,
  {accountEntries}: BookChange,
) {
  for (const values of accountChanges(accountEntries))
    tx.send(moveAccount, [companyId, ...values]);
}

/** Appends a change's entries, and moves every balance but the accounts'. The card is locked here. */
export function storeLedgers(
  tx: Transaction,
  companyId: string,
  now: Date,
  change: BookChange,
) {
  const {stockEntries, accountEntries, partnerEntries, cardPoints} = change;
  const updatedAt = now.toISOString();
  const partners = partnerChanges(partnerEntries);
  tx.send(storeLocked, {
    companyId,
    holdings: storedHoldingColumns.json(change.holdings, () => ({updatedAt})),
    valueChange: sum(stockEntries, entry => entry.value).toFixed(),
    stockEntries: stockEntryColumns.json(stockEntries),
    accountEntries: accountEntryColumns.json(accountEntries),
    partnerEntries: partnerEntryColumns.json(partnerEntries),
    taxEntries: taxEntryColumns.json(change.taxEntries),
    partners: JSON.stringify([...partners.values()]),
    partnerIds: [...partners.keys()],
  });
  if (change.batches) storeBatches(tx, companyId, change.batches);
  if (change.cardEntries.length > 0)
    tx.send(storeCardEntries, {
      companyId,
      entries: cardEntryColumns.json(change.cardEntries, () => ({
        createdAt: updatedAt,
      })),
    });
  if (cardPoints)
    tx.send(storePoints, [companyId, cardPoints.cardId, cardPoints.points]);
}

export function storeChange(
  tx: Transaction,
  companyId: string,
  now: Date,
  change: BookChange,
) {
  storeLedgers(tx, companyId, now, change);
  moveAccounts(tx, companyId, change);
}
