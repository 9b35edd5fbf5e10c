import {isZero} from '../numbers/decimal';
import {BASE_LISTS} from './priceLists';
import type {Pricing} from './pricing';
import {
  afterDiscount,
  baseOffer,
  lastPaid,
  listOffer,
  standingOffer,
  type Offer,
  type Sold,
} from './salePrice';

/** Each price that a seller may pick for a line: the agreed one, the last with its date, and the lists'. */
export function priceChoices(pricing: Pricing, sold: Sold) {
  const standing = standingOffer(pricing, sold);
  const listed = listOffer(pricing, sold);
  const last = lastPaid(pricing, sold);
  const choices: (Offer & {date?: string | null})[] = [
    ...(standing.source === 'agreed' ? [standing] : []),
    ...(listed.source === 'list' ? [listed] : []),
    ...(last ? [{...last.offer, date: last.date}] : []),
    ...BASE_LISTS.flatMap(base => {
      const offer = baseOffer(pricing, sold, base);
      return offer.source === base && !isZero(offer.price) ? offer : [];
    }),
  ];
  const [first] = choices;
  const differ = choices.some(
    choice => !afterDiscount(choice).eq(afterDiscount(first!)),
  );
  return differ ? choices : [];
}
