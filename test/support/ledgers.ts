/** What the three ledgers hold against each document and date. */
export const ledgersOf = (server, companyId) =>
  server.sql(
    `select document_id, date, part, sum(a) as a, sum(b) as b, sum(c) as c, sum(d) as d from (
       select document_id, date, line_no || kind as part, qty as a, value as b, correction as c, net as d
         from stock_entries where company_id = $1
       union all select document_id, date, side, billed, paid, waived, 0 from partner_entries where company_id = $1
       union all select document_id, date, case type when 'cash_count' then 'short or over' else 'funds ' || sign(amount * posting_sign) end,
           amount, 0, 0, 0 from account_entries where company_id = $1
     ) entries group by 1, 2, 3 having (sum(a), sum(b), sum(c), sum(d)) <> (0, 0, 0, 0) order by 1, 2, 3`,
    [companyId],
  );
