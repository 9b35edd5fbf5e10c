import {expect, test, vi} from 'vitest';
import {entries} from '../../../../test/fakes/keychain';
import {secureStore} from './secureStore';

vi.mock(
  'react-native-keychain',
  () => import('../../../../test/fakes/keychain'),
);

test('keys are kept apart, and a removed one reads as null', async () => {
  await secureStore.setItem('one', '1');
  await secureStore.setItem('two', '2');
  await secureStore.removeItem('two');
  expect([
    await secureStore.getItem('one'),
    await secureStore.getItem('two'),
  ]).toEqual(['1', null]);
});

test('an entry cannot follow a backup onto another phone', async () => {
  await secureStore.setItem('tokens', '{}');
  expect(entries.get('stockslip.tokens').accessible).toMatch(/ThisDeviceOnly/);
});
