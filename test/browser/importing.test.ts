import {readFile} from 'node:fs/promises';
import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {newCompany} from '../support/company';
import {editorOn} from '../support/editor';
import {commit, workbook} from '../support/importing';
import {printedSlips} from '../support/paper';
import {openShop} from '../support/shop';

async function chooseFile(phone, name, buffer) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(phone.words.imports.choose);
  await (
    await chooser
  ).setFiles({name, buffer, mimeType: 'application/octet-stream'});
}

test('a new owner gets from a spreadsheet to a first printed sale', async () => {
  const {owner} = await newCompany(server);
  const phone = await openPhone(owner);
  await phone.tap(/Add or import your products/);
  await phone.tap('Import a file');
  await chooseFile(
    phone,
    'Price list.xlsx',
    await workbook({
      Spring: [
        ['Our price list'],
        ['Item', 'Barcode', 'Cost', 'We charge', 'Qty'],
        ['Jasmine rice', '0012345678905', 5, 8.5, 40],
        ['Green tea', '6.9E+12', 2, 3, 10],
        ['Sea salt', null, 0.4, 1, 25],
      ],
    }),
  );

  await phone.tap(/^Left out 1/i);
  await phone.see(/Excel turned this into 6.9E\+12/);
  await phone.tap('Close');
  await phone.see('Which column has the selling price?');
  await phone.see(/8.5\s+·\s+3\s+·\s+1/);
  await phone.see('Answer the question above');
  expect(await phone.accessProblems()).toEqual([]);
  await phone.control('radio', 'We charge').click();
  await phone.seeNo('Ignored columns');
  await phone.see('$210.00');
  expect((await owner.listProducts()).items).toEqual([]);
  await phone.tap('Import 2 products');
  await phone.see('Import without 1 row?');
  await phone.tap('Import the rest');
  await phone.see('2 products imported');
  await phone.tap('Done');
  await phone.see('Sea salt');

  const editor = editorOn(phone);
  await phone.tap('Back');
  await editor.start('sale');
  await editor.addProduct('Jasmine rice');
  await editor.post();
  await phone.tap(/^Choose a printer/);
  await phone.tap(/^Counter printer/);
  await phone.tap('Print');
  expect((await printedSlips(phone))[0]).toMatch(
    /Jasmine rice\n 1 pc x 8.50 +8.50/,
  );
});

test('in Chinese, an owner from jshERP is told to save the file again, and that it brings no stock', async () => {
  const {owner} = await newCompany(server);
  const phone = await openPhone(owner, {language: 'zh'});
  await phone.tap(/添加或导入商品/);
  await phone.tap('导入文件');
  await chooseFile(phone, '商品信息', Buffer.from('d0cf11e0a1b11ae1', 'hex'));
  await phone.see(/这是旧版 Excel 文件/);
  await phone.tap('知道了');

  const saved = new URL(
    '../fixtures/imports/jsherp-early.csv',
    import.meta.url,
  );
  await chooseFile(phone, '商品信息.csv', await readFile(saved));
  await phone.see(/没有库存列/);
  await phone.control('radio', '不需要，不导入').click();
  await phone.control('radio', /只保留第一行/).click();
  await phone.tap('导入 2 个商品');
  await phone.tap('导入其余各行');
  await phone.see('已导入 2 个商品');
  await phone.see(/没有库存列/);
});

test('an unreadable file and a lost connection are explained, and what is imported can be exported', async () => {
  const {owner} = await newCompany(server);
  const phone = await openPhone(owner);
  const text = 'Nombre;Saldo\nMolino Peña;1.250';
  await phone.goTo('Settings');
  await phone.tap(/^Import partners/);
  await chooseFile(phone, 'lista.csv', Buffer.from(text, 'latin1'));
  await phone.see(/save it as “CSV UTF-8”/);
  await phone.control('radio', /Windows-1252/).click();
  await phone.tap('1.234,50');
  await phone.see('Import 1 partner');
  await phone.tap('Suppliers');
  await phone.see('Import 1 partner');
  await phone.flip('offline');
  await phone.tap('Import 1 partner');
  await phone.see(/Trying again is safe/);
  await phone.flip('offline', false);
  await phone.tap('Retry');
  await phone.tap('Done');

  await phone.tap(/^Export/);
  await phone.tap('CSV');
  const download = phone.page.waitForEvent('download');
  await phone.tap(/^Partners With/);
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'Molino Peña,Supplier,,,,,,0.00,1250.00,Yes',
  );
});

