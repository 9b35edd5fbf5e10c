import {configureStore} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';
import {expect, test} from 'vitest';
import {entryConfigReducer, entryConfigsReceived} from './entryConfigSlice';

const sale = {
  type: 'sale',
  defaultWarehouseId: '5f0c1f0e-8a54-4c0b-9d53-0d6d3c1f7a21',
  defaultAccountId: null,
  priceSource: 'wholesale',
  allowNegative: true,
  requiredFields: ['note'],
};

const VERSION_1 = JSON.stringify({
  byCompany: JSON.stringify({first: {sale}}),
  _persist: '{"version":1,"rehydrated":true}',
});

async function launch() {
  const storage = {getItem: async () => VERSION_1, setItem: async () => {}};
  const store = configureStore({
    reducer: entryConfigReducer(storage),
    middleware: () => [],
  });
  await new Promise(resolve => persistStore(store, null, resolve));
  return store;
}

test('entry settings stored by version 1 open whole', async () => {
  expect((await launch()).getState().byCompany).toEqual({first: {sale}});
});

test('each company keeps its own, and a pull that changes nothing redraws nothing', async () => {
  const store = await launch();
  const before = store.getState().byCompany.first;
  const strict = {...sale, allowNegative: false};
  store.dispatch(
    entryConfigsReceived({companyId: 'first', configs: [{...sale}]}),
  );
  store.dispatch(
    entryConfigsReceived({companyId: 'second', configs: [strict]}),
  );
  expect(store.getState().byCompany.first).toBe(before);
  expect(store.getState().byCompany.second).toEqual({sale: strict});
});
