import { eq } from 'drizzle-orm';
import type { CompanyContext } from '../../shared/context';
import { owned } from '../../shared/database/records';
import type { WorkerRow } from '../workers';
import { attendance } from './tables';

export async function forgetPlaces(
  context: CompanyContext,
  worker: WorkerRow,
): Promise<void> {
  await context.tx
    .update(attendance)
    .set({ lat: null, lng: null })
    .where(owned(context, attendance, eq(attendance.workerId, worker.id)));
}
