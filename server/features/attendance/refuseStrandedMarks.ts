import { desc, eq, ne } from 'drizzle-orm';
import { Refusal } from '../../../core/domain/refusal';
import { isOnRoll } from '../../../core/domain/stints';
import type { MemberContext } from '../../shared/context';
import { owned } from '../../shared/database/records';
import type { WorkerRow } from '../workers';
import { attendance } from './tables';

/** Every day worked must stay inside the worker's time on the roll. */
export async function refuseStrandedMarks(
  context: MemberContext,
  worker: WorkerRow,
): Promise<void> {
  const worked = await context.tx
    .select({ date: attendance.date })
    .from(attendance)
    .where(
      owned(
        context,
        attendance,
        eq(attendance.workerId, worker.id),
        ne(attendance.status, 'absent'),
      ),
    )
    .orderBy(desc(attendance.date));
  const stranded = worked.find(({ date }) => !isOnRoll(worker, date));
  if (stranded) {
    throw new Refusal('workedOffRoll', {
      field: stranded.date < worker.joinedAt ? 'joinedAt' : 'leftAt',
      params: stranded,
    });
  }
}
