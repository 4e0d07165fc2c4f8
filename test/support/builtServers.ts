import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { setTimeout as wait } from 'node:timers/promises';
import { startBuiltServer } from '../../dev/builtServer';
import { dropDatabase, ensureDatabase } from '../../dev/localDatabase';
import { runSql } from './database';
import { newDatabaseUrl } from './testServer';

/** Gives a group of tests the production build and an empty database, and clears both away afterwards. */
export function builtServers() {
  const folder = `.cache/server-${randomUUID()}`;
  const databaseUrl = newDatabaseUrl();
  const started = [];
  const database = new URL(databaseUrl).pathname.slice(1);

  beforeAll(async () => {
    execFileSync('npm', ['run', 'build:server', '--', `--outdir=${folder}`], {
      stdio: 'pipe',
    });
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
