import { v7 as newId } from 'uuid';
import {
  attendanceKind,
  type attendanceApi,
} from '../../core/contracts/attendance';
import type { InputOf } from '../../core/contracts/operation';
import type { Project } from '../../core/contracts/projects';
import { syncApi } from '../../core/contracts/sync';
import { workerApi, type Worker } from '../../core/contracts/workers';
import type { Day } from '../../core/domain/calendar';
import { isOnRoll } from '../../core/domain/stints';
import type { Random } from '../random';
import { CREWS, type Hand } from './crews';
import { sampleToday, siteTime, type Sample, type SampleSite } from './sample';

const RISE = 50;
const SHARE_MARKED_TODAY = 0.6;

type Hired = Worker & { isOftenLate?: boolean };

async function hire(
  { admin, supervisor, firms }: Sample,
  { project, workingDays }: SampleSite,
  [name, trade, rate, { gang, joins = 0, leaves, rises, ...ways } = {}]: Hand,
): Promise<Hired> {
  const worker = await supervisor.call(workerApi.create, {
    projectId: project.id,
    name,
    trade,
    contractorId: gang && firms[gang].id,
    paidBy: ways.isPaidByGang ? 'contractor' : 'company',
    kind: ways.isOnPieceRate ? 'piece' : 'muster',
    [ways.isOnPieceRate ? 'pieceRate' : 'dailyWage']: String(rate),
    joinedAt: workingDays[joins]!,
    leftAt: leaves ? workingDays[leaves] : null,
  });
  if (rises) {
    await admin
      .at(siteTime(workingDays[rises]!, '11:00'))
      .call(workerApi.update, {
        id: worker.id,
        dailyWage: String(rate + RISE),
      });
  }
  return { ...worker, isOftenLate: ways.isOftenLate };
}

function markFor(
  random: Random,
  { lat, lng }: Project,
  worker: Hired,
  date: Day,
): InputOf<typeof attendanceApi.mark> & { markedAt: string } {
  const missed = random.chance(0.4) ? 'half' : 'absent';
  const status = random.chance(0.89) ? 'present' : missed;
  const hour = random.chance(worker.isOftenLate ? 0.55 : 0.07) ? '09' : '08';
  const hasOvertime =
    status === 'present' && worker.kind === 'muster' && random.chance(0.12);
  const isMarkedOffSite = random.chance(0.004);
  return {
    workerId: worker.id,
    date,
    status,
    otHours: hasOvertime ? String(random.between(1, 3)) : '0',
    markedAt: siteTime(date, `${hour}:${random.between(32, 58)}`),
    lat: lat + (isMarkedOffSite ? 0.03 : random.between(-30, 30) / 1e5),
    lng: lng + random.between(-30, 30) / 1e5,
  };
}

async function keepMuster(
  { supervisor, random }: Sample,
  site: SampleSite,
  crew: Hired[],
): Promise<void> {
  // Today's muster is under way even on a Sunday.
  const days = new Set([...site.workingDays, sampleToday()]);
  const musters = [...days].map(date => {
    const roll = crew.filter(worker => isOnRoll(worker, date));
    const called =
      date === sampleToday()
        ? roll.slice(0, roll.length * SHARE_MARKED_TODAY)
        : roll;
    return {
      date,
      marks: called.map(worker => markFor(random, site.project, worker, date)),
    };
  });
  for (const { date, marks } of musters) {
    const { results } = await supervisor
      .at(siteTime(date, '19:30'))
      .call(syncApi.send, {
        deviceId: 'the supervisor’s phone',
        items: marks.map(payload => ({
          id: newId(),
          createdAt: payload.markedAt,
          op: { kind: attendanceKind.name, payload },
        })),
      });
    const problem = results.find(result => result.problem)?.problem;
    if (problem) {
      throw new Error(problem.detail);
    }
  }
}

export async function addWorkforce(sample: Sample): Promise<void> {
  const crews: Hired[][] = [];
  for (const [index, site] of sample.sites.entries()) {
    crews.push(
      await Promise.all(
        (CREWS[index] ?? []).map(hand => hire(sample, site, hand)),
      ),
    );
  }
  await Promise.all(
    sample.sites.map((site, index) => keepMuster(sample, site, crews[index]!)),
  );
}
