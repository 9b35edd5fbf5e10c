import {sellingPrices} from '@stockslip/core/bulk/sellingPrices';
import {stepKey} from '@stockslip/core/bulk/steps';
import {indexBy} from '@stockslip/core/collections/groups';
import type {Day} from '@stockslip/core/dates/calendar';
import {mayHaveRisen, risesSince} from '@stockslip/core/margins/costs';
import {squeezeOf} from '@stockslip/core/margins/squeeze';
import type {Caller} from '../auth/caller';
import type {Transaction} from '../db/transaction';
import {readHolderPrices, readTaxKinds} from '../prices/sellingPrices';
import * as kinds from '../records/kinds';
import {readCostHistories} from './costs';
import {readPricePlaces} from './pricePlaces';

/** Of those products, the ones that a rise in cost squeezes, in the order given. */
export async function readSqueezes(
  tx: Transaction,
  caller: Caller,
  productIds: readonly string[],
  today: Day,
) {
  const {companyId} = caller;
  const histories = (
    await readCostHistories(tx, companyId, productIds, risesSince(today))
  ).filter(mayHaveRisen);
  if (histories.length === 0) return [];

  const ids = histories.map(({productId}) => productId);
  const [products, specials, places, tax, lists] = await Promise.all([
    tx.run(kinds.products.find, [companyId, ids]),
    readHolderPrices(tx, companyId, ids),
    readPricePlaces(tx, companyId, ids),
    readTaxKinds(tx, caller),
    tx.db
      .selectFrom('priceLists')
      .select(['id', 'name', 'base', 'discount', 'active'])
      .where('companyId', '=', companyId)
      .where('active', '=', true)
      .orderBy('sortName')
      .execute(),
  ]);
  const productOf = new Map(products.map(product => [product.id, product]));
  const specialsOf = indexBy(specials, ({productId}) => productId);

  return histories.flatMap(history => {
    const product = productOf.get(history.productId);
    if (!product) return [];
    const prices = sellingPrices(product, specialsOf(product.id), tax).map(
      price => ({
        ...price,
        setSeq:
          price.special?.setSeq ??
          places.get(stepKey(product.id, price.step)) ??
          0,
      }),
    );
    return squeezeOf(product, history, prices, lists) ?? [];
  });
}
