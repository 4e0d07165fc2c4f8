import { setTimeout as wait } from 'node:timers/promises';
import pg from 'pg';
import { alertApi } from '../../core/contracts/alerts';
import { ledgerApi } from '../../core/contracts/ledger';
import { payoutApi } from '../../core/contracts/payouts';
import { ACCOUNT_ENDINGS } from '../../dev/bank';
import { dropDatabase } from '../../dev/localDatabase';
import { startBank } from '../support/bank';
import { visitor } from '../support/company';
import { newPayer, payoutsOf } from '../support/payouts';
import { forkServer, newDatabaseUrl } from '../support/testServer';

const MINUTES = 60_000;
const databaseUrl = newDatabaseUrl();
let bank, server, database;

const start = async () =>
  (server = await forkServer(databaseUrl, { BANK_URL: bank.url }));
const chase = () =>
  database.query(`select graphile_worker.add_job('chasePayouts')`);

async function until(isDone) {
  while (!(await isDone())) {
    await wait(40);
  }
}

beforeAll(async () => {
  bank = await startBank();
  await start();
  database = new pg.Client(databaseUrl);
  await database.connect();
}, MINUTES);

afterAll(async () => {
  await Promise.all([server.kill(), database.end(), bank.stop()]);
  await dropDatabase(databaseUrl);
});

it(
  'neither loses nor doubles a payment when the server is killed at every step',
  async () => {
    const world = await newPayer({ client: visitor(server.url) });
    const admin = () => visitor(server.url).as(world.admin);
    const payer = () => payoutsOf({ ...world, admin: admin() });
    const states = async () =>
      (await database.query('select state from payouts')).rows.map(
        row => row.state,
      );
    // Lets the test stop a transaction that has just written a given state.
    await database.query(`
    create function pause() returns trigger language plpgsql as
      'begin perform pg_advisory_xact_lock_shared(hashtext(new.state)); return null; end';
    create trigger pause after insert or update on payouts for each row execute function pause();
    select pg_advisory_lock(hashtext(state)) from unnest('{pending,processing,paid}'::text[]) as state`);
    async function killWhileWriting(state) {
      const blocked =
        'select from pg_stat_activity where pg_backend_pid() = any(pg_blocking_pids(pid))';
      await until(async () => (await database.query(blocked)).rowCount);
      await server.kill();
      await database.query('select pg_advisory_unlock(hashtext($1))', [state]);
    }
    const quote = await world.quote('8000');

    await Promise.allSettled([
      world.confirm(quote),
      killWhileWriting('pending'),
    ]);
    expect(await states()).toEqual([]);

    await start();
    const payout = await payer().confirm(quote);
    await killWhileWriting('processing');
    expect([await states(), bank.transfers]).toEqual([['pending'], []]);

    const killedAtBank = new Promise(
      resolve => (bank.beforeAnswer = () => server.kill().then(resolve)),
    );
    await start().then(chase);
    await killedAtBank;
    bank.beforeAnswer = async () => {};
    expect(await states()).toEqual(['processing']);

    await start().then(chase);
    await killWhileWriting('paid');
    expect(await states()).toEqual(['processing']);

    await start().then(chase);
    await until(async () => (await states())[0] === 'paid');
    await expect(payer().confirm(quote)).rejects.toThrow('quoteUsed');
    expect(new Set(bank.transfers.map(({ reference }) => reference))).toEqual(
      new Set([payout.reference]),
    );
    expect(
      (await admin().call(ledgerApi.entries, { kind: 'payout' })).items,
    ).toMatchObject([{ amount: '8000.00' }]);
  },
  3 * MINUTES,
);

it('keeps the amount reserved while the bank is silent, and frees it when the bank refuses', async () => {
  const world = await newPayer({ client: visitor(server.url) });
  await world.setBankDetails({
    accountNumber: `5010${ACCOUNT_ENDINGS.silent}`,
  });
  const silent = await world.send('6000');
  await world.setBankDetails({
    accountNumber: `5010${ACCOUNT_ENDINGS.refused}`,
  });
  const refused = await world.send('4000');
  await until(async () => (await world.readPayout(refused)).state === 'failed');

  expect((await world.readPayout(silent)).state).toBe('processing');
  expect(await world.balance()).toMatchObject({
    balance: '10000.00',
    available: '4000.00',
  });
  expect((await world.admin.refused(payoutApi.cancel, silent)).status).toBe(
    409,
  );
  await expect(world.settle(silent, 'failed')).rejects.toThrow(
    'onlyBankCanFail',
  );
  await expect(world.batch(silent)).rejects.toThrow('payoutNotPending');
  expect((await world.admin.call(alertApi.list, {})).items[0]).toMatchObject({
    kind: 'payoutFailed',
    refId: refused.id,
  });
});
