import {BASE_LIST_IDS} from '@stockslip/core/prices/priceLists';
import type {ApiClient} from '../apiClient';
import {named, readCatalogue} from './catalogue';

type Price = [code: string, price: string, fromQty?: string];

const WHOLESALE_BREAKS: Price[] = [
  ['T101', '2.70', '20'],
  ['T105', '10.95', '10'],
];
const CAFE_PRICES: Price[] = [
  ['T101', '2.55', '40'],
  ['T108', '13.90', '5'],
  ['T109', '13.20'],
  ['T109', '12.60', '12'],
];
const AGREED_WITH_THE_INN: Price[] = [
  ['T105', '10.80'],
  ['T106', '11.95'],
];

/** Gives the wholesaler a price list, agreed prices and barcodes, unless it has the list already. */
export async function priceThamesCustomers(api: ApiClient) {
  if (named((await api.listPriceLists()).items, 'Cafés')) return;
  const {products, partners} = await readCatalogue(api);
  const priced = (prices: Price[]) => ({
    prices: prices.flatMap(([code, price, fromQty]) => {
      const productId = products.find(each => each.code === code)?.id;
      return productId ? {productId, price, fromQty} : [];
    }),
  });

  const cafes = await api.createPriceList({
    body: {name: 'Cafés', base: 'wholesale', discount: '0.05'},
  });
  const {wholesale} = BASE_LIST_IDS;
  await api.setListPrices({
    params: {id: wholesale},
    body: priced(WHOLESALE_BREAKS),
  });
  await api.setListPrices({params: {id: cafes.id}, body: priced(CAFE_PRICES)});

  const onLists = {
    'Maple Tearooms': cafes.id,
    'Lock Keeper’s Café': cafes.id,
    'The Anchor Inn': wholesale,
  };
  for (const [name, priceListId] of Object.entries(onLists)) {
    const id = named(partners, name)?.id;
    if (!id) continue;
    await api.updatePartner({params: {id}, body: {priceListId}});
    if (priceListId === wholesale)
      await api.setAgreedPrices({
        params: {id},
        body: priced(AGREED_WITH_THE_INN),
      });
  }

  // The coal is left with none, to show how one is given.
  const items = products
    .filter(({code, service}) => !service && code !== 'T107')
    .map(({id}) => ({productId: id}));
  await api.giveBarcodes({body: {items}});
}
