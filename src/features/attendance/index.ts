import {
  attendanceApi,
  attendanceKind,
} from '../../../core/contracts/attendance';
import { MUSTER_READERS } from '../../../core/contracts/workers';
import { ADMINS } from '../../../core/domain/roles';
import { showQueued } from '../../shared/application/queuedKinds';
import { onDemand, type AppSlice } from '../../shared/application/slice';

export const attendanceSlice: AppSlice = {
  sections: [
    {
      tab: 'Workforce',
      key: 'attendance',
      label: 'attendance.title',
      order: 10,
      roles: MUSTER_READERS,
      component: onDemand(
        () => import('./screens/MusterScreen'),
        'MusterScreen',
      ),
    },
    {
      tab: 'Workforce',
      key: 'allSites',
      label: 'attendance.sites.title',
      order: 90,
      roles: ADMINS,
      component: onDemand(
        () => import('./screens/SitesTodayScreen'),
        'SitesTodayScreen',
      ),
    },
  ],
  panels: {
    worker: [
      {
        component: onDemand(
          () => import('./components/WorkerMonth'),
          'WorkerMonth',
        ),
      },
    ],
  },
  queuedKinds: [
    showQueued(attendanceKind, {
      label: 'attendance.title',
      Summary: onDemand(
        () => import('./components/QueuedMarkSummary'),
        'QueuedMarkSummary',
      ),
    }),
  ],
  offlineReads: [
    {
      operation: attendanceApi.list,
      input: ({ projectId, today }) => ({ projectId, date: today }),
      isWholeList: true,
    },
  ],
};
