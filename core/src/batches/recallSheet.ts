import {isZero} from '../numbers/decimal';
import type {SheetCell, Spreadsheet} from '../reports/sheet';
import type {Language} from '../text/languages';
import type {RecalledBatch, Trader} from './recall';

const en = {
  title: 'Recall',
  code: 'Code',
  product: 'Product',
  expiresOn: 'Expiry date',
  lot: 'Lot',
  role: 'Where',
  name: 'Name',
  contact: 'Contact',
  phone: 'Phone',
  email: 'Email',
  qty: 'Quantity',
  returned: 'Returned',
  unit: 'Unit',
  documents: 'Documents',
  supplier: 'Supplier',
  customer: 'Customer',
  warehouse: 'In stock',
  noSupplier: 'No supplier',
  walkIn: 'Walk-in',
  untraced: 'Sold before it was entered',
};

const WORDS: Record<Language, typeof en> = {
  en,
  es: {
    title: 'Retirada',
    code: 'Código',
    product: 'Producto',
    expiresOn: 'Fecha de caducidad',
    lot: 'Lote',
    role: 'Dónde',
    name: 'Nombre',
    contact: 'Contacto',
    phone: 'Teléfono',
    email: 'Correo',
    qty: 'Cantidad',
    returned: 'Devuelto',
    unit: 'Unidad',
    documents: 'Documentos',
    supplier: 'Proveedor',
    customer: 'Cliente',
    warehouse: 'En almacén',
    noSupplier: 'Sin proveedor',
    walkIn: 'Cliente de paso',
    untraced: 'Vendido antes de darle entrada',
  },
  zh: {
    title: '批次召回',
    code: '编码',
    product: '商品',
    expiresOn: '到期日',
    lot: '批号',
    role: '去向',
    name: '名称',
    contact: '联系人',
    phone: '电话',
    email: '邮箱',
    qty: '数量',
    returned: '已退',
    unit: '单位',
    documents: '单据',
    supplier: '供应商',
    customer: '客户',
    warehouse: '在库',
    noSupplier: '无供应商',
    walkIn: '散客',
    untraced: '入库前已售出',
  },
};

const COLUMNS = [
  ['code', 'text'],
  ['product', 'text'],
  ['expiresOn', 'date'],
  ['lot', 'text'],
  ['role', 'text'],
  ['name', 'text'],
  ['qty', 'qty'],
  ['unit', 'text'],
  ['returned', 'qty'],
  ['contact', 'text'],
  ['phone', 'text'],
  ['email', 'text'],
  ['documents', 'text'],
] as const;

type Row = Partial<Record<(typeof COLUMNS)[number][0], SheetCell>>;

/** As many as a spreadsheet's cell is sure to hold. */
export const MOST_DOCUMENTS_EXPORTED = 1000;

const traderRow =
  (role: string, nameless: string) =>
  ({name, documents, documentCount, ...trader}: Trader): Row => ({
    ...trader,
    role,
    name: name ?? nameless,
    documents:
      documents.map(({number}) => number).join(', ') +
      (documentCount > documents.length ? '…' : ''),
  });

/** A row for each supplier, customer and warehouse of each batch: a list to ring through. */
export function recallSheet(
  recalled: readonly RecalledBatch[],
  language: Language,
): Spreadsheet {
  const words = WORDS[language];
  const batches = recalled.map(batch => {
    const {code, name: product, expiresOn, lot, unit, untraced} = batch;
    const {suppliers = [], customers = [], left} = batch;
    const rows: Row[] = [
      ...suppliers.map(traderRow(words.supplier, words.noSupplier)),
      ...customers.map(traderRow(words.customer, words.walkIn)),
      ...(isZero(untraced)
        ? []
        : [{role: words.customer, name: words.untraced, qty: untraced}]),
      ...left.map(({name, qty}) => ({role: words.warehouse, name, qty})),
    ];
    return rows
      .map((row): Row => ({code, product, expiresOn, lot, unit, ...row}))
      .map(row => COLUMNS.map(([key]) => row[key]));
  });
  return {
    name: words.title,
    columns: COLUMNS.map(([key, kind]) => ({heading: words[key], kind})),
    batches,
  };
}
