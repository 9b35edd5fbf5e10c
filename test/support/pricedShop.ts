import {stepsShown} from '@stockslip/core/bulk/steps';
import {randomUUID} from 'node:crypto';
import {openShop} from './shop';

/**
 * Cola costs 0.60. It sells at 1.20 with 20% tax or 0.80 without, and by the case at 26.40.
 * The list Trade is wholesale less 5%, with 0.72 from 240, and the Anchor Inn has agreed 0.70.
 */
export async function pricedShop(server) {
  const shop = await openShop(server);
  const {owner} = shop;
  const rate = await owner.createTaxRate({
    body: {name: 'Standard', percent: '20'},
  });
  const cola = await shop.addProduct('Cola', {
    unit: 'can',
    costPrice: '0.60',
    retailPrice: '1.20',
    wholesalePrice: '0.80',
    taxRateId: rate.id,
    packs: [{unit: 'case', factor: '24', retailPrice: '26.40'}],
  });
  const trade = await owner.createPriceList({
    body: {name: 'Trade', base: 'wholesale', discount: '0.05'},
  });
  const inn = await owner.createPartner({
    body: {name: 'Anchor Inn', kind: 'customer', priceListId: trade.id},
  });
  const priced = ({id}, price) => ({
    params: {id},
    body: {prices: [{productId: cola.id, ...price}]},
  });
  await owner.setListPrices(priced(trade, {price: '0.72', fromQty: '240'}));
  await owner.setAgreedPrices(priced(inn, {price: '0.70'}));

  const preview = (change, products = [cola], by = owner) =>
    by.previewBulkChange({
      body: {productIds: products.map(({id}) => id), change},
    });
  const apply = (shown, {id = randomUUID(), by = owner} = {}) =>
    by
      .applyBulkChange({body: {id, steps: stepsShown(shown)}})
      .then(reply => ({id, ...reply}));

  return {
    ...shop,
    rate,
    cola,
    trade,
    inn,
    preview,
    apply,
    reprice: (rule, products?, by?) =>
      preview(
        {
          kind: 'prices',
          rule: {
            way: 'raise',
            targets: ['retailPrice', 'wholesalePrice'],
            ...rule,
          },
        },
        products,
        by,
      ),
    undo: ({id}, by = owner) => by.undoBulkChange({params: {id}}),
    edit: ({id}, body) => owner.updateProduct({params: {id}, body}),
    read: ({id}) => owner.getProduct({params: {id}}),
    colas: (qty, price, fields = {}) => ({
      productId: cola.id,
      qty,
      price,
      ...fields,
    }),
  };
}
