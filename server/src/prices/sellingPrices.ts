import type {HolderPrice, TaxKinds} from '@stockslip/core/bulk/sellingPrices';
import type {Caller} from '../auth/caller';
import {statement, type Transaction} from '../db/transaction';
import {specialPriceColumns} from './specialPrices';

// "offset 0" keeps each as one look-up a row, however many the planner expects.
const findHolderPrices = statement<HolderPrice & {setSeq: number}>(`
  select ${specialPriceColumns.from('s')}, s.set_seq::float8 as "setSeq",
    h.name as "holderName", h.base, h.tax_rate_id as "taxRateId"
  from unnest($2::uuid[]) wanted (id), lateral (
    select * from special_prices where company_id = $1 and product_id = wanted.id and price is not null offset 0
  ) s, lateral (
    select name, sort_name, base, null::uuid as tax_rate_id
    from price_lists where company_id = $1 and id = s.price_list_id and active
    union all
    select name, sort_name, (select base from price_lists where company_id = $1 and id = p.price_list_id), tax_rate_id
    from partners p where company_id = $1 and id = s.partner_id and active
    offset 0
  ) h
  order by s.partner_id is not null, h.sort_name, s.holder_id, s.from_qty, s.unit`);

/** Those products' prices in active lists and with active customers, the lists' first. */
export const readHolderPrices = (
  tx: Transaction,
  companyId: string,
  productIds: readonly string[],
) => tx.run(findHolderPrices, [companyId, productIds]);

export async function readTaxKinds(
  tx: Transaction,
  {company}: Caller,
): Promise<TaxKinds> {
  const rates = await tx.db
    .selectFrom('taxRates')
    .select(['id', 'percent'])
    .where('companyId', '=', company.id)
    .execute();
  return {
    company,
    percents: new Map(rates.map(({id, percent}) => [id, percent])),
  };
}
