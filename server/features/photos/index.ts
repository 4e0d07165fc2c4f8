import { photosApi } from '../../../core/contracts/photos';
import { on } from '../../shared/events';
import { handle } from '../../shared/http/route';
import type { ServerSlice } from '../../shared/slice';
import { companyClosed } from '../erasure';
import { clearUnattachedPhotos, erasePhotos } from './erasePhotos';
import { readPhoto } from './readPhoto';
import { uploadPhoto } from './uploadPhoto';

export { attachPhotos, detachPhotos } from './attachPhotos';
export { databasePhotoStorage } from './databaseStorage';
export { showPhotosOf } from './readPhoto';
export { photos } from './tables';

export const photosSlice: ServerSlice = {
  routes: [
    handle(photosApi.upload, uploadPhoto),
    handle(photosApi.read, readPhoto),
  ],
  listeners: [on(companyClosed, context => erasePhotos(context))],
  jobs: [clearUnattachedPhotos],
};
