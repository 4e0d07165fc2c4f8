import { progressApi } from '../../../core/contracts/progress';
import type { ServerSlice } from '../../shared/slice';
import { showPhotosOf } from '../photos';
import { routes } from './handlers';

export { progressCorrected } from './correctProgress';
export { progressEntries } from './tables';

export const progressSlice: ServerSlice = {
  routes,
  listeners: [
    showPhotosOf('progress', async ({ role }) =>
      progressApi.read.access.includes(role),
    ),
  ],
};
