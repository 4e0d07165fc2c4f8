import { eq, isNull, sql } from 'drizzle-orm';
import { reportScheduleApi } from '../../../core/contracts/reportSchedules';
import { readPage } from '../../shared/database/paging';
import { deleteOwned, eqIfGiven, owned } from '../../shared/database/records';
import { members, users } from '../../shared/database/tables';
import { handle, type Route } from '../../shared/http/route';
import { listDeliveries, retryDelivery } from './deliveries';
import {
  createSchedule,
  findSchedule,
  managedSchedules,
  updateSchedule,
} from './schedules';
import { reportSchedules } from './tables';

export const routes: Route[] = [
  handle(reportScheduleApi.list, (context, { projectId, ...page }) =>
    readPage(context.tx.select().from(reportSchedules), {
      where: managedSchedules(
        context,
        eqIfGiven(reportSchedules.projectId, projectId),
      ),
      by: { id: reportSchedules.id },
      page,
    }),
  ),
  handle(reportScheduleApi.read, (context, { id }) =>
    findSchedule(context, id),
  ),
  handle(reportScheduleApi.create, createSchedule),
  handle(reportScheduleApi.update, updateSchedule),
  handle(reportScheduleApi.remove, async (context, { id }) => {
    await findSchedule(context, id);
    await deleteOwned(context, reportSchedules, id);
  }),
  handle(reportScheduleApi.deliveries, listDeliveries),
  handle(reportScheduleApi.retry, retryDelivery),
  handle(reportScheduleApi.recipients, (context, page) =>
    readPage(
      context.tx
        .select({
          id: users.id,
          name: users.name,
          role: members.role,
          isConfirmed: sql<boolean>`${users.confirmedAt} is not null`,
        })
        .from(members)
        .innerJoin(users, eq(users.id, members.id)),
      {
        where: owned(context, members, isNull(members.removedAt)),
        by: { name: users.name, id: users.id },
        page,
      },
    ),
  ),
];
