import type { Ports } from '../shared/application/ports';
import { createSocketGateway } from '../shared/infrastructure/push/socketGateway';
import { biometrics } from './biometrics';
import { DayInput } from './DayInput';
import { device } from './device';
import { filePicker } from './filePicker';
import { fileStore } from './fileStore';
import { locator } from './locator';
import { locks } from './locks';
import { network } from './network';
import { createNotifier } from './notifier';
import { photoPicker } from './photoPicker';
import { photoStore } from './photoStore';
import { secrets } from './secrets';
import { defaultServerUrl } from './serverUrl';
import { shareSheet } from './shareSheet';
import { storage } from './storage';

export const createNativePorts = (): Ports => ({
  defaultServerUrl,
  serverSchemes: ['https'],
  storage,
  secrets,
  biometrics,
  network,
  locks,
  device,
  locator,
  filePicker,
  fileStore,
  photoPicker,
  photoStore,
  shareSheet,
  createPushGateway: createSocketGateway,
  notifier: createNotifier(),
  DayInput,
});
