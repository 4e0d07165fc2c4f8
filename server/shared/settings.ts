import * as z from 'zod';
import { scrubError } from './logging';

const FEWEST_DISTINCT_BYTES = 16;

const required = z.string('is not set');

const secret = required
  .regex(/^[0-9a-f]{64}$/i, {
    error: 'must be 32 random bytes in hex: openssl rand -hex 32',
    abort: true,
  })
  .transform(hex => Buffer.from(hex, 'hex'))
  .refine(
    bytes => new Set(bytes).size >= FEWEST_DISTINCT_BYTES,
    'is not random: openssl rand -hex 32',
  );

const network = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.literal('loopback'),
]);

const settingsSchema = z.object({
  DATABASE_URL: required.regex(
    /^postgres(ql)?:\/\//,
    'must look like postgresql://user:password@host/database',
  ),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('must be a port number')
    .int()
    .min(0)
    .max(65535)
    .default(4000),
  PUBLIC_URL: z
    .url('must be the address that people open')
    .transform(url => url.replace(/\/$/, '')),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .refine(
      list =>
        list.split(',').every(each => network.safeParse(each.trim()).success),
      'must be the proxy’s IP address or range, or several with commas between',
    )
    .optional(),
  TOKEN_SECRET: secret,
  LEDGER_KEY: secret,
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must name the mail server, such as smtps://user:password@host',
  }),
  MAIL_FROM: required.includes('@', 'must be the address that mail comes from'),
  AUTH_RATE_LIMIT: z.coerce
    .number('must be a whole number above 0')
    .int()
    .min(1)
    .default(60),
  LOG_LEVEL: z
    .enum(
      ['info', 'warn', 'error', 'silent'],
      'must be info, warn, error or silent',
    )
    .default('info'),
});

export type Settings = z.output<typeof settingsSchema>;

export class SettingsError extends Error {}

/** Rethrows a failure at start as one line that names the settings behind it. */
export const blame =
  (names: string) =>
  (cause: unknown): never => {
    // A host with several addresses fails once for each.
    const first = cause instanceof AggregateError ? cause.errors[0] : cause;
    throw new SettingsError(
      `${names} can’t be used: ${scrubError(first).message}`,
      { cause },
    );
  };

export function readSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error) {
    throw new SettingsError(
      error.issues
        .map(issue => `${issue.path.join('.')} ${issue.message}`)
        .join('\n'),
    );
  }
  return data;
}
