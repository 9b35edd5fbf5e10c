import {configureStore} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';
import {expect, test} from 'vitest';
import {preferencesReducer, themeChosen} from './preferencesSlice';

const VERSION_1 = {
  theme: '"light"',
  language: '"zh"',
  serverAddress: '"https://stock.example.com"',
  pastFirstSteps: '["c1"]',
  _persist: '{"version":1,"rehydrated":true}',
};

async function open(getItem) {
  const written = [];
  const store = configureStore({
    reducer: preferencesReducer({
      getItem,
      setItem: async (_key, value) => void written.push(JSON.parse(value)),
    }),
    middleware: () => [],
  });
  let persistor;
  await new Promise(
    resolve => (persistor = persistStore(store, null, resolve)),
  );
  return {store, written, flush: persistor.flush};
}

test('preferences of version 1 open whole', async () => {
  const {store} = await open(async () => JSON.stringify(VERSION_1));
  expect(store.getState()).toMatchObject({
    theme: 'light',
    language: 'zh',
    serverAddress: 'https://stock.example.com',
    pastFirstSteps: ['c1'],
  });
});

test('a damaged or missing field costs only itself', async () => {
  const {store} = await open(async () =>
    JSON.stringify({...VERSION_1, theme: '"plaid"', pastFirstSteps: undefined}),
  );
  expect(store.getState()).toMatchObject({
    theme: 'dark',
    language: 'zh',
    pastFirstSteps: [],
  });
});

test('after a failed read, nothing is written until the user changes something', async () => {
  const {store, written, flush} = await open(() =>
    Promise.reject(new Error('Storage is busy')),
  );
  await flush();
  expect(written).toEqual([]);

  store.dispatch(themeChosen('light'));
  await flush();
  expect(written).toMatchObject([{theme: '"light"'}]);
});
