import {FileTooLarge, type Files} from '@stockslip/app/src/devices/files';
import {watchDrops} from './drops';

/** A phone or tablet, as against a computer with a mouse. */
export const isHandheld = () => matchMedia('(pointer: coarse)').matches;

export const chooseFile = (
  attributes: {accept?: string; capture?: string} = {},
) =>
  new Promise<File | undefined>(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      hidden: true,
    });
    for (const [name, value] of Object.entries(attributes))
      input.setAttribute(name, value);
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(input.files?.[0]);
    };
    // Safari may lose the answer to a field that is not in the page.
    document.body.append(input);
    input.click();
  });

export const bytesOf = async (blob: Blob) =>
  new Uint8Array(await blob.arrayBuffer());

async function read(file: File | undefined, maxBytes: number) {
  if (!file) return null;
  if (file.size > maxBytes) throw new FileTooLarge();
  return {name: file.name, bytes: await bytesOf(file)};
}

export const files: Files = {
  pick: async ({maxBytes}) => read(await chooseFile(), maxBytes),

  watchDrops: isHandheld()
    ? undefined
    : ({onHover, onDrop}) =>
        watchDrops(onHover, file =>
          onDrop(({maxBytes}) => read(file, maxBytes)),
        ),
};
