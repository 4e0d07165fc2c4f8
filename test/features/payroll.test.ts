import { autoBindSteps, loadFeature } from 'jest-cucumber';
import { attendanceKind } from '../../core/contracts/attendance';
import { payrollApi } from '../../core/contracts/payroll';
import { workerApi } from '../../core/contracts/workers';
import { newCompany } from '../support/company';
import { day, payrollOf } from '../support/payroll';
import { queued, sync } from '../support/sync';
import { markOf, siteClock } from '../support/workforce';

const STATUSES = { P: 'present', H: 'half', A: 'absent' };

function steps({ given, when, then }) {
  let admin, site, worker, drafts;

  given(/^a worker on (\d+) a day$/, async dailyWage => {
    const company = await newCompany();
    admin = company.admin;
    site = payrollOf(company);
    worker = await site.hire({ dailyWage });
    drafts = [];
  });

  given(
    /^they are marked (\S+) with (\d+) hours of overtime$/,
    async (marks, hours) => {
      for (const [index, letter] of [...marks].entries()) {
        if (STATUSES[letter]) {
          await site.mark(worker, index + 1, {
            status: STATUSES[letter],
            otHours: index ? '0' : hours,
          });
        }
      }
    },
  );

  given(/^they are present on days (\S+) to (\d+)$/, (from, to) =>
    site.present(worker, Number(from), Number(to)),
  );

  given(
    /^one offline phone marks them present on day 1, and another half$/,
    async () => {
      for (const status of ['present', 'half']) {
        await sync(admin, [
          queued(attendanceKind, markOf(worker, day(1), { status })),
        ]);
      }
    },
  );

  given(
    /^they arrive at (.+), and each mark is synced at night$/,
    async times => {
      for (const [index, time] of times.split(', ').entries()) {
        const date = day(index + 1);
        const markedAt = siteClock(date, time);
        await sync(admin.at(siteClock(date, '23:50')), [
          queued(attendanceKind, markOf(worker, date, { markedAt }), {
            createdAt: markedAt,
          }),
        ]);
      }
    },
  );

  given(/^they took an advance of (\d+)$/, amount =>
    site.advance(worker, amount),
  );

  given(/^their wage is (\d+) from day (\d+)$/, (dailyWage, from) =>
    admin.call(workerApi.update, {
      id: worker.id,
      dailyWage,
      startsOn: day(from),
    }),
  );

  when(/^days (\d+) to (\d+) are previewed$/, async (from, to) => {
    drafts.push(await site.preview(from, to));
  });

  then(/^the gross is (\S+)$/, gross => {
    expect(drafts.at(-1).lines).toMatchObject([
      { workerId: worker.id, gross, net: gross },
    ]);
  });

  then(/^the working shows (.+)$/, tally => {
    const [{ present, half, absent }] = drafts.at(-1).lines[0].working.days;
    expect([present, half, absent].join(', ')).toBe(tally);
  });

  then(/^approving draft (\d) pays (\S+)$/, async (number, net) => {
    expect(await site.approve(drafts[number - 1])).toMatchObject({
      state: 'approved',
      lines: [{ net }],
    });
  });

  then(/^draft (\d) is refused as stale$/, async number => {
    const { id } = drafts[number - 1];
    expect(await admin.refused(payrollApi.approve, { id })).toMatchObject({
      code: 'payrollStale',
    });
    expect(await admin.call(payrollApi.read, { id })).toMatchObject({
      state: 'draft',
      isStale: true,
    });
  });

  then(
    /^running days (\S+) to (\d+) recovers (\S+) and leaves (\S+)$/,
    async (from, to, advanceRecovery, net) => {
      expect((await site.run(from, to)).lines).toMatchObject([
        { advanceRecovery, net },
      ]);
    },
  );

  then(/^their balance is (\S+)$/, async balance => {
    expect(await site.standing(worker)).toMatchObject({ balance });
  });
}

autoBindSteps([loadFeature('test/features/payroll.feature')], [steps]);
