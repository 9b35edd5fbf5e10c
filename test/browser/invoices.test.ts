import {readFile} from 'node:fs/promises';
import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {readPdf} from '../support/pdf';
import {png} from '../support/pictures';
import {openShop} from '../support/shop';

test('the owner fills in the profile, and an invoice with it is shared and mailed', async () => {
  const shop = await openShop(server);
  await shop.buy(shop.line('10', '5'));
  const phone = await openPhone(shop.owner);
  async function chooseLogo(buffer) {
    const choosing = phone.page.waitForEvent('filechooser');
    await phone.tap('Choose a logo');
    await (
      await choosing
    ).setFiles({name: 'logo.png', mimeType: 'image/png', buffer});
  }

  await phone.goTo('Settings');
  await phone.tap(/^Business profile/);
  await phone.fill('How to pay', 'Example Bank 00-00-00');
  await chooseLogo(Buffer.from('not a picture'));
  await phone.see(/That will not do as a logo/);
  await chooseLogo(png(400, 100));
  await phone.control('button', 'Remove the logo').waitFor();
  await phone.screenshot('business-profile');
  await phone.tap('Save');
  await phone.seeNo('Choose a logo');

  const sale = await shop.sell(shop.line('2', '8'));
  await phone.goTo('Documents');
  await phone.tap(new RegExp(sale.number));
  await phone.tap('PDF');
  await phone.screenshot('pdf-choices');
  const downloading = phone.page.waitForEvent('download');
  await phone.tap('Invoice (PDF)');
  const file = await downloading;
  expect(file.suggestedFilename()).toBe(`Invoice ${sale.number}.pdf`);
  const pdf = await readPdf(await readFile(await file.path()));
  expect(pdf.text).toContain('To pay $16.00 HOW TO PAY Example Bank 00-00-00');
  expect(await pdf.pictures()).toHaveLength(1);

  await phone.tap('PDF');
  await phone.tap('Add an e-mail address, to send it');
  await phone.tap(phone.words.partners.addEmail);
  await phone.fill('E-mail', 'harbour@example.com');
  await phone.tap('Save');
  await phone.tap('PDF');
  await phone.tap('E-mail to harbour@example.com');
  await phone.tap('Send');
  await phone.see('Sent to harbour@example.com');
  expect(server.mailbox.messages.at(-1)).toMatchObject({
    to: 'harbour@example.com',
    attachments: [{filename: `Invoice ${sale.number}.pdf`}],
  });
});
