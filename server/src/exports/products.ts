import type {Batch} from '@stockslip/core/batches/batch';
import {averageCost} from '@stockslip/core/books/valuation';
import {fixed} from '@stockslip/core/numbers/decimal';
import type {WholeProduct} from '@stockslip/core/records/products';
import {codeKey} from '@stockslip/core/records/rules';
import {sql} from 'kysely';
import {BATCHES_OF_STOCK} from '../batches/list';
import {batchColumns, byBatch, productByBatch} from './batches';
import {placingColumns} from './placingColumns';
import {
  contentsOf,
  inCompany,
  yesOrNo,
  type ExportColumn,
  type ExportContext,
} from './sheet';
import {taxRateColumns} from './taxColumns';

interface StockedProduct extends WholeProduct {
  stock:
    {id: string; qty: string; value: string; batches: Batch[] | null}[] | null;
}

/** The warehouses, under names that tell them apart. */
async function readPlaces({db, companyId}: ExportContext) {
  const warehouses = await db
    .selectFrom('warehouses')
    .select(['id', 'name'])
    .where('companyId', '=', companyId)
    .orderBy('sortName')
    .orderBy('id')
    .execute();
  return warehouses.map(({id, name}, index) => {
    const namesakes = warehouses
      .slice(0, index)
      .filter(other => codeKey(other.name) === codeKey(name));
    return {
      id,
      name: namesakes.length > 0 ? `${name} (${namesakes.length + 1})` : name,
    };
  });
}

/** A row for each product, or for each of its batches, with all that an import needs to set it up again. */
export async function productsSheet(context: ExportContext) {
  const {db, companyId, words} = context;
  const {fields} = words;
  const {mostPacks, hasServices} = await db
    .selectFrom('products')
    .select(
      sql<number>`coalesce(max(jsonb_array_length(packs)), 0)`.as('mostPacks'),
    )
    .select(sql<boolean | null>`bool_or(service)`.as('hasServices'))
    .where('companyId', '=', companyId)
    .executeTakeFirstOrThrow();

  const packColumns = (nth: number): ExportColumn<StockedProduct>[] => [
    [`${fields.packUnit} ${nth + 1}`, 'text', row => row.packs[nth]?.unit],
    [`${fields.packFactor} ${nth + 1}`, 'qty', row => row.packs[nth]?.factor],
    [
      `${fields.packBarcode} ${nth + 1}`,
      'text',
      row => row.packs[nth]?.barcode,
    ],
    [
      `${fields.packRetailPrice} ${nth + 1}`,
      'amount',
      row => row.packs[nth]?.retailPrice,
    ],
    [
      `${fields.packWholesalePrice} ${nth + 1}`,
      'amount',
      row => row.packs[nth]?.wholesalePrice,
    ],
  ];

  function stockColumns({
    id,
    name,
  }: {
    id: string;
    name: string;
  }): ExportColumn<StockedProduct>[] {
    const held = (row: StockedProduct) =>
      row.stock?.find(level => level.id === id);
    return [
      [`${fields.stock} [${name}]`, 'qty', row => held(row)?.qty],
      [`${fields.stockValue} [${name}]`, 'value', row => held(row)?.value],
    ];
  }

  const serviceColumns: ExportColumn<StockedProduct>[] = hasServices
    ? [[fields.service, 'text', row => yesOrNo(words, row.service)]]
    : [];

  const {dated, batch} = await batchColumns(context);
  const query = sql<StockedProduct>`
    select p.*, (
      select json_agg(json_build_object('id', warehouse_id, 'qty', qty::text, 'value', value::text,
        'batches', case when p.dated then ${sql.raw(BATCHES_OF_STOCK)} end))
      from stock where company_id = p.company_id and product_id = p.id and not p.service) as stock
    from products p where company_id = ${companyId} order by sort_name, id`;

  return contentsOf(
    db,
    query,
    [
      [fields.code, 'text', row => row.code],
      [fields.name, 'text', row => row.name],
      [fields.spec, 'text', row => row.spec],
      [fields.unit, 'text', row => row.unit],
      [fields.barcode, 'text', row => row.barcode],
      [fields.costPrice, 'price', row => row.costPrice],
      [fields.retailPrice, 'amount', row => row.retailPrice],
      [fields.wholesalePrice, 'amount', row => row.wholesalePrice],
      ...(await taxRateColumns(context)),
      ...serviceColumns,
      ...dated,
      ...Object.values(await placingColumns(context)).flat(),
      [fields.minStock, 'qty', row => row.minStock],
      [fields.maxStock, 'qty', row => row.maxStock],
      [fields.active, 'text', row => yesOrNo(words, row.active)],
      ...batch,
      ...(await readPlaces(context)).flatMap(stockColumns),
      ...Array.from({length: mostPacks}, (_, nth) => packColumns(nth)).flat(),
    ],
    productByBatch,
  );
}

/** A row for each product in each warehouse that has ever held it, and for each of its batches there. */
export async function stockSheet(context: ExportContext) {
  const {db, companyId, words} = context;
  const {fields, headings} = words;
  const placing = await placingColumns(context);
  const query = db
    .selectFrom('stock')
    .innerJoin('products as p', inCompany('p.id', 'stock.productId'))
    .innerJoin('warehouses as w', inCompany('w.id', 'stock.warehouseId'))
    .select([
      'p.code',
      'p.name',
      'p.unit',
      'p.costPrice',
      'p.groupId',
      'p.shelf',
      'p.dated',
      'w.name as warehouse',
      'stock.qty',
      'stock.value',
      'stock.idleCost',
      sql<
        Batch[] | null
      >`case when p.dated then ${sql.raw(BATCHES_OF_STOCK)} end`.as('batches'),
    ])
    .where('stock.companyId', '=', companyId)
    .where('p.service', '=', false)
    .orderBy('p.sortName')
    .orderBy('p.id')
    .orderBy('w.sortName');

  const {dated, batch} = await batchColumns(context);
  return contentsOf(
    db,
    query,
    [
      [fields.code, 'text', row => row.code],
      [fields.name, 'text', row => row.name],
      ...placing.groupId,
      ...placing.shelf,
      [fields.warehouse, 'text', row => row.warehouse],
      ...dated,
      ...batch,
      [fields.stock, 'qty', row => row.qty],
      [fields.unit, 'text', row => row.unit],
      [
        headings.avgCost,
        'price',
        row => fixed(averageCost(row, row.costPrice), 'price'),
      ],
      [fields.stockValue, 'value', row => row.value],
    ],
    byBatch,
  );
}
