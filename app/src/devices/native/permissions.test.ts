import {beforeEach, expect, test, vi} from 'vitest';
import {system} from '../../../../test/fakes/permissions';
import {runOn} from '../../../../test/fakes/reactNative';
import {permissions} from './permissions';

vi.mock('react-native', () => import('../../../../test/fakes/reactNative'));
vi.mock(
  'react-native-permissions',
  () => import('../../../../test/fakes/permissions'),
);

beforeEach(
  () => void Object.assign(system, {answers: {}, asked: [], bluetoothOn: true}),
);

test.each([
  [
    'android',
    31,
    'bluetooth',
    ['android.BLUETOOTH_SCAN', 'android.BLUETOOTH_CONNECT'],
  ],
  ['android', 30, 'bluetooth', ['android.ACCESS_FINE_LOCATION']],
  ['android', 30, 'camera', ['android.CAMERA']],
  ['ios', '18.0', 'bluetooth', ['ios.BLUETOOTH']],
  ['ios', '18.0', 'camera', ['ios.CAMERA']],
])(
  '%s %s asks for what %s needs there',
  async (os, version, permission, asked) => {
    runOn(os, version);
    expect(await permissions.request(permission)).toBe('granted');
    expect(system.asked).toEqual(asked);
  },
);

test('one refused part refuses the whole', async () => {
  runOn('android');
  system.answers['android.BLUETOOTH_CONNECT'] = 'blocked';
  expect(await permissions.check('bluetooth')).toBe('denied');
  expect(system.asked).toEqual([]);
  expect(await permissions.request('bluetooth')).toBe('blocked');
});

test('Bluetooth that is only switched off is not taken for missing on iOS', async () => {
  runOn('ios');
  system.bluetoothOn = false;
  expect(await permissions.request('bluetooth')).toBe('granted');
});
