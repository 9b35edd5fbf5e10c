import {dec, fixed, isZero, ONE, type Decimal} from '../numbers/decimal';
import type {Pricing} from '../prices/pricing';
import {
  afterDiscount,
  breaksOf,
  type Offer,
  type Sold,
} from '../prices/salePrice';
import type {Draft, GoodsLine} from './draft';

type Card = Draft['memberCard'];

/** The step of its customer's prices that a line has, or had before a price was typed. */
export const stepOf = ({offered}: GoodsLine) => offered?.steps[offered.at];

/** What `offerAt` gives from each quantity at which that changes. */
export function stepsOf(
  pricing: Pricing,
  sold: Sold,
  offerAt: (pricing: Pricing, sold: Sold) => Offer,
) {
  const steps: Offer[] = [];
  for (const fromQty of breaksOf(pricing, sold.product.id)) {
    const offer = offerAt(pricing, {...sold, units: dec(fromQty)});
    const earlier = steps.at(-1);
    const same =
      earlier?.source === offer.source &&
      afterDiscount(earlier).eq(afterDiscount(offer));
    if (!same) steps.push({...offer, fromQty});
  }
  return steps;
}

/** Showing a card never costs a customer the better discount that they had last time. */
export function givenDiscount(last: GoodsLine['last'], card: Card) {
  const discount = card?.discount ?? '0';
  return last && dec(last.discount).gt(discount) ? last.discount : discount;
}

/** A line has one discount. Where a card takes it, the list's goes into the price. */
export function withStep(line: GoodsLine, card: Card): GoodsLine {
  const step = stepOf(line);
  if (!step) return line;
  const last =
    step.source === 'last'
      ? ({whose: 'partner', discount: step.discount} as const)
      : null;
  const byCard = !last && card !== null && !isZero(card.discount);
  const discount = last || byCard ? givenDiscount(last, card) : step.discount;
  return {
    ...line,
    price: byCard ? fixed(afterDiscount(step), 'price') : step.price,
    priceFactor: null,
    discount: line.discountedByHand ? line.discount : discount,
    last,
  };
}

/** The line at the price of the break that so many of its product reach, unless its price was set by hand. */
export function atBreakFor(
  line: GoodsLine,
  units: Decimal,
  card: Card,
): GoodsLine {
  const {offered, listPrice} = line;
  if (!offered || listPrice === null) return line;
  const at = offered.steps.filter(step => units.gte(step.fromQty)).length - 1;
  return at === offered.at
    ? line
    : withStep({...line, offered: {...offered, at}}, card);
}

/** A list's discount is off its base list's price, and so does not outlast that. */
export function withoutListDiscount(line: GoodsLine): GoodsLine {
  const step = stepOf(line);
  const hasIt =
    step?.source === 'list' &&
    line.listPrice !== null &&
    !line.discountedByHand &&
    dec(step.price).eq(line.price) &&
    dec(step.discount).eq(line.discount);
  return hasIt ? {...line, discount: '0'} : line;
}

/** A line at a price that the user picked. Like a typed one, it stays when the customer or the quantity changes. */
export function withChosenOffer(
  line: GoodsLine,
  offer: Offer,
  card: Card,
  listName?: string,
): GoodsLine {
  const offered = {steps: [offer], at: 0};
  const chosen = withStep({...line, offered, discountedByHand: false}, card);
  return {
    ...chosen,
    listName,
    listPrice: null,
    last: null,
    priceTyped: false,
    discountedByHand: !dec(chosen.discount).eq(card?.discount ?? '0'),
  };
}

/** The price to agree so that the customer pays what they do on this line, before any card. */
export function priceToKeep(line: GoodsLine, card: Card) {
  const byCard = dec(line.discount).eq(card?.discount ?? '0');
  return fixed(
    byCard ? line.price : ONE.minus(line.discount).times(line.price),
    'price',
  );
}
