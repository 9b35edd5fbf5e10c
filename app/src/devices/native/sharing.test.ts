import {beforeEach, expect, test, vi} from 'vitest';
import {disk} from '../../../../test/fakes/fileSystem';
import {shareSheet} from '../../../../test/fakes/share';
import {sharing} from './sharing';

vi.mock('expo-file-system', () => import('../../../../test/fakes/fileSystem'));
vi.mock('react-native-share', () => import('../../../../test/fakes/share'));

beforeEach(() => void Object.assign(shareSheet, {cancels: false, shared: []}));

const statement = byte => ({
  name: 'A/S Nordfisk.csv',
  mimeType: 'text/csv',
  bytes: Uint8Array.of(byte),
});

test('a slip goes as text', async () => {
  await sharing.shareText('TOTAL 32.00', 'Sales order');
  expect(shareSheet.shared).toMatchObject([
    {message: 'TOTAL 32.00', subject: 'Sales order'},
  ]);
});

test('a file goes under its name, which is never a path, and replaces an earlier one', async () => {
  await sharing.shareFile(statement(1));
  await sharing.shareFile(statement(2));
  const url = 'file:///cache/A-S Nordfisk.csv';
  expect(shareSheet.shared[1]).toEqual({url, type: 'text/csv'});
  expect(disk.get(url)).toEqual(Uint8Array.of(2));
});

test('cancelling is no failure', async () => {
  shareSheet.cancels = true;
  await expect(sharing.shareText('TOTAL', 'Slip')).resolves.toBeUndefined();
  await expect(sharing.shareFile(statement(1))).resolves.toBeUndefined();
});
