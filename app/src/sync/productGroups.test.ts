import {expect, test} from 'vitest';
import {memorySqlite} from '../../../dev/browser/sqlite/memorySqlite';
import {aLevel, aPage, aProduct} from '../../../test/support/localCopy';
import {createCatalogue} from './catalogue';
import {NO_GROUP} from './search';

const aGroup = (id, parentId = null) => ({
  id,
  name: id,
  parentId,
  active: true,
});

test('a group finds its sub-groups’ products too, wherever those now stand', async () => {
  const catalogue = createCatalogue(memorySqlite(), 'copy');
  const products = Object.entries({
    cola: 'soft',
    crisps: 'snacks',
    salt: null,
    water: 'drinks',
  });
  await catalogue.storePage(
    aPage({
      productGroups: [
        aGroup('drinks'),
        aGroup('snacks'),
        aGroup('soft', 'drinks'),
      ],
      products: products.map(([id, groupId]) => aProduct(id, {groupId})),
      stock: products.map(([id]) => ({
        ...aLevel(id, 'van', '1.000'),
        value: '2.5000',
      })),
    }),
    null,
  );
  const found = async filter =>
    (await catalogue.searchProducts(filter, {limit: 9})).map(({id}) => id);

  expect(await found({groupId: 'drinks'})).toEqual(['cola', 'water']);
  expect(await found({groupId: 'drinks', q: 'crisps'})).toEqual([]);
  expect(await found({groupId: 'soft', sort: 'qty'})).toEqual(['cola']);
  expect(await found({groupId: NO_GROUP})).toEqual(['salt']);
  expect(await catalogue.stockValue({groupId: 'drinks'})).toBe('5');
  expect((await catalogue.countByGroup()).get('drinks')).toBe(1);

  await catalogue.store({productGroups: [aGroup('soft', 'snacks')]});
  expect(await found({groupId: 'snacks'})).toEqual(['cola', 'crisps']);
});
