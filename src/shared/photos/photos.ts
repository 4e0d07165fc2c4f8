import { v7 as newId } from 'uuid';
import { photosApi } from '../../../core/contracts/photos';
import type { Ports } from '../application/ports';
import type { PhotoSource } from '../application/ports/photos';
import { serviceToken } from '../application/services';
import type { Api } from '../infrastructure/http/api';

// Far shorter than the time for which the server keeps a photo that has no record yet.
const UPLOAD_HOLDS_FOR_MS = 3_600_000;

export interface Photos {
  /** Lets the user take or choose photos, keeps them on the device and answers their ids. */
  add(source: PhotoSource, limit: number): Promise<string[]>;
  /** Makes sure that the server has a kept photo. Safe to repeat. */
  upload(id: string): Promise<void>;
  /** Drops the device's copies, once their record is accepted or given up. */
  forget(ids: readonly string[]): Promise<void>;
}

export const PHOTOS = serviceToken<Photos>('photos');

export function createPhotos(
  {
    photoPicker,
    photoStore,
    device,
  }: Pick<Ports, 'photoPicker' | 'photoStore' | 'device'>,
  api: Api,
): Photos {
  const uploadTimes = new Map<string, number>();

  return {
    async add(source, limit) {
      const picked = await photoPicker.pick(source, limit);
      return Promise.all(
        picked.map(async photo => {
          const id = newId();
          await photoStore.keep(id, photo);
          return id;
        }),
      );
    },

    async upload(id) {
      const now = Date.parse(device.now());
      const isOnServer =
        now - (uploadTimes.get(id) ?? -Infinity) < UPLOAD_HOLDS_FOR_MS;
      const file = isOnServer ? null : await photoStore.read(id);
      if (file) {
        await api.call(photosApi.upload, { id, file });
        uploadTimes.set(id, now);
      }
    },

    async forget(ids) {
      ids.forEach(id => uploadTimes.delete(id));
      // A copy that can't be removed must not turn an accepted record into a failure.
      await Promise.allSettled(ids.map(id => photoStore.remove(id)));
    },
  };
}
