import type {BookChange} from '@stockslip/core/books/change';
import type {AccountEntry, PartnerEntry} from '@stockslip/core/books/entries';
import {balanceChange} from '@stockslip/core/books/money';
import type {Side} from '@stockslip/core/documents/types';
import {isZero, sum, ZERO, type Decimal} from '@stockslip/core/numbers/decimal';
import {rowsPart, writeParts, type Part} from '../db/parts';
import {statement, type Transaction} from '../db/transaction';
import {
  accountEntryColumns,
  holdingColumns,
  partnerEntryColumns,
  stockEntryColumns,
} from './columns';
import {distinctIds} from './lock';

const storeHoldings = rowsPart(`
  insert into stock (company_id, updated_at, ${holdingColumns.names})
  select $1, $3, given.* from ${holdingColumns.given('$2')}
  on conflict (company_id, product_id, warehouse_id) do update set
    qty = excluded.qty, value = excluded.value, idle_cost = excluded.idle_cost,
    low_cost = excluded.low_cost, high_cost = excluded.high_cost,
    updated_at = excluded.updated_at, changed = excluded.changed`);

const moveStockValue = statement(`
  insert into stock_value_shares (company_id, id, value)
  values ($1, coalesce(
    (select id from stock_value_shares where company_id = $1 limit 1 for no key update skip locked),
    gen_random_uuid()), $2)
  on conflict (company_id, id) do update set value = stock_value_shares.value + $2`);

export const appendTo = (
  table: string,
  {names, given}: Pick<typeof holdingColumns, 'names' | 'given'>,
) =>
  rowsPart(
    `insert into ${table} (company_id, ${names}) select $1, given.* from ${given('$2')}`,
  );

const appendStock = appendTo('stock_entries', stockEntryColumns);
const appendAccounts = appendTo('account_entries', accountEntryColumns);
const appendPartners = appendTo('partner_entries', partnerEntryColumns);

type PartnerChange = {id: string} & Record<Side | `opening_${Side}`, Decimal>;

const movePartners = rowsPart(`
  update partners p set
    receivable = p.receivable + given.receivable,
    payable = p.payable + given.payable,
    opening_receivable = p.opening_receivable + given.opening_receivable,
    opening_payable = p.opening_payable + given.opening_payable
  from json_to_recordset($2) as given(
    id uuid, receivable numeric, payable numeric, opening_receivable numeric, opening_payable numeric)
  where p.company_id = $1 and p.id = given.id and p.id = any($3)`);

function partnerChanges(entries: PartnerEntry[]) {
  const changes = new Map<string, PartnerChange>();
  for (const entry of entries) {
    const {partnerId: id, side, type} = entry;
    if (!id) continue;
    const change = changes.get(id) ?? {
      id,
      receivable: ZERO,
      payable: ZERO,
      opening_receivable: ZERO,
      opening_payable: ZERO,
    };
    const opening = `opening_${side}` as const;
    const amount = balanceChange(entry);
    change[side] = change[side].plus(amount);
    if (type === 'opening') change[opening] = change[opening].plus(amount);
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

/**
 * Appends the changes' entries and moves the balances with them, in one round
 * trip. Accounts come last and in order of id, since every sale waits on them.
 * No two changes may have a product in common.
 */
export function storeChanges(
  tx: Transaction,
  companyId: string,
  now: Date,
  changes: BookChange[],
  alongside?: Part,
) {
  const all = <Row>(rows: (change: BookChange) => Row | Row[]) =>
    ([] as Row[]).concat(...changes.map(rows));
  const holdings = all(change => change.holdings);
  const stockEntries = all(change => change.stockEntries);
  const accountEntries = all(change => change.accountEntries);
  const partnerEntries = all(change => change.partnerEntries);
  const valueChange = sum(stockEntries, entry => entry.value);
  const partners = partnerChanges(partnerEntries);
  return Promise.all([
    writeParts(tx, companyId, [
      alongside,
      storeHoldings(holdings, now.toISOString()),
      appendStock(stockEntries),
      isZero(valueChange)
        ? undefined
        : {sql: moveStockValue, values: [valueChange.toFixed()]},
      appendAccounts(accountEntries),
      appendPartners(partnerEntries),
      movePartners([...partners.values()], [...partners.keys()]),
    ]),
    ...all(change => change.cardPoints ?? [])
      .sort((a, b) => (a.cardId < b.cardId ? -1 : 1))
      .map(({cardId, points}) =>
        tx.run(storePoints, [companyId, cardId, points]),
      ),
    ...accountChanges(accountEntries).map(values =>
      tx.run(moveAccount, [companyId, ...values]),
    ),
  ]);
}
