import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {newCompany} from '../support/company';

const shop = await newCompany(server);

test.each([
  {
    role: 'sales',
    language: 'es',
    tiles: ['sale', 'sale_return', 'receipt'],
    shortcuts: ['receiveDraft', 'newMember', 'newPartner'],
    rows: ['importPartners', 'importMembers'],
  },
  {
    role: 'warehouse',
    language: 'zh',
    tiles: ['purchase', 'transfer', 'purchase_return', 'count'],
    shortcuts: ['receiveDraft', 'newPartner', 'newProduct'],
    rows: ['importProducts', 'importPartners'],
  },
  {
    role: 'bookkeeper',
    language: 'en',
    tiles: [
      'receipt',
      'payment',
      'fund_transfer',
      'cash_expense',
      'general_expense',
    ],
    shortcuts: ['newPartner'],
    rows: ['accounts', 'categories', 'importPartners', 'export'],
  },
])(
  '$role is offered only its own work, and none of it is refused',
  async ({role, language, tiles, shortcuts, rows}) => {
    const phone = await openPhone(shop[role], {language});
    const {common, home, settings} = phone.words;
    const refused = [];
    phone.page.on(
      'response',
      response => response.status() >= 400 && refused.push(response.url()),
    );

    async function shown(words, keys = Object.keys(words)) {
      const lines = (await phone.app.locator('body').innerText()).split('\n');
      return keys.filter(key => lines.includes(words[key]));
    }

    expect(await shown(common.documentTiles)).toEqual(tiles);
    expect(await phone.accessProblems()).toEqual([]);

    await phone.tap(home.shortcuts);
    await phone.see(home.newPartner);
    expect(
      await shown(home, [
        'receiveDraft',
        'newMember',
        'newPartner',
        'newProduct',
      ]),
    ).toEqual(shortcuts);
    await phone.tap(home.newPartner);
    await phone.tap(common.back);

    await phone.goTo('Settings');
    await phone.see(settings.printer);
    expect(
      await shown(settings, [
        'warehouses',
        'accounts',
        'categories',
        'entry',
        'importProducts',
        'importPartners',
        'importMembers',
        'export',
      ]),
    ).toEqual(rows);
    for (const row of rows) {
      await phone.tap(new RegExp(`^${settings[row]}`));
      await phone.tap(common.back);
    }
    expect(refused).toEqual([]);
  },
);
