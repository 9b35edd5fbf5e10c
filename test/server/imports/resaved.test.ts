import {readFileSync} from 'node:fs';
import {beforeAll, expect, test} from 'vitest';
import {commit, preview} from '../../support/importing';
import {serverForFile} from '../../support/serverForFile';
import {openShop} from '../../support/shop';

// The fixtures are this shop's CSV exports, opened and saved again by LibreOffice in English and in Spanish.
const server = serverForFile();
let owner;

beforeAll(async () => {
  const shop = await openShop(server);
  const {addProduct, line} = shop;
  owner = shop.owner;
  const shed = await owner.createWarehouse({body: {name: 'Shed'}});
  const cola = await addProduct('=Cola, "zero"; lata', {
    code: '00104',
    barcode: '036000291452',
    spec: '330 ml',
    costPrice: '0.3333',
    retailPrice: '1234.50',
    minStock: '1.125',
    maxStock: '1000',
    packs: [
      {
        unit: '箱',
        factor: '24',
        barcode: '00036000291469',
        wholesalePrice: '15.50',
      },
    ],
  });
  await addProduct('Rice', {
    code: '104',
    barcode: '4006381333931',
    spec: '1.50',
    costPrice: '1.125',
  });
  for (const [name, code, spec, barcode] of [
    ['Salt', '1.10', '1/2', '01234565'],
    ['Piña', '12.500', '50%', '1234567890123456789'],
    ['1664', '3-4', '2,5'],
    ['007', '008'],
    ['Bolt', '12E3'],
    ['-5 off', '-A1', '2027-01-02'],
    ['Long', '12345678901234567890'],
  ])
    await addProduct(name, {code, spec, barcode});
  await commit(owner, 'products', [
    'Code,Name,Unit,Barcode,Active,Stock [Shed],Stock value [Shed]',
    '0777,Opened,pc,,,3.125,10.123456',
    '0099,Old jam,each,0555,no',
  ]);
  await shop.buy([
    line('3', '3.3333'),
    line('7', '11.11', {productId: cola.id, unit: '箱'}),
  ]);
  await shop.buy(line('1.125', '9'), {warehouseId: shed.id});
  await shop.sell([line('1', '8'), line('1.125', '1', {productId: cola.id})], {
    paid: '1.50',
  });
  await commit(owner, 'cards', [
    'Card,Name,Phone,Level,Discount,Points,Balance',
    '0001,Ana,+34600111222,01,0.5%,1040,12.50',
    '6222020200112233445,Bo,07700900123,,60%',
    '2,Ana,,,12.5%',
  ]);
  await owner.createPartner({
    body: {
      name: 'Harbour Café',
      kind: 'both',
      contact: 'Jo',
      phone: '+44 20 7946 0000',
      address: '1 Quay\nHull',
      creditDays: 0,
      creditLimit: '1500',
      openingReceivable: '-20',
      openingPayable: '7.05',
    },
  });
  await commit(owner, 'partners', [
    'Name,Kind,Phone,Address,Contact,Credit limit,Payable',
    'Li Wei,Customer,07700900123,01970',
    'Peña,Supplier,600.111.222,,,,1250',
  ]);
  await owner.createPartner({
    body: {
      name: 'Li Wei',
      kind: 'customer',
      phone: '008613800000001',
      contact: '0600111222',
      creditLimit: '0',
    },
  });
});

const NO_CHANGE = {
  created: 0,
  changed: 0,
  problems: [],
  questions: [],
  leftOver: [],
};

test.for(['en.csv', 'es.csv', 'es.xlsx'])(
  'exports that a spreadsheet saved again as %s change nothing',
  async ending => {
    for (const [kind, unchanged] of Object.entries({
      products: 12,
      partners: 6,
      cards: 3,
    })) {
      const file = readFileSync(
        new URL(
          `../../fixtures/imports/resaved/${kind}-${ending}`,
          import.meta.url,
        ),
      );
      const result = await preview(owner, kind, file);
      expect(result).toMatchObject({...NO_CHANGE, unchanged});
      // A misread quantity or balance would be noted, since the books have another.
      expect(
        result.notes.filter(({code}) => code !== 'left_as_stored'),
      ).toEqual([]);
    }
  },
);

test('the average costs in an export of stock are no new cost prices', async () => {
  const file = await owner.exportAll({params: {name: 'stock'}, query: {}});
  expect(await preview(owner, 'products', file)).toMatchObject({
    ...NO_CHANGE,
    unchanged: 3,
  });
});
