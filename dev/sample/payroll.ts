import Big from 'big.js';
import { advanceApi } from '../../core/contracts/advances';
import { incentiveApi } from '../../core/contracts/incentives';
import { payrollApi } from '../../core/contracts/payroll';
import { pieceWorkApi } from '../../core/contracts/pieceWork';
import { progressApi } from '../../core/contracts/progress';
import { workerApi, type Worker } from '../../core/contracts/workers';
import { addDays, periodAround } from '../../core/domain/calendar';
import { smaller } from '../../core/domain/decimal';
import { isOnRoll } from '../../core/domain/stints';
import {
  sampleToday,
  siteTime,
  type Happening,
  type Sample,
  type SampleSite,
} from './sample';

const ITEM_OF_TRADE: Record<string, string> = {
  Plasterer: 'Cement plaster',
  'Tile layer': 'Vitrified tile',
  Digger: 'Excavation',
};

const ADVANCES = [
  {
    daysAgo: 52,
    amount: '20000',
    recoveryPct: '20',
    note: 'Daughter’s wedding',
  },
  { daysAgo: 35, amount: '3000', note: 'Travel home' },
  { daysAgo: 0, amount: '1500', note: 'Doctor’s bill' },
];

/** About a day's wage of each day's measured work. */
async function logPieceWork(
  { admin, supervisor, random }: Sample,
  site: SampleSite,
  worker: Worker,
): Promise<void> {
  const words = ITEM_OF_TRADE[worker.trade ?? ''];
  const item =
    words && site.items.find(each => each.description.startsWith(words));
  if (!item || !worker.pieceRate) {
    return;
  }
  const { items } = await admin.call(progressApi.list, {
    boqItemId: item.id,
    limit: 30,
  });
  for (const { date, qty } of items.filter(
    entry => isOnRoll(worker, entry.date) && Big(entry.qty).gt(0),
  )) {
    await supervisor.at(siteTime(date, '18:00')).call(pieceWorkApi.log, {
      workerId: worker.id,
      boqItemId: item.id,
      date,
      qty: smaller(
        qty,
        Big(random.between(850, 1300)).div(worker.pieceRate).round(1),
      ).toFixed(),
    });
  }
}

const advancesTo = (
  { admin, supervisor }: Sample,
  crew: Worker[],
): Happening[] =>
  crew.slice(0, ADVANCES.length).map(({ projectId, partyId }, index) => {
    const { daysAgo, ...terms } = ADVANCES[index]!;
    const date = addDays(sampleToday(), -daysAgo);
    const giver = (terms.recoveryPct ? admin : supervisor).at(
      siteTime(date, '13:00'),
    );
    return {
      date,
      act: () =>
        giver.call(advanceApi.give, { ...terms, projectId, partyId, date }),
    };
  });

function incentiveFor(
  { admin }: Sample,
  projectId: string,
  crew: Worker[],
): Happening {
  const date = addDays(periodAround(sampleToday(), 'month').from, -6);
  return {
    date,
    act: () =>
      admin.at(siteTime(date, '17:00')).call(incentiveApi.give, {
        projectId,
        date,
        workerIds: crew.slice(0, 5).map(worker => worker.id),
        amount: '5000',
        reason: 'Slab cast two days ahead of plan',
        split: 'days',
      }),
  };
}

function monthlyRuns(
  { admin, supervisor }: Sample,
  { project, workingDays }: SampleSite,
): Happening[] {
  const monthEnds = new Set(
    workingDays.map(day => periodAround(day, 'month').to),
  );
  return [...monthEnds]
    .filter(end => end < sampleToday())
    .map(end => {
      const date = addDays(end, 1);
      async function act(): Promise<void> {
        const { id } = await supervisor
          .at(siteTime(date, '10:15'))
          .call(payrollApi.preview, {
            projectId: project.id,
            ...periodAround(end, 'month'),
          });
        await admin
          .at(siteTime(date, '15:40'))
          .call(payrollApi.approve, { id });
      }
      return { date, act };
    });
}

export async function planPayroll(sample: Sample): Promise<Happening[]> {
  const happenings: Happening[] = [];
  for (const site of sample.sites) {
    const projectId = site.project.id;
    const { items: crew } = await sample.admin.call(workerApi.list, {
      projectId,
      limit: 500,
    });
    for (const worker of crew) {
      await logPieceWork(sample, site, worker);
    }
    if (site === sample.sites[0]) {
      const oldHands = crew.filter(
        worker =>
          worker.paidBy === 'company' &&
          !worker.leftAt &&
          worker.joinedAt === site.workingDays[0],
      );
      happenings.push(
        ...advancesTo(sample, oldHands),
        incentiveFor(sample, projectId, oldHands),
      );
    }
    if (crew.length > 0) {
      happenings.push(...monthlyRuns(sample, site));
    }
  }
  return happenings;
}
