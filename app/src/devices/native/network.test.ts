import {expect, test, vi} from 'vitest';
import {connection} from '../../../../test/fakes/netInfo';
import {watchNetwork} from './network';

vi.mock(
  '@react-native-community/netinfo',
  () => import('../../../../test/fakes/netInfo'),
);

test('a shop’s network with no internet counts as online, and nobody else is polled', () => {
  const network = watchNetwork();
  expect(network.isOnline()).toBe(true);
  connection.report({isConnected: true, isInternetReachable: false});
  expect(network.isOnline()).toBe(true);
  expect(connection.pollsTheInternet).toBe(false);
});

test('only real changes are passed on, until the listener leaves', () => {
  const changes = [];
  const stop = watchNetwork().subscribe(online => changes.push(online));
  for (const isConnected of [true, false, false, true])
    connection.report({isConnected});
  stop();
  connection.report({isConnected: false});
  expect(changes).toEqual([false, true]);
});
