import {File, Paths} from 'expo-file-system';
import Share from 'react-native-share';
import type {Sharing} from '../files';

const NOT_IN_FILE_NAMES = /[/\\:*?"<>|%#]/g;

export const sharing: Sharing = {
  async shareText(message, title) {
    await Share.open({message, title, subject: title, failOnCancel: false});
  },

  // A real file, because the two systems name base64 data differently. It stays
  // in the cache: on Android the other app reads it after the sheet has closed.
  async shareFile({name, bytes, mimeType}) {
    const file = new File(Paths.cache, name.replace(NOT_IN_FILE_NAMES, '-'));
    file.create({overwrite: true});
    file.write(bytes);
    await Share.open({url: file.uri, type: mimeType, failOnCancel: false});
  },
};
