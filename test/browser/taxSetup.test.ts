import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {addStaff} from '../support/company';
import {openShop} from '../support/shop';
import {tradingCompany} from '../support/tradingCompany';

test('an owner sets tax up, adds a service, and follows a change in the law', async () => {
  const {owner} = await openShop(server, {currency: 'GBP'});
  const phone = await openPhone(owner);
  const {app, tap, fill, see, control} = phone;
  const ratesOf = async list => {
    const [{items}, rates] = await Promise.all([list(), owner.listTaxRates()]);
    const percentOf = ({taxRateId}) =>
      rates.items.find(({id}) => id === taxRateId)?.percent;
    return items.filter(percentOf).map(one => `${one.name} ${percentOf(one)}`);
  };

  await phone.goTo('Products');
  await tap(phone.words.products.create);
  await control('textbox', 'Retail price').waitFor();
  expect(await app.locator('body').innerText()).not.toMatch(/tax|VAT|service/i);
  await tap('Back');

  await phone.goTo('Settings');
  await tap(/^Tax/);
  await fill('Percent', '120');
  await tap('Turn on tax');
  await see('A rate can’t be more than 100%.');
  // The reply is lost, and the second try has another figure.
  await fill('Percent', '17.5');
  await phone.page.route(
    '**/tax-setup',
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await tap('Turn on tax');
  await see('The server can’t be reached.');
  await fill('Percent', '20');
  await tap('Turn on tax');
  await see('1 product · 3 categories · New products');
  expect((await owner.listTaxRates()).items).toHaveLength(1);
  expect(await ratesOf(owner.listCategories)).toEqual([
    'Other expenses 20',
    'Transport 20',
    'Utilities 20',
  ]);
  await tap('Back');

  await tap(/^Services/);
  await fill('Name', 'Delivery');
  await fill('Retail price', '6');
  await see('incl. VAT');
  await phone.seeNo('Minimum stock');
  await tap('Save');

  await tap(/^Tax/);
  await tap('Add a rate');
  await fill('Name', 'Standard');
  await fill('Percent', '21');
  await tap('Save');
  await see('21%');
  const onOldRate = action =>
    tap('Actions for Standard 20%').then(() => tap(action));
  await onOldRate('Deactivate');
  await see('This rate is in use.');
  await onOldRate('Move all to another rate');
  await control('radio', 'Standard 21%').click();
  await tap('Move');
  await see('Moved to Standard 21%.');
  expect(await ratesOf(owner.listProducts)).toEqual(['Delivery 21', 'Tea 21']);
  expect(await phone.accessProblems()).toEqual([]);
  await tap('Back');

  await phone.goTo('Stock');
  await see('Tea');
  await phone.seeNo('Delivery');
});

test('an accountant is offered nothing that changes anything', async () => {
  const {owner} = await tradingCompany(server);
  const phone = await openPhone(await addStaff(owner, 'Ada', ['accountant']));
  const refused = [];
  phone.page.on(
    'response',
    reply => reply.status() === 403 && refused.push(reply.url()),
  );
  const CHANGES =
    /^(Create|New|Add|Edit|Import|Save|Void|Undo|Deactivate|Adjust|Correct|Return|Copy|Reorder|Drafts)\b/;

  async function look(at: string | RegExp) {
    await phone.see(at);
    const offers = phone.app.getByRole('button', {name: CHANGES});
    expect(await offers.allInnerTexts(), String(at)).toEqual([]);
  }
  async function visit(row: RegExp, at: string) {
    await phone.tap(row);
    await look(at);
    await phone.tap('Back');
  }

  await look('Take a copy of everything');
  for (const [place, row, at] of [
    ['Products', /^Saffron/, 'Cost price'],
    ['Partners', /^Khorasan/, 'Statement'],
    ['Members', /^Nerea/, 'Points'],
    ['Documents', /SO\d{12}/, 'Leave at the back door'],
    ['Warnings', /Saffron/, 'Cost price'],
  ] as const) {
    await phone.goTo(place);
    if (place === 'Documents')
      await phone.fill('Number, partner, reference or note', 'back door');
    await look(row);
    await visit(row, at);
  }
  await phone.goTo('Activity');
  await look('Posted by Olivia');
  await phone.goTo('Settings');
  await visit(/^Tax/, 'Reduced');
  await visit(/^Export/, 'Journal');
  await visit(/^Staff/, 'Olivia');
  await visit(/^Accounts/, 'Savings');
  expect(refused).toEqual([]);
});
