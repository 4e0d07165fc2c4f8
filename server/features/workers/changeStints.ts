import type { Day } from '../../../core/domain/calendar';
import { conflict, Refusal } from '../../../core/domain/refusal';
import { stintsOf, type Employment } from '../../../core/domain/stints';
import type { MemberContext } from '../../shared/context';
import { findOwned, updateOwned } from '../../shared/database/records';
import { defineEvent, emit } from '../../shared/events';
import { lockLedger } from '../ledger';
import { findProject, refuseIfClosed, todayOn } from '../projects';
import { refuseImpossibleDays } from './checks';
import { readWorker } from './queries';
import { workers, type WorkerRow } from './tables';

/** Told with the worker locked, after their days on the roll change. A listener refuses by throwing. */
export const stintsChanged = defineEvent<WorkerRow>('stintsChanged');

/** Told once each time that a worker leaves. Listeners may post, so the ledger is locked before the worker. */
export const workerLeft = defineEvent<WorkerRow>('workerLeft');

export async function changeStints(
  context: MemberContext,
  before: WorkerRow,
  changes: Partial<Employment>,
): Promise<void> {
  const after = await updateOwned(context, workers, before.id, changes);
  refuseImpossibleDays(
    after,
    todayOn(context, await findProject(context, after.projectId)),
  );
  await emit(context, stintsChanged, after);
  if (after.leftAt && !before.leftAt) {
    await emit(context, workerLeft, after);
  }
}

export async function leave(
  context: MemberContext,
  id: string,
  leftAt: Day,
): Promise<void> {
  await lockLedger(context);
  const worker = await findOwned(context, workers, id, 'lock');
  if (worker.leftAt) {
    throw conflict(await readWorker(context, id));
  }
  await changeStints(context, worker, { leftAt });
}

export async function rejoin(
  context: MemberContext,
  id: string,
  joinedAt: Day,
): Promise<void> {
  const worker = await findOwned(context, workers, id, 'lock');
  if (worker.isErased) {
    throw new Refusal('workerErased');
  }
  if (!worker.leftAt) {
    throw conflict(await readWorker(context, id));
  }
  refuseIfClosed(await findProject(context, worker.projectId), context.now);
  await changeStints(context, worker, {
    joinedAt,
    leftAt: null,
    pastStints: stintsOf(worker),
  });
}
