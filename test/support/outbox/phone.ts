import { setTimeout as wait } from 'node:timers/promises';
import { QueryObserver } from '@tanstack/react-query';
import { v7 as newId } from 'uuid';
import { accountApi } from '../../../core/contracts/accounts';
import { attendanceKind } from '../../../core/contracts/attendance';
import { fieldNoteKind } from '../../../core/contracts/fieldNotes';
import { progressKind } from '../../../core/contracts/progress';
import { stockTxnKind } from '../../../core/contracts/stock';
import { createContainer } from '../../../src/app/bootstrap/createContainer';
import { locks } from '../../../src/native/locks';
import { resolve } from '../../../src/shared/application/services';
import { API } from '../../../src/shared/infrastructure/http/api';
import {
  isSetAside,
  isWaiting,
} from '../../../src/shared/infrastructure/outbox/items';
import { OUTBOX } from '../../../src/shared/infrastructure/outbox/outbox';
import { SENDER } from '../../../src/shared/infrastructure/outbox/sender';
import { startOffline } from '../../../src/shared/infrastructure/outbox/startOffline';
import {
  QUERY_CLIENT,
  queryOf,
} from '../../../src/shared/infrastructure/query/queries';
import { SESSION } from '../../../src/shared/infrastructure/session/session';
import { PASSWORD, visitor } from '../company';
import { memoryStores } from '../memoryStorage';

const KINDS = [attendanceKind, fieldNoteKind, progressKind, stockTxnKind];
const NEVER = new Promise(() => {});
const runningPhones = new Set();

export const noSignal = () => Promise.reject(new TypeError('No signal'));
export const goodSignal = (url, init) => fetch(url, init);
export const itemsIn = (url, init) =>
  url.endsWith('/sync') ? JSON.parse(init.body).items : [];
export const switchOffPhones = () =>
  runningPhones.forEach(phone => phone.kill());

export async function until(isDone) {
  while (!(await isDone())) {
    await wait(2);
  }
}

/** Every call to the device is a step, and the app can be killed just before or just after it. */
const mortal = (port, step) =>
  Object.fromEntries(
    Object.entries(port).map(([name, method]) => [
      name,
      (...args) => step().then(() => method(...args).finally(step)),
    ]),
  );

/** The app's real services, without its screens, on a phone that a test can cut off and kill. */
export async function newPhone(member, projectId, limits = {}) {
  const stores = memoryStores(limits);
  let endLife = () => {};

  const phone = {
    ...stores,
    signal: goodSignal,
    onStep: () => {},
    isAlive: false,

    /** Also restarts it. Services with one `lockScope` are tabs of one browser. */
    async start(lockScope = newId()) {
      phone.kill();
      let isAlive = (phone.isAlive = true);
      const step = async (whenDead = () => NEVER) => {
        if (isAlive) {
          phone.onStep();
        }
        return isAlive ? undefined : whenDead();
      };
      const container = createContainer(
        {
          defaultServerUrl: process.env.TEST_SERVER_URL,
          storage: mortal(phone.storage, step),
          secrets: mortal(phone.secrets, step),
          photoStore: mortal(phone.photoStore, step),
          // A call left hanging would leave its timer running.
          network: mortal({ fetch: (...call) => phone.signal(...call) }, () =>
            step(noSignal),
          ),
          locks: { hold: (name, work) => locks.hold(lockScope + name, work) },
          device: {
            ...mortal({ id: async () => 'a test phone' }, step),
            locale: () => 'en',
            now: () => new Date().toISOString(),
          },
        },
        [{ queuedKinds: KINDS.map(kind => ({ kind })) }],
      );
      const [api, client, outbox, sender, session] = [
        API,
        QUERY_CLIENT,
        OUTBOX,
        SENDER,
        SESSION,
      ].map(token => resolve(container, token));
      const death = new Promise(die => {
        endLife = () => {
          isAlive = phone.isAlive = false;
          sender.actor.stop();
          runningPhones.delete(phone);
          die(undefined);
        };
      });
      const unlessKilled = work => Promise.race([work, death]);
      Object.assign(phone, {
        api,
        client,
        outbox,
        sender,
        session,
        unlessKilled,
      });
      runningPhones.add(phone);
      await unlessKilled(session.restore().then(() => startOffline(container)));
    },
    kill: () => endLife(),

    async signIn({ user } = member) {
      const tokens = await visitor().call(accountApi.signIn, {
        email: user.email,
        password: PASSWORD,
      });
      await phone.unlessKilled(phone.session.adopt(tokens));
      await phone.unlessKilled(
        phone.outbox.load(phone.outbox.state.getState().owner),
      );
    },

    queue: (kind, ...payloads) =>
      phone.unlessKilled(
        phone.outbox.add(
          projectId,
          payloads.map(payload => ({ kind, payload })),
        ),
      ),
    async takePhoto(bytes) {
      const id = newId();
      await phone.photoStore.keep(id, new Blob([bytes]));
      return id;
    },

    /** Holds a read open, as a screen does. */
    watch(operation, input, shape = 'record') {
      const { user } = phone.session.state.getState();
      const observer = new QueryObserver(
        phone.client,
        queryOf({ ...phone, user }, { operation, input, shape }),
      );
      observer.subscribe(() => {});
      return observer;
    },

    items: () => phone.outbox.state.getState().items,
    waiting: () => phone.items().filter(isWaiting),
    setAside: () => phone.items().filter(isSetAside),
    backedOff: () =>
      until(() => phone.sender.actor.getSnapshot().matches('backingOff')),
    /** Sends until nothing waits or the app is killed, skipping the pauses. */
    sendAll: () =>
      until(() => {
        if (phone.isAlive) {
          phone.sender.hurry();
        }
        return !phone.isAlive || phone.waiting().length === 0;
      }),
  };
  await phone.start();
  await phone.signIn();
  return phone;
}
