import {expect, test, vi} from 'vitest';
import {disk} from '../../../../test/fakes/fileSystem';
import {gallery} from '../../../../test/fakes/images';
import {photos} from './photos';

vi.mock('expo-file-system', () => import('../../../../test/fakes/fileSystem'));
vi.mock('expo-image-picker', () => import('../../../../test/fakes/images'));
vi.mock(
  '@bam.tech/react-native-image-resizer',
  () => import('../../../../test/fakes/images'),
);

test.each(['take', 'pick'])(
  '%s gives a small JPEG that does not tell where it was taken',
  async way => {
    gallery.choice = {width: 4000, height: 3000, place: '51.5N 0.1W'};
    expect(JSON.parse(await photos[way]())).toEqual({
      format: 'JPEG',
      width: 800,
      height: 600,
    });
    expect(disk.size).toBe(0);
  },
);

test('a small picture is not enlarged', async () => {
  gallery.choice = {width: 200, height: 100};
  expect(JSON.parse(await photos.pick()).width).toBe(200);
});

test('cancelling is no failure', async () => {
  gallery.choice = null;
  expect(await photos.take()).toBeNull();
});
