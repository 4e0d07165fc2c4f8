import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { accountApi } from '../../core/contracts/accounts';
import { securityApi } from '../../core/contracts/security';
import { dropDatabase } from '../../dev/localDatabase';
import { localEnvironment } from '../../dev/localEnvironment';
import { requestCode } from '../../dev/mail';
import { httpsTransport } from '../../server/shared/http/httpsTransport';
import { readSettings } from '../../server/shared/settings';
import { inMinutes, refusalsOf } from '../support/accounts';
import { eventually } from '../support/builtServers';
import {
  newEmail,
  PASSWORD as password,
  signUp,
  visitor,
} from '../support/company';
import { runSql } from '../support/database';
import { tablesHolding } from '../support/searchTables';
import { forkServer, newDatabaseUrl } from '../support/testServer';

const settingsWith = changes =>
  readSettings({
    ...localEnvironment('postgresql:///unused', 'smtp://127.0.0.1'),
    ...changes,
  });

test.each([
  [{ TOKEN_SECRET: '' }, 'TOKEN_SECRET is not set'],
  [{ TOKEN_SECRET: 'secret' }, 'TOKEN_SECRET must be 32 random bytes'],
  [{ LEDGER_KEY: '0'.repeat(64) }, 'LEDGER_KEY is not random'],
  [{ SMTP_URL: '' }, 'SMTP_URL must name the mail server'],
  [{}, 'traffic is HTTPS only'],
])('the server won’t start with %j', (changes, message) => {
  expect(() => httpsTransport(settingsWith(changes))).toThrow(message);
});

test('a plain request is refused unless the trusted proxy ended its TLS', async () => {
  const app = httpsTransport(settingsWith({ TRUST_PROXY: '127.0.0.1' }))(
    {},
  ).get('/', async () => 'ok');
  const answerTo = async request =>
    (await app.inject({ url: '/', ...request })).body;
  const headers = { 'x-forwarded-proto': 'https' };
  expect(await answerTo({})).toContain('httpsOnly');
  expect(await answerTo({ headers, remoteAddress: '127.0.0.2' })).toContain(
    'httpsOnly',
  );
  expect(await answerTo({ headers })).toBe('ok');
});

test('answers carry security headers', async () => {
  const { headers } = await (await signUp()).send(accountApi.me, {});
  expect(Object.fromEntries(headers)).toMatchObject({
    'strict-transport-security': expect.stringContaining('max-age='),
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});

test('ten wrong passwords stop the right one for a while, but not a code', async () => {
  const { email } = (await signUp()).user;
  await refusalsOf(10, () =>
    visitor().refused(accountApi.signIn, { email, password: 'a guess' }),
  );
  expect(
    await visitor().refused(accountApi.signIn, { email, password }),
  ).toMatchObject({ status: 429 });
  await visitor().call(accountApi.signIn, {
    email,
    code: await requestCode(visitor(), email),
  });
});

describe('two servers on one database', () => {
  const databaseUrl = newDatabaseUrl();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _, answer) =>
      smtp.emit('recipient', address, answer),
    onData: (stream, _, done) =>
      stream.resume().on('end', () => smtp.emit('delivered', done())),
  });
  let servers = [];
  let log = '';

  beforeAll(async () => {
    const listener = smtp.on('error', () => {}).listen(0, '127.0.0.1');
    await once(listener, 'listening');
    const environment = {
      SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
      AUTH_RATE_LIMIT: '15',
      LOG_LEVEL: 'info',
    };
    servers = [
      await forkServer(databaseUrl, environment, text => (log += text)),
    ];
    servers.push(
      await forkServer(databaseUrl, environment, text => (log += text)),
    );
  });

  beforeEach(() => runSql('delete from attempts', [], databaseUrl));

  afterAll(async () => {
    await Promise.all(servers.map(server => server.kill()));
    await Promise.all([
      dropDatabase(databaseUrl),
      new Promise(resolve => smtp.close(resolve)),
    ]);
  });

  const guess = (index, time, email) =>
    visitor(servers[index % 2].url)
      .at(time)
      .refused(accountApi.signIn, { email, password });

  test('share the count of guesses at an account', async () => {
    const [time, email] = [inMinutes(10), newEmail()];
    expect(await refusalsOf(12, index => guess(index, time, email))).toEqual([
      'tooOften',
      'tooOften',
      ...Array(10).fill('wrongCredentials'),
    ]);
    expect(await guess(0, inMinutes(26), email)).toMatchObject({ status: 401 });
  });

  test('share the count of calls from one network address', async () => {
    const time = inMinutes(30);
    expect(
      await refusalsOf(16, index => guess(index, time, newEmail())),
    ).toEqual(['tooOften', ...Array(15).fill('wrongCredentials')]);
  });

  test('send mail again after a failure, and meanwhile keep it unreadable', async () => {
    const email = newEmail();
    const firstTry = once(smtp, 'recipient');
    await visitor(servers[0].url).call(accountApi.requestCode, { email });
    const [, refuse] = await firstTry;
    refuse(
      Object.assign(new Error(`<${email}> is busy`), { responseCode: 451 }),
    );

    const [address, accept] = await once(smtp, 'recipient');
    expect(address).toBe(email);
    expect(
      await tablesHolding([email, 'Plinthbook code'], databaseUrl),
    ).toEqual([]);
    accept();
    await once(smtp, 'delivered');
    await eventually(() => expect(log).toContain('SMTP failed'));
    expect(log).not.toContain(email);
  });

  test('log no secret, even when the query that holds it fails', async () => {
    const person = await signUp('Asha Rao', visitor(servers[0].url));
    await runSql(
      'alter table credentials add constraint no_pins check (pin_hash is null)',
      [],
      databaseUrl,
    );
    expect(
      await person.refused(securityApi.setPin, { pin: '730514', password }),
    ).toMatchObject({ status: 500 });
    // The server writes its log after it has answered.
    await eventually(() => expect(log).toContain('"statusCode":500'));
    expect(log).toContain('no_pins');
    expect(log).not.toMatch(/\b730514\b|argon2/);
    expect(
      [
        password,
        person.accessToken,
        person.refreshToken,
        person.user.email,
      ].filter(secret => log.includes(secret)),
    ).toEqual([]);
  });
});
