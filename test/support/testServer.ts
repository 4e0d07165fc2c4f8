import { fork } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { dropDatabase, localDatabaseUrl } from '../../dev/localDatabase';

export const TEST_WEB_ROOT = '.cache/test-web';

export const newDatabaseUrl = () =>
  localDatabaseUrl(`plinthbook_test_${randomBytes(6).toString('hex')}`);

/** The real server, in a process of its own. */
export async function forkServer(
  databaseUrl,
  environment = {},
  onLog = text => process.stdout.write(text),
) {
  // Any process may run a mail job, so all of them send to the first one's mailbox.
  const settings = { SMTP_URL: process.env.TEST_SMTP_URL, ...environment };
  const child = fork(
    'test/support/serverProcess.ts',
    [databaseUrl, TEST_WEB_ROOT, JSON.stringify(settings)],
    {
      execArgv: ['--import', 'tsx'],
      stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    },
  );
  child.stdout.on('data', onLog);
  const exited = once(child, 'close');
  const [addresses] = await Promise.race([
    once(child, 'message'),
    exited.then(() => []),
  ]);
  if (!addresses) {
    throw new Error('The test server did not start');
  }
  return {
    ...addresses,
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}

/** One server and one new database for a whole run. Tests keep apart by each making a company. */
export async function startSharedServer() {
  const databaseUrl = newDatabaseUrl();
  const server = await forkServer(databaseUrl);
  process.env.TEST_DATABASE_URL = databaseUrl;
  process.env.TEST_SERVER_URL = server.url;
  process.env.TEST_SMTP_URL = server.smtpUrl;
  return async () => {
    await server.kill();
    await dropDatabase(databaseUrl);
  };
}