test('the owner picks a workbook’s sheet, is asked about doubtful rows, and sees every fault and rename', async () => {
  const {owner} = await newCompany(server);
  const addProduct = (code, name) =>
    owner.createProduct({body: {code, name, unit: 'pc'}});
  await addProduct('T-1', 'Tea');
  await addProduct('J', 'Jam');
  const phone = await openPhone(owner);
  await phone.goTo('Settings');
  await phone.tap(/^Import products/);
  const header = ['Code', 'Name', 'Price', 'Qty', 'Rank'];
  await chooseFile(
    phone,
    'Lists.xlsx',
    await workbook({
      Tools: [header, ['H', 'Hammer', 9, 1]],
      Food: [
        header,
        ['T', 'Tea', 3, 4, 7],
        ['J', 'Plum jam', 2, 5, 7],
        ['X', null, 'ask', 1, 8],
        [null, 'Food total', null, 10],
      ],
    }),
  );

  await phone.see('Which sheet do you want to import?');
  await phone.control('radio', 'Food').click();
  await phone.see('Which column has the cost of one unit?');
  await phone.control('radio', 'None of these').click();
  await phone.control('radio', 'No, leave it out').click();
  await phone.see('Import 1 product');
  await phone.see(/look like totals or headings/);
  await phone.control('radio', /keep their codes/).click();
  await phone.see('Import 2 products');
  await phone.see(/Stock with no cost: 9/);
  await phone.tap(/^Left out 2/i);
  await phone.see('Price: “ask” is not a number.');
  await phone.see('Name is missing.');
  await phone.tap('Close');
  await phone.tap('See which');
  await phone.see('Jam → Plum jam');
  await phone.tap('Close');
  await phone.tap('Import 2 products');
  await phone.tap('Import the rest');
  await phone.tap('Import the sheet “Tools”');
  await phone.tap('Import 1 product');
  await phone.see('1 product imported');
  expect((await owner.listProducts()).items).toMatchObject([
    {code: 'H'},
    {code: 'J', name: 'Plum jam'},
    {code: 'T-1', retailPrice: '3.00'},
  ]);
});

test('a list of open invoices is not imported until the owner says what its repeated rows are', async () => {
  const {owner} = await newCompany(server);
  const phone = await openPhone(owner);
  await phone.goTo('Settings');
  await phone.tap(/^Import partners/);
  const text = 'Customer,Disputed balance,Left\nAna,1,30\nBo,2,5\nAna,0,12';
  await chooseFile(phone, 'Invoices.csv', Buffer.from(text));
  await phone.see('Which column has the balance?');
  await phone.control('radio', 'Left').click();
  await phone.see(/on more than one row/);
  await phone.see('Answer the question above');
  await phone.control('radio', /add them up/).click();
  await phone.see('$47.00');
  await phone.tap('Import 2 partners');
  await phone.tap('Done');

  await phone.tap(/^Import partners/);
  const other = 'Customer,Disputed balance,Left\nCy,9,30';
  await chooseFile(phone, 'Other.csv', Buffer.from(other));
  await phone.control('radio', 'None of these').click();
  await phone.tap('Import 1 partner');
  await phone.see('1 partner imported');
  expect((await owner.listPartners()).items).toMatchObject([
    {name: 'Ana', receivable: '42.00'},
    {name: 'Bo', receivable: '5.00'},
    {name: 'Cy', receivable: '0.00'},
  ]);
});

test('shops’ different prices wait for an answer, and a row comes in without its ruined barcode', async () => {
  const {owner} = await newCompany(server);
  const phone = await openPhone(owner);
  await phone.goTo('Settings');
  await phone.tap(/^Import products/);
  const text = 'Name,Barcode,Price [Quay],Price [Market]\nTea,6.9E+12,2,3';
  await chooseFile(phone, 'Shops.csv', Buffer.from(text));
  await phone.control('radio', /without those numbers/).click();
  await phone.see(/several prices or costs/);
  await phone.see('Answer the question above');
  await phone.control('radio', 'The highest').click();
  await phone.tap('Import 1 product');
  await phone.see('1 product imported');
  expect((await owner.listProducts()).items).toMatchObject([
    {name: 'Tea', barcode: null, retailPrice: '3.00'},
  ]);
});

