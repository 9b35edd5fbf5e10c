import {
  PHOTO_QUALITY,
  PHOTO_SIDE,
  type Photos,
} from '@stockslip/app/src/devices/files';
import {bytesOf, chooseFile, isHandheld} from './files';

/** Drawing it anew also turns it upright, and drops the note of where it was taken. */
async function shrink(file: File | undefined) {
  if (!file) return null;

  const picture = await createImageBitmap(file);
  const scale = Math.min(
    1,
    PHOTO_SIDE / Math.max(picture.width, picture.height),
  );
  const width = Math.round(picture.width * scale) || 1;
  const height = Math.round(picture.height * scale) || 1;
  const pen = new OffscreenCanvas(width, height).getContext('2d')!;
  // JPEG would make black of what is transparent.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(picture, 0, 0, width, height);
  picture.close();
  return bytesOf(
    await pen.canvas.convertToBlob({
      type: 'image/jpeg',
      quality: PHOTO_QUALITY / 100,
    }),
  );
}

export const photos: Photos = {
  // Only a phone or tablet opens its camera for a file.
  take: isHandheld()
    ? () => chooseFile({accept: 'image/*', capture: 'environment'}).then(shrink)
    : undefined,
  pick: () => chooseFile({accept: 'image/*'}).then(shrink),
};
