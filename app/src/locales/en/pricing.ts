export const pricing = {
  fields: {
    priceList: 'Price list',
    base: 'Starts from',
    price: 'Price',
    priceLimit: 'Limit on lowering prices',
  },
};
