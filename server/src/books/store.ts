import type {BookChange, Occasion} from '@stockslip/core/books/change';
import type {AccountEntry} from '@stockslip/core/books/entries';
import {sum, ZERO} from '@stockslip/core/numbers/decimal';
import {statement, type Transaction} from '../db/transaction';
import {
  accountEntryColumns,
  holdingColumns,
  partnerEntryColumns,
  stockEntryColumns,
} from './columns';
import {distinctIds} from './lock';

const storeEntries = statement(`
  with held as (
    insert into stock (company_id, updated_at, ${holdingColumns.names})
    select $1, $2, given.* from ${holdingColumns.given('$3')}
    on conflict (company_id, product_id, warehouse_id) do update set
      qty = excluded.qty, value = excluded.value, idle_cost = excluded.idle_cost,
      low_cost = excluded.low_cost, high_cost = excluded.high_cost,
      updated_at = excluded.updated_at, changed = excluded.changed
  ), moved as (
    insert into stock_entries (company_id, ${stockEntryColumns.names})
    select $1, given.* from ${stockEntryColumns.given('$4')}
  ), banked as (
    insert into account_entries (company_id, ${accountEntryColumns.names})
    select $1, given.* from ${accountEntryColumns.given('$5')}
  ), owed as (
    insert into partner_entries (company_id, ${partnerEntryColumns.names})
    select $1, given.* from ${partnerEntryColumns.given('$6')}
    returning partner_id, side, type = 'opening' as opens, billed - paid - waived as amount
  ), change as (
    select partner_id,
      coalesce(sum(amount) filter (where side = 'receivable'), 0) as receivable,
      coalesce(sum(amount) filter (where side = 'payable'), 0) as payable,
      coalesce(sum(amount) filter (where side = 'receivable' and opens), 0) as opening_receivable,
      coalesce(sum(amount) filter (where side = 'payable' and opens), 0) as opening_payable
    from owed group by partner_id
  )
  update partners p set
    receivable = p.receivable + change.receivable,
    payable = p.payable + change.payable,
    opening_receivable = p.opening_receivable + change.opening_receivable,
    opening_payable = p.opening_payable + change.opening_payable
  from change where p.company_id = $1 and p.id = change.partner_id and p.id = any($7)`);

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
 * Appends a change's entries and moves the balances with them, in one round
 * trip. Accounts come last and in order of id, since every sale waits on them.
 */
export function storeChange(
  tx: Transaction,
  {company, now}: Occasion,
  change: BookChange,
) {
  const {holdings, stockEntries, accountEntries, partnerEntries, cardPoints} =
    change;
  const rows = [holdings, stockEntries, accountEntries, partnerEntries];
  const partnerIds = distinctIds(partnerEntries.map(entry => entry.partnerId));
  return Promise.all([
    tx.run(storeEntries, [
      company.id,
      now.toISOString(),
      ...rows.map(list => JSON.stringify(list)),
      partnerIds,
    ]),
    cardPoints &&
      tx.run(storePoints, [company.id, cardPoints.cardId, cardPoints.points]),
    ...accountChanges(accountEntries).map(values =>
      tx.run(moveAccount, [company.id, ...values]),
    ),
  ]);
}
