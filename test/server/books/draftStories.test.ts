import {ownDebtOf} from '@stockslip/core/bills/bill';
import {inFull} from '@stockslip/core/drafts/checkout';
import {draftFigures} from '@stockslip/core/drafts/figures';
import {setMemberCard} from '@stockslip/core/drafts/header';
import {dec, isZero, min, sum} from '@stockslip/core/numbers/decimal';
import {basePack} from '@stockslip/core/records/packs';
import {canPost} from '@stockslip/core/roles/permissions';
import {beforeEach, describe, expect, test} from 'vitest';
import {audit} from '../../support/audit';
import {
  makeAMove,
  resizePack,
  voidAndMaybeCorrect,
} from '../../support/draftStories/moves';
import {withOutages} from '../../support/draftStories/outages';
import {staffPhone} from '../../support/draftStories/staffPhone';
import {writeBill, writeReturn} from '../../support/draftStories/trading';
import {
  openWholesaler,
  stockedCompany,
} from '../../support/draftStories/wholesaler';
import {ledgersOf} from '../../support/ledgers';
import {seedsOr} from '../../support/seeds';
import {serverForFile} from '../../support/serverForFile';
import {openShop} from '../../support/shop';
import {openTaxedShop} from '../../support/taxedShop';

const server = serverForFile();
const MINUTE = 60_000;
const RARER_THINGS = [
  'bills ticked',
  'cash rounded',
  'change given',
  'delivered',
  'paid by card',
  'raised to the limit',
  'split',
  'tea sold',
];

beforeEach(() => server.clock.set('2027-03-30T02:00:00Z'));

const letTimePass = ({dice}) =>
  server.clock.advance((1 + dice.below(12)) * 13 * MINUTE);

/** All that a document and its returns must leave as it was, but for the stock's value. */
async function balancesOf({companyId, phones}) {
  const rows = await server.sql(
    `select product_id || ' in ' || warehouse_id as key, qty as figure from stock where company_id = $1 and qty <> 0
     union all select name || ' owes', receivable from partners where company_id = $1
     union all select name || ' is owed', payable from partners where company_id = $1
     union all select name, balance from accounts where company_id = $1
     union all select 'tax', coalesce(sum(tax), 0.00) from tax_entries where company_id = $1
     union all select card_no || ' holds', balance from member_cards where company_id = $1
     union all select card_no, points from member_cards where company_id = $1`,
    [companyId],
  );
  const balances = Object.fromEntries(rows.map(row => [row.key, row.figure]));
  for (const {staff, ask} of phones.filter(one =>
    canPost(one.staff.roles, 'sale'),
  )) {
    const {totals} = await ask('getReport', {
      params: {name: 'own-sales'},
      query: {from: '2027-01-01', to: '2027-12-31'},
    });
    balances[`sold by ${staff.name}`] = totals;
  }
  return balances;
}

async function stockValueOf({companyId}) {
  const [{value}] = await server.sql(
    'select sum(value) as value from stock where company_id = $1',
    [companyId],
  );
  return Number(value);
}

/** Refunds what was paid as soon as it can. Now and then a piece is voided, or a pack changes its size. */
async function returnInPieces(shop, source) {
  const {dice} = shop;
  const pieces = () =>
    [...shop.standing.values()].filter(one => one.sourceId === source.id);
  const left = async () =>
    (await shop.owner.listReturnable({params: {id: source.id}})).items;

  while ((await left()).length > 0) {
    if (dice.chance(0.2))
      await resizePack(shop, {id: dice.one(source.lines).productId});
    if (pieces().length > 0 && dice.chance(0.15))
      await voidAndMaybeCorrect(shop, dice.one(pieces()));
    const editor = await writeReturn(shop, source);
    if (!editor) continue;
    if (isZero(ownDebtOf(source))) editor.edit(inFull);
    else {
      const unrefunded = dec(source.paid).minus(sum(pieces(), one => one.paid));
      editor.set({
        paid: min(unrefunded, dec(draftFigures(editor.draft()).owed)).toFixed(),
      });
    }
    await shop.post(editor);
  }
}

