import {EDITOR_TYPES} from '@stockslip/core/documents/types';
import {
  beforeAll,
  describe,
  expect,
  inject,
  onTestFinished,
  test,
} from 'vitest';
import {startProcess} from '../support/builtServer';
import {readPdf} from '../support/pdf';
import {png} from '../support/pictures';
import {refusal} from '../support/refusal';
import {startServer} from '../support/server';
import {serverForFile} from '../support/serverForFile';
import {openShop} from '../support/shop';
import {openTaxedShop} from '../support/taxedShop';
import {tradingCompany} from '../support/tradingCompany';

const server = serverForFile();
beforeAll(() => void server.clock.set('2027-03-15T12:00:00Z'));

const pdfOf = async ({owner}, {id}, query = {}) =>
  readPdf(await owner.getDocumentPdf({params: {id}, query}));

async function wholesaler(on = server) {
  const shop = await openTaxedShop(on);
  await shop.owner.updateCompany({
    body: {
      name: 'Riverside',
      taxName: 'VAT',
      address: '14 Wharf Road\nExample Town',
      email: 'accounts@example.com',
      taxNumber: 'GB000',
      paymentDetails: 'Example Bank 00-00-00',
    },
  });
  await shop.owner.updatePartner({
    params: {id: shop.customer.id},
    body: {
      address: '2 Quay Street',
      taxNumber: 'GB111',
      email: 'harbour@example.com',
      creditDays: 30,
    },
  });
  await shop.buy(shop.line('1000', '5'));
  return shop;
}

test('a sale is a tax invoice and a delivery note, with the parties as they were, and its return a credit note', async () => {
  const shop = await wholesaler();
  const sale = await shop.sell(shop.line('3', '10.03'), {
    reference: '4471',
    paid: '6',
    waived: '0.11',
  });
  await shop.owner.updateCompany({
    body: {address: 'Moved', taxNumber: 'GB999'},
  });
  await shop.owner.updatePartner({
    params: {id: shop.customer.id},
    body: {address: 'Moved'},
  });

  expect((await pdfOf(shop, sale, {locale: 'en-GB'})).text).toBe(
    [
      'Riverside 14 Wharf Road Example Town accounts@example.com VAT number GB000',
      `Tax invoice ${sale.number}`,
      'BILL TO Harbour Café 2 Quay Street VAT number GB111',
      'Date 15 Mar 2027 Due 14 Apr 2027 Your reference 4471',
      'ITEM QTY UNIT PRICE VAT AMOUNT Tea Tea 3 each 10.03 20% 30.09',
      'RATE NET VAT Standard 20% 30.09 6.02',
      'Net 30.09 VAT 6.02 Total 36.11 Rounded off 0.11 Paid 6.00 To pay $30.00',
      `HOW TO PAY Example Bank 00-00-00 Please quote ${sale.number}.`,
      'Your balance with this document: $30.00 Page 1 of 1',
    ].join(' '),
  );

  const {text: note} = await pdfOf(shop, sale, {deliveryNote: true});
  expect(note).toMatch(/Delivery note .* DELIVER TO .* Tea 3 each Received by/);
  expect(note).not.toMatch(/\d\.\d\d|Bank/);

  const back = await shop.takeBack(
    {productId: shop.product.id, qty: '1', sourceLine: 0},
    {sourceId: sale.id},
  );
  const {text: credit} = await pdfOf(shop, back);
  expect(credit).toContain(`Credit note ${back.number}`);
  expect(credit).toContain(`For invoice ${sale.number}`);
  expect(credit).toContain(
    'VAT 2.01 Total 12.04 Rounded off 0.04 Refunded 0.00 Credited $12.00',
  );
  expect(await refusal(pdfOf(shop, back, {deliveryNote: true}))).toMatchObject({
    fields: {deliveryNote: 'not_allowed'},
  });
});

test('a voided sale says so and asks for nothing', async () => {
  const shop = await wholesaler();
  const sale = await shop.sell(shop.line('1', '12'), {taxIncluded: true});
  await shop.void(sale, {reason: 'Entered twice'});
  const {text} = await pdfOf(shop, sale);
  expect(text).toMatch(
    /VOIDED .* Prices include VAT. Net 10.00 VAT 2.00 Total \$12.00 .* Entered twice/,
  );
  expect(text).not.toMatch(/To pay|Bank|Due|balance/);
});

