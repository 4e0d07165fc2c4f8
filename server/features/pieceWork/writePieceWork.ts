import { eq } from 'drizzle-orm';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type {
  PieceEntry,
  pieceWorkApi,
} from '../../../core/contracts/pieceWork';
import { refuseFutureDay, type Day } from '../../../core/domain/calendar';
import { toQuantity } from '../../../core/domain/decimal';
import { refuseUnlessOnPieceRate } from '../../../core/domain/pieceWork';
import { notFound, Refusal } from '../../../core/domain/refusal';
import type { MemberContext } from '../../shared/context';
import { insertMany } from '../../shared/database/bulk';
import {
  amongIds,
  findOwned,
  one,
  owned,
  updateOwned,
} from '../../shared/database/records';
import { defineEvent, emit } from '../../shared/events';
import {
  orRefusal,
  withoutRefusals,
  withRecords,
  type Captured,
} from '../../shared/http/queuedRoute';
import { boqItems } from '../boq';
import { projects, refuseIfClosed, todayOn } from '../projects';
import { workers } from '../workers';
import { lockEarners } from './lockEarners';
import { readPieceEntries } from './queries';
import { pieceWork, type PieceRow } from './tables';

/** Told with the workers locked, of entries that are new or corrected. */
export const pieceWorkWritten =
  defineEvent<
    Pick<PieceRow, 'id' | 'projectId' | 'workerId' | 'date' | 'boqItemId'>[]
  >('pieceWorkWritten');

export async function logPieceWork(
  context: MemberContext,
  batch: Captured<typeof pieceWorkApi.log>[],
): Promise<(PieceEntry | Refusal)[]> {
  const workerIds = batch.map(({ input }) => input.workerId);
  const itemIds = batch.map(({ input }) => input.boqItemId);
  const earners = await lockEarners(context, amongIds(workers.id, workerIds));
  const { closedAt, timeZone } = projects;
  const items = await context.tx
    .select({ id: boqItems.id, projectId: projects.id, closedAt, timeZone })
    .from(boqItems)
    .innerJoin(projects, eq(projects.id, boqItems.projectId))
    .where(owned(context, boqItems, amongIds(boqItems.id, itemIds)));
  const workerById = new Map(earners.map(worker => [worker.id, worker]));
  const itemById = new Map(items.map(item => [item.id, item]));
  const todayIn: Record<string, Day> = {};

  const outcomes = batch.map(({ id, input, capturedAt, isClockAhead }) =>
    orRefusal(() => {
      const worker = workerById.get(input.workerId);
      const item = itemById.get(input.boqItemId);
      if (!worker || !item) {
        throw notFound();
      }
      if (item.projectId !== worker.projectId) {
        throw new Refusal('pieceOnOtherSite', { field: 'boqItemId' });
      }
      refuseIfClosed(item, capturedAt);
      refuseFutureDay(
        input.date,
        (todayIn[item.timeZone] ??= todayOn(context, item)),
      );
      refuseUnlessOnPieceRate(worker, input.date);
      return {
        ...input,
        id,
        qty: toQuantity(input.qty),
        projectId: worker.projectId,
        createdBy: context.userId,
        capturedAt,
        isClockAhead,
        receivedAt: context.now,
      };
    }),
  );
  const entries = withoutRefusals(outcomes);
  await insertMany(context, pieceWork, entries);
  await emit(context, pieceWorkWritten, entries);
  return withRecords(outcomes, ids => readPieceEntries(context, ids));
}

export async function correctPieceWork(
  context: MemberContext,
  { id, qty, reason }: ParsedInputOf<typeof pieceWorkApi.correct>,
): Promise<PieceEntry> {
  const entry = await findOwned(context, pieceWork, id);
  await findOwned(context, workers, entry.workerId, 'lock');
  await updateOwned(context, pieceWork, id, {
    qty: toQuantity(qty),
    firstQty: entry.firstQty ?? entry.qty,
    reason,
    correctedBy: context.userId,
  });
  await emit(context, pieceWorkWritten, [entry]);
  return one(readPieceEntries(context, [id]));
}
