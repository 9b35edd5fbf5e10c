import {randomUUID} from 'node:crypto';
import {EDITOR_TYPES} from '@stockslip/core/documents/types';
import {copyDraft} from '@stockslip/core/drafts/derived';
import {requestOf} from '@stockslip/core/drafts/request';
import {expect, test} from 'vitest';
import {draftOf} from '../support/sampleDrafts';
import {serverForFile} from '../support/serverForFile';
import {openShop} from '../support/shop';

const server = serverForFile();

const asEntered = ({
  id,
  number,
  createdAt,
  balanceBefore,
  balanceAfter,
  lines,
  ...header
}) => ({
  ...header,
  lines: lines.map(
    ({
      productId,
      categoryId,
      accountId,
      unit,
      qty,
      countedQty,
      price,
      discount,
    }) => ({
      productId,
      categoryId,
      accountId,
      unit,
      price,
      discount,
      qty: countedQty ?? qty,
    }),
  ),
});

test('a document of each type, copied to a draft and posted, says what the original says', async () => {
  const shop = await openShop(server);
  const {owner, store, till, customer, supplier} = shop;
  const milk = await shop.addProduct('Milk', {
    packs: [{unit: 'case', factor: '12'}],
  });
  const van = await owner.createWarehouse({body: {name: 'Van'}});
  const bank = await owner.createAccount({body: {name: 'Bank'}});
  const card = await owner.createMemberCard({
    body: {cardNo: 'M1', holder: 'Mia', discount: '0.1'},
  });
  const {items: categories} = await owner.listCategories();
  const spent = [
    {
      amount: '9',
      categoryId: categories.find(({kind}) => kind === 'expense').id,
    },
  ];
  const earned = {
    amount: '2',
    categoryId: categories.find(({kind}) => kind === 'income').id,
  };
  // Only a debt can be rounded off.
  await owner.updatePartner({
    params: {id: customer.id},
    body: {openingReceivable: '20'},
  });
  const cases = {productId: milk.id, unit: 'case'};

  const originals = [
    await shop.buy({...cases, qty: '20', price: '12'}, {paid: '100'}),
    await shop.sell(
      {...cases, qty: '2', price: '20.25', discount: '0.1'},
      {paid: '36', waived: '0.45', memberCardId: card.id, note: 'Back door'},
    ),
    await shop.sendBack({...cases, qty: '1', price: '12'}),
    await shop.takeBack(
      {...cases, qty: '1', price: '20', damaged: true},
      {partnerId: null, paid: '20'},
    ),
    await shop.post('transfer', [{...cases, qty: '1'}], {
      warehouseId: store.id,
      toWarehouseId: van.id,
    }),
    await shop.post('write_off', [{...cases, qty: '1'}], {
      warehouseId: store.id,
      reason: 'expired',
    }),
    await shop.count({countedQty: '0'}),
    await shop.post('receipt', [{amount: '5', accountId: bank.id}, earned], {
      partnerId: customer.id,
      accountId: till.id,
      waived: '0.10',
    }),
    await shop.post('payment', [{amount: '5'}], {
      partnerId: supplier.id,
      accountId: till.id,
    }),
    await shop.post('cash_expense', spent, {accountId: till.id}),
    await shop.post('general_expense', spent, {partnerId: supplier.id}),
    await shop.post('fund_transfer', [{amount: '5'}], {
      accountId: till.id,
      toAccountId: bank.id,
    }),
  ];
  expect(originals.map(({type}) => type).sort()).toEqual(
    [...EDITOR_TYPES].sort(),
  );

  for (const original of originals) {
    const origin = draftOf(original.type, {
      id: randomUUID(),
      salesperson: {id: owner.staffId, name: 'Olivia'},
    });
    const draft = copyDraft(origin, original, new Map([[milk.id, milk]]), [
      till,
      bank,
    ]);
    const copy = await owner.postDocument({body: requestOf(draft)});
    expect(asEntered(copy)).toEqual(asEntered(original));
  }
});
