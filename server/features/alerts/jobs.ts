import { lt, sql } from 'drizzle-orm';
import { inCompany, inTransaction } from '../../shared/database/tenancy';
import { enqueue, type Job } from '../../shared/jobs';
import { isDueForMail, mailUnread } from './mailUnread';
import { alerts } from './tables';

const mailUnreadAlerts: Job<{ companyId: string }> = {
  name: 'mailUnreadAlerts',
  run: (services, { companyId }) => inCompany(services, companyId, mailUnread),
};

const findAlertsToMail: Job<unknown> = {
  name: 'findAlertsToMail',
  schedule: '*/5 * * * *',
  run: services =>
    inTransaction(services, async context => {
      const owners = await context.tx
        .selectDistinct({ companyId: alerts.companyId })
        .from(alerts)
        .where(isDueForMail(context));
      for (const owner of owners) {
        await enqueue(context, mailUnreadAlerts, owner, {
          key: `mailUnreadAlerts ${owner.companyId}`,
        });
      }
    }),
};

const dropOldAlerts: Job<unknown> = {
  name: 'dropOldAlerts',
  schedule: '52 21 * * *',
  run: services =>
    inTransaction(services, async ({ tx, now }) => {
      await tx
        .delete(alerts)
        .where(
          lt(alerts.createdAt, sql`${now}::timestamptz - interval '90 days'`),
        );
    }),
};

export const jobs: Job<never>[] = [
  findAlertsToMail,
  mailUnreadAlerts,
  dropOldAlerts,
];