describe.each(seedsOr(1, 2))('story %i', seed => {
  const features = {taxed: seed % 4 !== 1, wholesale: seed % 3 !== 1};

  test('what the app fills in is accepted, and booked as it was shown', async () => {
    const shop = await openWholesaler(server, seed, features);
    const unmet = () =>
      RARER_THINGS.filter(thing => shop.wholesale && !shop.seen.has(thing));
    const goesOn = moves => moves < (unmet().length > 0 ? 400 : 60);
    for (let moves = 0; goesOn(moves); moves++) {
      letTimePass(shop);
      await makeAMove(shop);
    }
    expect(shop.standing.size).toBeGreaterThan(20);
    expect(await audit(server.databaseUrl, shop.companyId)).toEqual([]);
    expect(unmet()).toEqual([]);
  });

  test('returning everything, in any pieces and units, undoes the document', async () => {
    const shop = await openWholesaler(server, seed, features);
    const pointsOnly = shop.cards.find(card => card.cardNo === 'plain');
    await shop.post(await writeBill(shop, 'purchase'));
    // A return to a supplier goes last, since a back-dated sale rightly changes what it is worth.
    for (const type of ['sale', 'sale', 'sale', 'sale', 'sale', 'purchase']) {
      const [before, value] = [
        await balancesOf(shop),
        await stockValueOf(shop),
      ];
      const editor = await writeBill(shop, type);
      if (type === 'sale' && !editor.draft().memberCard)
        editor.edit(draft => setMemberCard(draft, pointsOnly));
      const {document} = await shop.post(editor);
      await returnInPieces(shop, document);
      expect(await balancesOf(shop), JSON.stringify(document)).toEqual(before);
      if (type === 'sale')
        expect(await stockValueOf(shop)).toBeCloseTo(value, 4);
    }
  });

  test('documents that waited leave the books as if sent at once', async () => {
    const [shop, twin] = await Promise.all([
      openWholesaler(server, seed, features),
      stockedCompany(server, features),
    ]);
    const postAll = withOutages(shop, twin);
    for (let moves = 0; moves < 50; moves++) {
      letTimePass(shop);
      if (shop.dice.chance(0.5)) await postAll(shop.dice.one(shop.phones));
      await makeAMove(shop);
    }
    server.clock.advance(24 * 60 * MINUTE);
    for (const phone of shop.phones) await postAll(phone);

    const waited = [...shop.standing.values()].filter(one => one.waitedSince);
    expect(waited.length).toBeGreaterThan(0);
    expect(await ledgersOf(server, shop.companyId)).toEqual(
      await ledgersOf(server, twin.companyId),
    );
  });
});

test('a return that waited while another took the odd cent still undoes the sale', async () => {
  const shop = await openShop(server);
  await shop.buy(shop.line('10', '0.5'));
  const sale = await shop.sell(shop.line('2', '1.99', {discount: '0.5'}), {
    partnerId: null,
    paid: '1.99',
  });
  const phone = await staffPhone(shop.sales, server.clock, 0);
  await phone.pull();
  const {draft, type} = await phone.open({returnOf: sale});
  await type(draft().lines[0], {qty: '1'});

  phone.device.online = false;
  await phone.post(draft());
  await shop.takeBack(shop.line('1', null, {sourceLine: 0}), {
    sourceId: sale.id,
    partnerId: null,
    paid: '1.00',
  });
  phone.device.online = true;

  expect(await phone.post(draft())).toMatchObject({
    kind: 'posted',
    document: {total: '0.99', paid: '0.99'},
  });
  expect(await shop.fundsIn()).toBe('0.00');
});

test('the correction of a return that bore no tax can take back its source’s taxed goods too', async () => {
  const shop = await openTaxedShop(server);
  const stamp = {productId: (await shop.addProduct('Stamp')).id};
  const lines = [shop.line('1', '1', stamp), shop.line('1', '10')];
  await shop.buy(lines);
  const sale = await shop.sell(lines);
  const first = await shop.takeBack(lines[0], {sourceId: sale.id});
  const phone = await staffPhone(shop.sales, server.clock, 0);
  await phone.pull();

  const {draft, scan} = await phone.open({copyOf: await shop.void(first)});
  await scan(shop.product, basePack(shop.product));
  expect(await phone.post(draft())).toMatchObject({document: {total: '13.00'}});
});
