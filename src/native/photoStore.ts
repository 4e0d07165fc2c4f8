import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { PhotoStore } from '../shared/application/ports/photos';

// iOS moves this folder when the app is updated, so only ids are ever stored.
const FOLDER = `${DocumentDirectoryPath}/photos`;
const EXTENSION = '.jpg';

const pathOf = (id: string): string => `${FOLDER}/${id}${EXTENSION}`;

export const photoStore: PhotoStore = {
  async keep(id, photo) {
    await mkdir(FOLDER);
    // The picker gives an encoded address, and the file system takes a plain one.
    await copyFile(decodeURI((photo as { uri: string }).uri), pathOf(id));
  },

  read: async id =>
    (await exists(pathOf(id)))
      ? {
          uri: `file://${encodeURI(pathOf(id))}`,
          name: id + EXTENSION,
          type: 'image/jpeg',
        }
      : null,

  async remove(id) {
    if (await exists(pathOf(id))) {
      await unlink(pathOf(id));
    }
  },

  async ids() {
    await mkdir(FOLDER);
    return (await readdir(FOLDER)).map(name => name.replace(EXTENSION, ''));
  },
};
