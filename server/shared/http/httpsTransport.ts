import { readFileSync } from 'node:fs';
import fastify, { type FastifyServerOptions } from 'fastify';
import { Refusal } from '../../../core/domain/refusal';
import type { Transport } from '../ports';
import { SettingsError, type Settings } from '../settings';

/** Ends TLS here or trusts one proxy to have done so, and refuses plain requests. */
export function httpsTransport({
  TLS_CERT_FILE,
  TLS_KEY_FILE,
  TRUST_PROXY,
  PUBLIC_URL,
}: Settings): Transport {
  const https =
    TLS_CERT_FILE && TLS_KEY_FILE
      ? { cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) }
      : null;
  if (!https && !TRUST_PROXY) {
    throw new SettingsError(
      'Set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY: traffic is HTTPS only',
    );
  }
  if (!PUBLIC_URL.startsWith('https://')) {
    throw new SettingsError('PUBLIC_URL must start with https://');
  }
  return options => {
    const secured = { ...options, https, trustProxy: TRUST_PROXY };
    const app = fastify(secured as FastifyServerOptions);
    app.addHook('onRequest', async request => {
      if (request.protocol !== 'https') {
        throw new Refusal('httpsOnly', { status: 403 });
      }
    });
    return app;
  };
}
