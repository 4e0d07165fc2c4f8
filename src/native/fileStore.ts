import {
  CachesDirectoryPath,
  mkdir,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { v4 as uuid } from 'uuid';
import type { FileStore } from '../shared/application/ports/files';
import { toDataUri } from '../shared/application/toDataUri';
import { safeFileName } from './safeFileName';

const toBase64 = async (content: Blob): Promise<string> =>
  (await toDataUri(content)).replace(/^data:.*?base64,/, '');

export const fileStore: FileStore = {
  async save(wantedName, mediaType, content) {
    // The share sheet reaches only the cache. With a folder each, a later file
    // can't replace one that another app has yet to read.
    const folder = `${CachesDirectoryPath}/shared/${uuid()}`;
    const fileName = safeFileName(wantedName);
    await mkdir(folder);
    // The file system takes a plain path, and the share sheet an encoded address.
    await writeFile(`${folder}/${fileName}`, await toBase64(content), 'base64');
    const uri = `file://${encodeURI(folder)}/${encodeURIComponent(fileName)}`;
    return { uri, fileName, mediaType };
  },
};
