import type { Ports } from '../../src/shared/application/ports';
import { createSocketGateway } from '../../src/shared/infrastructure/push/socketGateway';
import { DayInput } from './DayInput';
import { device } from './device';
import { filePicker, fileStore, shareSheet } from './files';
import { locator } from './locator';
import { locks, network } from './network';
import { createNotifier } from './notifier';
import { createPhotoStore, photoPicker } from './photos';
import { createStorage, secrets } from './storage';

export const createWebPorts = (): Ports => ({
  defaultServerUrl: location.origin,
  storage: createStorage(),
  secrets,
  network,
  locks,
  device,
  locator,
  filePicker,
  fileStore,
  photoPicker,
  photoStore: createPhotoStore(),
  shareSheet,
  createPushGateway: createSocketGateway,
  notifier: createNotifier(),
  DayInput,
});
