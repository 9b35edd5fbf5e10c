import {existsSync} from 'node:fs';
import {sum} from '@stockslip/core/numbers/decimal';
import {expect, test} from 'vitest';
import {allPages} from '../../../dev/demo/client';
import {NORTHWIND_FOLDER, replayNorthwind} from '../../../dev/demo/northwind';
import {audit} from '../../support/audit';
import {serverForFile} from '../../support/serverForFile';

const server = serverForFile();

test('Northwind’s freight, billed as a service, changes no figure of its goods', async ({
  skip,
}) => {
  skip(!existsSync(NORTHWIND_FOLDER), 'The Northwind files are absent.');
  const owner = await replayNorthwind(
    {...server, readCode: server.mailbox.codeFor},
    NORTHWIND_FOLDER,
    {withFreight: true},
  );
  const total = (rows, figure) => sum(rows, row => row[figure]).toFixed(2);
  const {rows} = await owner.getReport({
    params: {name: 'product-ranking'},
    query: {from: '1996-01-01', to: '1998-12-31', limit: 100},
  });
  const isFreight = row => row.productName === 'Freight';
  expect({
    goods: total(
      rows.filter(row => !isFreight(row)),
      'amount',
    ),
    freight: rows.find(isFreight),
    owed: total(await allPages(owner.listPartners), 'receivable'),
    stock: total(await allPages(owner.listStock), 'value'),
  }).toMatchObject({
    goods: '1265793.29',
    freight: {amount: '64942.69', cost: '0.00'},
    owed: '1330735.98',
    stock: '44430.51',
  });
  expect(
    await audit(server.databaseUrl, (await owner.me()).company.id),
  ).toEqual([]);
});
