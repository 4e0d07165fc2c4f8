import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];
const NO_SUCH_DATABASE = '3D000';

/** A set-up fault, whose message is its remedy. */
export class SetupError extends Error {}

/** A database on the server in DATABASE_URL, or else on the local server as the current user. */
export function localDatabaseUrl(name: string): string {
  const host =
    SOCKET_FOLDERS.find(folder => existsSync(`${folder}/.s.PGSQL.5432`)) ??
    'localhost';
  const url = new URL(
    process.env.DATABASE_URL ||
      `postgresql://${userInfo().username}@${encodeURIComponent(host)}`,
  );
  url.pathname = name;
  return url.href;
}

const nameIn = (url: string): string =>
  pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));

async function runOnce(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function ensureDatabase(url: string): Promise<void> {
  try {
    await runOnce(url, 'select 1');
  } catch (error) {
    if ((error as pg.DatabaseError).code !== NO_SUCH_DATABASE) {
      throw error;
    }
    await runOnce(
      localDatabaseUrl('postgres'),
      `create database ${nameIn(url)}`,
    );
  }
}

export const copyDatabase = (fromUrl: string, toUrl: string): Promise<void> =>
  runOnce(
    localDatabaseUrl('postgres'),
    `create database ${nameIn(toUrl)} template ${nameIn(fromUrl)} strategy file_copy`,
  );

export const dropDatabase = (url: string): Promise<void> =>
  runOnce(
    localDatabaseUrl('postgres'),
    `drop database if exists ${nameIn(url)}`,
  );

/** Rethrows a missing server, user or right as one line that says what to do. */
export function explainSetupFault(error: Error): never {
  const { code = '' } = (error.cause ?? error) as { code?: string };
  const { user, host } = new pg.Client(localDatabaseUrl('postgres'));
  const startServer = `No PostgreSQL server answers at ${host}: start it, or set DATABASE_URL to one that runs.`;
  const remedy = {
    ECONNREFUSED: startServer,
    ENOENT: startServer,
    ENOTFOUND: startServer,
    '28000': `PostgreSQL does not admit "${user}": run sudo -u postgres createuser --createdb --createrole ${user}`,
    '28P01': `PostgreSQL refused the password of "${user}": put the right one in DATABASE_URL.`,
    '42501': `"${user}" lacks a right: run sudo -u postgres psql -c 'alter role "${user}" createdb createrole'`,
  }[code];
  throw remedy ? new SetupError(remedy) : error;
}
