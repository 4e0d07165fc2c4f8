import { createStore, del, get, keys, set } from 'idb-keyval';
import { LONGEST_PHOTO_SIDE } from '../../core/contracts/photos';
import { Refusal } from '../../core/domain/refusal';
import type {
  PhotoPicker,
  PhotoStore,
} from '../../src/shared/application/ports/photos';
import { chooseFiles } from './files';

async function scaleDown(file: File): Promise<Blob> {
  const picture = await createImageBitmap(file).catch(() => {
    throw new Refusal('notAPhoto');
  });
  const scale = Math.min(
    1,
    LONGEST_PHOTO_SIDE / Math.max(picture.width, picture.height),
  );
  const canvas = new OffscreenCanvas(
    Math.ceil(picture.width * scale),
    Math.ceil(picture.height * scale),
  );
  const pen = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  // JPEG would turn the clear parts of a drawing black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(picture, 0, 0, canvas.width, canvas.height);
  picture.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.75 });
}

export const photoPicker: PhotoPicker = {
  async pick(source, limit) {
    const files = await chooseFiles({
      accept: 'image/*',
      ...(source === 'camera'
        ? { capture: 'environment' }
        : { multiple: limit > 1 }),
    });
    const photos: Blob[] = [];
    // One at a time: a decoded photo can take 200 MB.
    for (const file of files.slice(0, limit)) {
      photos.push(await scaleDown(file));
    }
    return photos;
  },
};

export function createPhotoStore(): PhotoStore {
  const store = createStore('plinthbook-photos', 'photos');
  return {
    keep: (id, photo) => set(id, photo, store),
    read: async id => (await get<Blob>(id, store)) ?? null,
    remove: id => del(id, store),
    ids: () => keys<string>(store),
  };
}
