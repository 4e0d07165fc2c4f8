import { PLINTHBOOK_SERVER_URL } from '@env';

/** Fixed when the bundle is made. Empty if the build names no server. */
export const defaultServerUrl: string = (PLINTHBOOK_SERVER_URL ?? '').replace(
  /\/+$/,
  '',
);
