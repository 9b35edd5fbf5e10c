import type {Partner, Product} from '@stockslip/core/records/schemas';
import {createDice, type Dice} from './dice';

/** A customer's order: mostly the same goods in much the same quantities, and now and then something else. */
export function orderOf({name}: Partner, goods: Product[], dice: Dice) {
  const habits = createDice(name);
  const regulars = habits
    .draw(goods, habits.between(4, 6))
    .map(good => ({good, qty: habits.between(2, 6)}));
  const others = goods.filter(good => !regulars.some(one => one.good === good));
  return [
    ...regulars
      .filter(() => dice.chance(0.9))
      .map(({good, qty}) => ({good, qty: qty + Number(dice.chance(0.25))})),
    ...dice.draw(others, 1).map(good => ({good, qty: dice.between(1, 3)})),
  ];
}
