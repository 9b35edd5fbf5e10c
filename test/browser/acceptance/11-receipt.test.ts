import {expect, test} from 'vitest';
import {openPhone, server} from '../../support/browser';
import {editorOn} from '../../support/editor';
import {reportsOn} from '../../support/reportScreen';
import {openShop} from '../../support/shop';

test('acceptance check 11: a receipt of 32.00 clears the receivable, and shows as collected', async () => {
  const {owner, customer, buy, sell, line, balanceOf} = await openShop(server);
  await buy(line('10', '5'));
  await sell(line('4', '8'));
  const phone = await openPhone(owner);
  const editor = editorOn(phone);
  const report = reportsOn(phone);

  await editor.start('receipt');
  await editor.choosePartner('Harbour Café');
  await expect.poll(editor.total).toContain('$32.00');
  await editor.post();
  await phone.tap('Back');
  expect((await balanceOf(customer)).receivable).toBe('0.00');

  await report.open('Receivables ledger');
  await expect
    .poll(report.rows)
    .toEqual([
      'Harbour Café, Opening 0.00, Sales 32.00, Returns 0.00, Receipts 32.00, Rounded off 0.00, Closing 0.00',
    ]);
  await phone.tap('Back');

  await report.open('Sales collections');
  await expect
    .poll(report.totals)
    .toBe('COLLECTED $32.00 Sales 32.00 Rounded off 0.00');
});
