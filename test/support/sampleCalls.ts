import {randomUUID} from 'node:crypto';
import type {RouteName} from '@stockslip/core/api/routes';
import type {LooseRequest} from '../../dev/apiClient';
import {png} from './pictures';
import {
  PHOTO,
  sampleDocuments,
  sampleOrders,
  sampleSettlement,
} from './tradingCompany';

// Who may do what is written out here, apart from core's tables, so that a slip in those shows.
const OWNER = ['owner'];
const SALES = ['owner', 'sales'];
const KEEPER = ['owner', 'warehouse'];
const BOOKS = ['owner', 'bookkeeper'];
const either = (...lists: string[][]) => [...new Set(lists.flat())];
const ALL = either(SALES, KEEPER, BOOKS);

export const POSTED_BY = {
  purchase: KEEPER,
  sale: SALES,
  purchase_return: KEEPER,
  sale_return: SALES,
  transfer: KEEPER,
  count: KEEPER,
  write_off: KEEPER,
  receipt: either(SALES, BOOKS),
  payment: BOOKS,
  cash_expense: BOOKS,
  general_expense: BOOKS,
  fund_transfer: BOOKS,
};

export const REPORT_READERS = {
  'own-sales': SALES,
  'top-sales': either(SALES, BOOKS),
  'customer-statement': either(SALES, BOOKS),
  'capital-occupancy': either(KEEPER, BOOKS),
  'stock-value': either(KEEPER, BOOKS),
  'top-purchases': either(KEEPER, BOOKS),
  'purchase-detail': either(KEEPER, BOOKS),
  'slow-stock': either(KEEPER, BOOKS),
  'write-offs': either(KEEPER, BOOKS),
  'write-off-detail': either(KEEPER, BOOKS),
  ...Object.fromEntries(
    `dashboard sales-detail product-ranking partner-balances receivable-ages payable-ages
     sales-collections receivables-ledger daily-receivables daily-payables daily-funds
     daily-income daily-expenses partner-expenses count-differences expense-detail
     income-detail supplier-statement account-statement
     other-income profit-and-loss tax tax-detail`
      .split(/\s+/)
      .map(name => [name, BOOKS]),
  ),
};

/** The same for every role, so that the second to send it repeats the first. */
const REPRICING = randomUUID();

export interface SampleCall {
  route: RouteName;
  roles: string[];
  request: LooseRequest;
}

