import {expect, test, vi} from 'vitest';
import {runOn} from '../../../../test/fakes/reactNative';
import {storage} from './storage';

vi.mock('react-native', () => import('../../../../test/fakes/reactNative'));
vi.mock(
  '@react-native-async-storage/async-storage',
  () => import('../../../../test/fakes/asyncStorage'),
);

const THREE_MEGABYTES = '米'.repeat(1_000_000);

test('Android refuses what it could not read back, and keeps the earlier value', async () => {
  runOn('android');
  await storage.setItem('draft', 'a'.repeat(1_000_000));
  await expect(storage.setItem('draft', THREE_MEGABYTES)).rejects.toThrow(
    RangeError,
  );
  expect(await storage.getItem('draft')).toMatch(/^a/);
});

test('iOS has no such limit', async () => {
  runOn('ios');
  await storage.setItem('draft', THREE_MEGABYTES);
  expect(await storage.getItem('draft')).toMatch(/^米/);
});
