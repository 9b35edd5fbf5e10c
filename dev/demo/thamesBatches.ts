import {isExpired} from '@stockslip/core/batches/batch';
import {shiftDay} from '@stockslip/core/dates/calendar';
import type {DocumentRequest} from '@stockslip/core/documents/input';
import {sum} from '@stockslip/core/numbers/decimal';
import {randomUUID} from 'node:crypto';
import type {ApiClient} from '../apiClient';
import {named, readCatalogue} from './catalogue';
import type {DemoDay} from './days';

const DAIRY = {name: 'Vale Dairy', phone: '0118 496 0142'};

/** More yoghurt is bought than sells in time, so some is always near its date or past it. */
const CHILLED = [
  {
    code: 'T201',
    name: 'Natural yoghurt 5 kg',
    unit: 'tub',
    barcode: '2000000002019',
    costPrice: '6.80',
    wholesalePrice: '9.40',
    retailPrice: '10.50',
    keeps: 14,
    bought: '16',
  },
  {
    code: 'T202',
    name: 'Butter portions, 100',
    unit: 'box',
    barcode: '2000000002026',
    costPrice: '7.25',
    wholesalePrice: '9.95',
    retailPrice: '11.20',
    keeps: 75,
    bought: '12',
  },
];

const DAYS_BETWEEN_DELIVERIES = 10;
const SOLD_AT_ONCE = '2';

/** Two dated products and their supplier. It creates whatever is missing. */
export async function dateThamesGoods(api: ApiClient, taxRateId: string) {
  const {products, partners} = await readCatalogue(api);
  if (!named(partners, DAIRY.name))
    await api.createPartner({
      body: {...DAIRY, kind: 'supplier', creditDays: 30},
    });
  for (const {keeps, bought, ...fields} of CHILLED)
    if (!named(products, fields.name))
      await api.createProduct({body: {...fields, taxRateId, dated: true}});
}

/** The dairy calls every ten days, when what has expired is thrown out. Customers take turns to buy. */
export async function tradeChilledAtThames(
  api: ApiClient,
  {date, age}: DemoDay,
) {
  if (age % 2 !== 0) return;
  const {warehouses, products, partners} = await readCatalogue(api);
  const warehouseId = warehouses[0]?.id;
  const goods = CHILLED.flatMap(good => {
    const product = named(products, good.name);
    return product?.active && product.dated
      ? {...good, productId: product.id}
      : [];
  });
  const post = async (request: Omit<DocumentRequest, 'id'>) =>
    request.lines.length > 0 &&
    api.postDocument({body: {id: randomUUID(), date, warehouseId, ...request}});
  const held = async () =>
    (await api.listBatches({query: {warehouseId}})).items;

  if (age % DAYS_BETWEEN_DELIVERIES === 0) {
    await post({
      type: 'write_off',
      reason: 'expired',
      lines: (await held())
        .filter(batch =>
          isExpired(batch, shiftDay(date, -DAYS_BETWEEN_DELIVERIES)),
        )
        .map(({warehouseId, ...line}) => line),
    });
    await post({
      type: 'purchase',
      partnerId: named(partners, DAIRY.name)?.id,
      lines: goods.map(({productId, code, bought, costPrice, keeps}) => ({
        productId,
        qty: bought,
        price: costPrice,
        expiresOn: shiftDay(date, keeps),
        lot: `V${code.slice(-1)}-${410 + age}`,
      })),
    });
  }

  const good = (await held()).filter(batch => !isExpired(batch, date));
  const customers = partners.filter(
    ({active, kind}) => active && kind === 'customer',
  );
  await post({
    type: 'sale',
    partnerId: customers[(age / 2) % customers.length]?.id,
    lines: goods
      .filter(({productId}) =>
        sum(good, one => (one.productId === productId ? one.qty : '0')).gte(
          SOLD_AT_ONCE,
        ),
      )
      .map(({productId, wholesalePrice}) => ({
        productId,
        qty: SOLD_AT_ONCE,
        price: wholesalePrice,
      })),
  });
}
