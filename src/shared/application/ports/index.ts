import type { Biometrics } from './biometrics';
import type { DayInput } from './dayInput';
import type { Device } from './device';
import type { FilePicker, FileStore, ShareSheet } from './files';
import type { Locator } from './location';
import type { Locks, Network } from './network';
import type { Notifier } from './notifier';
import type { PhotoPicker, PhotoStore } from './photos';
import type { CreatePushGateway } from './push';
import type { KeyValueStore, SecretStore } from './storage';

/** All that the app needs from a device. Each entry point hands in its own. */
export interface Ports {
  defaultServerUrl: string;
  /** What an address typed at sign-in may start with. Left out, the server can't be changed. */
  serverSchemes?: readonly ('https' | 'http')[];
  storage: KeyValueStore;
  secrets: SecretStore;
  /** Left out where nothing can guard a secret, as in a browser. */
  biometrics?: Biometrics;
  network: Network;
  locks: Locks;
  device: Device;
  locator: Locator;
  filePicker: FilePicker;
  fileStore: FileStore;
  photoPicker: PhotoPicker;
  photoStore: PhotoStore;
  shareSheet: ShareSheet;
  createPushGateway: CreatePushGateway;
  notifier: Notifier;
  DayInput: DayInput;
}
