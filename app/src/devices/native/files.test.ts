import {beforeEach, expect, test, vi} from 'vitest';
import {drive} from '../../../../test/fakes/documentPicker';
import {disk} from '../../../../test/fakes/fileSystem';
import {FileTooLarge} from '../files';
import {files} from './files';

vi.mock('expo-file-system', () => import('../../../../test/fakes/fileSystem'));
vi.mock(
  '@react-native-documents/picker',
  () => import('../../../../test/fakes/documentPicker'),
);

beforeEach(() => void (drive.copies = 0));

const bytes = Uint8Array.of(0xef, 0xbb, 0xbf, 0x41);
function choose(choice, maxBytes = 4) {
  drive.choice = choice;
  return files.pick({maxBytes});
}

test('gives the name and the bytes, and keeps no copy', async () => {
  expect(await choose({name: '商品.csv', size: 4, bytes})).toEqual({
    name: '商品.csv',
    bytes,
  });
  expect(disk.size).toBe(0);
});

test('cancelling is no failure', async () => {
  expect(await choose(null)).toBeNull();
});

test('a file known to be too large is not even copied', async () => {
  await expect(choose({name: 'a.csv', size: 4, bytes}, 3)).rejects.toThrow(
    FileTooLarge,
  );
  expect(drive.copies).toBe(0);
});

test('a file of unknown size is measured once copied', async () => {
  await expect(choose({name: 'a.csv', bytes}, 3)).rejects.toThrow(FileTooLarge);
  expect(disk.size).toBe(0);
});

test('a failed copy rejects, though the library resolves', async () => {
  await expect(choose({name: 'a.csv'})).rejects.toThrow('Not downloaded');
});
