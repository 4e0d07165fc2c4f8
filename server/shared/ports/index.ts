import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import type { Instant } from '../../../core/domain/calendar';
import type { PayoutRail } from './payoutRail';
import type { PhotoStorage } from './photoStorage';
import type { Mailer } from './mailer';

export interface Clock {
  now(): Instant;
}

/** Makes the listener, and so decides how requests may arrive. */
export type Transport = (options: FastifyServerOptions) => FastifyInstance;

/** All that the server needs from outside, PostgreSQL aside. Each entry point hands in its own. */
export interface ServerPorts {
  clock: Clock;
  mailer: Mailer;
  transport: Transport;
  photoStorage: PhotoStorage;
  payoutRail: PayoutRail;
  /** The folder of the built browser app. */
  webRoot: string;
}
