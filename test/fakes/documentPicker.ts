// @react-native-documents/picker. Cancelling rejects, on iOS with a plain object, and a failed copy resolves.
import {disk} from './fileSystem';

export const drive = {choice: null, copies: 0};

export const errorCodes = {OPERATION_CANCELED: 'OPERATION_CANCELED'};
export const isErrorWithCode = error =>
  typeof error === 'object' && error !== null && 'code' in error;

export async function pick() {
  if (!drive.choice) throw {code: errorCodes.OPERATION_CANCELED};
  const {name, size = null} = drive.choice;
  return [{uri: 'content://drive/1', name, size}];
}

export async function keepLocalCopy({files: [{fileName}]}) {
  drive.copies++;
  if (!drive.choice.bytes)
    return [{status: 'error', copyError: 'Not downloaded'}];
  const localUri = `file:///cache/${drive.copies}/${fileName}`;
  disk.set(localUri, drive.choice.bytes);
  return [{status: 'success', localUri}];
}
