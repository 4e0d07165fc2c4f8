import { photosApi } from '../../../core/contracts/photos';
import { handle } from '../../shared/http/route';
import type { ServerSlice } from '../../shared/slice';
import { clearUnattachedPhotos } from './clearUnattached';
import { readPhoto } from './readPhoto';
import { uploadPhoto } from './uploadPhoto';

export { attachPhotos, detachPhotos } from './attachPhotos';
export { databasePhotoStorage } from './databaseStorage';
export { showPhotosOf } from './readPhoto';

export const photosSlice: ServerSlice = {
  routes: [
    handle(photosApi.upload, uploadPhoto),
    handle(photosApi.read, readPhoto),
  ],
  jobs: [clearUnattachedPhotos],
};
