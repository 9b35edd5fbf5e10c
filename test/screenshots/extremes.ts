import {randomUUID} from 'node:crypto';
import type {ApiClient} from '../../dev/apiClient';

/** Sixty characters each, and near the top of any list in alphabetical order. */
export const LONG = {
  product: 'Aged Ethiopian Yirgacheffe single-estate beans, export grade',
  partner: 'Amalgamated Hotel and Restaurant Suppliers of the North Ltd.',
  person: 'Alexandra Wilhelmina Featherstonehaugh-Montgomery de la Cruz',
};

export const PAST_IMPORT = 'Spring list.csv';

/** Adds the longest names and largest amounts that a screen must hold, and a deactivated product with stock. */
export async function addExtremes(owner: ApiClient) {
  const product = await owner.createProduct({
    body: {
      name: LONG.product,
      code: 'CF-900',
      unit: 'container',
      retailPrice: '1234567.89',
    },
  });
  await owner.importProducts({
    query: {commit: 'true', fileName: PAST_IMPORT},
    body: Buffer.from('Code,Name,Wholesale\nCF-900,,1200000\nY-1,Yerba mate,4'),
  });
  const partner = await owner.createPartner({
    body: {name: LONG.partner, kind: 'both', creditDays: 30},
  });
  await owner.createMemberCard({body: {cardNo: 'M1000', holder: LONG.person}});
  await owner.createStaff({
    body: {name: LONG.person, roles: ['sales', 'warehouse', 'bookkeeper']},
  });

  const [store] = (await owner.listWarehouses()).items;
  const trade = (type: 'purchase' | 'sale', qty: string, price: string) =>
    owner.postDocument({
      body: {
        id: randomUUID(),
        type,
        partnerId: partner.id,
        warehouseId: store!.id,
        lines: [{productId: product.id, qty, price}],
      },
    });
  await trade('purchase', '250', '987654.32');
  await trade('sale', '100', product.retailPrice);

  const {id} = await owner.createProduct({
    body: {name: 'Advent calendar', code: 'AD-24', unit: 'box'},
  });
  await owner.postDocument({
    body: {
      id: randomUUID(),
      type: 'count',
      warehouseId: store!.id,
      lines: [{productId: id, countedQty: '12'}],
    },
  });
  await owner.updateProduct({params: {id}, body: {active: false}});
}
