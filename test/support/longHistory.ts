import {queryOnce} from './database';

/**
 * Gives each product a purchase at 5.00 two days ago, and that many free sales of one
 * unit today. The sales are written straight into the ledger, since posting them would take minutes.
 */
export async function addLongHistory(databaseUrl, shop, productIds, sales) {
  const daysAgo = days =>
    new Date(Date.now() - days * 86_400_000).toLocaleDateString('sv', {
      timeZone: shop.company.timeZone,
    });
  const linesAt = price =>
    productIds.map(productId => ({productId, qty: `${sales * 2}`, price}));
  const purchase = await shop.buy(linesAt('5'), {date: daysAgo(2)});
  await queryOnce(
    databaseUrl,
    `with sold as (
       insert into stock_entries (company_id, seq, product_id, warehouse_id, staff_id, date, line_no, posting_sign, type, kind,
         qty, value, correction, net, given_qty, cost_price, low_cost, high_cost)
       select company_id, nextval('posting_order'), product_id, warehouse_id, $5, $4, 0, 1, 'sale', 'sell', -1, -5, 0, 0, 1, 0, 5, 5
       from generate_series(1, $3::int), stock where company_id = $1 and product_id = any($2)
     ), shares as (
       insert into stock_value_shares (company_id, id, value) values ($1, gen_random_uuid(), -5 * $3 * cardinality($2))
     )
     update stock set qty = qty - $3, value = value - 5 * $3 where company_id = $1 and product_id = any($2)`,
    [shop.company.id, productIds, sales, daysAgo(0), purchase.salespersonId],
  );
  return {
    /** As much again, dated yesterday, so that every one of those sales is valued again. */
    buyYesterday: (price, header = {}) =>
      shop.buy(linesAt(price), {date: daysAgo(1), ...header}),
  };
}
