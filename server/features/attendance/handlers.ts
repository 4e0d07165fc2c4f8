import { gte, lte } from 'drizzle-orm';
import {
  attendanceApi,
  attendanceKind,
} from '../../../core/contracts/attendance';
import { readPage } from '../../shared/database/paging';
import {
  amongIds,
  eqIfGiven,
  findOwned,
  owned,
} from '../../shared/database/records';
import { handleQueued } from '../../shared/http/queuedRoute';
import { handle, type Route } from '../../shared/http/route';
import { editMark } from './editMark';
import { markAttendance } from './markAttendance';
import { readSitesToday } from './sitesToday';
import { attendance } from './tables';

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

  handleQueued(attendanceKind, {
    apply: markAttendance,
    read: (context, ids) =>
      context.tx
        .select()
        .from(attendance)
        .where(owned(context, attendance, amongIds(attendance.id, ids))),
  }),

  handle(attendanceApi.edit, editMark),
  handle(attendanceApi.today, readSitesToday),
];
