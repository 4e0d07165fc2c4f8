import { attendanceApi } from '../../core/contracts/attendance';
import { fieldNoteApi } from '../../core/contracts/fieldNotes';
import { indentApi } from '../../core/contracts/indents';
import { payrollApi } from '../../core/contracts/payroll';
import { profileApi } from '../../core/contracts/profiles';
import { progressApi } from '../../core/contracts/progress';
import { stockApi } from '../../core/contracts/stock';
import { stockCountApi } from '../../core/contracts/stockCounts';
import { daysAgo, newCompany, today } from '../support/company';
import { siteWithContractor } from '../support/fieldNotes';
import { newStore } from '../support/stock';
import { queued, sync } from '../support/sync';
import { addWorker, markOf, siteClock } from '../support/workforce';

const profileOf = ({ admin, projectId }, id, reader = admin) =>
  reader.call(profileApi.read, { projectId, id });
const listed = async ({ admin, projectId }) =>
  (await admin.call(profileApi.list, { projectId })).items;

describe('profiles', () => {
  it('does not show a count’s difference as the wastage of whoever made a late entry', async () => {
    const store = await newStore();
    const storekeeper = await store.addMember('storekeeper');
    await store.move('receive', '50', { date: daysAgo(9) });
    await store.admin.call(
      stockCountApi.approve,
      await store.count('50', daysAgo(2)),
    );
    await storekeeper.call(
      stockApi.record,
      store.entry('receive', '10', { date: daysAgo(5) }),
    );
    expect((await profileOf(store, storekeeper.user.id)).recent).toMatchObject([
      { kind: 'receive', qty: '10' },
    ]);
  });

  it('judges punctuality by the site’s clock when a mark was captured, not when it was synced', async () => {
    const site = await newCompany();
    const { admin, projectId } = site;
    const worker = await addWorker(admin, projectId);
    for (const [index, time] of [
      '05:00',
      '10:00',
      '11:00',
      '09:15',
    ].entries()) {
      const date = daysAgo(4 - index);
      const markedAt = siteClock(date, time);
      await sync(admin.at(siteClock(date, '23:00')), [
        queued('attendance', markOf(worker, date, { markedAt }), {
          createdAt: markedAt,
        }),
      ]);
    }

    const run = await admin.call(payrollApi.preview, {
      projectId,
      from: daysAgo(4),
      to: daysAgo(1),
    });
    expect(run.lines).toMatchObject([{ gross: '3200.00' }]);
    expect(await profileOf(site, worker.partyId)).toMatchObject({
      scores: { punctuality: 50 },
      evidence: { onTime: { met: 2, of: 4 } },
      isFlagged: false,
    });
  });

  it('flags nobody on a project without records', async () => {
    const site = await siteWithContractor();
    expect(await listed(site)).toEqual([]);
    expect(await profileOf(site, site.partyId)).toMatchObject({
      scores: {
        punctuality: null,
        reliability: null,
        quality: 100,
        activity: null,
      },
      isFlagged: false,
      recent: [],
    });
  });

  it('sorts by the mean, with those who need attention last', async () => {
    const site = await siteWithContractor();
    const { admin, projectId } = site;
    const arrivals = {
      Late: ['10:00', '09:30'],
      Middling: ['09:29:59', '10:00'],
      Prompt: ['08:00', '08:00'],
    };
    for (const [name, times] of Object.entries(arrivals)) {
      const worker = await addWorker(admin, projectId, {
        name,
        contractorId: name === 'Late' ? null : site.partyId,
      });
      for (const [index, time] of times.entries()) {
        const date = daysAgo(index + 1);
        await admin.call(
          attendanceApi.mark,
          markOf(worker, date, { markedAt: siteClock(date, time) }),
        );
      }
    }

    expect(
      (await listed(site)).map(each => [
        each.name,
        each.scores.punctuality,
        each.isFlagged,
      ]),
    ).toEqual([
      ['Prompt', 100, false],
      ['Contractor A', 75, false],
      ['Middling', 50, false],
      ['Late', 0, true],
    ]);
  });

  it('does not count the days before a worker joined against them', async () => {
    const site = await newCompany();
    const { admin, projectId } = site;
    const { id: boqItemId } = await site.addBoqItem();
    for (const days of [2, 3, 4]) {
      await admin.call(progressApi.log, {
        boqItemId,
        qty: '1',
        date: daysAgo(days),
      });
    }
    const worker = await addWorker(admin, projectId, { joinedAt: daysAgo(1) });
    await admin.call(attendanceApi.mark, markOf(worker, daysAgo(1)));

    expect(await listed(site)).toMatchObject([
      { scores: { activity: 100 }, isFlagged: false },
    ]);
  });

  it('gives a note until the end of its due date, and leaves out a waived one', async () => {
    const site = await siteWithContractor();
    const earlier = site.admin.at(siteClock(daysAgo(5), '10:00'));
    const [inTime, , waived] = await Promise.all(
      [2, 2, 2, 0].map(days =>
        site.addNote({ dueDate: daysAgo(days) }, earlier),
      ),
    );
    await site.admin
      .at(siteClock(daysAgo(2), '23:59'))
      .call(fieldNoteApi.resolve, { id: inTime.id });
    await site.admin.call(fieldNoteApi.close, {
      id: waived.id,
      outcome: 'waived',
      reason: 'Not their work',
    });

    expect((await profileOf(site, site.partyId)).scores).toMatchObject({
      reliability: 50,
      quality: 80,
    });
  });

  it('scores a vendor on deliveries that came in time and were accepted', async () => {
    const store = await newStore();
    const { admin, projectId, material, vendor } = store;
    const earlier = admin.at(siteClock(daysAgo(6), '10:00'));
    const { id } = await earlier.call(indentApi.create, {
      projectId,
      neededBy: daysAgo(3),
      lines: [{ materialId: material.id, qty: '100' }],
    });
    await earlier.call(indentApi.submit, { id });
    await earlier.call(indentApi.approve, { id });
    for (const days of [4, 3, 2]) {
      await store.move('receive', '10', { date: daysAgo(days) });
    }
    await store.move('receive', '10', { qualityGrade: 'reject' });
    const mistake = await store.move('receive', '10', {
      qualityGrade: 'reject',
    });
    await admin.call(stockApi.cancel, {
      id: mistake.id,
      reason: 'Entered twice',
    });

    expect((await profileOf(store, vendor.id)).scores).toEqual({
      punctuality: 67,
      reliability: null,
      quality: 75,
      activity: null,
    });
  });

  it('shows a contractor their own recent activity, as corrected, and nobody else’s', async () => {
    const site = await siteWithContractor();
    const { admin, projectId, partyId } = site;
    const rival = await site.addParty({ name: 'Contractor B' });
    const { id: boqItemId } = await site.addBoqItem();
    const entry = { boqItemId, qty: '10', date: daysAgo(1) };
    const { id } = await admin.call(progressApi.log, { ...entry, partyId });
    await admin.call(progressApi.log, { ...entry, partyId: rival.id });
    await admin.call(progressApi.correct, {
      id,
      qty: '2.5',
      reason: 'Measured twice',
    });
    const note = await site.addNote();
    const contractor = await site.addMember('contractor', partyId);

    expect((await profileOf(site, partyId, contractor)).recent).toMatchObject([
      { date: today(), kind: 'note', aboutId: note.id, about: note.text },
      {
        date: daysAgo(1),
        kind: 'progress',
        about: 'Concrete',
        qty: '7.5',
        unit: 'm³',
      },
    ]);
    expect(
      await contractor.refused(profileApi.read, { projectId, id: rival.id }),
    ).toMatchObject({ status: 404 });
  });
});
