import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import fastify, { type FastifyServerOptions } from 'fastify';
import { Refusal } from '../../../core/domain/refusal';
import type { Transport } from '../ports';
import { blame, SettingsError, type Settings } from '../settings';

function readTlsFiles(
  certFile: string,
  keyFile: string,
): { cert: Buffer; key: Buffer } {
  try {
    const files = { cert: readFileSync(certFile), key: readFileSync(keyFile) };
    createSecureContext(files);
    return files;
  } catch (error) {
    return blame('TLS_CERT_FILE and TLS_KEY_FILE')(error);
  }
}

/** Ends TLS here or trusts one proxy to have done so, and refuses plain requests. */
export function httpsTransport({
  TLS_CERT_FILE,
  TLS_KEY_FILE,
  TRUST_PROXY,
  PUBLIC_URL,
}: Settings): Transport {
  if (!TLS_CERT_FILE !== !TLS_KEY_FILE) {
    throw new SettingsError('Set both TLS_CERT_FILE and TLS_KEY_FILE');
  }
  const https =
    TLS_CERT_FILE && TLS_KEY_FILE
      ? readTlsFiles(TLS_CERT_FILE, TLS_KEY_FILE)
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
