import { readFile } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { FilePicker, PickedFile } from '../shared/application/ports/files';

const UNKNOWN_TYPE = 'application/octet-stream';

// On Android a file has whatever type the mail or chat app that saved it chose.
const MISLABELLED =
  Platform.OS === 'android' ? [UNKNOWN_TYPE, types.plainText, types.xls] : [];

const TYPES = {
  sheet: [types.xlsx, types.csv, MISLABELLED].flat(),
  json: [types.json, MISLABELLED].flat(),
};

/** An import uploads its file more than once, and access to the original may lapse in between. */
async function copyToCache(file: DocumentPickerResponse): Promise<PickedFile> {
  const name = file.name ?? 'file';
  const [copy] = await keepLocalCopy({
    files: [{ uri: file.uri, fileName: 'upload' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  return {
    name,
    bytes: file.size,
    part: { uri: copy.localUri, name, type: file.type ?? UNKNOWN_TYPE },
  };
}

export const filePicker: FilePicker = {
  async pick(kind) {
    try {
      const [file] = await pick({ type: TYPES[kind] });
      return await copyToCache(file);
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        (error.code === errorCodes.OPERATION_CANCELED ||
          error.code === errorCodes.IN_PROGRESS)
      ) {
        return null;
      }
      throw error;
    }
  },
  readText: ({ part }) =>
    readFile(decodeURI((part as { uri: string }).uri), 'utf8'),
};
