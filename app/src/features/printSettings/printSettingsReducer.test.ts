import {configureStore} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';
import {expect, test} from 'vitest';
import version1 from '../../../../test/fixtures/print-settings-v1.json';
import {claimLetterhead} from './letterhead';
import {
  documentPrinted,
  printSettingsChanged,
  printSettingsReducer,
} from './printSettingsReducer';

const KEY = 'persist:printSettings';

const letterhead = {
  header: '12 Quay St\n海港路12号',
  footer: 'Returns within 7 days',
};
const stored = {
  printer: {id: '02:00:00:00:00:01', name: 'Counter printer', link: 'classic'},
  width: 80,
  letterheads: {},
  unclaimed: letterhead,
  copies: 2,
  charset: 'gb18030',
  cut: true,
  printed: ['5f0c1f0e-8a54-4c0b-9d53-0d6d3c1f7a21'],
  labelPrice: 'retail',
  labelSheet: null,
  labelsOnSheets: false,
};

async function launch(disk, getItem = async key => disk[key] ?? null) {
  const storage = {
    getItem,
    setItem: async (key, value) => void (disk[key] = value),
  };
  const store = configureStore({
    reducer: printSettingsReducer(storage),
    middleware: () => [],
  });
  const {flush} = await new Promise(resolve => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
  const {_persist, ...settings} = store.getState();
  return {store, settings, flush};
}

test('settings stored by version 1 open whole', async () => {
  expect((await launch({...version1})).settings).toEqual(stored);
});

test.each([
  ['the company that the phone is in', ['north', 'south'], 'south'],
  ['no company that is new to the phone', ['north'], 'north'],
  ['the first company, if the phone knows none', [], 'south'],
])('version 1’s header and footer go, once, to %s', async (_, known, heir) => {
  const disk = {...version1};
  const byCompany = Object.fromEntries(known.map(id => [id, {}]));
  for (const entered of ['south', 'north', 'east']) {
    const {store, flush} = await launch(disk);
    claimLetterhead(entered)(store.dispatch, () => ({
      entryConfig: {byCompany},
    }));
    await flush();
  }
  expect((await launch(disk)).settings).toEqual({
    ...stored,
    letterheads: {[heir]: letterhead},
    unclaimed: null,
  });
});

test('changes outlive a restart', async () => {
  const disk = {};
  const {store, flush} = await launch(disk);
  store.dispatch(printSettingsChanged(stored));
  await flush();
  expect((await launch(disk)).settings).toEqual(stored);
});

test('a damaged setting costs only itself', async () => {
  const damaged = JSON.stringify({
    ...JSON.parse(version1[KEY]),
    copies: '99',
    header: '5',
  });
  expect((await launch({[KEY]: damaged})).settings).toEqual({
    ...stored,
    copies: 1,
    unclaimed: {...letterhead, header: ''},
  });
});

test('a failed read leaves what was stored', async () => {
  const disk = {...version1};
  const {flush} = await launch(disk, () => Promise.reject(new Error('busy')));
  await flush();
  expect(disk).toEqual(version1);
});

test('the record of printed documents does not grow for ever', async () => {
  const {store} = await launch({});
  const ids = Array.from({length: 1000}, (_, index) => String(index));
  store.dispatch(printSettingsChanged({printed: ids}));
  store.dispatch(documentPrinted('latest'));
  expect(store.getState().printed).toEqual([...ids.slice(1), 'latest']);
});
