import fc from 'fast-check';
import { attendanceApi, attendanceKind } from '../../core/contracts/attendance';
import { addDays } from '../../core/domain/calendar';
import { layMarks } from '../../src/features/attendance/application/layMarks';
import { daysAgo, newCompany, today } from '../support/company';
import { runSql } from '../support/database';
import { queued, sync } from '../support/sync';
import { addWorker, markOf, siteClock } from '../support/workforce';

const DAY = daysAgo(10);
const clock = (daysOn, time) => siteClock(addDays(DAY, daysOn), time);
const item = payload =>
  queued(attendanceKind, payload, { createdAt: payload.markedAt });

let admin, supervisor, projectId, worker;

beforeAll(async () => {
  const company = await newCompany();
  ({ admin, projectId } = company);
  supervisor = await company.addMember('supervisor');
});
beforeEach(async () => {
  worker = await addWorker(admin, projectId);
});

const markAt = (markedAt, fields = {}) =>
  supervisor
    .at(markedAt)
    .call(attendanceApi.mark, markOf(worker, DAY, { markedAt, ...fields }));
const stored = async ({ id } = worker) =>
  (await admin.call(attendanceApi.list, { workerId: id })).items;

describe('one mark a day', () => {
  it('answers a second first mark with the copy that stands', async () => {
    const first = await markAt(clock(0, '08:30'));
    expect(
      await admin.refused(
        attendanceApi.mark,
        markOf(worker, DAY, { status: 'half' }),
      ),
    ).toMatchObject({
      status: 409,
      current: first,
    });
  });

  it('lets one of many simultaneous phones win', async () => {
    const answers = await Promise.all(
      [admin, supervisor, admin, supervisor].map(client =>
        sync(client, [item(markOf(worker, today()))]),
      ),
    );
    expect(answers.map(([{ status }]) => status).sort()).toEqual([
      'applied',
      'conflict',
      'conflict',
      'conflict',
    ]);
    expect(await stored()).toHaveLength(1);
  });

  it('takes an edit of a mark that is still queued, but not of a version since replaced', async () => {
    const first = item(markOf(worker, today()));
    const edits = ['half', 'absent'].map(status =>
      item(markOf(worker, today(), { status, replaces: first.id })),
    );
    expect(await sync(supervisor, [first, ...edits])).toMatchObject([
      { status: 'applied', record: { id: first.id, version: first.id } },
      { status: 'applied', record: { id: first.id, version: edits[0].id } },
      { status: 'conflict', record: { status: 'half' } },
    ]);
  });

  it('ends as the phone showed it, however the queue is cut or repeated', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(
          fc.record({
            date: fc.constantFrom(daysAgo(1), daysAgo(2)),
            status: fc.constantFrom('present', 'half', 'absent'),
            stepsBack: fc.integer({ min: 1, max: 3 }),
          }),
          { minLength: 1, maxLength: 12 },
        ),
        fc.nat(12),
        async (taps, cut) => {
          const someone = await addWorker(admin, projectId);
          const items = [];
          for (const { date, status, stepsBack } of taps) {
            items.push(
              item(
                markOf(someone, date, {
                  status,
                  replaces: items.at(-stepsBack)?.id,
                }),
              ),
            );
          }
          await sync(supervisor, items.slice(0, cut));
          await sync(supervisor, items);

          const onPhone = layMarks(
            [],
            items.map(each => ({ ...each, input: each.op.payload })),
            'date',
          );
          const essentials = marks =>
            marks.map(mark => [mark.date, mark.status, mark.version]).sort();
          expect(essentials(await stored(someone))).toEqual(
            essentials([...onPhone.values()]),
          );
        },
      ),
      { numRuns: 25 },
    ));
});

