import assert from 'node:assert/strict';
import {millionths} from '../support/stories/arithmetic';
import {wordedOffer} from '../support/stories/prices';
import {WHOLESALE_PRICES} from '../support/stories/records';
import {withIds} from '../support/stories/steps';

/** Fails unless each settlement that stands shows what was entered, and expects what the model has on the van at its place. */
export async function checkSettlements({owner, ids}, judge) {
  for (const {id, documents, cash} of judge.settlements.values()) {
    if (!judge.standingBill(id)) continue;
    const shown = await owner.getVanSettlement({params: {id}});
    const {lines} = documents[0];
    const goods = lines.map(({productId}) => {
      const {expected, counted, back} = shown.products.find(
        product => product.productId === ids[productId],
      );
      return [expected, counted, back].map(millionths);
    });
    assert.deepEqual(
      {id, goods, cash: shown.cash && millionths(shown.cash.counted)},
      {
        id,
        goods: lines.map(({productId, countedQty, backQty}) => [
          judge.heldBefore(id, productId),
          millionths(countedQty),
          millionths(backQty),
        ]),
        cash: cash && millionths(cash.counted),
      },
    );
  }
}

/** Fails unless the customers on lists are asked the model's prices, below and at each break. */
export async function checkPrices({owner, ids}, prices) {
  for (const partnerId of ['cafe', 'hotel'])
    for (const productId of Object.keys(WHOLESALE_PRICES))
      for (const qty of ['2.999', '3', '12']) {
        const line = {partnerId, productId, qty};
        assert.equal(
          wordedOffer(await owner.getPrice({query: withIds(line, ids)})),
          wordedOffer(prices.offerOn(line)),
          `expected the model’s price for ${JSON.stringify(line)}`,
        );
      }
}
