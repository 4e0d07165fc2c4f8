import { setTimeout as wait } from 'node:timers/promises';
import { afterEach, expect, it } from '@jest/globals';
import { createRandom } from '../../dev/random';
import { drawPhoto } from '../../dev/sample/photos';
import { isRetryable } from '../../src/shared/application/toProblem';
import { daysAgo } from '../support/company';
import {
  goodSignal,
  newPhone,
  noSignal,
  switchOffPhones,
} from '../support/outbox/phone';
import { newSite, problemAnswer } from '../support/outbox/site';

const OPERATIONS = Number(process.env.SIMULATED_OPERATIONS ?? 450);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const TIMEOUT_MS = 30_000 + OPERATIONS * 60;
const TABLES = [
  'progress_entries',
  'stock_transactions',
  'field_notes',
  'attendance',
];

afterEach(switchOffPhones);

/** Each call may meet one of these. A copy goes at once, or long after the phone has moved on. */
function badSignal(random, lateCopies, count) {
  const troubles = {
    lostRequest: noSignal,
    lostAnswer: (url, init) => fetch(url, init).then(noSignal),
    faultBefore: () => problemAnswer(random.pick([500, 503])),
    faultAfter: (url, init) => fetch(url, init).then(() => problemAnswer(502)),
    notSignedIn: () => problemAnswer(401),
    copy: async (url, init) =>
      (await Promise.all([fetch(url, init), fetch(url, init)]))[1],
    lateCopy(url, init) {
      if (url.endsWith('/sync')) {
        lateCopies.push(() => fetch(url, init));
      }
      return random.pick([goodSignal, noSignal])(url, init);
    },
  };
  return (url, init) => {
    if (random.chance(0.65)) {
      return fetch(url, init);
    }
    const trouble = random.pick(Object.keys(troubles));
    count(trouble);
    return troubles[trouble](url, init);
  };
}

async function revive(phone) {
  while (!phone.isAlive || !phone.session.state.getState().user) {
    await (phone.isAlive ? phone.signIn() : phone.start());
  }
}

it(
  `applies each of ${OPERATIONS} operations once or shows it as refused, whatever befalls three phones`,
  async () => {
    const site = await newSite();
    const marks = await site.marks(Math.ceil(OPERATIONS / 2));
    const photo = await drawPhoto();
    const saved = new Map();
    const lateCopies = [];
    const tally = {};
    const count = event => (tally[event] = (tally[event] ?? 0) + 1);

    async function somethingToRecord(phone, random) {
      const qty = String(random.between(1, 20));
      const date = daysAgo(random.chance(0.05) ? -2 : 0);
      if (random.chance(0.03)) {
        const photoIds = [await phone.takePhoto(photo)];
        return ['fieldNote', site.note({ photoIds })];
      }
      return random.pick([
        ['progress', site.progress(qty, { date })],
        ['stockTxn', site.entry(random.pick(['receive', 'issue']), qty)],
        ['attendance', random.pick(marks)],
      ]);
    }

    async function workAllDay(number) {
      const random = createRandom(SEED * 3 + number);
      const phone = await newPhone(site.admin, site.projectId);
      // Read from the disk's side, since the app can be killed before it learns that a write worked.
      const { setMany } = phone.storage;
      phone.storage.setMany = async entries => {
        await setMany(entries);
        for (const { id, op } of Object.values(entries).map(JSON.parse)) {
          saved.set(id, op);
        }
      };
      await phone.start();
      const signal = badSignal(random, lateCopies, count);
      phone.onStep = () => random.chance(0.01) && count('kill') && phone.kill();

      for (let done = number; done < OPERATIONS;) {
        await revive(phone);
        if (random.chance(0.1) || phone.signal === goodSignal) {
          phone.signal = random.chance(0.2) ? noSignal : signal;
        }
        const [kind, payload] = await somethingToRecord(phone, random);
        const isSignedIn = phone.session.state.getState().user;
        if (isSignedIn && (await phone.queue(kind, payload))) {
          done += 3;
          phone.sender.hurry();
        }
        await (random.chance(0.05) && lateCopies.shift()?.());
        await wait(random.between(0, 20));
      }

      Object.assign(phone, { onStep: () => {}, signal: goodSignal });
      await phone.start();
      // A refresh whose answers were lost may have ended the sign-in.
      await phone.session.accessToken().catch(() => phone.signIn());
      await phone.outbox.requeue(
        phone.setAside().filter(({ verdict }) => isRetryable(verdict.problem)),
      );
      await phone.sendAll();
      return phone.setAside();
    }

    const setAside = (await Promise.all([0, 1, 2].map(workAllDay))).flat();
    for (const send of lateCopies) {
      await send();
    }

    const rows = (await Promise.all(TABLES.map(site.rowsOf))).flat();
    const idsOf = records => records.map(({ id }) => id).sort();
    expect(saved.size).toBeGreaterThanOrEqual(OPERATIONS);
    expect(idsOf([...rows, ...setAside])).toEqual([...saved.keys()].sort());

    const total = isCounted =>
      rows
        .map(({ id }) => saved.get(id))
        .filter(isCounted)
        .reduce((sum, { payload }) => sum + Number(payload.qty), 0);
    expect(Number(await site.installed())).toBe(
      total(({ kind }) => kind === 'progress'),
    );
    expect(Number((await site.stock()).onHand)).toBe(
      total(({ payload }) => payload.kind === 'receive') -
        total(({ payload }) => payload.kind === 'issue'),
    );
    const reasons = setAside.map(({ verdict }) => verdict.problem);
    expect(
      reasons.filter(
        ({ status, code }) =>
          status !== 409 && !['futureDate', 'insufficientStock'].includes(code),
      ),
    ).toEqual([]);
    if (process.env.SIMULATED_OPERATIONS) {
      console.info({ ...tally, applied: rows.length, refused: reasons.length });
    }
  },
  TIMEOUT_MS,
);
