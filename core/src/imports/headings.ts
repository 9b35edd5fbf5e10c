import {fold} from '../text/search';
import {FIELDS, type Field, type ImportKind} from './fields';
import {WORDS} from './wording';

const PEOPLE = `customer name, client name, full name, customer, client, 客户名称, 客户, 姓名, 名称,
  nombre del cliente, nombre cliente, nombre completo, cliente, nombre`;

const PRESENT_BALANCE = `current balance, closing balance, 当前余额, 期末余额, saldo actual, saldo final`;
const OPENING_BALANCE = `opening balance, 期初余额, saldo inicial`;

/**
 * The headings of each field besides our own, surest first. The books here open
 * with what the last ones hold now, so a present figure comes before an opening one.
 */
const HEADINGS: Record<Field, string> = {
  name: `item name, product name, product title, title,
    商品名称, 产品名称, 货品名称, 物料名称, 品名, 商品名,
    nombre del producto, nombre del artículo, nombre producto,
    product, producto, artículo, 商品, 产品, item description, product description, description, descripción, item`,
  code: `sku, variant sku, product code, item code, stock code, sku code, item number, item no, product number, article number,
    商品编码, 商品编号, 产品编码, 产品编号, 货号, 编码, 编号, 物料编码, 商品代码,
    código de producto, código del producto, código de artículo, cód, clave, ref, referencia, reference,
    part number, product id, item id, id, item`,
  barcode: `barcodes, variant barcode, variant barcodes, gtin, ean, upc, isbn, ean code, upc code, upc ean, ean upc,
    条形码, 基本条码, 基础条码, 商品条码, 国际条码, código de barra, código barras, cód barras`,
  spec: `spec, model, size, colour, color, quantity per unit, 规格型号, 型号, 颜色, 尺码, modelo, talla, tamaño, presentación`,
  unit: `uom, unit of measure, base unit, usage unit, unit name, 基本单位, 基础单位, 计量单位, unidad de medida, ud, um`,
  costPrice: `cost, unit cost, cost per item, default unit cost, purchase price, purchase rate, buying price, buy price, purchase cost,
    采购价, 预计采购价, 进价, 进货价, 成本, 成本单价, 采购单价, coste, costo, precio de costo, precio costo, precio coste, precio de compra, precio compra, costo unitario, coste unitario, costo de compra`,
  retailPrice: `retail, price retail, selling price, sales price, sell price, variant price, default price, price, unit price, regular price, sale price, rate, rrp,
    售价, 销售价, 销售价格, 销售单价, 单价, 价格, pvp, precio de venta, precio venta, precio al por menor, precio al público, precio, precio unitario, precio por defecto`,
  wholesalePrice: `wholesale, price wholesale, trade price, 批发价格, 销售价, precio al por mayor, precio por mayor, precio mayoreo, precio de mayoreo, mayoreo`,
  stock: `in stock, stock on hand, on hand, quantity on hand, qty on hand, current quantity, current stock, variant inventory qty, inventory quantity,
    units in stock, stock quantity, stock qty, stock level, opening stock, opening quantity, opening qty, initial stock, inventory, quantity, qty,
    库存数量, 当前库存, 库存量, 结存数量, 本期结存数量, 本月结存数量, 期初库存, 初始库存, 期初数量, 数量,
    existencia, en inventario, en stock, inventario, stock actual, cantidad actual, stock inicial, existencias iniciales, inventario inicial, cantidad, unidades`,
  stockValue: `inventory value, 库存价值, 结存金额, 期初金额, valor del inventario, valor de inventario`,
  warehouse: `warehouse name, location name, 仓库名称, bodega`,
  minStock: `min stock, stock min, low stock, reorder level, reorder point, stock alert count, safety stock, min qty, minimum, min,
    库存下限, 安全库存, 安全存量, 最低安全库存, stock mínimo, existencias bajas, inventario bajo, mínimo`,
  maxStock: `max stock, stock max, max qty, maximum, max, 库存上限, 最高安全库存, stock máximo, máximo`,
  variant: `option value, variation name, variant name, variation, 多属性, opción valor, nombre de la variante`,
  handle: `handle, url handle`,
  packUnit: `pack unit, 副单位, 多单位, 大单位, 辅助单位`,
  packFactor: `units per case, case size, case qty, 比例, 换算率, 装箱数, unidades por caja`,
  packBarcode: `case barcode, 副条码, 箱码`,
  packRetailPrice: `pack price, case price, 整箱价, precio por caja`,
  packWholesalePrice: `case wholesale price`,
  active: `status, enabled, is active, 状态, estado, activa`,
  inactive: `inactive, disabled, 禁用, inactivo`,
  personName: `first name, given name, last name, surname, family name, apellido, apellidos`,
  kind: `type, partner type, contact type, 往来类型`,
  contact: `contact name, contact person, persona de contacto`,
  phone: `phone number, phone no, telephone, tel, mobile, mobile phone, mobile number, cell, billing phone, default address phone,
    手机号码, 手机号, 手机, 联系电话, 电话号码, número de teléfono, móvil, celular`,
  address: `street, street address, address line, city, town, region, state, province, postal code, postcode, zip, zip code, country,
    billing address, billing street, billing city, billing state, billing code, billing country,
    default address address, default address city, default address province code, default address country code, default address zip,
    联系地址, 详细地址, domicilio, ciudad, población, provincia, código postal, país`,
  creditDays: `payment terms, terms, 账期, 信用天数, plazo, plazo de pago`,
  creditLimit: `信用限额, 欠款额度, límite crédito`,
  receivable: `receivables, accounts receivable, opening receivable, 期末应收, 应收款, 应收账款, 应收余额, 期初应收, saldo por cobrar, cuentas por cobrar, a cobrar`,
  payable: `payables, accounts payable, opening payable, 期末应付, 应付款, 应付账款, 应付余额, 期初应付, saldo por pagar, cuentas por pagar, a pagar`,
  balance: `${PRESENT_BALANCE}, open balance, balance due, outstanding, owed, owes, 欠款, saldo pendiente, deuda, ${OPENING_BALANCE}, 期初欠款`,
  cardNo: `card no, card, card id, member number, member no, member id, customer code, code, number, 会员卡号, 会员编号, tarjeta, n de tarjeta, no de tarjeta, número de socio, código de cliente, código`,
  holder: `card holder, member name, member, name, 会员姓名, 会员名称, 联系人, socio, ${PEOPLE}`,
  level: `tier, 会员等级, 级别, categoría`,
  discount: `percent off, 折扣, dto`,
  points: `points balance, loyalty points, 当前积分, saldo de puntos`,
};

