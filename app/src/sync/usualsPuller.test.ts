import {expect, test, vi} from 'vitest';
import {memorySqlite} from '../../../dev/browser/sqlite/memorySqlite';
import {aPage, aProduct} from '../../../test/support/localCopy';
import {createCatalogue} from './catalogue';
import {createPuller} from './puller';
import {createUsualsPuller} from './usualsPuller';

const WHOSE = {type: 'sale', partnerId: 'café'};
const LINE = {productId: 'a', unit: 'pc', factor: '1', qty: '2'};

const pageOf = (lines, cursor, more = false) => ({
  items: [{...WHOSE, lastOn: '2027-01-07', lines}],
  cursor,
  more,
});

function startPhone() {
  const catalogue = createCatalogue(memorySqlite(), 'copy');
  let minutes = 0;
  const shared = {
    catalogue,
    clock: {now: () => new Date(minutes * 60_000)},
    onFailure() {},
  };
  const puller = createPuller({
    ...shared,
    fetchPage: async () => aPage({products: [aProduct('a')]}),
  });
  const fetchPage = vi.fn();
  const usuals = createUsualsPuller({...shared, puller, fetchPage});
  const pullAt = time => ((minutes = time), puller.pull());
  return {catalogue, usuals, fetchPage, pullAt};
}

test('usuals follow a pull at most every five minutes, and an empty one is forgotten', async () => {
  const {catalogue, fetchPage, pullAt} = startPhone();
  fetchPage
    .mockResolvedValueOnce(pageOf([LINE], 'first'))
    .mockResolvedValueOnce(pageOf([], 'second'));

  await pullAt(0);
  await expect
    .poll(() => catalogue.usual(WHOSE))
    .toMatchObject({lines: [LINE], products: [{id: 'a', stock: []}]});
  await pullAt(4);
  await pullAt(5);
  await expect.poll(() => catalogue.usual(WHOSE)).toBeNull();
  expect(fetchPage.mock.calls).toEqual([[undefined], ['first']]);
});

test('a page that was on its way when the copy was erased is not stored', async () => {
  const {catalogue, usuals, fetchPage} = startPhone();
  fetchPage
    .mockResolvedValueOnce(pageOf([LINE], 'first', true))
    .mockImplementationOnce(async () => {
      await catalogue.erase();
      return pageOf([LINE], 'second');
    })
    .mockRejectedValue({code: 'offline'});

  await usuals.pull();
  expect(await catalogue.usual(WHOSE)).toBeNull();
  expect(fetchPage).toHaveBeenLastCalledWith(undefined);
});