describe('the 48 hours', () => {
  it('run from the first mark, whatever is edited in between', async () => {
    const { id, version } = await markAt(clock(0, '08:30'));
    const edited = await supervisor
      .at(clock(2, '08:30'))
      .call(attendanceApi.edit, { id, otHours: '2.50' });
    expect(edited).toMatchObject({
      status: 'present',
      otHours: '2.5',
      markedAt: clock(0, '08:30'),
      flags: [],
    });
    expect(edited.version).not.toBe(version);
    expect(
      await admin
        .at(clock(2, '08:30:01'))
        .refused(attendanceApi.edit, { id, status: 'half' }),
    ).toMatchObject({
      status: 422,
      code: 'markLocked',
    });
  });

  it('are judged by the server online, and by the capture time through the outbox', async () => {
    const { version } = await markAt(clock(0, '08:30'));
    const editAt = markedAt =>
      markOf(worker, DAY, { status: 'half', replaces: version, markedAt });
    const later = supervisor.at(clock(5, '12:00'));

    expect(
      await later.refused(attendanceApi.mark, editAt(clock(1, '10:00'))),
    ).toMatchObject({ code: 'markLocked' });
    expect(
      await sync(later, [
        item(editAt(clock(2, '09:00'))),
        item(editAt(clock(1, '10:00'))),
      ]),
    ).toMatchObject([
      { status: 'refused', problem: { code: 'markLocked' } },
      { status: 'applied', record: { status: 'half', flags: ['editedLate'] } },
    ]);
  });
});

describe('time and place', () => {
  it.each([
    [
      'at dawn, still the day before in UTC',
      { markedAt: clock(0, '05:00') },
      true,
      [],
    ],
    ['just before 09:30', { markedAt: clock(0, '09:29:59') }, true, []],
    ['at 09:30', { markedAt: clock(0, '09:30') }, false, []],
    [
      'on the next morning',
      { markedAt: clock(1, '00:00') },
      false,
      ['backFilled'],
    ],
    ['300 m from the pin', { lat: 18.5227 }, true, []],
    ['2 km from the pin', { lng: 73.869 }, true, ['farFromSite']],
    ['with no fix', { lat: null, lng: null }, true, []],
  ])('a mark captured %s', async (_, fields, isOnTime, flags) => {
    const receivedAt = clock(1, '07:00');
    const [{ record }] = await sync(supervisor.at(receivedAt), [
      item(markOf(worker, DAY, fields)),
    ]);
    expect(record).toMatchObject({
      ...fields,
      date: DAY,
      receivedAt,
      isOnTime,
      flags,
    });
  });

  it('flags a mark for a past day that only claims to be on time', async () => {
    const online = await admin.call(
      attendanceApi.mark,
      markOf(worker, daysAgo(1)),
    );
    const [{ record }] = await sync(admin, [item(markOf(worker, DAY))]);
    expect([online.flags, record.flags]).toEqual([['sentLate'], ['sentLate']]);
  });

  it('replaces a capture time in the future', async () => {
    expect(
      await markAt(clock(0, '08:00'), { markedAt: clock(3, '08:00') }),
    ).toMatchObject({
      markedAt: clock(0, '08:00'),
      flags: ['clockAhead'],
    });
  });

  it('counts someone as late who was absent at the muster and came after it', async () => {
    const { id } = await markAt(clock(0, '08:30'), { status: 'absent' });
    expect(
      await supervisor
        .at(clock(0, '11:00'))
        .call(attendanceApi.edit, { id, status: 'present' }),
    ).toMatchObject({
      isOnTime: false,
    });
  });

  it('takes what was captured before the project closed, and nothing after', async () => {
    const closed = await newCompany();
    const hand = await addWorker(closed.admin, closed.projectId);
    await runSql(
      `update projects set status = 'closed', closed_at = $2 where id = $1`,
      [closed.projectId, clock(0, '18:00')],
    );
    expect(
      await closed.admin.refused(attendanceApi.mark, markOf(hand, DAY)),
    ).toMatchObject({ code: 'projectClosed' });
    expect(
      await sync(
        closed.admin,
        [DAY, today()].map(date => item(markOf(hand, date))),
      ),
    ).toMatchObject([
      { status: 'applied' },
      { problem: { code: 'projectClosed' } },
    ]);
  });
});

it.each([
  ['futureDate', { date: daysAgo(-2) }],
  ['notOnRoll', { date: daysAgo(402) }],
  ['overtimeWhenAbsent', { status: 'absent', otHours: '1' }],
  ['invalidInput', { otHours: '25' }],
  ['invalidInput', { otHours: 'two' }],
])('refuses with %s: %j', async (code, fields) => {
  expect(
    await admin.refused(attendanceApi.mark, markOf(worker, DAY, fields)),
  ).toMatchObject({ code });
  expect(await stored()).toEqual([]);
});

it('drops the overtime of a day changed to absent', async () => {
  const { id } = await admin.call(
    attendanceApi.mark,
    markOf(worker, today(), { otHours: '3' }),
  );
  expect(
    await admin.call(attendanceApi.edit, { id, status: 'absent' }),
  ).toMatchObject({ otHours: '0' });
});
