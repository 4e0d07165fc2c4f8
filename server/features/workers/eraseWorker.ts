import { eq } from 'drizzle-orm';
import type { CompanyContext, MemberContext } from '../../shared/context';
import { findOwned, owned, updateOwned } from '../../shared/database/records';
import { defineEvent, emit } from '../../shared/events';
import { eraseAnswersMentioning } from '../../shared/http/idempotency';
import { anonymiseParty } from '../erasure';
import { lockLedger } from '../ledger';
import { findProject, todayOn } from '../projects';
import { workerLeft } from './changeStints';
import { previews } from './importWorkers';
import { workers, type WorkerRow } from './tables';

export const workerErased = defineEvent<WorkerRow, void, CompanyContext>(
  'workerErased',
);

/** Someone with no name can't be called at the muster, so they leave it too. */
export async function eraseWorker(
  context: MemberContext,
  id: string,
): Promise<void> {
  await lockLedger(context);
  const { partyId, projectId, joinedAt, leftAt } = await findOwned(
    context,
    workers,
    id,
    'lock',
  );
  if (!leftAt) {
    const today = todayOn(context, await findProject(context, projectId));
    const gone = await updateOwned(context, workers, id, {
      leftAt: joinedAt > today ? joinedAt : today,
    });
    await emit(context, workerLeft, gone);
  }
  await anonymiseParty(context, partyId);
}

export async function forgetWorker(
  context: CompanyContext,
  { partyId }: { partyId: string },
): Promise<void> {
  const [worker] = await context.tx
    .update(workers)
    .set({ isErased: true, trade: null })
    .where(owned(context, workers, eq(workers.partyId, partyId)))
    .returning();
  if (worker) {
    await eraseAnswersMentioning(context, [worker.id]);
    await previews.discardOpen(context);
    await emit(context, workerErased, worker);
  }
}
