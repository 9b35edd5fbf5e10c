import {expect, test, vi} from 'vitest';
import {memorySqlite} from '../../../dev/browser/sqlite/memorySqlite';
import {aPage, aProduct} from '../../../test/support/localCopy';
import {createCatalogue} from './catalogue';
import {createPuller} from './puller';

const NOW = '2027-01-07T12:00:00.000Z';
const offline = {code: 'offline'};

function startPhone(sqlite = memorySqlite()) {
  const catalogue = createCatalogue(sqlite, 'copy');
  const fetchPage = vi.fn().mockRejectedValue(offline);
  const onFailure = vi.fn();
  const clock = {now: () => new Date(NOW)};
  const puller = createPuller({catalogue, clock, fetchPage, onFailure});
  return {catalogue, puller, fetchPage, onFailure, sqlite};
}

function deferred() {
  let resolve;
  const promise = new Promise(settle => (resolve = settle));
  return {promise, resolve};
}

const firstOfFour = aPage({
  products: [aProduct('a')],
  cursor: 'after a',
  remaining: 3,
});

test('a long pull shows progress, and what has arrived can be used', async () => {
  const {catalogue, puller, fetchPage} = startPhone();
  const second = deferred();
  fetchPage
    .mockResolvedValueOnce(firstOfFour)
    .mockReturnValueOnce(second.promise);

  const pulling = puller.pull();
  await expect.poll(puller.status).toEqual({pulledAt: null, progress: 0.25});
  expect(fetchPage).toHaveBeenCalledWith('after a');
  expect((await catalogue.bookQuantities(['a'])).get('a')).toBeUndefined();
  expect(await catalogue.findByCode('a')).not.toBeNull();

  second.resolve(aPage());
  await pulling;
  expect(puller.status()).toEqual({pulledAt: NOW, progress: null});
  expect((await catalogue.bookQuantities(['a'])).get('a')).toBe('0.000');
});

test('after a restart, a pull that was cut short goes on from its last page', async () => {
  const before = startPhone();
  before.fetchPage.mockResolvedValueOnce(firstOfFour);
  await before.puller.pull();
  expect(before.puller.status().error).toBe(offline);

  const after = startPhone(before.sqlite);
  await after.puller.pull();
  expect(after.fetchPage.mock.calls).toEqual([['after a']]);
  expect(after.puller.status().pulledAt).toBeNull();
});

test('started offline, the phone has its lists and knows how old they are', async () => {
  const before = startPhone();
  const warehouses = [{id: 'w', name: 'Van', active: true}];
  before.fetchPage.mockResolvedValueOnce(aPage({warehouses}));
  await before.puller.pull();

  const {catalogue, puller, onFailure} = startPhone(before.sqlite);
  await puller.pull();
  await puller.pull();
  expect(catalogue.lists().warehouses).toEqual(warehouses);
  expect(puller.status()).toMatchObject({pulledAt: NOW, error: offline});
  expect(onFailure).toHaveBeenCalledOnce();
});

test('any number of changes during a pull lead to one more pull', async () => {
  const {catalogue, puller, fetchPage} = startPhone();
  const first = deferred();
  fetchPage
    .mockReturnValueOnce(first.promise)
    .mockResolvedValue(aPage({products: [aProduct('late')]}));

  const pulls = [puller.pull(), puller.pull(), puller.pull(), puller.pull()];
  first.resolve(aPage());
  await pulls[1];
  expect(await catalogue.product('late')).not.toBeNull();
  await Promise.all(pulls);
  expect(fetchPage).toHaveBeenCalledTimes(2);
});

test('a saved record shows even if the network then fails', async () => {
  const {catalogue, puller} = startPhone();
  await puller.storeSaved('products', Promise.resolve(aProduct('new')));
  expect(await catalogue.findByCode('new')).not.toBeNull();
});

test('a slow answer to a save does not undo someone’s later change', async () => {
  const {catalogue, puller, fetchPage} = startPhone();
  const answer = deferred();
  const saving = puller.storeSaved('products', answer.promise);
  fetchPage.mockResolvedValueOnce(
    aPage({products: [aProduct('p', {name: 'Theirs'})]}),
  );
  await puller.pull();

  answer.resolve(aProduct('p', {name: 'Mine'}));
  await saving;
  expect((await catalogue.product('p')).name).toBe('Theirs');
});

test('a page that arrives after sign-out is not stored', async () => {
  const {catalogue, puller, fetchPage} = startPhone();
  fetchPage.mockImplementationOnce(async () => {
    puller.stop();
    return firstOfFour;
  });
  await puller.pull();
  expect(await catalogue.product('a')).toBeNull();
});

test('a file that would not open is tried again', async () => {
  const sqlite = memorySqlite();
  const diskFull = new Error('disk full');
  vi.spyOn(sqlite, 'open').mockRejectedValueOnce(diskFull);
  const {puller, fetchPage} = startPhone(sqlite);
  fetchPage.mockResolvedValue(aPage());

  await puller.load();
  expect(puller.status().error).toBe(diskFull);
  await puller.pull();
  expect(puller.status()).toEqual({pulledAt: NOW, progress: null});
});

test('when everything is sent again, the old copy serves until the new one is whole, across a restart too', async () => {
  const first = startPhone();
  const names = async ({catalogue}) =>
    (await catalogue.searchProducts({}, {limit: 9})).map(({name}) => name);
  first.fetchPage
    .mockResolvedValueOnce(
      aPage({products: ['a', 'b', 'lost'].map(id => aProduct(id))}),
    )
    .mockResolvedValueOnce({...firstOfFour, reset: true});
  await first.puller.pull();
  await first.puller.pull();
  expect(first.puller.status()).toMatchObject({pulledAt: NOW, error: offline});
  expect(await names(first)).toEqual(['a', 'b', 'lost']);

  const again = startPhone(first.sqlite);
  await again.catalogue.store({products: [aProduct('saved meanwhile')]});
  again.fetchPage.mockResolvedValueOnce(aPage({products: [aProduct('b')]}));
  await again.puller.pull();
  expect(again.fetchPage).toHaveBeenCalledWith('after a');
  expect(await names(again)).toEqual(['a', 'b', 'saved meanwhile']);
  expect(await again.catalogue.findByCode('lost')).toBeNull();
});

test('stock is known before the last prices have all come', async () => {
  const {puller, fetchPage} = startPhone();
  const lines = [['a', 'pc', '1', '2', '0', 0, 0, null]];
  fetchPage.mockResolvedValueOnce({
    ...firstOfFour,
    lastPrices: [{type: 'sale', partnerId: 'c', lines}],
  });
  await puller.pull();
  expect(puller.status()).toMatchObject({pulledAt: NOW, error: offline});
});
