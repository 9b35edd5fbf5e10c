import {expect, test} from 'vitest';
import {memorySqlite} from '../../../dev/browser/sqlite/memorySqlite';
import {aPage} from '../../../test/support/localCopy';
import {readPricing} from '../features/drafts/pricing';
import {createCatalogue} from './catalogue';

test('a product’s last prices are read once, until they or the customer change', async () => {
  const sqlite = memorySqlite();
  const queries = [];
  const open = async name => {
    const db = await sqlite.open(name);
    const query = (sql, params) => {
      queries.push(sql);
      return db.query(sql, params);
    };
    return {...db, query};
  };
  const catalogue = createCatalogue({...sqlite, open}, 'copy');
  await catalogue.load();
  const store = fields => catalogue.storePage(aPage(fields), null);
  const soldAt = price => {
    const lines = [['tea', 'pc', '1', price, '0', 0, 0, null]];
    return store({lastPrices: [{type: 'sale', partnerId: 'cafe', lines}]});
  };
  async function teaFor(partnerId, productIds = ['tea']) {
    const wanted = {type: 'sale', source: 'last', partnerId, productIds};
    return (await readPricing(catalogue, wanted)).lastPrices.tea;
  }

  await soldAt('2');
  queries.length = 0;
  await Promise.all([teaFor('cafe', ['milk', 'tea']), teaFor('cafe')]);
  expect(await teaFor('cafe')).toMatchObject([{price: '2', lapsed: 0}]);
  expect(queries).toEqual([expect.stringContaining('from last_prices')]);

  await soldAt('3');
  expect(await teaFor('cafe')).toMatchObject([{price: '3'}]);
  await store({repricings: [{productId: 'tea', units: ['pc']}]});
  expect(await teaFor('cafe')).toMatchObject([{lapsed: 1}]);
  expect(await teaFor('hotel')).toEqual([]);
});