test('every type has a PDF, and with no rates none speaks of tax', async () => {
  const company = await tradingCompany(server);
  for (const type of EDITOR_TYPES) {
    const document = await company.owner.getDocument({
      params: {id: company.ids[type]},
    });
    const {text} = await pdfOf(company, document);
    expect(text).toContain(document.number);
    expect(text).toContain(document.lines[0].name);
    expect(text).not.toMatch(/tax|\bnet\b/i);
    // A transfer's page travels with the goods.
    expect(/\$/.test(text)).toBe(
      !['transfer', 'count', 'write_off'].includes(type),
    );
    expect(/Reason\s*Lost/i.test(text)).toBe(type === 'write_off');
  }
});

test('headings repeat over pages, on either paper, and no line is lost', async () => {
  const shop = await wholesaler();
  const prices = Array.from({length: 300}, (_, index) => `${index + 1}.25`);
  const sale = await shop.sell(prices.map(price => shop.line('1', price)));
  const {pages, text, size} = await pdfOf(shop, sale, {paper: 'a4'});

  expect(size).toEqual([595, 842]);
  expect(text.match(/(?<=each )\d+\.25/g)).toEqual(prices);
  pages.forEach((page, index) => {
    expect(page).toContain(sale.number);
    expect(page).toContain(`Page ${index + 1} of ${pages.length}`);
    expect(page.includes('ITEM QTY UNIT')).toBe(page.includes(' each '));
  });
  expect(
    (await pdfOf(shop, await shop.sell(shop.line('1', '1')))).size,
  ).toEqual([612, 792]);
});

test('Latin, Cyrillic and Chinese can be copied, whatever earlier PDFs held, and markup stays text', async () => {
  const shop = await openShop(server);
  // Each later name has plain letters that an earlier one used only as parts of others.
  for (const name of [
    'Йё Ŵž Ǽ',
    'Ие Wz Æ',
    'Чай 可口可乐 jalapeño 1/2 -> 3x4',
    '<b>(x)</b> \\ ${y} office',
  ]) {
    const {id} = await shop.addProduct(name, {
      code: String(name.length) + name[0],
    });
    const purchase = await shop.buy({productId: id, qty: '1', price: '1250.5'});
    expect((await pdfOf(shop, purchase)).text.replaceAll(' ', '')).toContain(
      name.replaceAll(' ', ''),
    );
  }
  const purchase = await shop.buy(shop.line('1', '12500.5'), {
    note: 'ชา 🍵\tok',
  });
  expect((await pdfOf(shop, purchase, {language: 'es'})).text).toMatch(
    /CONCEPTO .* 12\.500,50 .* □□ □ ok .*Página 1 de 1/,
  );
  expect(
    (await pdfOf(shop, purchase, {language: 'zh'})).text.replaceAll(' ', ''),
  ).toContain('应付金额$12,500.50');
});

test('a word too long for its column is broken, and pushes no figure off the page', async () => {
  const shop = await openShop(server);
  const {id} = await shop.addProduct('W'.repeat(200), {code: 'X'.repeat(64)});
  const purchase = await shop.buy(
    {productId: id, qty: '99999', price: '1234.5678'},
    {reference: 'Z'.repeat(60)},
  );
  // The reader leaves out whatever lies past the page's edge.
  const {text} = await pdfOf(shop, purchase);
  expect(text).toContain('99,999 each 1,234.5678 123,455,545.43');
  expect(text.replaceAll(' ', '')).toMatch(/Z{60}.*W{200}X{64}/);
});

test('a note taller than a page runs on, and loses no line', async () => {
  const shop = await openShop(server);
  const lines = Array.from({length: 150}, (_, index) => `n${index}`);
  const purchase = await shop.buy(shop.line('1', '1'), {
    note: lines.join('\n'),
  });
  const {pages, text} = await pdfOf(shop, purchase);
  expect(pages.length).toBeGreaterThan(2);
  expect(text.match(/\bn\d+/g)).toEqual(lines);
});

