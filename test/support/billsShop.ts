import {shiftDay} from '@stockslip/core/dates/calendar';
import {openShop} from './shop';

export const TODAY = '2027-03-15';

/** A shop whose customer has these credit days, with short ways to bill and collect. */
export async function billsShop(server, creditDays) {
  server.clock.set(`${TODAY}T12:00:00Z`);
  const shop = await openShop(server);
  const {owner, customer, till} = shop;
  const setTerms = body =>
    owner.updatePartner({params: {id: customer.id}, body});
  await setTerms({creditDays});
  for (const type of ['sale', 'sale_return'])
    await shop.configure(type, {allowNegative: true});

  const receiptRequest = (amount, names = [], header = {}) =>
    shop.request('receipt', [{amount}], {
      partnerId: customer.id,
      accountId: till.id,
      settles: names.map(([{id}, amount]) => ({documentId: id, amount})),
      ...header,
    });

  return {
    ...shop,
    setTerms,
    receiptRequest,
    bill: (price, daysAgo = 0, header = {}) =>
      shop.sell(shop.line('1', price), {
        date: shiftDay(TODAY, -daysAgo),
        ...header,
      }),
    receive: (amount, names?, header?) =>
      owner.postDocument({body: receiptRequest(amount, names, header)}),
    overdue: async () =>
      (await owner.listWarnings({query: {kind: 'overdue'}})).items[0]?.figure,
    openOf: (...bills) =>
      Promise.all(bills.map(async bill => (await shop.reread(bill)).open)),
    settlers: async ({id}) =>
      (await owner.listSettlers({params: {id}})).items.map(
        ({number, amount, named}) =>
          `${number} ${amount}${named ? ' named' : ''}`,
      ),
  };
}
