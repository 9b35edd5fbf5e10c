import {EDITOR_TYPES, documentTypes} from '@stockslip/core/documents/types';
import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {openDocument, voidOpenDocument} from '../support/documentScreens';
import {editorOn} from '../support/editor';
import {printedSlips, withPrinter} from '../support/paper';
import {openShop} from '../support/shop';

const trade = (partnerName, price, total) => ({
  async enter(editor) {
    await editor.choosePartner(partnerName);
    await editor.addProduct('Tea', {qty: '2', price});
  },
  posted: {partnerName, total, lines: [{name: 'Tea', qty: '2.000'}]},
});

const money = (partnerName, paid, ...category) => ({
  async enter(editor) {
    await editor.addAmount('12.5', ...category);
    if (partnerName) await editor.choosePartner(partnerName);
  },
  posted: {partnerName, total: '12.50', paid},
});

const ENTRIES = {
  sale: trade('Harbour Café', '8', '16.00'),
  purchase: trade('Hill Estate', '5', '10.00'),
  sale_return: trade('Harbour Café', '8', '16.00'),
  purchase_return: trade('Hill Estate', '5', '10.00'),
  transfer: {
    async enter(editor) {
      await editor.choose('to', 'Van');
      await editor.addProduct('Tea');
    },
    posted: {toWarehouseName: 'Van', lines: [{qty: '1.000'}]},
  },
  count: {
    enter: editor => editor.addProduct('Tea', {qty: '9'}),
    posted: {lines: [{countedQty: '9.000', bookQty: '10.000'}]},
  },
  write_off: {
    async enter(editor, phone) {
      await phone.tap('Own use');
      await editor.addProduct('Tea');
    },
    posted: {reason: 'own_use', lines: [{qty: '1.000'}]},
  },
  receipt: money('Harbour Café', '12.50'),
  payment: money('Hill Estate', '12.50'),
  cash_expense: money(null, '12.50', 'Rent'),
  general_expense: money('Hill Estate', '0.00', 'Rent'),
  fund_transfer: {
    async enter(editor) {
      await editor.addAmount('12.5');
    },
    posted: {toAccountName: 'Savings', total: '12.50'},
  },
};

test(
  'each of the editor’s types is entered, posted, printed, found and voided',
  {timeout: 400_000},
  async () => {
    const shop = await openShop(server);
    await shop.buy(shop.line('10', '5'));
    await shop.owner.createWarehouse({body: {name: 'Van'}});
    await shop.owner.createAccount({body: {name: 'Savings'}});
    const phone = await openPhone(shop.owner, {storage: withPrinter()});
    const editor = editorOn(phone);

    for (const [before, type] of EDITOR_TYPES.entries()) {
      await phone.goTo('Home');
      await editor.start(type);
      await ENTRIES[type].enter(editor, phone);
      const number = await editor.post();
      await phone.tap('Print');
      expect((await printedSlips(phone, before + 1))[before]).toContain(number);
      await phone.tap('Back');

      const {items} = await shop.owner.listDocuments({query: {number}});
      expect(number.slice(0, 2)).toBe(documentTypes[type].prefix);
      expect(await shop.reread(items[0])).toMatchObject(ENTRIES[type].posted);

      await openDocument(phone, {number});
      await voidOpenDocument(phone);
      await phone.see(`${number} is voided`);
      await phone.tap('Back');
    }
    expect((await shop.stock()).qty).toBe('10.000');
    expect(await shop.fundsIn()).toBe('0.00');
  },
);
