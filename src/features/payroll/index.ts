import type { PayrollRun } from '../../../core/contracts/payroll';
import { MUSTER_READERS } from '../../../core/contracts/workers';
import { onDemand, type AppSlice } from '../../shared/application/slice';

declare module '../../shared/application/slice' {
  interface Routes {
    PayrollRun: { id: string };
  }
  interface Slots {
    payrollRun: { run: PayrollRun };
  }
}

export const payrollSlice: AppSlice = {
  sections: [
    {
      tab: 'Workforce',
      key: 'advances',
      label: 'advances.title',
      order: 30,
      roles: MUSTER_READERS,
      component: onDemand(
        () => import('./screens/WorkerAdvancesScreen'),
        'WorkerAdvancesScreen',
      ),
    },
    {
      tab: 'Workforce',
      key: 'payroll',
      label: 'payroll.title',
      order: 60,
      roles: MUSTER_READERS,
      component: onDemand(() => import('./screens/RunsScreen'), 'RunsScreen'),
    },
  ],
  screens: [
    {
      name: 'PayrollRun',
      path: 'payroll-runs/:id',
      roles: MUSTER_READERS,
      component: onDemand(() => import('./screens/RunScreen'), 'RunScreen'),
    },
  ],
  panels: {
    worker: [
      {
        component: onDemand(
          () => import('./components/EarningsPanel'),
          'EarningsPanel',
        ),
      },
    ],
  },
  ledgerSources: { payrollRun: 'PayrollRun' },
  alertLinks: { payrollToApprove: 'PayrollRun' },
};
