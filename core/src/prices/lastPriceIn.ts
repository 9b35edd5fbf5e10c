import {plainPrice, priceAtMost} from '../documents/rates';
import {taxFactor} from '../documents/tax';
import {holdingTax} from '../drafts/priceKinds';
import type {LastPrice} from './lastPrices';

/**
 * A last price for a unit of that size, holding that percent of tax. One that bore no rate
 * is taken as it is. A return rounds down, or it would give back more than was paid, and be refused.
 */
export function lastPriceIn(
  last: LastPrice,
  factor: string,
  wanted: string,
  roundsDown = false,
) {
  const price = plainPrice({...last, priceFactor: null}, factor);
  if (!last.taxPercent) return price;
  const held = last.taxIncluded ? last.taxPercent : '0';
  return roundsDown
    ? priceAtMost(taxFactor(wanted).times(price).div(taxFactor(held)))
    : holdingTax(price, held, wanted);
}
