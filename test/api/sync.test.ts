import { randomUUID } from 'node:crypto';
import { expect, it } from '@jest/globals';
import { photosApi } from '../../core/contracts/photos';
import { progressApi } from '../../core/contracts/progress';
import { syncApi } from '../../core/contracts/sync';
import { uploadPhoto } from '../../dev/sample/photos';
import { daysAgo } from '../support/company';
import { runSql } from '../support/database';
import { newSite } from '../support/outbox/site';
import { queued, sync } from '../support/sync';

const outcomes = results =>
  results.map(({ status, problem }) => problem?.code ?? status);

it('makes the record under the item’s id, once, however often and however fast it comes', async () => {
  const site = await newSite();
  const items = ['25', '5'].map(qty => queued('progress', site.progress(qty)));
  const batches = [items, items.toReversed(), [...items, items[0]], items];

  const answers = await Promise.all(
    batches.map(batch => sync(site.admin, batch)),
  );

  answers.forEach((results, index) =>
    expect(results).toMatchObject(
      batches[index].map(({ id, op }) => ({
        id,
        status: 'applied',
        record: { id, qty: op.payload.qty },
      })),
    ),
  );
  expect(await site.installed()).toBe('30');
});

it('refuses each bad item alone, with its reason', async () => {
  const site = await newSite();
  const engineer = await site.addMember('engineer');
  const log = (qty, fields) => queued('progress', site.progress(qty, fields));

  const results = await sync(engineer, [
    log('1'),
    log('abc'),
    log('2', { date: daysAgo(-2) }),
    log('4', { boqItemId: randomUUID() }),
    log('8', { partyId: randomUUID() }),
    log('16', { photoIds: [randomUUID()] }),
    queued('payout', {}),
    queued('progress', null),
    { ...log('32'), createdAt: 'yesterday' },
    queued('attendance', (await site.marks(1))[0]),
    log('64'),
  ]);

  expect(outcomes(results)).toEqual([
    'applied',
    'invalidInput',
    'futureDate',
    'notFound',
    'notFound',
    'photoMissing',
    'invalidInput',
    'invalidInput',
    'invalidInput',
    'notAllowed',
    'applied',
  ]);
  expect(Object.keys(results[1].problem.errors)).toEqual(['qty']);
  expect(await site.installed()).toBe('65');
});

it('keeps a fault in one item from the rest, and takes that item once the fault is gone', async () => {
  const site = await newSite();
  const items = ['1', '13', '2'].map(qty =>
    queued('progress', site.progress(qty)),
  );
  await runSql(
    `alter table progress_entries add constraint planted_fault
     check (company_id <> '${site.companyId}' or qty <> 13) not valid`,
  );
  const results = await sync(site.admin, items).finally(() =>
    runSql('alter table progress_entries drop constraint planted_fault'),
  );

  expect(outcomes(results)).toEqual(['applied', 'serverFault', 'applied']);
  await sync(site.admin, items);
  expect(await site.installed()).toBe('16');
});

it('holds to a refusal until the item comes with a higher revision', async () => {
  const site = await newSite();
  const issue = queued('stockTxn', site.entry('issue', '9'), { revision: 0 });
  const [first] = await sync(site.admin, [issue]);
  await site.move('receive', '50');

  expect(first.status).toBe('refused');
  expect(await sync(site.admin, [issue])).toEqual([first]);
  expect(outcomes(await sync(site.admin, [{ ...issue, revision: 1 }]))).toEqual(
    ['applied'],
  );
  expect((await site.stock()).onHand).toBe('41');
});

it('lets an item refer to one in the same batch, and replays edits and conflicts', async () => {
  const site = await newSite();
  const [mark] = await site.marks(1);
  const first = queued('attendance', mark);
  const edit = queued('attendance', {
    ...mark,
    status: 'half',
    replaces: first.id,
  });
  const rival = queued('attendance', mark, { revision: 0 });
  const record = { id: first.id, status: 'half', version: edit.id };

  for (let sends = 0; sends < 2; sends++) {
    expect(await sync(site.admin, [first, edit, rival])).toMatchObject([
      { status: 'applied' },
      { status: 'applied', record },
      { status: 'conflict', record },
    ]);
  }
});

it('shows nobody the record behind another person’s item id', async () => {
  const site = await newSite();
  const item = queued('progress', site.progress('5'));
  await sync(site.admin, [item]);

  const [result] = await sync(await site.addMember('engineer'), [item]);

  expect(result).toMatchObject({ problem: { code: 'itemIdTaken' } });
  expect(result.record).toBeUndefined();
});

it('keeps the capture time, and replaces and flags one in the future', async () => {
  const site = await newSite();
  const [earlier, ahead] = await sync(
    site.admin,
    [`${daysAgo(2)}T04:30:00.000Z`, `${daysAgo(-3)}T00:00:00Z`].map(createdAt =>
      queued('progress', site.progress('1'), { createdAt }),
    ),
  );

  expect(earlier.record).toMatchObject({
    capturedAt: `${daysAgo(2)}T04:30:00.000Z`,
    isClockAhead: false,
  });
  expect(ahead.record).toMatchObject({
    capturedAt: ahead.record.receivedAt,
    isClockAhead: true,
  });
});

it('takes what was captured before the project closed, and nothing after', async () => {
  const site = await newSite();
  await runSql(
    `update projects set status = 'closed', closed_at = $2 where id = $1`,
    [site.projectId, `${daysAgo(3)}T12:00Z`],
  );
  const results = await sync(
    site.admin,
    [4, 2].map(days =>
      queued('progress', site.progress('1', { date: daysAgo(4) }), {
        createdAt: `${daysAgo(days)}T12:00:00Z`,
      }),
    ),
  );

  expect(outcomes(results)).toEqual(['applied', 'projectClosed']);
});

it('flags only the entries of a batch that pass the plan', async () => {
  const site = await newSite();
  const results = await sync(
    site.admin,
    ['60', '40', '1'].map(qty => queued('progress', site.progress(qty))),
  );

  expect(results.map(({ record }) => record.isAbovePlan)).toEqual([
    false,
    false,
    true,
  ]);
});

it('refuses more than 500 items, naming the limit', async () => {
  const { admin } = await newSite();
  const items = Array.from({ length: 501 }, () => queued('progress', {}));

  const problem = await admin.refused(syncApi.send, { deviceId: 'a', items });

  expect(problem.errors.items).toContain('500');
});

it('shows a progress photo only to those who may see progress', async () => {
  const site = await newSite();
  const id = await uploadPhoto(site.admin);
  const entry = await site.admin.call(
    progressApi.log,
    site.progress('1', { photoIds: [id] }),
  );
  const statusFor = async role =>
    (await (await site.addMember(role)).send(photosApi.read, { id })).status;

  expect(entry).toMatchObject({ photoIds: [id], photoUrl: `/photos/${id}` });
  expect(await statusFor('engineer')).toBe(200);
  expect(await statusFor('supervisor')).toBe(404);
});