test('a price that would be left behind takes the place of the chosen one, and one tap leaves the others out', async () => {
  const {owner} = await newCompany(server);
  const phone = await openPhone(owner);
  await phone.goTo('Settings');
  await phone.tap(/^Import products/);
  const text = 'Name,Cost,Sales price,MRP,Member price,Special\nTea,4,9,10,8,7';
  await chooseFile(phone, 'Till.csv', Buffer.from(text));
  await phone.control('radio', 'MRP').click();
  await phone.see('In place of “Sales price”');
  await phone.control('radio', 'Retail price').click();
  await phone.see('Answer the question above');
  await phone.control('radio', 'No, leave them all out').click();
  await phone.tap('Import 1 product');
  await phone.see('1 product imported');
  expect((await owner.listProducts()).items).toMatchObject([
    {retailPrice: '10.00', costPrice: '4.0000'},
  ]);
});

test('an undone import leaves the phone, and a draft that names its product is refused and kept', async () => {
  const {owner} = await newCompany(server);
  await commit(
    owner,
    'products',
    ['Name,Price,Stock', 'Rice,3,5', 'Salt,1,5'],
    {fileName: 'Wrong.csv'},
  );
  const {items} = await owner.listProducts({query: {q: 'Salt'}});
  await owner.updateProduct({params: {id: items[0].id}, body: {spec: 'Fine'}});
  const phone = await openPhone(owner);
  const editor = editorOn(phone);
  await editor.start('sale');
  await editor.addProduct('Rice');
  await editor.addProduct('Salt');
  await phone.flip('offline');
  await phone.tap('Post');
  await phone.see('Offline — saved as draft');
  await phone.tap('Back');
  await phone.flip('offline', false);

  await phone.goTo('Settings');
  await phone.tap(/^Import products/);
  await phone.tap(/^Wrong.csv/);
  await phone.see('It was changed since');
  await phone.tap('Undo this import');
  await phone.tap('Yes, undo it');
  await phone.see('The import is undone');
  await phone.seeNo('Undo this import');
  await phone.tap('See every change');
  await phone.tap(/^Rice Undone/);
  await phone.see(/^Created by Olivia/);
  await phone.restart();

  await phone.goTo('Products');
  await phone.see('Salt');
  await phone.seeNo('Rice');
  await phone.restart();
  await phone.goTo('Drafts');
  await editor.openDraft('Sale');
  await phone.tap('Post');
  await phone.see(/^No longer in your company: Rice\./);
  await phone.tap('Change');
  await phone.see(/^Change slip/);
  await phone.tap('Change');
  await phone.see(/This no longer exists/);
  await editor.swipeAway('Rice');
  await editor.post();
  expect((await owner.listDocuments()).items).toMatchObject([{total: '1.00'}]);
});

test('opening stock is corrected on the product', async () => {
  const shop = await openShop(server);
  await commit(shop.owner, 'products', ['Name,Stock', 'Tea,10']);
  await shop.sell(shop.line('4', '8'));
  const phone = await openPhone(shop.owner);
  await phone.goTo('Products');
  await phone.tap(/^Tea/);
  await phone.tap(/^Opening stock/);
  await phone.fill('Quantity', '3');
  await phone.fill('Cost of one unit', '5');
  await phone.tap('Save');
  await phone.see('More than this has gone out since.');
  await phone.fill('Quantity', '11');
  await phone.tap('Save');
  await phone.see('Opening stock saved');
  await phone.see(/35\.00/);
});

test('a bookkeeper brings in a list’s prices from a file', async () => {
  const {owner, bookkeeper, product} = await openShop(server);
  await owner.createPriceList({body: {name: 'Gold', base: 'wholesale'}});
  const phone = await openPhone(bookkeeper);
  await phone.goTo('Settings');
  await phone.tap(/^Import prices/);
  await chooseFile(
    phone,
    'Gold.csv',
    Buffer.from('Code,Gold\nTea,2.40\nPop,1'),
  );
  await phone.see('Left out');
  await phone.tap(/^New 1/i);
  await phone.see('Gold · Tea · each');
  await phone.tap('Close');
  await phone.tap('Import 1 price');
  await phone.tap('Import the rest');
  await phone.see('1 price imported');
  expect(
    (await owner.listProductPrices({params: {id: product.id}})).items,
  ).toMatchObject([{holderName: 'Gold', price: '2.4000'}]);
});
