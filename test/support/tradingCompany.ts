import {randomUUID} from 'node:crypto';
import {newCompany} from './company';

export const PHOTO = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 2, 0xff, 0xd9);

export type TradingCompany = Awaited<ReturnType<typeof tradingCompany>>;

/** A valid document of each type, with a fresh id. */
export function sampleDocuments(ids: Record<string, string>) {
  const {warehouse: warehouseId, account: accountId, product: productId} = ids;
  const goods = (partnerId: string, qty: string, price: string) => ({
    partnerId,
    warehouseId,
    accountId,
    paid: '1.00',
    lines: [{productId, qty, price, discount: '0'}],
  });
  const expense = {
    accountId,
    partnerId: ids.supplier,
    lines: [{categoryId: ids.category, amount: '3.00'}],
  };
  const contents = {
    purchase: goods(ids.supplier, '100', '6.1379'),
    sale: {
      ...goods(ids.customer, '20', '9.50'),
      memberCardId: ids.card,
      salespersonId: ids.clerk,
      waived: '0.10',
      note: 'Leave at the back door',
    },
    purchase_return: {
      ...goods(ids.supplier, '1', '6.13'),
      sourceId: ids.purchase,
    },
    sale_return: {...goods(ids.customer, '1', '9.50'), sourceId: ids.sale},
    transfer: {
      warehouseId,
      toWarehouseId: ids.shed,
      lines: [{productId, qty: '1', unit: 'pair', factor: '2'}],
    },
    count: {warehouseId: ids.shed, lines: [{productId, countedQty: '1'}]},
    write_off: {warehouseId, reason: 'lost', lines: [{productId, qty: '1'}]},
    receipt: {
      partnerId: ids.customer,
      accountId,
      lines: [{amount: '5.00', accountId: ids.bank}],
    },
    payment: {partnerId: ids.supplier, accountId, lines: [{amount: '4.00'}]},
    cash_expense: expense,
    general_expense: {...expense, paid: '1.00'},
    fund_transfer: {
      accountId,
      toAccountId: ids.bank,
      lines: [{amount: '2.00'}],
    },
  };
  return Object.fromEntries(
    Object.entries(contents).map(([type, content]) => [
      type,
      {id: randomUUID(), type, ...content},
    ]),
  );
}

/** A valid order of each kind, with a fresh id. */
export function sampleOrders(ids: Record<string, string>) {
  const order = (kind: string, price: string) => ({
    id: randomUUID(),
    kind,
    partnerId: ids[kind],
    warehouseId: ids.warehouse,
    driverId: ids.clerk,
    lines: [{productId: ids.product, qty: '9', price}],
  });
  return {
    customer: order('customer', '9.50'),
    supplier: order('supplier', '6.1379'),
  };
}

/**
 * A company with a record of each kind and a document of each type. Its opening
 * balances are so large that their first digits tell them apart wherever they show.
 */
export async function tradingCompany(server, {settlesVan = true} = {}) {
  const company = await newCompany(server);
  const {owner} = company;
  const {importId} = await owner.importMemberCards({
    query: {commit: 'true'},
    body: Buffer.from('Card,Holder\nM-9,Unai'),
  });
  const records = {
    warehouse: await owner.createWarehouse({body: {name: 'Quay'}}),
    shed: await owner.createWarehouse({body: {name: 'Shed'}}),
    account: await owner.createAccount({
      body: {name: 'Till', openingBalance: '76545000'},
    }),
    bank: await owner.createAccount({body: {name: 'Savings'}}),
    category: await owner.createCategory({
      body: {name: 'Mooring', kind: 'expense'},
    }),
    product: await owner.createProduct({
      body: {
        code: 'SAF-1',
        name: 'Saffron 藏红花',
        unit: 'tin',
        costPrice: '6.1379',
        minStock: '100000',
        packs: [{unit: 'pair', factor: '2'}],
      },
    }),
    customer: await owner.createPartner({
      body: {
        name: 'Café Nerea',
        email: 'nerea@example.com',
        kind: 'customer',
        creditDays: 0,
        openingReceivable: '54325000',
      },
    }),
    supplier: await owner.createPartner({
      body: {
        name: 'Khorasan Spice',
        email: 'khorasan@example.com',
        kind: 'supplier',
        creditDays: 0,
        openingPayable: '87655000',
      },
    }),
    card: await owner.createMemberCard({
      body: {cardNo: 'M-1', holder: 'Nerea'},
    }),
    taxRate: await owner.createTaxRate({
      body: {name: 'Standard', percent: '20'},
    }),
    group: await owner.createProductGroup({body: {name: 'Spices'}}),
    priceList: await owner.createPriceList({
      body: {name: 'Trade', base: 'wholesale', discount: '0.05'},
    }),
    spareRate: await owner.createTaxRate({
      body: {name: 'Reduced', percent: '5'},
    }),
    staff: await owner.createStaff({body: {name: 'Ida', roles: ['sales']}}),
    import: {id: importId},
    clerk: {id: company.sales.staffId},
    company: company.company,
  };
  const ids = Object.fromEntries(
    Object.entries(records).map(([name, {id}]) => [name, id]),
  );
  ids.bulkChange = randomUUID();
  await owner.applyBulkChange({
    body: {
      id: ids.bulkChange,
      steps: [
        {
          productId: ids.product,
          step: {field: 'wholesalePrice', before: '0', after: '9'},
        },
      ],
    },
  });
  await owner.setProductPhoto({params: {id: ids.product}, body: PHOTO});
  for (const type of Object.keys(sampleDocuments(ids)))
    ids[type] = (
      await owner.postDocument({body: sampleDocuments(ids)[type]})
    ).id;
  for (const [kind, body] of Object.entries(sampleOrders(ids)))
    ids[`${kind}Order`] = (await owner.createOrder({body})).id;
  if (settlesVan)
    ids.vanSettlement = (
      await owner.settleVan({body: sampleSettlement(ids)})
    ).id;
  return {...company, ids};
}

export const sampleSettlement = ids => ({
  id: randomUUID(),
  warehouseId: ids.shed,
  toWarehouseId: ids.warehouse,
  lines: [{productId: ids.product, countedQty: '2', backQty: '1'}],
});
