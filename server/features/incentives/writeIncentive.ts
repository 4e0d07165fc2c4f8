import { between, eq } from 'drizzle-orm';
import { v7 as newId } from 'uuid';
import type {
  incentiveApi,
  SharedIncentive,
} from '../../../core/contracts/incentives';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import {
  periodAround,
  refuseFutureDay,
  type Day,
  type Period,
} from '../../../core/domain/calendar';
import { shareIncentive } from '../../../core/domain/incentives';
import { exactMoney } from '../../../core/domain/money';
import { conflict, notFound, Refusal } from '../../../core/domain/refusal';
import { tallyOf, type Tally } from '../../../core/domain/wages';
import type { MemberContext } from '../../shared/context';
import { insertMany } from '../../shared/database/bulk';
import {
  amongIds,
  findOwned,
  owned,
  updateOwned,
} from '../../shared/database/records';
import { defineEvent, emit } from '../../shared/events';
import { attendance, tallyColumns } from '../attendance';
import { parties } from '../parties';
import { lockEarners, type Earner } from '../pieceWork';
import { findProject, todayOn } from '../projects';
import { workers } from '../workers';
import { rewardFirm, withdrawLumpSum } from './firmIncentives';
import { readIncentive } from './queries';
import { incentives, incentiveShares } from './tables';

type Award = ParsedInputOf<typeof incentiveApi.give>;

const NO_DAYS = tallyOf([]);

export interface SharedDay {
  projectId: string;
  date: Day;
  workerIds: string[];
}

/** Asks, with the workers locked, for the approved run that has closed each one's day. */
export const closingRunsAsked = defineEvent<SharedDay, Map<string, string>>(
  'closingRunsAsked',
);

/** Told with the workers locked, of a shared incentive that is new or cancelled. */
export const incentiveWritten =
  defineEvent<SharedIncentive>('incentiveWritten');

async function lockTeam(
  context: MemberContext,
  { projectId, partyId, gangId, workerId, workerIds }: Award,
): Promise<Earner[]> {
  const isOnSite = eq(workers.projectId, projectId);
  if (gangId) {
    await findOwned(context, parties, gangId);
    return lockEarners(context, isOnSite, eq(workers.contractorId, gangId));
  }
  if (partyId) {
    return lockEarners(context, isOnSite, eq(workers.partyId, partyId));
  }
  const ids = [...new Set(workerId ? [workerId] : workerIds)];
  const team = await lockEarners(context, isOnSite, amongIds(workers.id, ids));
  if (team.length < ids.length) {
    throw notFound();
  }
  return team;
}

async function readTallies(
  context: MemberContext,
  team: Earner[],
  { from, to }: Period,
): Promise<Map<string, Tally>> {
  const { workerId, date } = attendance;
  const ids = team.map(worker => worker.id);
  const rows = await context.tx
    .select({ workerId, tally: tallyColumns })
    .from(attendance)
    .where(
      owned(
        context,
        attendance,
        amongIds(workerId, ids),
        between(date, from, to),
      ),
    )
    .groupBy(workerId);
  return new Map(rows.map(row => [row.workerId, row.tally]));
}

async function announce(
  context: MemberContext,
  id: string,
): Promise<SharedIncentive> {
  const incentive = await readIncentive(context, { id });
  await emit(context, incentiveWritten, incentive);
  return incentive;
}

export async function giveIncentive(
  context: MemberContext,
  award: Award,
): Promise<SharedIncentive> {
  const { projectId, workerId, partyId, date, reason } = award;
  const amount = exactMoney(award.amount, context.currency);
  refuseFutureDay(
    date,
    todayOn(context, await findProject(context, projectId)),
  );
  if (
    partyId &&
    (await findOwned(context, parties, partyId)).type !== 'worker'
  ) {
    return rewardFirm(context, { projectId, partyId, amount, reason, date });
  }
  const split = workerId ? 'equal' : award.split;
  const from = award.from ?? periodAround(date, 'month').from;
  const team = await lockTeam(context, award);
  const tallies =
    split === 'days'
      ? await readTallies(context, team, { from, to: date })
      : undefined;
  const shares = shareIncentive(
    { amount, date, split },
    team.map(worker => ({
      ...worker,
      ...(tallies?.get(worker.id) ?? NO_DAYS),
    })),
    context.currency,
  );
  // A gang is whoever qualifies, but someone who was named must not drop out unseen.
  if (split === 'equal' && !award.gangId && shares.length < team.length) {
    throw new Refusal('notOnCompanyPay', { field: 'date', params: { date } });
  }
  if (shares.length === 0) {
    throw new Refusal('nobodyToShare');
  }
  const id = newId();
  await context.tx.insert(incentives).values({
    id,
    projectId,
    workerId,
    partyId: workerId ? team[0]?.partyId : (award.gangId ?? partyId),
    amount,
    reason,
    date,
    split,
    from: split === 'days' ? from : null,
    workerCount: shares.length,
    createdBy: context.userId,
    createdAt: context.now,
  });
  const [runOf] = await emit(context, closingRunsAsked, {
    projectId,
    date,
    workerIds: shares.map(share => share.workerId),
  });
  await insertMany(
    context,
    incentiveShares,
    shares.map(share => ({
      ...share,
      incentiveId: id,
      projectId,
      date,
      payrollRunId: runOf?.get(share.workerId),
    })),
  );
  return announce(context, id);
}

export async function cancelIncentive(
  context: MemberContext,
  { id }: { id: string },
): Promise<SharedIncentive> {
  const { changeOrderId, isCancelled } = await findOwned(
    context,
    incentives,
    id,
  );
  if (changeOrderId && !isCancelled) {
    await withdrawLumpSum(context, changeOrderId);
    return readIncentive(context, { id });
  }
  await findOwned(context, incentives, id, 'lock');
  const incentive = await readIncentive(context, { id });
  if (incentive.isCancelled) {
    throw conflict(incentive);
  }
  const workerIds = incentive.shares.map(share => share.workerId);
  await lockEarners(context, amongIds(workers.id, workerIds));
  await updateOwned(context, incentives, id, {
    isCancelled: true,
    cancelledBy: context.userId,
  });
  return announce(context, id);
}
