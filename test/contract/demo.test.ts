import {existsSync} from 'node:fs';
import {EDITOR_TYPES} from '@stockslip/core/documents/types';
import {fixed, sum} from '@stockslip/core/numbers/decimal';
import {expect, test} from 'vitest';
import {allPages, signIn} from '../../dev/demo/client';
import {ACCOUNTANT, DEMO_LOGINS, DEMO_OWNER} from '../../dev/demo/logins';
import {NORTHWIND_FOLDER, replayNorthwind} from '../../dev/demo/northwind';
import {seedDemo, seedTaxedDemo} from '../../dev/demo/seed';
import {checkJournal} from '../support/journal';
import {onBothServers, TODAY} from './servers';

onBothServers((server, testOnPostgres) => {
  const clock = {
    now: () => new Date(server.now),
    advance: ms => (server.now = clock.now().getTime() + ms),
  };

  test('the demo company has all kinds of trade and warning, and a later start only adds the new days', async () => {
    const seed = () => seedDemo(server, clock, 21);
    await seed();
    for (const {address, role} of DEMO_LOGINS) {
      const user = await signIn(server, address);
      expect(await user.me()).toMatchObject({
        staff: {roles: [role]},
        company: {name: 'Riverside Wholesale'},
      });
    }
    const owner = await signIn(server, DEMO_OWNER.address);
    const documents = await allPages(owner.listDocuments);
    expect(new Set(documents.map(({type}) => type))).toEqual(
      new Set(EDITOR_TYPES.filter(type => type !== 'write_off')),
    );
    expect(documents[0].date).toBe(TODAY);
    expect((await owner.listWarnings()).counts).toEqual({
      low_stock: 2,
      over_stock: 1,
      overdue: 1,
    });
    for (const {balance} of (await owner.listAccounts()).items)
      expect(Number(balance)).toBeGreaterThan(0);

    await seed();
    expect(await allPages(owner.listDocuments)).toEqual(documents);
    server.now = '2027-03-17T12:00:00Z';
    await seed();
    const later = await allPages(owner.listDocuments);
    expect(later[0].date).toBe('2027-03-17');
    // The new days' payments settle some of the old bills.
    const asPosted = ({open, payBy, ...document}) => document;
    expect(later.filter(({date}) => date <= TODAY).map(asPosted)).toEqual(
      documents.map(asPosted),
    );
  });

  testOnPostgres(
    'the second demo company trades at three rates of VAT, which its accountant can read',
    async () => {
      await seedTaxedDemo(server, clock, 8);
      const accountant = await signIn(server, ACCOUNTANT.address);
      const {rows} = await accountant.getReport({
        params: {name: 'tax'},
        query: {from: '2027-03-01', to: TODAY},
      });
      expect(rows.filter(row => row.taxRateId)).toHaveLength(3);
      await checkJournal(accountant);
    },
  );

  test('Northwind replays to its known figures', async ({skip}) => {
    skip(!existsSync(NORTHWIND_FOLDER), 'The Northwind files are absent.');
    const owner = await replayNorthwind(server, NORTHWIND_FOLDER);
    const total = (rows, figure) =>
      fixed(
        sum(rows, row => row[figure]),
        'amount',
      );
    const stock = await allPages(owner.listStock);
    expect(total(await allPages(owner.listPartners), 'receivable')).toBe(
      '1265793.29',
    );
    expect([total(stock, 'qty'), total(stock, 'value')]).toEqual([
      '3119.00',
      '44430.51',
    ]);
    // Only the real server warns of sales below cost.
    const {below_cost, ...counts} = (await owner.listWarnings()).counts;
    expect(counts).toEqual({low_stock: 18, over_stock: 0, overdue: 0});
    expect(below_cost).toBe(testOnPostgres === test ? 10 : undefined);
    const {rows} = await owner.getReport({
      params: {name: 'top-sales'},
      query: {from: '1996-01-01', to: '1998-12-31'},
    });
    expect(rows.slice(0, 3).map(({amount}) => amount)).toEqual([
      '141396.74',
      '80368.69',
      '71155.70',
    ]);
  });
});
