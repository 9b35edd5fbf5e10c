import type {Side} from '@stockslip/core/documents/types';
import {AGED_DAYS, agesOf} from '@stockslip/core/reports/ages';
import {AGE_FIGURES, type Figure} from '@stockslip/core/reports/columns';
import type {Decimal} from '@stockslip/core/numbers/decimal';
import {overdueOf, type Debt} from '@stockslip/core/warnings/ageing';
import {sql} from 'kysely';
import type {Db} from '../../db/database';
import {billsOfPartner} from '../../warnings/bills';
import type {QueryOf, Scope} from '../query';
import {debtsAt} from './debts';

interface Debtor extends Debt {
  partnerId: string;
  creditDays: number | null;
}

/** Each partner with a balance at the end of the range, and their bills up to `days` past due. */
async function debtors(db: Db, scope: Scope, side: Side, days: number) {
  const bills = billsOfPartner({side, at: scope.to, days});
  const {rows} = await sql<Debtor>`
    select partner_id, balance, credit_days,
      case when balance > 0 and credit_days is not null then ${bills} else '[]' end as bills
    from (${debtsAt(scope, side, scope.to)}) debts
    join partners p on company_id = ${scope.companyId} and id = partner_id
  `.execute(db);
  return rows;
}

/** Ageing is core's rule. What it finds goes back to PostgreSQL, to be sorted and paged like any other rows. */
function asTable<Name extends Figure>(
  rows: ({partnerId: string} & Record<Name, Decimal | string>)[],
  figures: readonly Name[],
) {
  const ids = rows.map(row => row.partnerId);
  const columns = figures.map(
    figure => sql`${rows.map(row => row[figure].toString())}::numeric[]`,
  );
  return sql`unnest(${ids}::uuid[], ${sql.join(columns)}) aged (partner_id, ${sql.join(figures.map(sql.ref))})`;
}

export const debtAges =
  (side: Side): QueryOf =>
  async (scope, db) => {
    const aged = (await debtors(db, scope, side, AGED_DAYS)).map(debtor => ({
      partnerId: debtor.partnerId,
      ...agesOf(debtor, debtor.creditDays, scope.to),
    }));
    return {
      rows: sql`select * from ${asTable(aged, [...AGE_FIGURES, 'balance'])}`,
    };
  };

export const partnerBalances: QueryOf = async (scope, db) => {
  const customers = (await debtors(db, scope, 'receivable', 0)).map(debtor => ({
    ...debtor,
    overdue: overdueOf(debtor, debtor.creditDays, scope.to),
  }));
  return {
    rows: sql`
      select partner_id, coalesce(aged.balance, 0) as receivable, coalesce(owed.balance, 0) as payable,
        coalesce(overdue, 0) as overdue
      from ${asTable(customers, ['balance', 'overdue'])}
      full join (${debtsAt(scope, 'payable', scope.to)}) owed using (partner_id)`,
  };
};
