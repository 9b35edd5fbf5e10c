import {dayIn, shiftDay} from '@stockslip/core/dates/calendar';
import {priceOrigin} from '@stockslip/core/drafts/prices';
import {expect, test} from 'vitest';
import {commit} from '../support/importing';
import {pricingPhone} from '../support/pricingPhone';
import {draftOf} from '../support/sampleDrafts';
import {serverForFile} from '../support/serverForFile';
import {openShop} from '../support/shop';

const server = serverForFile();

const CASE = {unit: 'case', factor: '24', retailPrice: '22'};
const yesterday = () => shiftDay(dayIn('UTC', server.clock.now()), -1);

async function colaShop() {
  const shop = await openShop(server);
  const {owner} = shop;
  const product = await shop.addProduct('Cola', {
    retailPrice: '1',
    costPrice: '0.5',
    packs: [CASE],
  });
  const line = (qty, price, fields = {}) =>
    shop.line(qty, price, {productId: product.id, ...fields});
  const change = body => owner.updateProduct({params: {id: product.id}, body});
  await shop.configure('sale', {allowNegative: true});
  const following = pricingPhone(owner);

  /** A phone that followed every step must agree with one that has just signed in. */
  async function offer(type, partner, unit?, memberCard = null) {
    const [kept, fresh] = await Promise.all(
      [following, pricingPhone(owner)].map(async phone => {
        await phone.pull();
        const draft = draftOf(type, {partner, memberCard});
        const [line] = (await phone.add(draft, product.id, unit)).lines;
        return `${+line.price} less ${+line.discount}, ${priceOrigin(line)}`;
      }),
    );
    expect(kept).toBe(fresh);
    return kept;
  }
  const quote = (unit?, card?) => offer('sale', shop.customer, unit, card);
  return {...shop, line, change, offer, quote};
}

test('a last price belongs to one partner and one unit, and keeps its discount', async () => {
  const {sell, line, offer, quote, change} = await colaShop();
  await sell(line('1', '0.95'));
  expect(await quote('case')).toBe('22 less 0, retailPrice');
  await sell([
    line('1', '21', {unit: 'case', discount: '0.1'}),
    line('1', '0'),
    line('6', '21', {priceFactor: '24'}),
  ]);
  expect(await quote()).toBe('0.95 less 0, partner');
  expect(await quote('case')).toBe('21 less 0.1, partner');
  expect(await offer('sale', null)).toBe('1 less 0, retailPrice');
  await change({packs: [{...CASE, factor: '12'}]});
  expect(await quote('case')).toBe('22 less 0, retailPrice');
});

test('it is the latest in time that stands', async () => {
  const {sell, line, quote, ...shop} = await colaShop();
  server.clock.advance(60_000);
  const latest = await sell(line('1', '0.9'));
  expect(await quote()).toBe('0.9 less 0, partner');
  const waited = await sell(line('1', '0.8'), {waitedSeconds: 30});
  const backDated = await sell(line('1', '0.7'), {date: yesterday()});
  expect(await quote()).toBe('0.9 less 0, partner');
  await shop.void(latest);
  expect(await quote()).toBe('0.8 less 0, partner');
  await shop.void(waited);
  expect(await quote()).toBe('0.7 less 0, partner');
  await shop.void(backDated);
  expect(await quote()).toBe('1 less 0, retailPrice');
});

test('a price rise reaches the customer, whatever is posted late, but not their return', async () => {
  const {sell, line, quote, offer, change, ...shop} = await colaShop();
  const before = await sell(line('1', '0.9', {discount: '0.1'}));
  await sell(line('1', '20', {unit: 'case'}));
  await change({name: 'Cola can', costPrice: '0.6', wholesalePrice: '0.8'});
  expect(await quote()).toBe('0.9 less 0.1, partner');

  server.clock.advance(60_000);
  await change({retailPrice: '1.2'});
  expect(await quote()).toBe('1.2 less 0, retailPrice');
  expect(await quote('case')).toBe('20 less 0, partner');
  expect(await offer('sale_return', shop.customer)).toBe(
    '0.9 less 0.1, partner',
  );

  server.clock.advance(1000);
  await shop.void(before);
  for (const late of [
    {date: yesterday()},
    {replacesId: before.id},
    {waitedSeconds: 30},
  ]) {
    await sell(line('1', '0.9'), late);
    expect(await quote()).toBe('1.2 less 0, retailPrice');
  }
  await change({retailPrice: '1.3'});
  await sell(line('1', '1.1'));
  expect(await quote()).toBe('1.1 less 0, partner');

  await commit(shop.owner, 'products', ['Code,Retail price', 'Cola,1.40']);
  expect(await quote()).toBe('1.4 less 0, retailPrice');
});

