import { eq, getTableColumns } from 'drizzle-orm';
import type { Page } from '../../../core/contracts/fields';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type {
  ReportDelivery,
  reportScheduleApi,
} from '../../../core/contracts/reportSchedules';
import { conflict } from '../../../core/domain/refusal';
import { isUndelivered } from '../../../core/domain/reportSchedules';
import type { MemberContext } from '../../shared/context';
import { readPage } from '../../shared/database/paging';
import {
  lookUp,
  one,
  owned,
  ownedById,
  updateOwned,
} from '../../shared/database/records';
import { users } from '../../shared/database/tables';
import { enqueue } from '../../shared/jobs';
import { deliverReport } from './deliverReport';
import { findSchedule } from './schedules';
import { reportDeliveries } from './tables';

const withName = {
  ...getTableColumns(reportDeliveries),
  recipientName: lookUp(users.name, reportDeliveries.recipientId),
};

export async function listDeliveries(
  context: MemberContext,
  { id, ...page }: ParsedInputOf<typeof reportScheduleApi.deliveries>,
): Promise<Page<ReportDelivery>> {
  await findSchedule(context, id);
  const { scheduleId, to, from, recipientId } = reportDeliveries;
  return readPage(context.tx.select(withName).from(reportDeliveries), {
    where: owned(context, reportDeliveries, eq(scheduleId, id)),
    by: { to, from, recipientId },
    isDescending: true,
    page,
  });
}

export async function retryDelivery(
  context: MemberContext,
  { id }: { id: string },
): Promise<ReportDelivery> {
  const delivery = await one(
    context.tx
      .select(withName)
      .from(reportDeliveries)
      .where(ownedById(context, reportDeliveries, id))
      .for('no key update'),
  );
  await findSchedule(context, delivery.scheduleId);
  if (!isUndelivered(delivery.state)) {
    throw conflict(delivery);
  }
  await enqueue(context, deliverReport, { companyId: context.companyId, id });
  return {
    ...delivery,
    ...(await updateOwned(context, reportDeliveries, id, {
      state: 'waiting',
      tries: 0,
      changedAt: context.now,
    })),
  };
}
