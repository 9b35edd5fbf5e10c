import type {Side} from '@stockslip/core/documents/types';
import {AGED_DAYS, agesOf} from '@stockslip/core/reports/ages';
import {AGE_FIGURES, type Figure} from '@stockslip/core/reports/columns';
import type {DecimalSource} from '@stockslip/core/numbers/decimal';
import {overdueOf, type Debt} from '@stockslip/core/warnings/ageing';
import {sql} from 'kysely';
import {readInBatches} from '../../db/batches';
import type {Db} from '../../db/database';
import {billsOfPartner} from '../../warnings/bills';
import type {QueryOf, Scope} from '../query';
import {debtsAt} from './debts';

interface Debtor extends Debt {
  partnerId: string;
  creditDays: number | null;
}

/**
 * A table `aged` of the partners with a balance, and the figures that core's
 * ageing rule gives each from their bills up to `days` past due. It goes back
 * to PostgreSQL, to be sorted and paged like any other rows.
 */
async function agedDebts<Name extends Figure>(
  db: Db,
  scope: Scope,
  {side, days, figures}: {side: Side; days: number; figures: readonly Name[]},
  age: (debtor: Debtor) => Record<Name, DecimalSource>,
) {
  const bills = billsOfPartner({side, at: scope.to, days});
  const debtors = sql<Debtor>`
    select partner_id, balance, credit_days,
      case when balance > 0 and credit_days is not null then ${bills} else '[]' end as bills
    from (${debtsAt(scope, side, scope.to)}) debts
    join partners p on company_id = ${scope.companyId} and id = partner_id`;

  const ids: string[] = [];
  const aged: Record<Name, DecimalSource>[] = [];
  for await (const batch of readInBatches(db, debtors)) {
    ids.push(...batch.map(debtor => debtor.partnerId));
    aged.push(...batch.map(age));
  }
  const columns = figures.map(
    figure => sql`${aged.map(row => row[figure].toString())}::numeric[]`,
  );
  const names = sql.join(figures.map(sql.ref));
  return sql`unnest(${ids}::uuid[], ${sql.join(columns)}) aged (partner_id, ${names})`;
}

export const debtAges =
  (side: Side): QueryOf =>
  async (scope, db) => {
    const aged = await agedDebts(
      db,
      scope,
      {side, days: AGED_DAYS, figures: [...AGE_FIGURES, 'balance']},
      debtor => agesOf(debtor, debtor.creditDays, scope.to),
    );
    return {rows: sql`select * from ${aged}`};
  };

export const partnerBalances: QueryOf = async (scope, db) => {
  const aged = await agedDebts(
    db,
    scope,
    {side: 'receivable', days: 0, figures: ['receivable', 'overdue']},
    debtor => ({
      receivable: debtor.balance,
      overdue: overdueOf(debtor, debtor.creditDays, scope.to),
    }),
  );
  return {
    rows: sql`
      select partner_id, coalesce(receivable, 0) as receivable, coalesce(balance, 0) as payable,
        coalesce(overdue, 0) as overdue
      from ${aged} full join (${debtsAt(scope, 'payable', scope.to)}) owed using (partner_id)`,
  };
};
