export const pricing = {
  agreed: 'Agreed price',
  list: '{{name}} price',
  typed: 'Typed by hand',
  fromQty: '{{origin}}, from {{qty}}',
  lastPaid: 'Last paid {{price}}',
  choices: 'Prices to choose from',
  agreedChoice: 'Agreed',
  margin: 'Margin {{percent}}',
  belowCost: 'Below cost: margin {{percent}}',
  keep: 'Keep this price for {{name}}',
  keepOffline: 'With no connection this price holds for this sale only.',
  kept: '{{price}} / {{unit}} is now agreed with {{name}}',
  lowest:
    'The lowest that you may charge is {{price}}, after discount. The owner or the bookkeeper can go lower.',
  fields: {
    priceList: 'Price list',
    base: 'Starts from',
    price: 'Price',
    priceLimit: 'Limit on lowering prices',
  },
};
