import {changeLine} from '@stockslip/core/drafts/lines';
import {withOwnFigures} from '@stockslip/core/drafts/ownFigures';
import {priceOrigin} from '@stockslip/core/drafts/prices';
import {requestOf} from '@stockslip/core/drafts/request';
import {fixed} from '@stockslip/core/numbers/decimal';
import {BASE_LIST_IDS, isBaseList} from '@stockslip/core/prices/priceLists';
import {expect, test} from 'vitest';
import {createDice} from '../../support/dice';
import {seedsOr} from '../../support/seeds';
import {sellingPhone} from '../../support/sellingPhone';
import {serverForFile} from '../../support/serverForFile';
import {openShop} from '../../support/shop';

const server = serverForFile();

const SOURCES = {
  agreed: 'agreed',
  list: 'list',
  partner: 'last',
  retailPrice: 'retail',
  wholesalePrice: 'wholesale',
};
const times = (count, make) => Promise.all(Array.from({length: count}, make));

test.each(seedsOr(1, 2))(
  'seed %i: a phone that pulls as prices change fills in what the server would, and the server takes it',
  async seed => {
    const {one, chance, below} = createDice(seed);
    const shop = await openShop(server);
    const {owner, sales} = shop;
    await shop.configure('sale', {allowNegative: true});
    const rates = await times(2, (_, at) =>
      owner.createTaxRate({body: {name: `R${at}`, percent: ['21', '5.5'][at]}}),
    );
    const price = (unit?) =>
      ((50 + below(100)) * (unit ? 0.24 : 0.01)).toFixed(2);
    const goods = await times(3, (_, at) =>
      shop.addProduct(`P${at}`, {
        retailPrice: price(),
        wholesalePrice: at ? price() : '0',
        taxRateId: rates[at]?.id,
        packs: [
          {unit: 'case', factor: '24', retailPrice: at ? price(1) : null},
        ],
      }),
    );
    const lists = await times(2, (_, at) =>
      owner.createPriceList({
        body: {
          name: `L${at}`,
          base: ['retail', 'wholesale'][at],
          discount: one(['0', '0.05', '0.125']),
        },
      }),
    );
    const listIds = [
      ...lists.map(({id}) => id),
      ...Object.values(BASE_LIST_IDS),
    ];
    const customers = await times(4, (_, at) =>
      owner.createPartner({
        body: {
          name: `C${at}`,
          kind: 'customer',
          priceListId: lists[at]?.id,
          taxRateId: at === 1 ? rates[1].id : null,
        },
      }),
    );

    const anyUnit = () => one([undefined, 'case']);
    function someSpecial(id) {
      const unit = anyUnit();
      const special = {
        productId: one(goods).id,
        unit,
        fromQty: one(isBaseList(id) ? ['24', '240'] : ['0', '0', '24', '240']),
        price: chance(0.25) ? null : price(unit),
        taxIncluded: one([undefined, true, false]),
      };
      return {params: {id}, body: {prices: [special]}};
    }
    const at = ({id}, body) => ({params: {id}, body});
    const setList = () => owner.setListPrices(someSpecial(one(listIds)));
    function sellCheaply() {
      const unit = anyUnit();
      const line = {productId: one(goods).id, unit, qty: '1'};
      return shop.sell(
        {...line, price: price(unit), discount: one(['0', '0.1'])},
        {partnerId: one(customers).id, taxIncluded: chance(0.5)},
      );
    }
    const changes = [
      setList,
      setList,
      sellCheaply,
      sellCheaply,
      () => owner.setAgreedPrices(someSpecial(one(customers).id)),
      () => sellCheaply().then(shop.void),
      () => owner.updateProduct(at(one(goods), {retailPrice: price()})),
      () =>
        owner.updatePartner(
          at(one(customers.slice(0, 3)), {
            priceListId: one([null, ...listIds]),
          }),
        ),
      () =>
        owner.updatePriceList(at(one(lists), {discount: one(['0', '0.2'])})),
      () =>
        owner.updateCompany({
          body: {
            wholesaleIncludesTax: chance(0.3),
            priceLimit: one([null, '0', '0.2']),
          },
        }),
      () =>
        shop.configure('sale', {
          priceSource: one(['last', 'last', 'last', 'retail', 'wholesale']),
        }),
    ];

    const phone = sellingPhone(sales);
    const seen = new Set();
    for (let round = 0; round < 12; round++) {
      for (let step = 0; step < 6; step++) await one(changes)();
      await phone.pull();
      let draft;
      for (let ask = 0; ask < 12; ask++) {
        const [product, unit] = [one(goods), anyUnit()];
        const [partner, qty] = [
          one([null, ...customers]),
          one(['1', '10', '240']),
        ];
        // The customer may be chosen before the goods or after them.
        const begun = await phone.start(one([partner, ...customers]));
        const added = await phone.add(begun, product, unit);
        draft = changeLine(
          begun.partner?.id === partner?.id
            ? added
            : await phone.choose(added, partner),
          '0',
          line => withOwnFigures(line, {qty}),
        );
        const [line] = draft.lines;
        const query = {
          productId: product.id,
          partnerId: partner?.id,
          unit,
          qty,
        };
        const answer = await sales.getPrice({query});
        expect({
          price: fixed(line.price, 'price'),
          discount: fixed(line.discount, 'discount'),
          source: SOURCES[priceOrigin(line)],
          taxIncluded: draft.taxIncluded,
        }).toEqual(answer);
        seen.add(answer.source);
      }
      await sales.postDocument({
        body: requestOf({...draft, warehouse: shop.store, account: shop.till}),
      });
    }
    expect(seen.size).toBeGreaterThan(3);
  },
  60_000,
);

test('more prices than a page holds all reach the phone, and so do their removals', async () => {
  const {owner, sales, warehouse, addProduct, customer} =
    await openShop(server);
  const set = price =>
    owner.setAgreedPrices({
      params: {id: customer.id},
      body: {
        prices: goods.flatMap(({id}) =>
          Array.from({length: 120}, (_, at) => ({
            productId: id,
            fromQty: String(at),
            price,
          })),
        ),
      },
    });
  // A page holds 4,000, and so ends in the midst of a product's prices.
  const goods = await times(40, (_, at) => addProduct(`P${at}`));
  const phone = sellingPhone(sales);
  const held = async () => {
    await phone.pull();
    const prices = await phone.catalogue.specialPrices({
      partnerId: customer.id,
      productIds: goods.map(({id}) => id),
    });
    return Object.values(prices).flat().length;
  };
  await set('1');
  expect(await held()).toBe(4800);
  expect((await warehouse.pullChanges()).specialPrices).toEqual([]);
  await set(null);
  expect(await held()).toBe(0);
});
