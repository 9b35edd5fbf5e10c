import {expect, test} from 'vitest';
import {causes, commit, preview} from '../../support/importing';
import {serverForFile} from '../../support/serverForFile';
import {openShop} from '../../support/shop';

const server = serverForFile();
const CASE_BARCODE = '14006381333938';

async function pricedShop() {
  const shop = await openShop(server);
  const addList = name =>
    shop.owner.createPriceList({
      body: {name, base: 'wholesale', discount: '0.05'},
    });
  return {
    ...shop,
    gold: await addList('Gold'),
    silver: await addList('Tier 2'),
    cola: await shop.addProduct('Cola', {
      code: '007',
      unit: 'can',
      wholesalePrice: '0.83',
      packs: [{unit: 'case', factor: '24', barcode: CASE_BARCODE}],
    }),
  };
}

/** Cola's prices, as "holder unit from price". */
const pricesOf = async ({owner, cola}) =>
  (await owner.listProductPrices({params: {id: cola.id}})).items.map(
    ({holderName, unit, fromQty, price}) =>
      `${holderName} ${unit} ${Number(fromQty)} ${Number(price)}`,
  );

const FILE = [
  'Price list,Customer,Item code,Unit,Min qty,Price',
  'gold,,007,,1,0.78',
  'Gold,,007,cases,10,17.50',
  'Mayorista,,007,can,100+,0.8025',
  `Gold,Harbour Café,${CASE_BARCODE},,,18`,
];
const PRICES = [
  'Gold can 0 0.78',
  'Gold case 240 17.5',
  'Wholesale can 100 0.8025',
  'Harbour Café case 0 18',
];

test('a file sets lists’ own prices, breaks in the row’s unit and agreed prices, once', async () => {
  const shop = await pricedShop();
  const {bookkeeper, sales, warehouse, customer, cola} = shop;
  const seen = await preview(bookkeeper, 'prices', FILE);
  expect(seen).toMatchObject({created: 4, problems: [], leftOver: []});
  expect(seen.rows[1]).toMatchObject({
    name: 'Gold · Cola · case · ≥ 240',
    changes: [{field: 'price', from: null, to: '17.5000'}],
  });
  expect(await pricesOf(shop)).toEqual([]);
  for (const clerk of [sales, warehouse])
    await expect(commit(clerk, 'prices', FILE)).rejects.toMatchObject({
      status: 403,
    });

  await commit(bookkeeper, 'prices', FILE);
  expect(await pricesOf(shop)).toEqual(PRICES);
  expect(
    await sales.getPrice({
      query: {productId: cola.id, partnerId: customer.id, unit: 'case'},
    }),
  ).toMatchObject({price: '18.0000', source: 'agreed'});
  const again = await commit(bookkeeper, 'prices', FILE);
  expect([again.unchanged, again.importId]).toEqual([4, undefined]);
});

test('each list may have a column under its name, and a column of other figures is asked about', async () => {
  const shop = await pricedShop();
  const {leftOver} = await commit(shop.owner, 'prices', [
    'Product;Gold;Tier 2;Bronze',
    'Cola;0,70;0,75;0,80',
    'Tea;3,00;;',
  ]);
  expect(leftOver).toMatchObject([{heading: 'Bronze'}]);
  expect(await pricesOf(shop)).toEqual(['Gold can 0 0.7', 'Tier 2 can 0 0.75']);
});

test('a row that names nothing of the shop’s, or no sound price, is left out with its cause', async () => {
  const shop = await pricedShop();
  const {problems, created} = await commit(shop.owner, 'prices', [
    'Price list,Customer,Name,Unit,List price',
    'Gold,,Cola,,0.70',
    'Gold,,Cola,can,0.60',
    'Bronze,,Cola,,1',
    ',Hill Estate,Cola,,1',
    ',,Cola,,1',
    'Gold,,Pop,,1',
    'Gold,,Cola,pallet,1',
    'Retail,,Cola,,1',
    'Gold,,Tea,,-1',
    'Gold,,Tea,,ask',
    'Gold,,Tea,,',
  ]);
  expect(created).toBe(1);
  expect(causes(problems)).toEqual(
    `repeated_price unknown_list unknown_customer no_holder unknown_product
     unknown_unit plain_price negative not_a_number required`
      .split(/\s+/)
      .map((code, at) => `${at + 3} ${code}`),
  );
});

