import fastify from 'fastify';
import { createTranslator } from '../core/locales/translator';
import type { Listener, Services } from '../server/shared/context';
import { connect } from '../server/shared/database/connect';
import type { ServerPorts } from '../server/shared/ports';
import { readSettings } from '../server/shared/settings';
import { localEnvironment } from './localEnvironment';

/** Lets seeds and tests call the server's functions directly, with a local server's keys and no port but the clock. */
export const localServices = (
  databaseUrl: string,
  listeners: Listener[] = [],
): Services => ({
  settings: readSettings(localEnvironment(databaseUrl, 'smtp://127.0.0.1')),
  ports: { clock: { now: () => new Date().toISOString() } } as ServerPorts,
  database: connect(databaseUrl, console.error),
  translator: createTranslator(),
  listeners,
  log: fastify().log,
});
