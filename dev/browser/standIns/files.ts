import type {Files, Photos, Sharing} from '@stockslip/app/src/devices/files';
import {files as deskFiles} from '@stockslip/web/src/devices/files';
import {photos as deskPhotos} from '@stockslip/web/src/devices/photos';
import {download} from '@stockslip/web/src/devices/sharing';
import {journal} from './journal';

/** Nothing is dropped on a phone. */
export const files: Files =
  innerWidth < innerHeight ? {pick: deskFiles.pick} : deskFiles;

export const photos: Photos = {take: deskPhotos.pick, pick: deskPhotos.pick};

/** Text shows beside the phone, and a file is downloaded. */
export const sharing: Sharing = {
  shareText: async (text, title) =>
    journal.add({title: `Shared: ${title}`, text}),

  async shareFile({name, bytes, mimeType}) {
    download(new File([bytes.slice()], name, {type: mimeType}));
    journal.add({title: `Shared: ${name}`});
  },
};
