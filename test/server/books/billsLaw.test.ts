import {shiftDay} from '@stockslip/core/dates/calendar';
import {expect, test} from 'vitest';
import {audit} from '../../support/audit';
import {billsShop, TODAY} from '../../support/billsShop';
import {createDice} from '../../support/dice';
import {seedsOr} from '../../support/seeds';
import {serverForFile} from '../../support/serverForFile';

const server = serverForFile();
const DAYS = 8;
const STEPS = 60;

const total = (items, figure) =>
  items.reduce((all, item) => all + Number(figure(item)), 0);
const owedOn = ({total, paid, waived}) => total - paid - waived;

/** Pays the bills off one by one, oldest first, as a clerk would. All figures are whole, and it shares no code with the product. */
function byHand({opening, documents}, day) {
  const standing = documents.filter(one => !one.voided && one.date <= day);
  let credit = Math.max(0, -opening);
  const bills = standing
    .filter(({type}) => type === 'sale' || type === 'payment')
    .sort((a, b) => a.date.localeCompare(b.date))
    .map(bill => ({...bill, open: bill.refund ? +bill.total : owedOn(bill)}));
  for (const one of standing.filter(
    ({type}) => type === 'sale_return' || type === 'receipt',
  )) {
    const worth =
      one.type === 'receipt' ? +one.total + +one.waived : owedOn(one);
    credit += worth;
    for (const {documentId, amount} of one.sourceId
      ? [{documentId: one.sourceId, amount: worth}]
      : one.settles) {
      const bill = bills.find(({id}) => id === documentId);
      const taken = Math.min(bill?.open ?? 0, amount);
      if (bill) bill.open -= taken;
      credit -= taken;
    }
  }
  const debts = [{id: null, open: Math.max(0, opening)}, ...bills];
  for (const debt of debts) {
    const taken = Math.min(debt.open, credit);
    debt.open -= taken;
    credit -= taken;
  }
  return {credit, open: debts.filter(({open}) => open > 0)};
}

async function trade(shop, dice, books) {
  const {documents} = books;
  const date = () => shiftDay(TODAY, 1 - dice.below(DAYS));
  const some = most => String(1 + dice.below(most));
  const sales = () => documents.filter(({type}) => type === 'sale');
  const names = () =>
    [...new Set([dice.one(sales()), dice.one(sales())])].map(bill => [
      bill,
      some(30),
    ]);
  const sale = header =>
    shop.sell(shop.line('5', some(12)), {
      paid: dice.chance(0.3) ? '5' : '0',
      ...header,
    });
  const moves = [
    () => sale({date: date()}),
    () => sale({date: date()}),
    () =>
      shop.receive(some(40), [], {
        date: date(),
        waived: dice.chance(0.2) ? '1' : '0',
      }),
    () => {
      const named = names();
      const amount = total(named, ([, amount]) => amount) + dice.below(3);
      return shop.receive(String(amount), named, {
        date: date(),
        waitedSeconds: dice.chance(0.5) ? 60 : null,
      });
    },
    () =>
      shop.takeBack(
        {productId: shop.product.id, qty: some(3), sourceLine: 0},
        {sourceId: dice.one(sales()).id, date: date()},
      ),
    () => shop.takeBack(shop.line('1', some(9)), {date: date()}),
    () =>
      shop.post('payment', [{amount: some(9)}], {
        refund: true,
        partnerId: shop.customer.id,
        accountId: shop.till.id,
        date: date(),
      }),
    async () => {
      const wrong = dice.one(documents.filter(({voided}) => !voided));
      if (!wrong) return;
      await shop.void(wrong);
      wrong.voided = true;
      if (wrong.type !== 'sale' || dice.chance(0.5)) return;
      const right = await sale({replacesId: wrong.id});
      if (owedOn(right) > 0)
        for (const name of documents.flatMap(({settles}) => settles))
          if (name.documentId === wrong.id) name.documentId = right.id;
      return right;
    },
    () =>
      shop
        .setTerms({creditDays: dice.one([null, 0, 2, 4])})
        .then(({creditDays}) => void (books.creditDays = creditDays)),
  ];
  for (let step = 0; step < STEPS; step++) {
    const posted = await (step === 0 ? moves[0] : dice.one(moves))().catch(
      error => {
        if (![400, 409].includes(error.status)) throw error;
      },
    );
    if (posted) documents.push(posted);
  }
}

test.each(seedsOr(1, 2, 3))(
  'open bills less unnamed credit are the balance on every day: seed %i',
  async seed => {
    const dice = createDice(seed);
    const shop = await billsShop(server, 2);
    const {owner, customer} = shop;
    const openingDate = shiftDay(TODAY, -20);
    const books = {
      opening: [60, -90, 0][seed % 3],
      creditDays: 2,
      documents: [],
    };
    await shop.setTerms({
      openingReceivable: String(books.opening),
      openingDate,
    });
    await trade(shop, dice, books);
    const dueOf = ({dueDate, date = openingDate}) =>
      dueDate ??
      (books.creditDays === null ? '9999' : shiftDay(date, books.creditDays));

    for (let ago = DAYS; ago >= -1; ago--) {
      const to = shiftDay(TODAY, -ago);
      const {credit, open} = byHand(books, to);
      const {items} = await owner.listOpenBills({
        params: {id: customer.id},
        query: {to, limit: 200},
      });
      const {totals} = await shop.report('partner-balances', {to});
      expect(
        items.map(bill => [bill.documentId, +bill.open]),
        to,
      ).toEqual(open.map(bill => [bill.id, bill.open]));
      expect(total(items, bill => bill.open) - credit, to).toBe(
        +totals.receivable,
      );
      const overdue = total(
        open.filter(bill => dueOf(bill) < to),
        bill => bill.open,
      );
      expect(+totals.overdue, to).toBe(overdue);
      if (ago === 0) expect(+((await shop.overdue()) ?? 0)).toBe(overdue);
    }

    const {open} = byHand(books, '9999');
    const {items: sales} = await owner.listDocuments({
      query: {type: 'sale', status: 'posted', limit: 200},
    });
    const spent = new Map();
    for (const sale of sales) {
      expect(+sale.open).toBe(open.find(({id}) => id === sale.id)?.open ?? 0);
      const {items} = await owner.listSettlers({params: {id: sale.id}});
      expect(total(items, one => one.amount) + +sale.open, sale.number).toBe(
        owedOn(sale),
      );
      for (const {documentId, amount} of items)
        spent.set(documentId, (spent.get(documentId) ?? 0) + +amount);
    }
    for (const {id, total, waived, voided} of books.documents)
      expect(spent.get(id) ?? 0).toBeLessThanOrEqual(
        voided ? 0 : +total + +waived,
      );
    expect(await audit(server.databaseUrl, shop.company.id)).toEqual([]);
  },
);
