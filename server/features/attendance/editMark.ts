import { v7 as newId } from 'uuid';
import type { attendanceApi } from '../../../core/contracts/attendance';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import { Refusal } from '../../../core/domain/refusal';
import type { MemberContext } from '../../shared/context';
import { findOwned, one } from '../../shared/database/records';
import { markAttendance } from './markAttendance';
import { attendance, type MarkRow } from './tables';

export async function editMark(
  context: MemberContext,
  { id, ...changes }: ParsedInputOf<typeof attendanceApi.edit>,
): Promise<MarkRow> {
  const mark = await findOwned(context, attendance, id);
  const status = changes.status ?? mark.status;
  const input = {
    workerId: mark.workerId,
    date: mark.date,
    status,
    otHours: changes.otHours ?? (status === 'absent' ? '0' : mark.otHours),
    replaces: changes.replaces ?? mark.version,
  };
  const outcome = await one(
    markAttendance(context, [
      {
        id: newId(),
        input,
        capturedAt: context.now,
        isClockAhead: false,
        isQueued: false,
      },
    ]),
  );
  if (outcome instanceof Refusal) {
    throw outcome;
  }
  return outcome;
}
