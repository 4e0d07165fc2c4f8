import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { accountApi } from '../../core/contracts/accounts';
import { advanceApi } from '../../core/contracts/advances';
import { ledgerAuditApi } from '../../core/contracts/ledgerAudit';
import { stockApi } from '../../core/contracts/stock';
import { syncApi } from '../../core/contracts/sync';
import { builtServers, eventually } from '../support/builtServers';
import { daysAgo, newEmail, today } from '../support/company';
import { runSql } from '../support/database';
import { newStore } from '../support/stock';
import { queued } from '../support/sync';
import { addWorker, markOf } from '../support/workforce';

const CLIENTS = 6;
const ROUNDS = 90;
const BAGS = 75;

const { databaseUrl, start, cutConnections } = builtServers();
const query = text => runSql(text, [], databaseUrl);
const idsOf = records => records.map(({ id }) => id).sort();

/** A mail server that hangs, refuses or works, as `state` says. */
async function startMail() {
  const mail = { state: 'hanging', delivered: new Set() };
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_, answer) =>
      mail.state !== 'hanging' &&
      answer(
        mail.state === 'down' &&
          Object.assign(new Error('Down'), { responseCode: 421 }),
      ),
    onData: (stream, { envelope }, done) =>
      stream.resume().on('end', () => {
        mail.delivered.add(envelope.rcptTo[0].address);
        done();
      }),
  });
  const listener = smtp
    .on('error', () => {})
    .listen(0, '127.0.0.1')
    .unref();
  await once(listener, 'listening');
  return Object.assign(mail, {
    listener,
    SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
  });
}

test('two servers lose and double nothing while one is killed, connections are cut and mail is down', async () => {
  const mail = await startMail();
  const doomed = await start({ SMTP_URL: mail.SMTP_URL });
  const store = await newStore({}, { client: doomed.visitor });
  const { admin, projectId, contractor } = store;
  await store.move('receive', String(BAGS));
  const worker = await addWorker(admin, projectId);
  const item = await store.addBoqItem();

  // Alone so far, the first server takes this job, and will still hold it when it is killed.
  const addresses = [newEmail()];
  const isHeld = once(mail.listener, 'connection');
  await admin.call(accountApi.requestCode, { email: addresses[0] });
  await isHeld;
  const [{ locked_by: holder }] = await query(
    `select locked_by from graphile_worker.jobs where task_identifier = 'sendLetter'`,
  );
  const survivor = await start({ SMTP_URL: mail.SMTP_URL });
  mail.state = 'down';

  let [calls, tries, round] = [0, 0, 0];
  /** Repeats a call under one key, as the app does, until a server has judged it. */
  function insist(operation, input) {
    const headers = { 'idempotency-key': randomUUID() };
    calls++;
    return eventually(async () => {
      const { visitor } = tries++ % 2 ? doomed : survivor;
      const response = await visitor
        .as(admin)
        .with(headers)
        .send(operation, input);
      const answer = JSON.parse((await response.text()) || '{}');
      expect(response.status).not.toBe(503);
      return answer;
    });
  }

  const [issues, advances, synced] = [[], [], []];
  async function work() {
    while (round < ROUNDS) {
      const number = ++round;
      if (number === ROUNDS / 2) {
        doomed.process.kill('SIGKILL');
      } else if (number % 12 === 0) {
        addresses.push(newEmail());
        await insist(accountApi.requestCode, { email: addresses.at(-1) });
        await cutConnections();
      }
      issues.push(await insist(stockApi.record, store.entry('issue', '1')));
      advances.push(
        await insist(advanceApi.give, {
          projectId,
          partyId: contractor.id,
          amount: '10',
          date: today(),
        }),
      );
      const items = [
        queued('attendance', markOf(worker, daysAgo(number))),
        queued('progress', { boqItemId: item.id, qty: '1', date: today() }),
      ];
      synced.push(
        ...(await insist(syncApi.send, { deviceId: 'a phone', items })).results,
      );
    }
  }
  await Promise.all(Array.from({ length: CLIENTS }, work));

  expect(tries).toBeGreaterThan(calls);
  expect(issues.flatMap(({ code }) => code ?? [])).toEqual(
    Array(ROUNDS - BAGS).fill('insufficientStock'),
  );
  expect(
    idsOf(
      await query(`select id from stock_transactions where kind = 'issue'`),
    ),
  ).toEqual(idsOf(issues.filter(({ id }) => id)));
  expect(await query('select on_hand::int from materials')).toEqual([
    { on_hand: 0 },
  ]);
  expect(idsOf(await query('select id from advances'))).toEqual(
    idsOf(advances),
  );
  expect(
    idsOf(
      await query(
        'select id from attendance union all select id from progress_entries',
      ),
    ),
  ).toEqual(idsOf(synced));
  expect(await query('select installed_qty::int from boq_items')).toEqual([
    { installed_qty: ROUNDS },
  ]);
  expect(await insist(ledgerAuditApi.run, {})).toMatchObject({
    ok: true,
    checked: ROUNDS,
  });

  // Time is skipped: a minute since the dead server's last sign of life, and the pauses between a job's tries.
  mail.state = 'working';
  await query(`
    update job_runners set seen_at = seen_at - interval '1 minute' where id = '${holder}';
    update graphile_worker._private_jobs set locked_at = locked_at - interval '1 minute' where locked_by = '${holder}'`);
  await eventually(async () => {
    await query(
      'select graphile_worker.reschedule_jobs(array_agg(id), run_at := now()) from graphile_worker.jobs',
    );
    expect(
      await query(
        'select task_identifier, last_error from graphile_worker.jobs',
      ),
    ).toEqual([]);
  }, 60);
  expect([...mail.delivered].sort()).toEqual(addresses.sort());
}, 180_000);
