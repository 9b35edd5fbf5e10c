import {dec} from '@stockslip/core/numbers/decimal';
import {randomUUID} from 'node:crypto';
import type {ApiClient} from '../apiClient';
import {named, readCatalogue} from './catalogue';

const DEARER = {'Coffee beans 1 kg': '1.15', 'Cola 330 ml, 24': '1.09'};

/** The owner has accepted the usual swings in freight. Then two costs go up, and a price is mistyped at the counter. */
export async function squeezeThames(api: ApiClient, date: string) {
  const {items} = await api.listCostRises();
  const accepted = items.map(({productId, purchase}) => ({
    productId,
    documentId: purchase.documentId,
  }));
  if (accepted.length > 0) await api.keepPrices({body: {products: accepted}});

  const {warehouses, accounts, products, partners} = await readCatalogue(api);
  const header = {date, warehouseId: warehouses[0]?.id};
  const lines = Object.entries(DEARER).flatMap(([name, times]) => {
    const good = named(products, name);
    return good?.active
      ? {
          productId: good.id,
          qty: '24',
          price: dec(good.costPrice ?? '0')
            .times(times)
            .toFixed(2),
        }
      : [];
  });
  if (!lines[0]) return;
  await api.postDocument({
    body: {
      ...header,
      id: randomUUID(),
      type: 'purchase',
      partnerId: partners.find(({kind}) => kind === 'supplier')?.id,
      lines,
    },
  });
  await api.postDocument({
    body: {
      ...header,
      id: randomUUID(),
      type: 'sale',
      accountId: named(accounts, 'Cash')?.id,
      taxIncluded: true,
      paid: '5.95',
      lines: [{...lines[0], qty: '1', price: '5.95'}],
    },
  });
}
