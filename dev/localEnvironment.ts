import { createHash } from 'node:crypto';

const wellKnownKey = (name: string): string =>
  createHash('sha256').update(`plinthbook local ${name}`).digest('hex');

/** Settings for a server on loopback. Its keys are public, so it must never hold real data. */
export const localEnvironment = (
  databaseUrl: string,
  smtpUrl: string,
): Record<string, string> => ({
  DATABASE_URL: databaseUrl,
  HOST: '127.0.0.1',
  PORT: '0',
  PUBLIC_URL: 'https://plinthbook.test',
  TOKEN_SECRET: wellKnownKey('tokens'),
  LEDGER_KEY: wellKnownKey('ledger'),
  SMTP_URL: smtpUrl,
  MAIL_FROM: 'Plinthbook <no-reply@plinthbook.test>',
  AUTH_RATE_LIMIT: '100000',
  LOG_LEVEL: 'warn',
});
