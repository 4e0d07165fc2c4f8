import { EventEmitter, on, once } from 'node:events';
import WebSocket from 'ws';
import { accountApi } from '../../core/contracts/accounts';
import { ALERT_SOCKET, alertApi } from '../../core/contracts/alerts';
import { memberApi } from '../../core/contracts/members';
import { createPollingGateway } from '../../dev/app/pollingGateway';
import { dropDatabase } from '../../dev/localDatabase';
import { createSocketGateway } from '../../src/shared/infrastructure/push/socketGateway';
import { newAlertingCompany } from '../support/alerts';
import { visitor } from '../support/company';
import { runSql } from '../support/database';
import { forkServer, newDatabaseUrl } from '../support/testServer';

// Node 20 has none of its own. Unlike a browser's, this one throws errors that nobody listens for.
globalThis.WebSocket = class extends WebSocket {
  constructor(url) {
    super(url);
    this.on('error', () => {});
  }
};

const cleanUps = [];
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) {
    await cleanUp();
  }
});

/** Registers a member's device, and answers a function that waits for its next message. */
function listen(
  member,
  url = process.env.TEST_SERVER_URL,
  createGateway = createSocketGateway,
) {
  const gateway = createGateway({ url, language: 'en' });
  const device = new EventEmitter();
  const messages = on(device, 'message');
  gateway.onMessage(message => device.emit('message', message));
  gateway.register(member.accessToken);
  cleanUps.push(() => gateway.register(null));
  return async () => (await messages.next()).value[0];
}

async function greet(greeting) {
  const socket = new WebSocket(process.env.TEST_SERVER_URL + ALERT_SOCKET.path);
  const messages = [];
  socket.on('message', data => messages.push(JSON.parse(data)));
  const closeCode = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  socket.send(greeting);
  return { socket, messages, closeCode };
}

describe.each([
  ['socket', createSocketGateway],
  ['polling', createPollingGateway],
])('the %s gateway', (_, createGateway) => {
  it('delivers what waits, then what arrives', async () => {
    const { admin, draftDebitNote } = await newAlertingCompany();
    const waiting = await draftDebitNote();
    const next = listen(admin, undefined, createGateway);
    expect(await next()).toMatchObject({
      type: 'alerts',
      items: [{ refId: waiting.id }],
    });

    const { id } = await draftDebitNote();

    expect(await next()).toMatchObject({
      unreadCount: 2,
      items: [{ refId: id, title: 'Debit note to approve' }, {}],
    });
  });

  it('reports a token that the server refuses', async () => {
    const next = listen({ accessToken: 'expired' }, undefined, createGateway);

    expect(await next()).toEqual({ type: 'tokenRefused', token: 'expired' });
  });
});

describe('the socket', () => {
  it('tells a device what was read on another', async () => {
    const { admin, draftDebitNote } = await newAlertingCompany();
    await draftDebitNote();
    const next = listen(admin);
    await next();

    await admin.call(alertApi.markAllRead, {});

    expect(await next()).toMatchObject({ unreadCount: 0, items: [] });
  });

  it.each([
    [
      'was removed',
      4403,
      (admin, member) => admin.call(memberApi.remove, { id: member.user.id }),
    ],
    ['signed out', 4401, (_, member) => member.call(accountApi.signOut, {})],
  ])('sends nothing more to a member who %s', async (_, code, leave) => {
    const { admin, addMember, draftDebitNote } = await newAlertingCompany();
    const partner = await addMember('admin');
    const { socket, messages, closeCode } = await greet(
      JSON.stringify({ token: partner.accessToken }),
    );
    await once(socket, 'message');

    await leave(admin, partner);
    await draftDebitNote();

    expect(await closeCode).toBe(code);
    expect(messages).toMatchObject([{ items: [] }]);
  });

  it.each([
    ['not JSON', 4401, 'hello'],
    ['too large', 1009, 'x'.repeat(5000)],
  ])('closes on a greeting that is %s', async (_, code, greeting) => {
    expect(await (await greet(greeting)).closeCode).toBe(code);
  });

  it('delivers from another process, across a cut database link and a restart', async () => {
    const databaseUrl = newDatabaseUrl();
    cleanUps.push(() => dropDatabase(databaseUrl));
    async function anotherServer(environment = {}) {
      const started = await forkServer(databaseUrl, {
        LOG_LEVEL: 'error',
        ...environment,
      });
      cleanUps.push(started.kill);
      return started;
    }
    const { admin, draftDebitNote } = await newAlertingCompany({
      client: visitor((await anotherServer()).url),
    });
    const server = await anotherServer();
    const next = listen(admin, server.url);
    await next();

    await draftDebitNote();
    expect((await next()).unreadCount).toBe(1);

    const cut = await runSql(
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = 'plinthbook_alerts'`,
      [],
      databaseUrl,
    );
    expect(cut).toHaveLength(2);
    await draftDebitNote();
    expect((await next()).unreadCount).toBe(2);

    await server.kill();
    await draftDebitNote();
    await anotherServer({ PORT: new URL(server.url).port });
    expect((await next()).unreadCount).toBe(3);
  }, 240_000);
});
