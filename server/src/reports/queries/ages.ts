import type {Side} from '@stockslip/core/documents/types';
import {agesOn} from '@stockslip/core/reports/ages';
import {AGE_FIGURES, type Figure} from '@stockslip/core/reports/columns';
import type {DecimalSource} from '@stockslip/core/numbers/decimal';
import {overdueOf, type Debt} from '@stockslip/core/warnings/ageing';
import {sql} from 'kysely';
import {lateBillsOf} from '../../bills/open';
import {readInBatches} from '../../db/batches';
import type {Db} from '../../db/database';
import type {QueryOf, ReportScope} from '../query';
import {debtsAt} from './debts';

interface Debtor extends Debt {
  partnerId: string;
}

const DEBTORS_AT_ONCE = 1000;

/** Ids and figures need none of the escaping that pg would spend its time on. */
const listOf = (values: string[]) => `{${values.join()}}`;

/**
 * A table `aged` of the partners with a balance, and the figures that core's
 * ageing rule gives each from their late bills. It goes back
 * to PostgreSQL, to be sorted and paged like any other rows.
 */
async function agedDebts<Name extends Figure>(
  db: Db,
  scope: ReportScope,
  {side, figures}: {side: Side; figures: readonly Name[]},
  age: (debt: Debt) => Record<Name, DecimalSource>,
) {
  const bills = lateBillsOf(side, scope.to);
  const debtors = sql<Debtor>`
    select partner_id, balance, case when balance > 0 then ${bills} else '[]' end as bills
    from (${debtsAt(scope, side, scope.to)}) debts
    join partners p on company_id = ${scope.companyId} and id = partner_id`;

  const ids: string[] = [];
  const columns = figures.map(figure => ({figure, values: [] as string[]}));
  for await (const batch of readInBatches(db, debtors, DEBTORS_AT_ONCE)) {
    for (const debtor of batch) {
      const aged = age(debtor);
      ids.push(debtor.partnerId);
      for (const {figure, values} of columns)
        values.push(aged[figure].toString());
    }
  }
  const arrays = columns.map(({values}) => sql`${listOf(values)}::numeric[]`);
  const names = sql.join(figures.map(sql.ref));
  return sql`unnest(${listOf(ids)}::uuid[], ${sql.join(arrays)}) aged (partner_id, ${names})`;
}

export const debtAges =
  (side: Side): QueryOf =>
  async (scope, db) => {
    const aged = await agedDebts(
      db,
      scope,
      {side, figures: [...AGE_FIGURES, 'balance']},
      agesOn(scope.to),
    );
    return {rows: sql`select * from ${aged}`};
  };

export const partnerBalances: QueryOf = async (scope, db) => {
  const aged = await agedDebts(
    db,
    scope,
    {side: 'receivable', figures: ['receivable', 'overdue']},
    debt => ({
      receivable: debt.balance,
      overdue: overdueOf(debt.bills, scope.to),
    }),
  );
  return {
    rows: sql`
      select partner_id, coalesce(receivable, 0) as receivable, coalesce(balance, 0) as payable,
        coalesce(overdue, 0) as overdue
      from ${aged} full join (${debtsAt(scope, 'payable', scope.to)}) owed using (partner_id)`,
  };
};
