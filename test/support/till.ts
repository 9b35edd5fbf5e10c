import {randomUUID} from 'node:crypto';
import {openShop} from './shop';

/** A shop with goods to sell and a bank, and short ways to take and count cash. */
export async function openTill(server, openingBalance = '100', settings?) {
  const shop = await openShop(server, settings);
  const {owner, till, line} = shop;
  const open = amount =>
    owner.updateAccount({
      params: {id: till.id},
      body: {openingBalance: amount},
    });
  await open(openingBalance);
  const bank = await owner.createAccount({
    body: {name: 'Bank', openingBalance: '7654'},
  });
  const {items: categories} = await owner.listCategories();
  const categoryId = categories.find(({kind}) => kind === 'expense')!.id;
  await shop.buy(line('1000', '1'));
  const inTill = {accountId: till.id};

  return {
    ...shop,
    bank,
    open,
    cashSale: (amount, header = {}, by = owner) =>
      shop.sell(line('1', amount), {paid: amount, ...header}, by),
    spend: (amount, header = {}) =>
      shop.post('cash_expense', [{categoryId, amount}], {...inTill, ...header}),
    countCash: (amount, header = {}, by = owner) =>
      shop.post('cash_count', [{amount}], {...inTill, ...header}, by),
    closing: (counted, rest = {}) => ({
      body: {
        id: randomUUID(),
        ...inTill,
        counted,
        toAccountId: bank.id,
        ...rest,
      },
    }),
    give: ({staffId}, body) => owner.updateStaff({params: {id: staffId}, body}),
    differenceOf: async count =>
      (await shop.reread(count)).cashCount!.difference,
  };
}
