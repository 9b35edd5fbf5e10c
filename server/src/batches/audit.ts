const place = `product_id || ' in ' || warehouse_id`;
const batch = `${place} || ' until ' || expires_on || ' ' || coalesce(lot, '')`;
const isDated = `(company_id, product_id) in (select company_id, id from products where dated)`;

/** For `auditBooks`: each stored figure, and what it must be the sum of. */
export const batchFigures: Record<string, [string, string]> = {
  'batch quantity': [
    `select company_id, ${batch}, qty from batches`,
    `select company_id, ${batch}, qty from batch_entries where expires_on is not null`,
  ],
  // "No date" is the rest, so the batches add up to the stock unless they come to more.
  'stock in batches': [
    `select company_id, ${place}, qty from batches where ${isDated}`,
    `select company_id, ${place}, least(greatest(s.qty, 0), sum(b.qty))
     from batches b join stock s using (company_id, product_id, warehouse_id)
     where ${isDated} group by company_id, product_id, warehouse_id, s.qty`,
  ],
  'batches moved by a document': [
    `select company_id, document_id || ' for ' || ${place}, qty from batch_entries
     where document_id is not null and ${isDated}`,
    `select company_id, document_id || ' for ' || ${place}, qty from stock_entries
     where (company_id, document_id, product_id) in (select company_id, document_id, product_id from batch_entries) and ${isDated}`,
  ],
};