/** Valid calls to every route that needs a sign-in, each with the roles that may make it. */
export function sampleCalls(
  ids: Record<string, string>,
  ownerAddress = 'owner@example.com',
): SampleCall[] {
  const call = (route, roles, request = {}) => ({route, roles, request});
  const at = (id, rest = {}) => ({params: {id}, ...rest});
  const unique = () => `N-${randomUUID().slice(0, 13)}`;
  const record = (kind, id, writers, body, readers = ALL) => [
    call(`get${kind}`, readers, at(id)),
    call(`create${kind}`, writers, {body: body()}),
    call(`update${kind}`, writers, at(id, {body: body()})),
  ];
  const named =
    (rest = {}) =>
    () => ({name: unique(), ...rest});
  const upload = csv => ({
    query: {commit: 'true'},
    body: new TextEncoder().encode(csv),
  });
  const documents = sampleDocuments(ids);
  const pdf = {language: 'es', locale: 'es-MX', paper: 'letter'};
  const range = {from: '2000-01-01', to: '2099-12-31'};
  const reportFilters = {
    'customer-statement': {partnerId: ids.customer},
    'supplier-statement': {partnerId: ids.supplier},
    'account-statement': {accountId: ids.account},
    'sales-detail': {
      productId: ids.product,
      warehouseId: ids.warehouse,
      salespersonId: ids.clerk,
    },
    'expense-detail': {categoryId: ids.category},
  };

  return [
    ...`me pullChanges pullUsuals listProducts listPartners listWarehouses listAccounts listCategories
        listTaxRates listProductGroups listStock listWarnings listDocuments`
      .split(/\s+/)
      .map(route => call(route, ALL)),
    // The others came in by an invite code alone.
    call('switchCompany', OWNER, {body: {companyId: ids.company}}),
    call('createCompany', OWNER, {
      body: {name: 'B', currency: 'EUR', timeZone: 'UTC', ownerName: 'O'},
    }),
    // For the owner it is a repeat. The others were sent no code.
    call('addAddress', OWNER, {body: {address: ownerAddress, code: '000000'}}),
    call('updateCompany', OWNER, {
      body: {
        name: 'Harbour',
        timeZone: 'UTC',
        waiveLimit: '2',
        taxName: 'VAT',
        retailIncludesTax: true,
        defaultTaxRateId: ids.spareRate,
      },
    }),
    call('listDocumentNumbers', ALL, {
      query: {ids: `${ids.sale},${ids.purchase}`},
    }),
    call('withdrawSlip', ALL, {
      body: {
        id: randomUUID(),
        type: 'sale',
        action: 'slip_deleted',
        partnerName: null,
        total: '8.00',
      },
    }),
    call('listStaff', OWNER),
    call('createStaff', OWNER, {body: {name: 'Jo', roles: ['sales']}}),
    call(
      'updateStaff',
      OWNER,
      at(ids.staff, {body: {roles: ['sales'], active: true}}),
    ),
    call('inviteStaff', OWNER, at(ids.staff)),
    call('signOutStaff', OWNER, at(ids.staff)),

    ...Object.entries(POSTED_BY).flatMap(([type, roles]) => [
      call('postDocument', roles, {body: documents[type]}),
      call('getDocument', either(roles, BOOKS), at(ids[type])),
      call('getDocumentPdf', either(roles, BOOKS), at(ids[type])),
    ]),
    call('listDocuments', ALL, {
      query: {...range, partnerId: ids.customer, sourceId: ids.sale},
    }),
    call('listReturnable', either(SALES, BOOKS), at(ids.sale)),
    call('listSettlers', either(SALES, BOOKS), at(ids.sale)),
    call('listSettlers', BOOKS, at(ids.purchase)),
    call('listOpenBills', either(SALES, BOOKS), at(ids.customer)),
    call('listOpenBills', BOOKS, at(ids.supplier, {query: {side: 'payable'}})),
    call('listBillsToKeep', either(SALES, BOOKS), {
      query: {partnerIds: `${ids.customer},${ids.supplier}`},
    }),
    call('getBought', either(SALES, BOOKS), {
      query: {partnerId: ids.customer, productId: ids.product},
    }),
    call('listReturnable', either(KEEPER, BOOKS), at(ids.purchase)),
    call(
      'voidDocument',
      OWNER,
      at(ids.fund_transfer, {body: {reason: 'Entered twice'}}),
    ),

    call('listOrders', ALL, {query: {driverId: ids.clerk}}),
    call('makePickingListPdf', either(SALES, KEEPER), {
      body: {orderIds: [ids.customerOrder]},
    }),
    call('exportOrders', BOOKS, {query: {...range, format: 'csv'}}),
    ...Object.entries({customer: SALES, supplier: KEEPER}).flatMap(
      ([kind, writers]) => {
        const id = ids[`${kind}Order`];
        const deliverers = either(writers, KEEPER);
        const readers = either(deliverers, BOOKS);
        const delivery = {
          id: randomUUID(),
          type: kind === 'customer' ? 'sale' : 'purchase',
          orderId: id,
          lines: [{productId: ids.product, qty: '1'}],
        };
        return [
          call('createOrder', writers, {body: sampleOrders(ids)[kind]}),
          call('listOrders', readers, {query: {kind}}),
          call('getOrder', readers, at(id)),
          call('getOrderPdf', readers, at(id, {query: pdf})),
          call('mailOrder', readers, at(id, {body: pdf})),
          call('updateOrder', writers, at(id, {body: {note: 'Ring first'}})),
          call(
            'updateOrder',
            deliverers,
            at(id, {body: {driverId: ids.clerk}}),
          ),
          call('postDocument', deliverers, {body: delivery}),
          call('closeOrder', writers, at(id)),
        ];
      },
    ),

    // The order is closed by now. A loading that waited leaves it behind, so each role can make one.
    call('loadOrders', KEEPER, {
      body: {
        orderIds: [ids.customerOrder],
        transfer: {
          id: randomUUID(),
          type: 'transfer',
          waitedSeconds: 0.001,
          warehouseId: ids.warehouse,
          toWarehouseId: ids.shed,
          lines: [{productId: ids.product, qty: '1'}],
        },
      },
    }),

    call('mailDocument', either(SALES, BOOKS), at(ids.sale, {body: pdf})),
    call('mailDocument', either(KEEPER, BOOKS), at(ids.purchase, {body: pdf})),
    ...['customer-statement', 'supplier-statement'].flatMap(name => {
      const options = {...pdf, ...range, ...reportFilters[name]};
      return [
        call('getStatementPdf', REPORT_READERS[name], {
          params: {name},
          query: options,
        }),
        call('mailStatement', REPORT_READERS[name], {
          params: {name},
          body: options,
        }),
      ];
    }),
    call('setLogo', OWNER, {body: png(4, 4)}),
    call('getLogo', ALL),
    call('removeLogo', OWNER),
    call(
      'getPriceListPdf',
      either(SALES, BOOKS),
      at(ids.priceList, {query: pdf}),
    ),
    call(
      'getCustomerPricesPdf',
      either(SALES, BOOKS),
      at(ids.customer, {query: pdf}),
    ),
    call(
      'mailCustomerPrices',
      either(SALES, BOOKS),
      at(ids.customer, {body: pdf}),
    ),
    call('makeLabelsPdf', ALL, {body: {items: [{productId: ids.product}]}}),
    call('giveBarcodes', KEEPER, {body: {items: [{productId: ids.product}]}}),

    ...Object.entries(REPORT_READERS).flatMap(([name, roles]) => {
      const query = {...range, ...reportFilters[name]};
      return [
        call('getReport', roles, {params: {name}, query}),
        call('exportReport', roles, {
          params: {name},
          query: {...query, format: 'csv'},
        }),
      ];
    }),

    call('listStock', ALL, {
      query: {productId: ids.product, warehouseId: ids.warehouse},
    }),
    ...['listBatches', 'listExpiring'].map(route =>
      call(route, ALL, {
        query: {productId: ids.product, warehouseId: ids.warehouse},
      }),
    ),
    ...['getRecall', 'exportRecall'].map(route =>
      call(route, ALL, {query: {lot: 'L1', productId: ids.product}}),
    ),
    call('listEarlierStock', ALL, {
      query: {warehouseId: ids.warehouse, date: '2025-01-01'},
    }),
    call('listMovements', ALL, at(ids.product)),
    call('exportMovements', ALL, at(ids.product)),
    call('listOpeningStock', BOOKS, at(ids.product)),
    call(
      'setOpeningStock',
      BOOKS,
      at(ids.product, {
        body: {warehouseId: ids.warehouse, qty: '3', unitCost: '6.1379'},
      }),
    ),
    call('listReorders', either(KEEPER, BOOKS)),
    call('listCostRises', BOOKS, {
      query: {productId: ids.product, documentId: ids.purchase},
    }),
    call('keepPrices', BOOKS, {
      body: {products: [{productId: ids.product, documentId: ids.purchase}]},
    }),
    call('listSalesBelowCost', either(KEEPER, BOOKS), at(ids.product)),
    call('previewBulkChange', KEEPER, {
      body: {
        productIds: [ids.product],
        change: {
          kind: 'prices',
          rule: {way: 'margin', percent: '30', targets: ['retailPrice']},
        },
      },
    }),
    call('applyBulkChange', KEEPER, {
      body: {
        id: REPRICING,
        steps: [
          {
            productId: ids.product,
            step: {field: 'retailPrice', before: '0', after: '12'},
          },
        ],
      },
    }),
    call('getBulkChange', either(KEEPER, BOOKS), at(ids.bulkChange)),
    call('undoBulkChange', KEEPER, at(ids.bulkChange)),
    ...record('Product', ids.product, KEEPER, () => ({
      code: unique(),
      name: 'Saffron',
      unit: 'tin',
      costPrice: '6.1379',
      taxRateId: ids.spareRate,
      service: false,
      packs: [{unit: 'pair', factor: '2', barcode: unique()}],
    })),
    ...record('ProductGroup', ids.group, KEEPER, named({parentId: null})),
    call('setProductPhoto', KEEPER, at(ids.product, {body: PHOTO})),
    call('getProductPhoto', ALL, at(ids.product)),
    call('removeProductPhoto', KEEPER, at(ids.product)),

    ...record(
      'Partner',
      ids.customer,
      either(SALES, BOOKS),
      named({kind: 'customer', email: 'a@example.com', taxNumber: 'B1'}),
    ),
    ...record(
      'Partner',
      ids.supplier,
      either(KEEPER, BOOKS),
      named({kind: 'supplier'}),
    ),
    ...[
      {creditDays: 30},
      {creditLimit: '900'},
      {openingReceivable: '5'},
      {taxRateId: ids.taxRate},
      {priceListId: ids.priceList},
    ].map(terms =>
      call('createPartner', BOOKS, {
        body: {name: unique(), kind: 'customer', ...terms},
      }),
    ),
    ...record('Warehouse', ids.shed, OWNER, named()),
    ...record('Account', ids.bank, OWNER, named({openingBalance: '10'})),
    call('updateAccount', BOOKS, at(ids.bank, {body: {openingBalance: '20'}})),
    ...record(
      'Category',
      ids.category,
      BOOKS,
      named({kind: 'expense', taxRateId: ids.spareRate}),
    ),
    call('updateCategory', BOOKS, at(ids.category, {body: {taxRateId: null}})),
    ...record('TaxRate', ids.spareRate, BOOKS, named({percent: '5.5'})),
    call(
      'applyTaxRate',
      BOOKS,
      at(ids.spareRate, {body: {products: true, categoryIds: [ids.category]}}),
    ),
    call(
      'moveTaxRate',
      BOOKS,
      at(ids.spareRate, {body: {toRateId: ids.taxRate}}),
    ),
    call('setUpTax', OWNER, {
      body: {
        retailIncludesTax: false,
        wholesaleIncludesTax: false,
        rates: [{id: randomUUID(), name: unique(), percent: '7'}],
      },
    }),
    ...record(
      'PriceList',
      ids.priceList,
      BOOKS,
      named({base: 'retail', discount: '0.1'}),
      either(SALES, BOOKS),
    ),
    call('listPriceLists', either(SALES, BOOKS)),
    ...Object.entries({List: ids.priceList, Agreed: ids.customer}).flatMap(
      ([kind, id]) => {
        const price = {productId: ids.product, unit: 'tin', fromQty: '12'};
        const prices = [{...price, price: '8.5', taxIncluded: false}];
        return [
          call(`set${kind}Prices`, BOOKS, at(id, {body: {prices}})),
          call(`list${kind}Prices`, either(SALES, BOOKS), at(id)),
        ];
      },
    ),
    call('listProductPrices', either(SALES, BOOKS), at(ids.product)),
    call('getPrice', either(SALES, BOOKS), {
      query: {productId: ids.product, partnerId: ids.customer, qty: '12'},
    }),
    call('listMemberCards', SALES),
    ...record(
      'MemberCard',
      ids.card,
      SALES,
      () => ({cardNo: unique(), holder: 'Nerea'}),
      SALES,
    ),
    call('listCardHistory', SALES, at(ids.card)),
    call(
      'adjustMemberCard',
      OWNER,
      at(ids.card, {body: {id: randomUUID(), amount: '5', note: 'Gift'}}),
    ),
    call('getEntryConfig', ALL, {params: {type: 'sale'}}),
    call('updateEntryConfig', OWNER, {
      params: {type: 'sale'},
      body: {defaultWarehouseId: ids.warehouse, defaultAccountId: ids.account},
    }),

    call('importProducts', KEEPER, upload(`Code,Name\n${unique()},Cumin`)),
    call('importPartners', ALL, upload(`Name,Phone\n${unique()},555 0100`)),
    call('importMemberCards', SALES, upload(`Card,Holder\n${unique()},Iker`)),
    call('getImportProgress', ALL),
    call(
      'importPrices',
      BOOKS,
      upload('Price list,Name,From quantity,Price\nRetail,Saffron,500,9'),
    ),
    call('listImports', OWNER),
    call('getImport', OWNER, at(ids.import)),
    call('undoImport', OWNER, at(ids.import)),
    ...['products', 'stock', 'partners', 'cards', 'prices'].map(name =>
      call('exportAll', OWNER, {params: {name}, query: {format: 'csv'}}),
    ),
    call('exportDocuments', BOOKS, {query: {...range, format: 'csv'}}),
    call('exportJournal', BOOKS, {query: {...range, format: 'csv'}}),
    call('listJournalAccounts', BOOKS),
    call('nameJournalAccount', OWNER, {
      params: {key: ids.account},
      body: {name: '1000 Till'},
    }),

    call('getExpectedCash', BOOKS, at(ids.account)),
    call('closeDay', BOOKS, {
      body: {
        id: randomUUID(),
        accountId: ids.account,
        counted: '87650000',
        banked: '5',
        toAccountId: ids.bank,
        salespersonId: ids.clerk,
      },
    }),

    call('getExpectedGoods', either(KEEPER, BOOKS), at(ids.shed)),
    call('getVanSettlement', either(KEEPER, BOOKS), at(ids.vanSettlement)),
    call('settleVan', KEEPER, {body: sampleSettlement(ids)}),
    call('voidVanSettlement', OWNER, {...at(ids.vanSettlement), body: {}}),

    call('listClosings', OWNER),
    call('listActivity', OWNER),
    call('closeBooks', OWNER, {body: {closedThrough: null}}),
  ];
}

/** The path to each value inside a request, nested ones included. */
export function* placesIn(
  value,
  path: string[] = [],
): Generator<[string[], unknown]> {
  if (path.length > 0) yield [path, value];
  if (typeof value === 'object' && value && !(value instanceof Uint8Array))
    for (const [key, inner] of Object.entries(value))
      yield* placesIn(inner, [...path, key]);
}

export function replaceAt(whole, [key, ...rest]: string[], value) {
  if (key === undefined) return value;
  const copy = Array.isArray(whole) ? [...whole] : {...whole};
  copy[key] = replaceAt(copy[key], rest, value);
  return copy;
}
