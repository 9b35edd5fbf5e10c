import {millionths} from './arithmetic';

/** A story's documents name these by key. `cast.ts` makes them in a company, with no rates unless the story is taxed. */
export const cast = {
  taxRates: {
    zero: {percent: '0'},
    reduced: {percent: '5.5'},
    local: {percent: '7.125'},
    standard: {percent: '20'},
  },
  products: {
    beans: {costPrice: '11.2', taxRateId: 'standard'},
    milk: {
      costPrice: '0.9333',
      packs: [{unit: 'case', factor: '12'}],
      taxRateId: 'reduced',
    },
    cups: {
      costPrice: '0',
      packs: [{unit: 'case', factor: '3'}],
      taxRateId: 'standard',
    },
    sugar: {costPrice: '2.5'},
    carriage: {service: true, taxRateId: 'standard'},
  },
  partners: {
    cafe: {kind: 'customer', creditDays: 3},
    hotel: {
      kind: 'both',
      creditDays: 7,
      openingReceivable: '120.50',
      openingPayable: '15.00',
    },
    abroad: {kind: 'both', taxRateId: 'zero'},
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
    fuel: {kind: 'expense', taxRateId: 'standard'},
    interest: {kind: 'income', taxRateId: 'local'},
  },
  cards: {gold: {}},
} as const;

/** What a wholesaler's company has besides: dated products, dated opening debts and cash rounding. */
export const DATED = ['milk', 'sugar'];
export const OWED_SINCE = {hotel: '2025-02-15', roaster: '2025-01-31'};
export const CASH_STEP = '0.05';

/** What a company with price lists starts from. */
export const WHOLESALE_PRICES = {
  beans: '14.00',
  milk: '1.15',
  cups: '0.40',
  sugar: '3.20',
};
export const TRADE_DISCOUNT = '0.05';

export const isDated = ({productId}) => DATED.includes(productId);

export const isService = ({productId}) => productId === 'carriage';

/** A line's quantity in its product's own unit. */
export const unitsOf = ({productId, unit, qty, countedQty}) =>
  millionths(qty ?? countedQty) *
  BigInt(unit ? cast.products[productId].packs[0].factor : 1);
