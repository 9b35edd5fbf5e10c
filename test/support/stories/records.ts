import {millionths} from './arithmetic';

/** A story's documents name these by key. `cast.ts` makes them in a company. */
export const cast = {
  products: {
    beans: {costPrice: '11.2'},
    milk: {costPrice: '0.9333', packs: [{unit: 'case', factor: '12'}]},
    cups: {costPrice: '0', packs: [{unit: 'case', factor: '3'}]},
    sugar: {costPrice: '2.5'},
  },
  partners: {
    cafe: {kind: 'customer', creditDays: 3},
    hotel: {
      kind: 'both',
      creditDays: 7,
      openingReceivable: '120.50',
      openingPayable: '15.00',
    },
    roaster: {kind: 'supplier', creditDays: 5, openingPayable: '310.00'},
    // Deep in credit on both sides, so that a refund is allowed in any order.
    club: {
      kind: 'both',
      openingReceivable: '-900000.00',
      openingPayable: '-900000.00',
    },
    // Deep in debt on both sides, so that rounding off is allowed in any order.
    chain: {
      kind: 'both',
      openingReceivable: '900000.00',
      openingPayable: '900000.00',
    },
  },
  warehouses: {shop: {}, van: {}},
  accounts: {till: {openingBalance: '200.00'}, bank: {}},
  categories: {
    rent: {kind: 'expense'},
    fuel: {kind: 'expense'},
    interest: {kind: 'income'},
  },
  cards: {gold: {}},
} as const;

/** A line's quantity in its product's own unit. */
export const unitsOf = ({productId, unit, qty, countedQty}) =>
  millionths(qty ?? countedQty) *
  BigInt(unit ? cast.products[productId].packs[0].factor : 1);
