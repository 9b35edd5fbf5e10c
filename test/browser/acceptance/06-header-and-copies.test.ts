import {expect, test} from 'vitest';
import {openPhone, server} from '../../support/browser';
import {openDocument} from '../../support/documentScreens';
import {printedSlips} from '../../support/paper';
import {openShop} from '../../support/shop';

test('acceptance check 6: header "Thanks" and 2 copies give two slips with the header, marked 1/2 and 2/2', async () => {
  const shop = await openShop(server);
  await shop.buy(shop.line('10', '5.00'));
  const sale = await shop.sell(shop.line('4', '8.00'));
  const phone = await openPhone(shop.owner);

  await phone.goTo('Settings');
  await phone.tap(/^Printer/);
  await phone.tap(/^Choose a printer/);
  await phone.tap(/^Counter printer/);
  await phone.fill('Header', 'Thanks');
  await phone.tap('Increase Copies');
  await phone.tap('Back');
  await phone.restart();

  await openDocument(phone, sale);
  await phone.tap('Print');
  await phone.tap('Print 2 copies');
  await phone.see('2 copies sent to Counter printer');

  const slip = copy => `\
       Harbour Wholesale
             Thanks

              SALE
${sale.number}        ${sale.date}
Harbour Café
--------------------------------
Tea
 4 each x 8.00             32.00
--------------------------------
TOTAL USD                  32.00
Owed before                 0.00
Owed now                   32.00
--------------------------------
Handled by                Olivia

Signed _________________________
            Copy ${copy}/2`;
  expect(await printedSlips(phone, 2)).toEqual([slip(1), slip(2)]);
});
