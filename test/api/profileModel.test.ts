import { attendanceApi } from '../../core/contracts/attendance';
import { fieldNoteApi } from '../../core/contracts/fieldNotes';
import { profileApi } from '../../core/contracts/profiles';
import { progressApi } from '../../core/contracts/progress';
import { stockApi } from '../../core/contracts/stock';
import { createRandom } from '../../dev/random';
import { daysAgo } from '../support/company';
import { noteInput } from '../support/fieldNotes';
import { newStore } from '../support/stock';
import { addWorker, markOf, siteClock } from '../support/workforce';

const STATUSES = ['present', 'present', 'present', 'half', 'absent'];
const TIMES = ['00:10', '05:00', '09:29:59', '09:30', '14:00', '23:50'];

/** Writes, edits and takes back random records, and keeps its own list of those that stand. Days count back from today. */
async function liveThrough(seed, busyShare) {
  const random = createRandom(seed);
  const site = await newStore();
  const { admin, projectId } = site;
  const engineer = await site.addMember('engineer');
  const firms = [
    site.contractor.id,
    (await site.addParty({ name: 'Contractor B' })).id,
  ];
  const crew = await Promise.all(
    [firms[0], firms[0], firms[1], null].map((contractorId, index) =>
      addWorker(admin, projectId, { name: `Worker ${index}`, contractorId }),
    ),
  );
  const { id: boqItemId } = await site.addBoqItem();
  await site.move('receive', '1000', { date: daysAgo(60) });
  const records = [];
  const author = engineer.user.id;

  async function mark(worker, ago) {
    const time = random.pick(TIMES);
    const isBackFilled = ago > 1 && random.chance(0.15);
    const markedAt = siteClock(daysAgo(isBackFilled ? ago - 1 : ago), time);
    const then = admin.at(markedAt);
    const first = random.pick(STATUSES);
    const status = random.chance(0.2) ? random.pick(STATUSES) : first;
    const { id } = await then.call(
      attendanceApi.mark,
      markOf(worker, daysAgo(ago), { markedAt, status: first }),
    );
    if (status !== first) {
      await then.call(attendanceApi.edit, { id, status });
    }
    const isWork = status !== 'absent';
    records.push({
      ago,
      of: [worker.partyId, worker.contractorId],
      isWork,
      isActive: isWork,
      isTimed: !isBackFilled,
      isPunctual: status === 'present' && time < '09:30',
    });
  }

  async function logProgress(partyId, ago) {
    const { id } = await engineer.call(progressApi.log, {
      boqItemId,
      partyId,
      qty: '2',
      date: daysAgo(ago),
    });
    const takenBack = random.pick(['0', '0', '1', '2']);
    if (takenBack !== '0') {
      await admin.call(progressApi.correct, {
        id,
        qty: takenBack,
        reason: 'A mistake',
      });
    }
    if (takenBack !== '2') {
      records.push({
        ago,
        of: [partyId, author],
        isWork: true,
        isActive: true,
      });
    }
  }

  async function issue(toPartyId, ago) {
    const { id } = await site.move('issue', '1', {
      toPartyId,
      date: daysAgo(ago),
    });
    if (random.chance(0.3)) {
      await admin.call(stockApi.cancel, { id, reason: 'A mistake' });
    } else {
      records.push({ ago, of: [toPartyId], isActive: true });
    }
  }

  async function note(partyId, ago) {
    const type = random.pick(['quality', 'quality', 'safety']);
    const dueAgo = random.chance(0.8) ? ago - random.between(0, 8) : null;
    const capturedAt = siteClock(daysAgo(ago), random.pick(TIMES));
    const dueDate = dueAgo === null ? null : daysAgo(dueAgo);
    const { id } = await engineer
      .at(capturedAt)
      .call(
        fieldNoteApi.create,
        noteInput({ projectId, partyId }, { type, capturedAt, dueDate }),
      );
    const resolvedAgo =
      ago > 1 && random.chance(0.6)
        ? random.between(Math.max(1, ago - 8), ago - 1)
        : null;
    if (resolvedAgo) {
      await admin
        .at(siteClock(daysAgo(resolvedAgo), random.pick(TIMES)))
        .call(fieldNoteApi.resolve, { id });
    }
    records.push({
      ago,
      of: [partyId, author],
      isActive: true,
      type,
      dueAgo,
      resolvedAgo,
    });
  }

  for (let ago = 45; ago > 0; ago--) {
    const chance = random.chance(busyShare) ? 0.5 : 0;
    for (const worker of crew.filter(() => random.chance(chance))) {
      await mark(worker, ago);
    }
    if (random.chance(0.7)) {
      await random.pick([logProgress, issue, note])(random.pick(firms), ago);
    }
  }
  return {
    ...site,
    records,
    author,
    partyIds: [...firms, ...crew.map(worker => worker.partyId)],
  };
}

function recompute(records, id) {
  const share = (all, isMet) =>
    all.length
      ? Math.round((100 * all.filter(isMet).length) / all.length)
      : null;
  const workingDays = [
    ...new Set(records.filter(each => each.isWork).map(each => each.ago)),
  ].slice(-14);
  const own = records.filter(each => each.of.includes(id));
  return {
    punctuality: share(
      own.filter(
        each => each.isTimed && each.ago <= Math.max(29, ...workingDays),
      ),
      each => each.isPunctual,
    ),
    reliability: share(
      own.filter(each => each.resolvedAgo || each.dueAgo > 0),
      each =>
        each.resolvedAgo &&
        (each.dueAgo === null || each.resolvedAgo >= each.dueAgo),
    ),
    quality: Math.max(
      0,
      100 -
        10 *
          own.filter(each => each.type === 'quality' && !each.resolvedAgo)
            .length,
    ),
    activity: share(workingDays, ago =>
      own.some(each => each.isActive && each.ago === ago),
    ),
  };
}

it.each([
  ['busy', 1, 0.9],
  ['quiet', 2, 0.25],
])(
  'scores on a %s site agree with a plain recomputation from random records',
  async (_, seed, busyShare) => {
    const { admin, projectId, records, partyIds, author } = await liveThrough(
      seed,
      busyShare,
    );
    const { items } = await admin.call(profileApi.list, { projectId });
    const expected = [
      ...partyIds.map(id => [id, recompute(records, id)]),
      [
        author,
        {
          punctuality: null,
          reliability: null,
          quality: null,
          activity: recompute(records, author).activity,
        },
      ],
    ];

    for (const [id, scores] of expected) {
      expect(items.find(each => each.id === id).scores).toEqual(scores);
      expect(
        (await admin.call(profileApi.read, { projectId, id })).scores,
      ).toEqual(scores);
    }
  },
);
