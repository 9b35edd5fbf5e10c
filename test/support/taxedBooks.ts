import {openShop} from './shop';

export const MARCH = {from: '2025-03-01', to: '2025-03-31'};

/**
 * A shop with opening figures, one sale in February, and in March tax at two
 * rates, freight, a delivery, a return, rounding off, a count, a void and vouchers.
 */
export async function taxedBooks(server) {
  const shop = await openShop(server);
  const {owner, addProduct, buy, sell, takeBack, count, post, line} = shop;
  const {till, store, customer, product} = shop;
  await owner.updateCompany({body: {taxName: 'VAT'}});
  const rate = (name, percent) => owner.createTaxRate({body: {name, percent}});
  const rates = {
    standard: await rate('Standard', '20'),
    reduced: await rate('Reduced', '5'),
  };
  const standard = {taxRateId: rates.standard.id};
  const carriage = {
    productId: (await addProduct('Carriage', {service: true})).id,
    ...standard,
  };
  const category = (name, kind) => owner.createCategory({body: {name, kind}});
  const power = await category('Power', 'expense');
  const crates = await category('Crates', 'income');

  await owner.updateAccount({
    params: {id: till.id},
    body: {openingBalance: '100'},
  });
  await owner.updatePartner({
    params: {id: customer.id},
    body: {openingReceivable: '15'},
  });
  await owner.setOpeningStock({
    params: {id: product.id},
    body: {warehouseId: store.id, qty: '1', unitCost: '4'},
  });
  await sell(line('1', '10', standard), {date: '2025-02-10', paid: '12'});

  const on = (day: number) => ({date: `2025-03-0${day}`});
  await buy([line('10', '5', standard), line('1', '10', carriage)], {
    ...on(1),
    paid: '20',
    waived: '2',
  });
  const sale = await sell(
    [line('4', '12', standard), line('2', '3', carriage)],
    {...on(2), taxIncluded: true, paid: '30'},
  );
  await takeBack(line('1', '12'), {...on(3), sourceId: sale.id});
  await count({countedQty: '6'}, on(4));
  await shop.void(await sell(line('1', '99', standard), on(5)));
  await post(
    'cash_expense',
    [{categoryId: power.id, amount: '8', taxRateId: rates.reduced.id}],
    {...on(6), accountId: till.id},
  );
  await post(
    'receipt',
    [{amount: '9.50'}, {categoryId: crates.id, amount: '5', ...standard}],
    {
      ...on(7),
      accountId: till.id,
      partnerId: customer.id,
      waived: '0.50',
    },
  );
  return {...shop, rates, sale, power};
}