/** The headings that one kind of file has for a field, in place of those above. */
const HEADINGS_OF_KIND: Record<ImportKind, Partial<typeof HEADINGS>> = {
  products: {},
  partners: {
    name: `name, display name, company name, business name, partner name, 公司名称, razón social,
      supplier name, vendor name, supplier, vendor, 供应商名称, 供应商, 单位名称, 往来单位,
      nombre del proveedor, proveedor, ${PEOPLE}, company, default address company, partner, empresa, contact name`,
  },
  // A card's balance is its holder's money, where a partner's is a debt.
  cards: {
    balance: `${PRESENT_BALANCE}, store credit, 储值余额, 预付款, 预收款, ${OPENING_BALANCE}`,
  },
};

/** A heading's letters alone, so that `Option 1 value`, `option_value` and `名称*` are all known. */
export const headingKey = (heading: string) =>
  fold(heading).replace(/\P{L}/gu, '');

function keysOf(kind: ImportKind, field: Field) {
  const listed = (HEADINGS_OF_KIND[kind][field] ?? HEADINGS[field])
    .split(',')
    .map(headingKey);
  // Ours are the surest, unless the list gives one another rank.
  const ours = Object.values(WORDS)
    .map(words => headingKey(words.fields[field]))
    .filter(key => !listed.includes(key));
  return [...ours, ...listed];
}

function vocabularyOf(kind: ImportKind) {
  const byField = new Map<Field, string[]>(
    FIELDS[kind].map(field => [field, keysOf(kind, field)]),
  );
  return {byField, all: new Set([...byField.values()].flat())};
}

const VOCABULARIES = {
  products: vocabularyOf('products'),
  partners: vocabularyOf('partners'),
  cards: vocabularyOf('cards'),
};

export const knownHeadings = (kind: ImportKind, field: Field) =>
  VOCABULARIES[kind].byField.get(field) ?? [];

export const isKnownHeading = (kind: ImportKind, key: string) =>
  VOCABULARIES[kind].all.has(key);
