import { gte, lte } from 'drizzle-orm';
import { v7 as newId } from 'uuid';
import { attendanceApi } from '../../../core/contracts/attendance';
import { Refusal } from '../../../core/domain/refusal';
import type { MemberContext } from '../../shared/context';
import { readPage } from '../../shared/database/paging';
import {
  eqIfGiven,
  findOwned,
  one,
  owned,
} from '../../shared/database/records';
import { handle, type Route } from '../../shared/http/route';
import type { SentMark } from './judgeMark';
import { markAttendance } from './markAttendance';
import { attendance, type MarkRow } from './tables';

async function markNow(
  context: MemberContext,
  input: SentMark['input'],
): Promise<MarkRow> {
  const outcome = await one(
    markAttendance(context, [
      { id: newId(), input, capturedAt: context.now, isQueued: false },
    ]),
  );
  if (outcome instanceof Refusal) {
    throw outcome;
  }
  return outcome;
}

export const routes: Route[] = [
  handle(
    attendanceApi.list,
    (context, { projectId, workerId, date, from, to, ...page }) =>
      readPage(context.tx.select().from(attendance), {
        where: owned(
          context,
          attendance,
          eqIfGiven(attendance.projectId, projectId),
          eqIfGiven(attendance.workerId, workerId),
          eqIfGiven(attendance.date, date),
          from ? gte(attendance.date, from) : undefined,
          to ? lte(attendance.date, to) : undefined,
        ),
        by: { date: attendance.date, id: attendance.id },
        isDescending: true,
        page,
      }),
  ),

  handle(attendanceApi.read, (context, { id }) =>
    findOwned(context, attendance, id),
  ),

  handle(attendanceApi.mark, markNow),

  handle(attendanceApi.edit, async (context, { id, ...changes }) => {
    const mark = await findOwned(context, attendance, id);
    const status = changes.status ?? mark.status;
    return markNow(context, {
      workerId: mark.workerId,
      date: mark.date,
      status,
      otHours: changes.otHours ?? (status === 'absent' ? '0' : mark.otHours),
      replaces: changes.replaces ?? mark.version,
    });
  }),
];
