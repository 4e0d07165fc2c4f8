import {
  reportScheduleApi,
  type ReportSchedule,
} from '../../../../core/contracts/reportSchedules';
import type { LoadableList } from '../../../shared/application/loadable';
import { useNavigator } from '../../../shared/application/navigation';
import { useProject } from '../../../shared/application/workspace';
import { useWholeList } from '../../../shared/infrastructure/query';

interface SchedulesViewModel {
  schedules: LoadableList<ReportSchedule>;
  open(schedule: ReportSchedule): void;
}

export function useSchedules(): SchedulesViewModel {
  const navigator = useNavigator();
  return {
    schedules: useWholeList(reportScheduleApi.list, {
      projectId: useProject().id,
    }),
    open: ({ id }) => navigator.navigate('ReportSchedule', { id }),
  };
}