test('a statement carries the balance forward, and says what is late', async () => {
  const shop = await wholesaler();
  await shop.configure('sale', {allowNegative: true});
  await shop.sell(shop.line('1', '100'), {date: '2027-01-20'});
  const sale = await shop.sell(shop.line('1', '50'), {paid: '10'});
  const statement = async (name, query) =>
    (
      await readPdf(
        await shop.owner.getStatementPdf({
          params: {name},
          query: {from: '2027-03-01', ...query},
        }),
      )
    ).text;

  expect(
    await statement('customer-statement', {partnerId: shop.customer.id}),
  ).toContain(
    [
      'Mar 1, 2027 Balance brought forward 120.00',
      `Mar 15, 2027 Invoice ${sale.number} 60.00 10.00 170.00`,
      'PAST DUE AMOUNT Not due 50.00 1–30 days 120.00 To pay $170.00',
    ].join(' '),
  );
  expect(
    await statement('supplier-statement', {partnerId: shop.supplier.id}),
  ).toMatch(/Balance \$6,000.00 Page/);
  expect(
    await statement('account-statement', {accountId: shop.till.id}),
  ).toContain('Harbour Café 10.00 10.00');
});

test('a logo is shrunk onto white, and a bad one is refused and changes nothing', async () => {
  const shop = await wholesaler();
  const {owner} = shop;
  const sale = await shop.sell(shop.line('1', '1'));
  const {logoUrl} = await owner.setLogo({body: png(1600, 400)});

  const huge = png(4, 4);
  huge.writeUInt32BE(60_000, 16);
  huge.writeUInt32BE(60_000, 20);
  const jpeg = await owner.getLogo();
  for (const body of [
    Buffer.from('<svg width="4" height="4"/>'),
    png(40, 40).subarray(0, 60),
    jpeg.slice(0, 700),
    huge,
  ])
    expect(await refusal(owner.setLogo({body}))).toMatchObject({
      status: 400,
      code: 'bad_logo',
    });
  expect((await owner.me()).company.logoUrl).toBe(logoUrl);

  const [{width, height, data}] = await (await pdfOf(shop, sale)).pictures();
  expect([width, height, data[0]]).toEqual([800, 200, 255]);
  await owner.removeLogo();
  expect(await (await pdfOf(shop, sale)).pictures()).toEqual([]);
});

describe('mail', () => {
  test('the built server mails an invoice with its logo and fonts', async () => {
    const built = await startProcess(
      inject('serverFolder'),
      inject('databaseUrl'),
    );
    onTestFinished(() => built.stop());
    const shop = await wholesaler(built);
    await shop.owner.setLogo({body: png(1600, 400)});
    const {id, number} = await shop.sell(shop.line('1', '10'), {note: '茶'});

    expect(await shop.owner.mailDocument({params: {id}, body: {}})).toEqual({
      sentTo: 'harbour@example.com',
    });
    const mail = built.mailbox.messages.at(-1);
    expect(mail).toMatchObject({
      to: 'harbour@example.com',
      replyTo: 'accounts@example.com',
      subject: `Tax invoice ${number} from Riverside`,
      attachments: [{filename: `Tax invoice ${number}.pdf`}],
    });
    const pdf = await readPdf(mail.attachments[0].content);
    expect(pdf.text).toContain('To pay $12.00 NOTE 茶');
    expect(await pdf.pictures()).toHaveLength(1);
  });

  test('a mail server’s failure is told', async () => {
    const failing = await startServer(inject('databaseUrl'), {
      log: {level: 'silent'},
      mail: mail =>
        mail.attachments
          ? Promise.reject(new Error())
          : failing.mailbox.deliver(mail),
    });
    onTestFinished(() => failing.stop());
    const shop = await wholesaler(failing);
    const {id} = await shop.sell(shop.line('1', '10'));
    expect(
      await refusal(shop.owner.mailDocument({params: {id}, body: {}})),
    ).toMatchObject({status: 503, code: 'mail_not_sent'});
  });

  test('it needs a partner with an address', async () => {
    const shop = await wholesaler();
    const walkIn = await shop.sell(shop.line('1', '10'), {
      partnerId: null,
      paid: '12',
    });
    for (const sending of [
      () => shop.owner.mailDocument({params: {id: walkIn.id}, body: {}}),
      () =>
        shop.owner.mailStatement({
          params: {name: 'supplier-statement'},
          body: {partnerId: shop.supplier.id},
        }),
    ])
      expect(await refusal(sending())).toMatchObject({code: 'no_email'});
  });
});
