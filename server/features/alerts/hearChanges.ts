import { once } from 'node:events';
import { setTimeout as wait } from 'node:timers/promises';
import pg from 'pg';
import type { Services } from '../../shared/context';
import { ALERTS_CHANNEL } from './announce';

const RETRY_MS = 1_000;
const PROBE_MS = 15_000;

interface Hearer {
  onChange(companyId: string): void;
  /** Whatever was announced while there was no connection is lost. */
  onConnected(): void;
}

/** Listens on a connection of its own, made again whenever it is lost, until the returned function is called. */
export function hearChanges(
  { settings, log }: Services,
  { onChange, onConnected }: Hearer,
): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function listenUntilLost(): Promise<void> {
    const client = new pg.Client({
      connectionString: settings.DATABASE_URL,
      application_name: ALERTS_CHANNEL,
      connectionTimeoutMillis: PROBE_MS,
      query_timeout: PROBE_MS,
    });
    // A link that dies silently shows it only when it is used.
    const probe = setInterval(
      () => client.query('select 1').catch(() => client.end()),
      PROBE_MS,
    );
    client.on('error', () => client.end());
    client.on('notification', ({ payload = '' }) => onChange(payload));
    try {
      await client.connect();
      await client.query(`listen ${ALERTS_CHANNEL}`);
      onConnected();
      await once(client, 'end', { signal });
    } finally {
      clearInterval(probe);
      await client.end();
    }
  }

  async function keepListening(): Promise<void> {
    while (!signal.aborted) {
      await listenUntilLost().catch(async err => {
        if (!signal.aborted) {
          log.warn({ err }, 'Lost the connection that alerts arrive on');
          await wait(RETRY_MS);
        }
      });
    }
  }

  const listening = keepListening();
  return () => {
    stopping.abort();
    return listening;
  };
}
