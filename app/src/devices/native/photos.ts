import ImageResizer from '@bam.tech/react-native-image-resizer';
import {File} from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import {PHOTO_QUALITY, PHOTO_SIDE, type Photos} from '../files';

const NO_ROTATION = 0;
const IN_THE_CACHE = null;
/** Metadata would tell where the photo was taken. */
const KEEP_METADATA = false;

async function shrink({assets}: ImagePickerResult) {
  const original = assets?.[0];
  if (!original) return null;

  const {uri} = await ImageResizer.createResizedImage(
    original.uri,
    PHOTO_SIDE,
    PHOTO_SIDE,
    'JPEG',
    PHOTO_QUALITY,
    NO_ROTATION,
    IN_THE_CACHE,
    KEEP_METADATA,
    {mode: 'contain', onlyScaleDown: true},
  );
  const shrunk = new File(uri);
  try {
    return await shrunk.bytes();
  } finally {
    shrunk.delete();
  }
}

export const photos: Photos = {
  take: () => launchCameraAsync({mediaTypes: 'images'}).then(shrink),
  pick: () => launchImageLibraryAsync({mediaTypes: 'images'}).then(shrink),
};
