/** For `books/audit.ts`: each stored figure of the bills, and what it must be the sum of. */
export const billFigures: Record<string, [stored: string, rebuilt: string]> = {
  'unsettled of a bill': [
    'select company_id, id, unsettled from documents where unsettled is not null',
    `select company_id, document_id, owed from partner_entries
     where document_id is not null and partner_id is not null and posting_sign = 1 and owed > 0
     union all
     select company_id, bill_id, -amount from bill_entries e
     where (select unsettled from documents d where (d.company_id, d.id) = (e.company_id, e.bill_id)) is not null`,
  ],
  'put against bills': [
    `select company_id, id, (named ->> 'amount')::numeric
     from documents, jsonb_array_elements(settles) named where status = 'posted'
     union all
     select company_id, document_id, -owed from partner_entries where partner_id is not null and bill_id <> document_id`,
    'select company_id, document_id, amount from bill_entries',
  ],
  ...Object.fromEntries(
    ['receivable', 'payable'].map(side => [
      `open bills ${side}`,
      [
        `select company_id, id, ${side} from partners where ${side} > 0`,
        `select company_id, p.id, open from partners p, open_bills(company_id, p.id, '${side}', 'infinity') where ${side} > 0`,
      ],
    ]),
  ),
};
