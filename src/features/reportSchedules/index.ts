import { SITE_MANAGERS } from '../../../core/domain/roles';
import { onDemand, type AppSlice } from '../../shared/application/slice';

declare module '../../shared/application/slice' {
  interface Routes {
    ReportSchedules: undefined;
    ReportSchedule: { id: string };
  }
}

const roles = SITE_MANAGERS;

export const reportSchedulesSlice: AppSlice = {
  screens: [
    {
      name: 'ReportSchedules',
      path: 'report-schedules',
      roles,
      component: onDemand(
        () => import('./screens/SchedulesScreen'),
        'SchedulesScreen',
      ),
    },
    {
      name: 'ReportSchedule',
      path: 'report-schedules/:id',
      roles,
      component: onDemand(
        () => import('./screens/ScheduleScreen'),
        'ScheduleScreen',
      ),
    },
  ],
  panels: {
    reports: [
      {
        roles,
        component: onDemand(
          () => import('./components/SchedulesLink'),
          'SchedulesLink',
        ),
      },
    ],
    report: [
      {
        roles,
        component: onDemand(
          () => import('./components/ScheduleButton'),
          'ScheduleButton',
        ),
      },
    ],
  },
};
