import {typesBilling} from '@stockslip/core/documents/groups';
import {sql} from 'kysely';
import {batchFigures} from '../batches/audit';
import {billFigures} from '../bills/audit';
import type {Db} from '../db/database';
import {orderFigures} from '../orders/audit';
import {turnIn} from './turns';

export interface Difference {
  companyId: string;
  /** The figure that is off. */
  what: string;
  /** The id of the record that it belongs to. */
  subject: string;
  stored: string;
  rebuilt: string;
}

const partnerSum = (side: string, filter = 'true') => `
  select company_id, partner_id, owed from partner_entries where side = '${side}' and ${filter}`;

/** Each stored figure, and what it must be the sum of. Both give rows of company, subject and figure. */
type Figures = Record<string, [stored: string, rebuilt: string]>;

const isReturn = `type in (${typesBilling(-1)
  .map(type => `'${type}'`)
  .join()})`;

/** What a document states for each rate, against its lines and against the tax ledger. */
function byRate(figure: 'net' | 'tax'): Figures {
  const stated = (sign: string) => `
    select company_id, id || ' at ' || (rate ->> 'taxRateId'), (rate ->> '${figure}')::numeric * ${sign}
    from documents, jsonb_array_elements(taxes) rate`;
  const summed = (table: string) => `
    select company_id, document_id || ' at ' || tax_rate_id, ${figure} from ${table} where tax_rate_id is not null`;
  return {
    [`${figure} of lines by rate`]: [stated('1'), summed('document_lines')],
    [`${figure} booked by rate`]: [
      stated(
        `case when status = 'voided' then 0 when ${isReturn} then -1 else 1 end`,
      ),
      summed('tax_entries'),
    ],
  };
}

const figures: Figures = {
  'stock quantity': [
    `select company_id, product_id || ' in ' || warehouse_id, qty from stock`,
    `select company_id, product_id || ' in ' || warehouse_id, qty from stock_entries`,
  ],
  'stock value': [
    `select company_id, product_id || ' in ' || warehouse_id, value from stock`,
    `select company_id, product_id || ' in ' || warehouse_id, value from stock_entries`,
  ],
  'total stock value': [
    'select company_id, company_id, value from stock_value_shares',
    'select company_id, company_id, value from stock_entries',
  ],
  receivable: [
    'select company_id, id, receivable from partners',
    partnerSum('receivable'),
  ],
  payable: [
    'select company_id, id, payable from partners',
    partnerSum('payable'),
  ],
  'opening receivable': [
    'select company_id, id, opening_receivable from partners',
    partnerSum('receivable', `type = 'opening'`),
  ],
  'opening payable': [
    'select company_id, id, opening_payable from partners',
    partnerSum('payable', `type = 'opening'`),
  ],
  ...billFigures,
  ...batchFigures,
  ...orderFigures,
  'account balance': [
    'select company_id, id, balance from accounts',
    'select company_id, account_id, amount from account_entries',
  ],
  'opening account balance': [
    'select company_id, id, opening_balance from accounts',
    `select company_id, account_id, amount from account_entries where type = 'opening'`,
  ],
  'cash counted': [
    `select company_id, id, total from documents where type = 'cash_count' and status = 'posted'`,
    `select company_id, id, balance from (
       select e.company_id, d.id, d.type, d.status,
         sum(sum(e.amount)) over (partition by e.company_id, e.account_id order by e.date, ${turnIn('d')}, d.seq) as balance
       from account_entries e left join documents d on (d.company_id, d.id) = (e.company_id, e.document_id)
       where (e.company_id, e.account_id) in (select company_id, account_id from account_entries where type = 'cash_count')
       group by e.company_id, e.account_id, e.date, d.company_id, d.id
     ) running where type = 'cash_count' and status = 'posted'`,
  ],
  'cash short or over on a voided count': [
    `select company_id, id, 0 from documents where type = 'cash_count' and status = 'voided'`,
    `select e.company_id, d.id, e.amount from account_entries e join documents d on (d.company_id, d.id) = (e.company_id, e.document_id)
     where e.type = 'cash_count' and d.status = 'voided'`,
  ],
  'card balance': [
    'select company_id, id, balance from member_cards',
    'select company_id, card_id, amount from card_entries',
  ],
  'money moved on cards': [
    `select company_id, id, (way ->> 'amount')::numeric * case when ${isReturn} then 1 else -1 end
     from documents, jsonb_array_elements(payments) way where status = 'posted' and way ->> 'memberCardId' is not null
     union all
     select company_id, d.id, l.amount * case type when 'receipt' then 1 else -1 end
     from document_lines l join documents d using (company_id)
     where d.id = l.document_id and status = 'posted' and l.member_card_id is not null`,
    'select company_id, document_id, amount from card_entries where document_id is not null',
  ],
  'split payment': [
    `select company_id, id, paid from documents where payments <> '[]'`,
    `select company_id, id, (way ->> 'amount')::numeric from documents, jsonb_array_elements(payments) way`,
  ],
  'card points': [
    'select company_id, id, points - opening_points from member_cards',
    `select company_id, member_card_id, points from documents where status = 'posted'`,
  ],
  'document total': [
    'select company_id, id, total from documents',
    'select company_id, document_id, net + tax from document_lines',
  ],
  'document net': [
    'select company_id, id, net from documents',
    'select company_id, document_id, net from document_lines',
  ],
  'document tax': [
    'select company_id, id, tax from documents',
    'select company_id, document_id, tax from document_lines',
  ],
  'amounts entered': [
    'select company_id, id, case when tax_included then total else net end from documents',
    'select company_id, document_id, amount from document_lines',
  ],
  ...byRate('net'),
  ...byRate('tax'),
  'goods billed': [
    `select company_id, id, net from documents where status = 'posted' and warehouse_id is not null`,
    'select company_id, document_id, abs(net) * posting_sign from stock_entries',
  ],
  'stock entries at their document’s place in time': [
    `select company_id, d.id, 1 from stock_entries e join documents d using (company_id, date, seq)
     where (d.id, d.after_seq, d.waited_since) is not distinct from (e.document_id, e.after_seq, e.waited_since)`,
    'select company_id, document_id, 1 from stock_entries where document_id is not null',
  ],
  'documents numbered': [
    `select company_id, type || ' on ' || date, last from document_counters`,
    `select company_id, type || ' on ' || date, 1 from documents`,
  ],
};

/** Rebuilds every balance from the ledgers, and gives those that differ. Safe while the shop is trading. */
export async function auditBooks(db: Db, companyId?: string) {
  const differences: Difference[] = [];
  for (const [what, [stored, rebuilt]] of Object.entries(figures)) {
    const {rows} = await sql<Omit<Difference, 'what'>>`
      select company_id, subject::text, sum(stored) as stored, sum(rebuilt) as rebuilt from (
        select company_id, subject, figure as stored, 0 as rebuilt from (${sql.raw(stored)}) as s(company_id, subject, figure)
        union all
        select company_id, subject, 0, figure from (${sql.raw(rebuilt)}) as r(company_id, subject, figure)
      ) both_sides
      where ${companyId ? sql`company_id = ${companyId}` : sql`true`}
      group by company_id, subject having sum(stored) <> sum(rebuilt)`.execute(
      db,
    );
    for (const row of rows) differences.push({what, ...row});
  }
  return differences;
}
