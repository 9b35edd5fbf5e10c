import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import {File} from 'expo-file-system';
import {FileTooLarge, type Files} from '../files';

async function choose() {
  try {
    // Any type, since phones and mail apps disagree on what a CSV file is.
    const [chosen] = await pick();
    return chosen;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

export const files: Files = {
  async pick({maxBytes}) {
    const chosen = await choose();
    if (!chosen) return null;
    if ((chosen.size ?? 0) > maxBytes) throw new FileTooLarge();

    // A file in a cloud drive has no bytes, and may have no size, until it is copied.
    const [copy] = await keepLocalCopy({
      files: [{uri: chosen.uri, fileName: 'picked'}],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') throw new Error(copy.copyError);

    const file = new File(copy.localUri);
    try {
      if (file.size > maxBytes) throw new FileTooLarge();
      return {name: chosen.name ?? '', bytes: await file.bytes()};
    } finally {
      file.delete();
    }
  },
};
