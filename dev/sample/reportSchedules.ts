import { reportScheduleApi } from '../../core/contracts/reportSchedules';
import { ADMINS, SITE_MANAGERS, type Role } from '../../core/domain/roles';
import type { Sample } from './sample';

export async function addReportSchedules({
  admin,
  sites,
}: Sample): Promise<void> {
  const projectId = sites[0]!.project.id;
  const { items } = await admin.call(reportScheduleApi.recipients, {});
  const everyone = (roles: readonly Role[]): string[] =>
    items.filter(({ role }) => roles.includes(role)).map(({ id }) => id);
  await admin.call(reportScheduleApi.create, {
    projectId,
    template: 'progress',
    frequency: 'weekly',
    recipients: everyone(SITE_MANAGERS),
  });
  await admin.call(reportScheduleApi.create, {
    projectId,
    template: 'payroll',
    frequency: 'monthly',
    format: 'xlsx',
    recipients: everyone(ADMINS),
  });
}
