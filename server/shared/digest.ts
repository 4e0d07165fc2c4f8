import { createHmac } from 'node:crypto';
import type { Services } from './context';

/** A keyed hash: without the server's secret, a copy of the database can't be searched by guessing. */
export const digestOf = (
  { settings }: Services,
  purpose: string,
  ...parts: string[]
): string =>
  createHmac('sha256', settings.TOKEN_SECRET)
    .update(JSON.stringify([purpose, ...parts]))
    .digest('base64url');
