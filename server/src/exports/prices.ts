import {priceListName} from '@stockslip/core/prices/priceLists';
import type {SpecialPrice} from '@stockslip/core/prices/specialPrices';
import {sql} from 'kysely';
import {readPriceLists} from '../prices/priceLists';
import {hasTaxRates} from '../records/hasTaxRates';
import {
  contentsOf,
  yesOrNo,
  type ExportColumn,
  type ExportContext,
} from './sheet';

/** A record's price list as an import reads it. */
export async function priceListColumn({
  db,
  companyId,
  language,
  words,
}: ExportContext): Promise<ExportColumn<{priceListId: string | null}>> {
  const lists = await readPriceLists(db, companyId);
  const names = new Map(
    lists.map(list => [list.id, priceListName(list, language)]),
  );
  return [
    words.fields.priceListId,
    'text',
    row => names.get(row.priceListId ?? ''),
  ];
}

interface NamedPrice extends SpecialPrice {
  code: string;
  name: string;
  customer: string | null;
  phone: string | null;
}

/** A row for each list's own price, break and agreed price. */
export async function pricesSheet(context: ExportContext) {
  const {db, companyId, words} = context;
  const {fields} = words;
  const taxColumns: ExportColumn<NamedPrice>[] = (await hasTaxRates(
    db,
    companyId,
  ))
    ? [[fields.taxIncluded, 'text', row => yesOrNo(words, row.taxIncluded)]]
    : [];
  const query = sql<NamedPrice>`
    select s.*, p.code, p.name, c.name as customer, c.phone from special_prices s
      join products p on (p.company_id, p.id) = (s.company_id, s.product_id)
      left join price_lists l on (l.company_id, l.id) = (s.company_id, s.price_list_id)
      left join partners c on (c.company_id, c.id) = (s.company_id, s.partner_id)
    where s.company_id = ${companyId} and s.price is not null
    order by l.sort_name, c.sort_name, s.holder_id, p.sort_name, p.id, s.unit, s.from_qty`;

  return contentsOf(db, query, [
    await priceListColumn(context),
    [fields.customer, 'text', row => row.customer],
    [fields.phone, 'text', row => row.phone],
    [fields.code, 'text', row => row.code],
    [fields.name, 'text', row => row.name],
    [fields.unit, 'text', row => row.unit],
    [fields.fromUnits, 'qty', row => row.fromQty],
    [fields.price, 'price', row => row.price],
    ...taxColumns,
  ]);
}
