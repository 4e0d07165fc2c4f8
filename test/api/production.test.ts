import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import https from 'node:https';
import { setTimeout as wait } from 'node:timers/promises';
import pg from 'pg';
import { inviteApi } from '../../core/contracts/members';
import { localEnvironment } from '../../dev/localEnvironment';
import { builtServers, eventually, ownHttps } from '../support/builtServers';
import { newCompany, newEmail } from '../support/company';
import { runSql } from '../support/database';

const { folder, database, databaseUrl, start, cutConnections } = builtServers();

const healthOf = async ({ url, headers }) =>
  (await fetch(`${url}/health`, { headers })).status;

function failureToStart(changes) {
  const { status, stderr } = spawnSync(
    process.execPath,
    [`${folder}/main.mjs`],
    {
      env: {
        ...process.env,
        ...localEnvironment(databaseUrl, 'smtp://127.0.0.1'),
        TRUST_PROXY: '127.0.0.1',
        ...changes,
      },
      encoding: 'utf8',
      timeout: 30_000,
    },
  );
  return { status, lines: stderr.trim().split('\n') };
}

const oneLine = pattern => ({
  status: 1,
  lines: [expect.stringMatching(pattern)],
});

test.each([
  [{ PORT: 'eighty' }, /^PORT must be a port number$/],
  [{ TRUST_PROXY: 'true' }, /^TRUST_PROXY must be the proxy’s IP address/],
  [
    { TLS_CERT_FILE: 'app.json', TLS_KEY_FILE: 'app.json' },
    /^TLS_CERT_FILE and TLS_KEY_FILE can’t be used/,
  ],
  [
    { DATABASE_URL: 'postgresql://nobody@%2Fno%2Fsuch%2Ffolder/books' },
    /^DATABASE_URL can’t be used: connect ENOENT/,
  ],
])('a start with %j fails in one line', (changes, pattern) => {
  expect(failureToStart(changes)).toEqual(oneLine(pattern));
});

test('it serves HTTPS from its own files, and a second server names the port that is taken', async () => {
  const settings = ownHttps(folder);
  const { visitor } = await start(settings);

  const [response] = await once(
    https.get(`${visitor.url}/health`, {
      ca: readFileSync(settings.TLS_CERT_FILE),
    }),
    'response',
  );
  expect(response.resume().statusCode).toBe(200);
  await expect(fetch(visitor.url.replace('https', 'http'))).rejects.toThrow();
  expect(failureToStart({ PORT: new URL(visitor.url).port })).toEqual(
    oneLine(/^HOST and PORT can’t be used: .*already in use/),
  );
});

test('behind a proxy, /health is good only while the database takes writes', async () => {
  const { visitor } = await start();
  const change = async setting => {
    await runSql(`alter database ${database} ${setting}`);
    await cutConnections();
  };
  const expectHealth = status =>
    eventually(async () => expect(await healthOf(visitor)).toBe(status));
  expect(await healthOf({ url: visitor.url })).toBe(403);
  const { addParty } = await newCompany({ client: visitor });

  await change('allow_connections false');
  await expectHealth(503);
  await expect(addParty()).rejects.toThrow(/503.*databaseAway/);
  await change('allow_connections true');
  await expectHealth(200);
  await change('set default_transaction_read_only = on');
  await eventually(() => expect(addParty()).rejects.toThrow('500'));
  expect(await healthOf(visitor)).toBe(503);
  await change('reset all');
  await expectHealth(200);
});

test('mail goes out again after the database has had no connections to spare', async () => {
  const { visitor, mailbox } = await start();
  const { admin } = await newCompany({ client: visitor });
  const invite = email =>
    admin.call(inviteApi.create, { email, role: 'engineer' });

  await runSql(`alter database ${database} allow_connections false`);
  await runSql(
    `select pg_terminate_backend(pid) from (
      select pid from pg_stat_activity where datname = $1 and usename = user and query not ilike '%listen%' offset 1
    ) as all_but_one`,
    [database],
  );
  for (const atOnce of [1, 3, 1, 3]) {
    await Promise.allSettled(
      Array.from({ length: atOnce }, () => invite(newEmail())),
    );
    await wait(500);
  }
  await runSql(`alter database ${database} allow_connections true`);

  const to = newEmail();
  await eventually(() => invite(to));
  await eventually(() =>
    expect(mailbox.messages).toContainEqual(expect.objectContaining({ to })),
  );
});

test('told to stop, it takes no new call, answers the one under way and ends well', async () => {
  const server = await start();
  const { addParty } = await newCompany({ client: server.visitor });
  const blocker = new pg.Client(databaseUrl);
  await blocker.connect();
  await blocker.query('begin; lock table parties');
  const underWay = addParty({ name: 'Last Works' });
  await eventually(async () =>
    expect(
      (
        await blocker.query(
          `select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))`,
        )
      ).rowCount,
    ).not.toBe(0),
  );

  const exited = once(server.process, 'exit');
  server.process.kill('SIGTERM');
  await eventually(() => expect(healthOf(server.visitor)).rejects.toThrow());
  await blocker.end();

  expect(await underWay).toMatchObject({ name: 'Last Works' });
  expect(await exited).toEqual([0, null]);
});
