import {expect, test} from 'vitest';
import {newCompany} from '../support/company';
import {editorOn} from '../support/editor';
import {releaseForFile} from '../support/web';

const {server, openComputer} = releaseForFile();

test('a date is typed and entered, but not with a year of two digits or in the future', async () => {
  const {address} = await newCompany(server);
  const tab = await (await openComputer()).openTab();
  await tab.signIn(address);
  await editorOn(tab).start('sale');
  await tab.tap(/Today/);

  const field = tab.page.locator('input[type=date]:focus');
  for (const day of ['0025-03-31', '2999-03-31', '2025-03-31']) {
    await field.fill(day);
    await tab.page.keyboard.press('Enter');
  }
  await tab.see('Mar 31, 2025');
  expect(await field.count()).toBe(0);
});
