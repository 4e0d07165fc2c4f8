import type { FilePart } from '../../../../core/contracts/fields';

export type PhotoSource = 'camera' | 'gallery';

export interface PhotoPicker {
  /** At most `limit` photos, scaled down. None when the user cancels. */
  pick(source: PhotoSource, limit: number): Promise<FilePart[]>;
}

/** Holds photos until the server has them, where clearing the cache can't reach. */
export interface PhotoStore {
  keep(id: string, photo: FilePart): Promise<void>;
  read(id: string): Promise<FilePart | null>;
  /** Does nothing if the photo is not there. */
  remove(id: string): Promise<void>;
  ids(): Promise<string[]>;
}
