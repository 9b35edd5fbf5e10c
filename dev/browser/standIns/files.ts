import {
  FileTooLarge,
  PHOTO_SIDE,
  type Files,
  type Photos,
  type Sharing,
} from '@stockslip/app/src/devices/files';
import {journal} from './journal';

const chooseFile = (attributes: {accept?: string; capture?: string} = {}) =>
  new Promise<File | undefined>(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      ...attributes,
    });
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });

const bytesOf = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

export const files: Files = {
  async pick({maxBytes}) {
    const file = await chooseFile();
    if (!file) return null;
    if (file.size > maxBytes) throw new FileTooLarge();
    return {name: file.name, bytes: await bytesOf(file)};
  },
};

async function choosePhoto(attributes?: {accept?: string; capture?: string}) {
  const file = await chooseFile({accept: 'image/*', ...attributes});
  if (!file) return null;

  const picture = await createImageBitmap(file);
  const scale = Math.min(
    1,
    PHOTO_SIDE / Math.max(picture.width, picture.height),
  );
  const canvas = new OffscreenCanvas(
    Math.ceil(picture.width * scale),
    Math.ceil(picture.height * scale),
  );
  canvas
    .getContext('2d')!
    .drawImage(picture, 0, 0, canvas.width, canvas.height);
  return bytesOf(
    await canvas.convertToBlob({type: 'image/jpeg', quality: 0.8}),
  );
}

export const photos: Photos = {
  take: () => choosePhoto({capture: 'environment'}),
  pick: () => choosePhoto(),
};

/** Text shows beside the phone, and a file is downloaded. */
export const sharing: Sharing = {
  shareText: async (text, title) =>
    journal.add({title: `Shared: ${title}`, text}),

  async shareFile({name, bytes, mimeType}) {
    const href = URL.createObjectURL(
      new Blob([bytes.slice()], {type: mimeType}),
    );
    Object.assign(document.createElement('a'), {href, download: name}).click();
    URL.revokeObjectURL(href);
    journal.add({title: `Shared: ${name}`});
  },
};
