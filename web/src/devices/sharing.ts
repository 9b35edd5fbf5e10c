import type {Sharing} from '@stockslip/app/src/devices/files';
import copy from 'copy-to-clipboard';
import {isHandheld} from './files';

/** Safari reads the file only once the user has agreed to the download. */
const KEPT_MS = 60_000;

export function download(file: File) {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), {
    href,
    download: file.name,
  }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEPT_MS);
}

/** False if the sheet did not open. Browsers refuse some types of file, and whatever was not ready soon after the tap. */
const offerInSheet = async (data: ShareData) =>
  'canShare' in navigator &&
  navigator.canShare(data) &&
  navigator.share(data).then(
    () => true,
    ({name}: DOMException) => name === 'AbortError',
  );

export const sharing: Sharing = {
  async shareText(text, title) {
    if (await offerInSheet({text, title})) return;
    if (!(await copy(text))) throw new Error('The browser refused to copy.');
    return 'copied';
  },

  // A computer's share sheet has no way to save the file.
  async shareFile({name, bytes, mimeType}) {
    const file = new File([bytes.slice()], name, {type: mimeType});
    const shared = isHandheld() && (await offerInSheet({files: [file]}));
    if (!shared) download(file);
  },
};
