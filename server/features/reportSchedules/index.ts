import {
  arrayContained,
  arrayContains,
  eq,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { CompanyContext } from '../../shared/context';
import { owned } from '../../shared/database/records';
import { on } from '../../shared/events';
import type { ServerSlice } from '../../shared/slice';
import { accountErased, deleteOnClose } from '../erasure';
import { templateRemoved } from '../reportTemplates';
import { deliverReport } from './deliverReport';
import { routes } from './handlers';
import { queueScheduledReports } from './queueDue';
import { reportDeliveries, reportSchedules } from './tables';

async function dropSchedules(
  context: CompanyContext,
  condition: SQL | undefined,
): Promise<void> {
  await context.tx
    .delete(reportSchedules)
    .where(owned(context, reportSchedules, condition));
}

async function forgetUser(
  context: CompanyContext,
  { userId }: { userId: string },
): Promise<void> {
  const { createdBy, recipients } = reportSchedules;
  await dropSchedules(
    context,
    or(eq(createdBy, userId), arrayContained(recipients, [userId])),
  );
  await context.tx
    .update(reportSchedules)
    .set({ recipients: sql`array_remove(${recipients}, ${userId}::uuid)` })
    .where(
      owned(context, reportSchedules, arrayContains(recipients, [userId])),
    );
  await context.tx
    .delete(reportDeliveries)
    .where(
      owned(
        context,
        reportDeliveries,
        eq(reportDeliveries.recipientId, userId),
      ),
    );
}

export const reportSchedulesSlice: ServerSlice = {
  routes,
  jobs: [queueScheduledReports, deliverReport],
  listeners: [
    on(accountErased, forgetUser),
    deleteOnClose(reportSchedules),
    on(templateRemoved, (context, { id }) =>
      dropSchedules(context, eq(reportSchedules.template, id)),
    ),
  ],
};