test('a card’s discount stays with the card, and one by hand with the customer', async () => {
  const {owner, customer, sell, line, quote, offer} = await colaShop();
  const card = await owner.createMemberCard({
    body: {cardNo: 'M1', holder: 'Mia', discount: '0.05'},
  });
  await sell(
    [
      line('1', '1', {discount: '0.05'}),
      line('1', '22', {unit: 'case', discount: '0.2'}),
    ],
    {memberCardId: card.id},
  );
  const raised = await owner.updateMemberCard({
    params: {id: card.id},
    body: {discount: '0.1'},
  });
  expect(await quote()).toBe('1 less 0, partner');
  expect(await quote('each', raised)).toBe('1 less 0.1, partner');
  expect(await quote('case', raised)).toBe('22 less 0.2, partner');
  expect(await offer('sale_return', customer)).toBe('1 less 0.05, partner');
});

test('buying takes the supplier’s last price, else anyone’s, else the cost price', async () => {
  const {supplier, buy, line, offer, change} = await colaShop();
  expect(await offer('purchase', supplier)).toBe('0.5 less 0, costPrice');
  await buy(line('1', '12', {unit: 'case', discount: '0.5'}), {
    partnerId: null,
    paid: '6',
  });
  expect(await offer('purchase', supplier)).toBe('0.5 less 0.5, anyone');
  await buy(line('1', '14', {unit: 'case', discount: '0.1'}), {
    date: yesterday(),
  });
  await change({packs: [{...CASE, retailPrice: '30'}]});
  expect(await offer('purchase', null, 'case')).toBe('12 less 0.5, anyone');
  for (const type of ['purchase', 'purchase_return'])
    expect(await offer(type, supplier, 'case')).toBe('14 less 0.1, partner');
});

test('a phone is sent the last prices of only what its user posts', async () => {
  const {buy, sell, line, ...shop} = await colaShop();
  await buy(line('1', '0.4'));
  await sell(line('1', '0.9'));
  const typesFor = async role =>
    (await shop[role].pullChanges({query: {}})).lastPrices.map(
      ({type}) => type,
    );
  expect(await typesFor('sales')).toEqual(['sale']);
  expect(await typesFor('warehouse')).toEqual(['purchase']);
  expect(await typesFor('bookkeeper')).toEqual([]);
});

test('more prices than a page holds all arrive, in every unit', async () => {
  const {owner, company, buy, supplier} = await openShop(server);
  const units = ['each', 'box', 'case'];
  const packs = units.slice(1).map(unit => ({
    unit,
    factor: '6.000',
    barcode: null,
    retailPrice: null,
    wholesalePrice: null,
  }));
  const products = await server.sql(
    `insert into products (company_id, code, name, unit, sort_name, search, packs)
     select $1, n, n, 'each', n, n, $2 from generate_series(1, 1400) n returning id`,
    [company.id, JSON.stringify(packs)],
  );
  const productIds = products.map(({id}) => id);
  await buy(
    productIds.flatMap(productId =>
      units.map(unit => ({productId, unit, qty: '1', price: '2'})),
    ),
  );

  const phone = pricingPhone(owner);
  await phone.pull();
  const held = await phone.catalogue.lastPrices({
    type: 'purchase',
    partnerId: supplier.id,
    productIds,
  });
  expect(Object.values(held).flat()).toHaveLength(4200);
});
