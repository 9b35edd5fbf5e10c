import type {Order} from '@stockslip/core/orders/order';
import {searchText, searchWords} from '@stockslip/core/text/search';

/** Tells whether an order has all the words of a search. */
export function orderMatches(q: string) {
  const words = searchWords(q);
  return ({number, partnerName, reference, note, driverName}: Order) => {
    if (words.length === 0) return true;
    const text = searchText(number, partnerName, reference, note, driverName);
    return words.every(word => text.includes(word));
  };
}
