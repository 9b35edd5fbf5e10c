import {createHash} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {dec, sum} from '@stockslip/core/numbers/decimal';
import Papa from 'papaparse';
import {named} from './catalogue';
import {allPages, openCompany, type Target} from './client';

export const NORTHWIND_OWNER = 'owner@northwind.example';
export const NORTHWIND_FOLDER = fileURLToPath(
  new URL('../../../shared/data/northwind', import.meta.url),
);

const FIRST_DAY = '1996-07-01';
const COST_SHARE = '0.6';
const FREIGHT = {
  code: 'NW-FREIGHT',
  name: 'Freight',
  unit: 'order',
  service: true,
};

type Party = 'companyName' | 'contactName' | 'phone';

interface Columns {
  products:
    | 'productID'
    | 'productName'
    | 'supplierID'
    | 'quantityPerUnit'
    | 'unitPrice'
    | 'unitsInStock'
    | 'reorderLevel';
  customers: 'customerID' | Party;
  suppliers: 'supplierID' | Party;
  orders: 'orderID' | 'customerID' | 'orderDate' | 'freight';
  order_details:
    'orderID' | 'productID' | 'unitPrice' | 'quantity' | 'discount';
}

async function readTable<Table extends keyof Columns>(
  folder: string,
  table: Table,
) {
  const text = await readFile(join(folder, `${table}.csv`), 'utf8');
  return Papa.parse<Record<Columns[Table], string>>(text, {
    header: true,
    skipEmptyLines: true,
  }).data;
}

/** The same id on every run, so that the server takes a second replay for a repeat. */
const documentId = (name: string) =>
  createHash('md5')
    .update(name)
    .digest('hex')
    .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

/**
 * Replays Microsoft's Northwind sample, as CSV files in `folder`, into a company
 * of its own: it buys all that was ever ordered plus what is in stock, then
 * posts each order as an unpaid sale. `withFreight` bills its freight as a service.
 */
export async function replayNorthwind(
  target: Target,
  folder: string,
  {withFreight = false} = {},
) {
  const products = await readTable(folder, 'products');
  const details = await readTable(folder, 'order_details');
  const {api} = await openCompany(target, NORTHWIND_OWNER, {
    name: 'Northwind Traders',
    currency: 'USD',
    timeZone: 'UTC',
    ownerName: 'Andrew Fuller',
  });
  const [warehouse] = await allPages(api.listWarehouses);
  const knownProducts = await allPages(api.listProducts);
  const knownPartners = await allPages(api.listPartners);

  const productIds = new Map<string, string>();
  for (const row of products) {
    const body = {
      code: `NW-${row.productID.padStart(3, '0')}`,
      name: row.productName,
      spec: row.quantityPerUnit,
      unit: 'unit',
      costPrice: dec(row.unitPrice).times(COST_SHARE).toString(),
      retailPrice: row.unitPrice,
      wholesalePrice: row.unitPrice,
      minStock: row.reorderLevel,
    };
    const product =
      named(knownProducts, body.name) ?? (await api.createProduct({body}));
    productIds.set(row.productID, product.id);
  }

  async function partnerIdOf(
    kind: 'customer' | 'supplier',
    row: Record<Party, string>,
  ) {
    const body = {
      kind,
      name: row.companyName,
      contact: row.contactName,
      phone: row.phone,
    };
    return (
      named(knownPartners, body.name) ?? (await api.createPartner({body}))
    ).id;
  }

  for (const supplier of await readTable(folder, 'suppliers')) {
    const lines = products
      .filter(row => row.supplierID === supplier.supplierID)
      .map(({productID, unitsInStock, unitPrice}) => ({
        productId: productIds.get(productID),
        qty: sum(
          details.filter(line => line.productID === productID),
          line => line.quantity,
        )
          .plus(unitsInStock)
          .toString(),
        price: dec(unitPrice).times(COST_SHARE).toString(),
      }));
    await api.postDocument({
      body: {
        id: documentId(`supplier ${supplier.supplierID}`),
        type: 'purchase',
        date: FIRST_DAY,
        partnerId: await partnerIdOf('supplier', supplier),
        warehouseId: warehouse?.id,
        lines,
      },
    });
  }

  const customerIds = new Map<string, string>();
  for (const customer of await readTable(folder, 'customers'))
    customerIds.set(
      customer.customerID,
      await partnerIdOf('customer', customer),
    );

  const freight =
    withFreight &&
    (named(knownProducts, FREIGHT.name) ??
      (await api.createProduct({body: FREIGHT})));

  for (const order of await readTable(folder, 'orders')) {
    await api.postDocument({
      body: {
        id: documentId(`order ${order.orderID}`),
        type: 'sale',
        date: order.orderDate.slice(0, 10),
        partnerId: customerIds.get(order.customerID),
        warehouseId: warehouse?.id,
        note: `Order ${order.orderID}`,
        lines: [
          ...details
            .filter(line => line.orderID === order.orderID)
            .map(line => ({
              productId: productIds.get(line.productID),
              qty: line.quantity,
              price: line.unitPrice,
              discount: line.discount,
            })),
          ...(freight
            ? [{productId: freight.id, qty: '1', price: order.freight}]
            : []),
        ],
      },
    });
  }
  return api;
}
