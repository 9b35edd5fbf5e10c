import type {WholeProduct} from '@stockslip/core/records/products';
import {groupTree} from '@stockslip/core/records/productGroups';
import {readGroups} from '../records/productGroups';
import type {ExportColumn, ExportContext} from './sheet';

const OPTIONAL = [
  'groupId',
  'supplierId',
  'shelf',
  'saleUnit',
  'purchaseUnit',
] as const;
type Field = (typeof OPTIONAL)[number];
type Column = ExportColumn<Partial<Pick<WholeProduct, Field>>>;

/** Each field's columns, as an import reads them. A field that no product has gets none. */
export async function placingColumns({
  db,
  companyId,
  words: {fields},
}: ExportContext): Promise<Record<Field, Column[]>> {
  const products = db.selectFrom('products').where('companyId', '=', companyId);
  const filled = await products
    .select(eb => OPTIONAL.map(field => eb.fn.count(field).as(field)))
    .executeTakeFirstOrThrow();
  const {pathOf} = groupTree(await readGroups(db, companyId));
  const suppliers = await db
    .selectFrom('partners')
    .select(['id', 'name'])
    .where('companyId', '=', companyId)
    .where('id', 'in', products.select('supplierId'))
    .execute();
  const supplierNames = new Map(suppliers.map(({id, name}) => [id, name]));

  const ifUsed = (field: Field, ...columns: Column[]) =>
    Number(filled[field]) > 0 ? columns : [];
  const plain = (field: Field) =>
    ifUsed(field, [fields[field], 'text', row => row[field]]);
  return {
    groupId: ifUsed(
      'groupId',
      [fields.groupId, 'text', row => pathOf(row.groupId)[0]?.name],
      [fields.subGroup, 'text', row => pathOf(row.groupId)[1]?.name],
    ),
    supplierId: ifUsed('supplierId', [
      fields.supplierId,
      'text',
      row => supplierNames.get(row.supplierId ?? ''),
    ]),
    shelf: plain('shelf'),
    saleUnit: plain('saleUnit'),
    purchaseUnit: plain('purchaseUnit'),
  };
}
