import { lte } from 'drizzle-orm';
import { dayIn } from '../../../core/domain/calendar';
import { periodsDue } from '../../../core/domain/reportSchedules';
import type { CompanyContext } from '../../shared/context';
import { ownedById, updateOwned } from '../../shared/database/records';
import { inCompany, inTransaction } from '../../shared/database/tenancy';
import { enqueue, type Job } from '../../shared/jobs';
import { findProject, todayOn } from '../projects';
import { deliverReport } from './deliverReport';
import { reportDeliveries, reportSchedules, type ScheduleRow } from './tables';

/** The table's unique key allows one delivery for a period and recipient, and only a new one gets a job. */
export async function queueDue(
  context: CompanyContext,
  schedule: ScheduleRow,
): Promise<ScheduleRow> {
  const today = todayOn(
    context,
    await findProject(context, schedule.projectId),
  );
  const { periods, nextPeriodEnd } = periodsDue(schedule, today);
  for (const period of periods) {
    const added = await context.tx
      .insert(reportDeliveries)
      .values(
        schedule.recipients.map(recipientId => ({
          ...period,
          recipientId,
          scheduleId: schedule.id,
          changedAt: context.now,
        })),
      )
      .onConflictDoNothing()
      .returning();
    for (const { companyId, id } of added) {
      await enqueue(context, deliverReport, { companyId, id });
    }
  }
  return updateOwned(context, reportSchedules, schedule.id, { nextPeriodEnd });
}

/** Hourly, since each project's week ends at its own midnight. */
export const queueScheduledReports: Job<unknown> = {
  name: 'queueScheduledReports',
  schedule: '50 * * * *',
  async run(services) {
    const candidates = await inTransaction(services, ({ tx, now }) =>
      tx
        .select({
          companyId: reportSchedules.companyId,
          id: reportSchedules.id,
        })
        .from(reportSchedules)
        // No time zone is more than a day ahead of UTC.
        .where(lte(reportSchedules.nextPeriodEnd, dayIn('UTC', now))),
    );
    for (const { companyId, id } of candidates) {
      await inCompany(services, companyId, async context => {
        const [schedule] = await context.tx
          .select()
          .from(reportSchedules)
          .where(ownedById(context, reportSchedules, id))
          .for('no key update');
        return schedule && queueDue(context, schedule);
      });
    }
  },
};
