import { progressApi } from '../../../core/contracts/progress';
import type { Listener } from '../../shared/context';
import { blankOnClose } from '../erasure';
import { showPhotosOf } from '../photos';
import { progressEntries } from './tables';

export const listeners: Listener[] = [
  showPhotosOf('progress', async ({ role }) =>
    progressApi.read.access.includes(role),
  ),
  blankOnClose(progressEntries, {
    reason: null,
    measurements: null,
    photoIds: [],
  }),
];
