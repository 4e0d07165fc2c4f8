import { reportScheduleApi } from '../../core/contracts/reportSchedules';
import { settledDeliveries } from '../support/reportSchedules';
import { right } from '../support/rights/right';

const SCHEDULERS = ['admin', 'engineer'];

const newSchedule = ({ projectId, admin }) => ({
  projectId,
  template: 'progress',
  frequency: 'weekly',
  recipients: [admin.user.id],
});
const scheduled = world =>
  world.caller.call(reportScheduleApi.create, newSchedule(world));
const scheduleId = async world => ({ id: (await scheduled(world)).id });

export const rights = [
  right(reportScheduleApi.list, SCHEDULERS, async world => ({
    projectId: (await scheduled(world)).projectId,
  })),
  right(reportScheduleApi.read, SCHEDULERS, scheduleId),
  right(reportScheduleApi.create, SCHEDULERS, newSchedule),
  right(reportScheduleApi.update, SCHEDULERS, async world => ({
    ...(await scheduleId(world)),
    recipients: [world.engineer.user.id],
  })),
  right(reportScheduleApi.remove, SCHEDULERS, scheduleId),
  right(reportScheduleApi.deliveries, SCHEDULERS, scheduleId),
  right(reportScheduleApi.retry, SCHEDULERS, async world => {
    const [{ id }] = await settledDeliveries(
      world.admin,
      await scheduled(world),
    );
    return { id };
  }),
  right(reportScheduleApi.recipients, SCHEDULERS, async () => ({})),
];
