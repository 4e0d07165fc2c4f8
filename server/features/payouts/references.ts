import { randomBytes } from 'node:crypto';

/** Sixteen letters and digits fit the tightest of banks' fields, and no spreadsheet takes them for a number. */
const newReference = (prefix: string): string =>
  prefix + randomBytes(7).toString('hex').toUpperCase();

export const newPayoutReference = (): string => newReference('PB');
export const newBatchReference = (): string => newReference('PF');

export const PAYOUT_REFERENCE = /\bPB[\dA-F]{14}\b/i;
