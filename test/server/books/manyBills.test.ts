import {expect, test} from 'vitest';
import {copyBill} from '../../../bench/parts/bills';
import {billsShop} from '../../support/billsShop';
import {serverForFile} from '../../support/serverForFile';

const server = serverForFile();

test('over a thousand unpaid bills are summed and paged as they would be one by one', async () => {
  const shop = await billsShop(server, 30);
  const {owner, customer} = shop;
  await shop.setTerms({openingReceivable: '50'});
  const oldest = await shop.bill('100', 125);
  await copyBill(server.sql, oldest.id, 1199);

  const read = query => owner.listOpenBills({params: {id: customer.id}, query});
  async function all(query = {}) {
    const pages = [await read({...query, limit: 200})];
    while (pages.at(-1)!.next)
      pages.push(
        await read({...query, limit: 200, cursor: pages.at(-1)!.next}),
      );
    return {items: pages.flatMap(page => page.items), totals: pages[0].totals};
  }

  // The last payment leaves exactly two blocks of 500.
  for (const [paid, count, open] of [
    ['20', 1201, '120030.00'],
    ['10080', 1100, '109950.00'],
    ['9950', 1000, '100000.00'],
  ] as const) {
    await shop.receive(paid);
    const today = await all();
    expect(today.totals).toMatchObject({count, open});
    // Asked for at a date, every bill is read.
    expect(today).toEqual(await all({to: '2027-03-15'}));
  }
  expect((await read({q: `${oldest.number}-1199`})).items).toHaveLength(1);
});
