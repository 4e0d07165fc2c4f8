import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rmSync, symlinkSync } from 'node:fs';
import { resolve } from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';
import { startBuiltServer } from '../../dev/builtServer';
import { dropDatabase, ensureDatabase } from '../../dev/localDatabase';
import { runSql } from './database';
import { newDatabaseUrl, TEST_WEB_ROOT } from './testServer';

const buildServer = folder =>
  execFileSync('npm', ['run', 'build:server', '--', `--outdir=${folder}`], {
    stdio: 'pipe',
  });

/** Settings with which the server ends TLS itself, under a new self-signed certificate. */
export function ownHttps(folder) {
  const [cert, key] = ['cert.pem', 'key.pem'].map(name =>
    resolve(folder, name),
  );
  const request =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync(
    'openssl',
    [...request.split(' '), '-out', cert, '-keyout', key],
    { stdio: 'pipe' },
  );
  return { TLS_CERT_FILE: cert, TLS_KEY_FILE: key, TRUST_PROXY: '' };
}

/** The server and the browser app as they are shipped, over HTTPS, on an empty database. */
export async function startRelease() {
  const cwd = `.cache/release-${randomUUID()}`;
  const databaseUrl = newDatabaseUrl();
  buildServer(`${cwd}/dist/server`);
  symlinkSync(resolve(TEST_WEB_ROOT), `${cwd}/dist/web`);
  for (const name of ['assets', 'drizzle']) {
    symlinkSync(resolve(name), `${cwd}/${name}`);
  }
  await ensureDatabase(databaseUrl);
  const server = await startBuiltServer(databaseUrl, ownHttps(cwd), { cwd });
  return {
    url: server.visitor.url,
    mail: server.mailbox.messages,
    async stop() {
      await server.stop();
      rmSync(cwd, { recursive: true });
      await dropDatabase(databaseUrl);
    },
  };
}

/** Gives a group of tests the production build and an empty database, and clears both away afterwards. */
export function builtServers() {
  const folder = `.cache/server-${randomUUID()}`;
  const databaseUrl = newDatabaseUrl();
  const started = [];
  const database = new URL(databaseUrl).pathname.slice(1);

  beforeAll(async () => {
    buildServer(folder);
    await ensureDatabase(databaseUrl);
  });
  afterEach(async () => {
    for (const server of started.splice(0)) {
      server.process.kill('SIGKILL');
      await server.stop();
    }
  });
  afterAll(async () => {
    rmSync(folder, { recursive: true });
    await dropDatabase(databaseUrl);
  });

  return {
    folder,
    database,
    databaseUrl,
    cutConnections: () =>
      runSql(
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = user',
        [database],
      ),
    async start(environment = {}) {
      const server = await startBuiltServer(databaseUrl, environment, {
        folder,
        onError: () => {},
      });
      started.push(server);
      return server;
    },
  };
}

/** Tries again until nothing is thrown. When the time is up, the failure stands. */
export async function eventually(attempt, seconds = 30) {
  const deadline = Date.now() + seconds * 1000;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await wait(50);
    }
  }
}