test('a partner’s list is set by those who set terms, and one that is unknown costs no row', async () => {
  const {owner, sales, gold, balanceOf, customer} = await pricedShop();
  const file = ['Cliente,Tarifa', 'Harbour Café,GOLD', 'Bar Sol,Oro'];
  expect((await commit(sales, 'partners', file)).columns[1].forbidden).toBe(
    true,
  );
  expect((await balanceOf(customer)).priceListId).toBeNull();

  const {notes, rows, importId: id} = await commit(owner, 'partners', file);
  expect(causes(notes)).toEqual(['3 list_not_set']);
  expect(rows[0].changes).toEqual([
    {field: 'priceListId', from: null, to: 'Gold'},
  ]);
  expect((await balanceOf(customer)).priceListId).toBe(gold.id);
  await owner.undoImport({params: {id}});
  expect((await balanceOf(customer)).priceListId).toBeNull();
});

test.for([
  ['csv', 'en'],
  ['csv', 'es'],
  ['xlsx', 'zh'],
])(
  'exports in %s and %s change nothing here, and price another company alike',
  async ([format, language]) => {
    const [shop, other] = await Promise.all([pricedShop(), pricedShop()]);
    const {owner, customer, cola, silver} = shop;
    await owner.createTaxRate({body: {name: 'Standard', percent: '20'}});
    await commit(owner, 'prices', FILE);
    await owner.updatePartner({
      params: {id: customer.id},
      body: {priceListId: silver.id},
    });
    const twin = await owner.createPartner({
      body: {name: customer.name, kind: 'customer', phone: '0118 496 0001'},
    });
    await owner.setAgreedPrices({
      params: {id: twin.id},
      body: {
        prices: [
          {
            productId: cola.id,
            price: '1.234',
            unit: 'case',
            fromQty: '30',
            taxIncluded: false,
          },
        ],
      },
    });

    const query = {
      format,
      language,
      decimalSign: language === 'es' ? ',' : '.',
    };
    for (const name of ['partners', 'prices']) {
      const file = await owner.exportAll({params: {name}, query});
      const again = await commit(owner, name, file);
      expect(again).toMatchObject({
        totals: {records: 0},
        problems: [],
        notes: [],
        leftOver: [],
      });
      expect(again.columns.filter(({field}) => !field)).toEqual([]);
      await commit(other.owner, name, file);
    }
    expect((await pricesOf(other)).sort()).toEqual(
      (await pricesOf(shop)).sort(),
    );
    expect((await other.balanceOf(other.customer)).priceListId).toBe(
      other.silver.id,
    );
    const {items} = await other.owner.listProductPrices({
      params: {id: other.cola.id},
    });
    expect(items.find(({price}) => price === '1.2340').taxIncluded).toBe(false);
  },
);

test('undoing puts prices back but for those changed since, and a priced product outlasts its own import’s undo', async () => {
  const shop = await pricedShop();
  const {owner, gold, cola} = shop;
  const setCan = price =>
    owner.setListPrices({
      params: {id: gold.id},
      body: {prices: [{productId: cola.id, price}]},
    });
  const undo = ({importId: id}) => owner.undoImport({params: {id}});
  await setCan('0.90');
  const goods = await commit(owner, 'products', ['Code,Name', 'P1,Pop']);
  const prices = await commit(owner, 'prices', [...FILE, 'Gold,,P1,,,2']);
  expect((await undo(goods)).keptRecords).toEqual([
    {name: 'Pop', reason: 'named'},
  ]);

  await setCan('0.50');
  expect(await undo(prices)).toMatchObject({
    undone: true,
    toRemove: 0,
    keptRecords: [{name: 'Gold · Cola', reason: 'changed'}],
  });
  expect(await pricesOf(shop)).toEqual(['Gold can 0 0.5']);
  await setCan('0.78');
  expect(await undo(prices)).toMatchObject({toRestore: 0, kept: 0});
  expect(await pricesOf(shop)).toEqual(['Gold can 0 0.9']);
  expect(await undo(goods)).toMatchObject({undone: true, kept: 0});
});
