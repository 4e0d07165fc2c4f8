import { SITE_MANAGERS } from '../../../core/domain/roles';
import { onDemand, type AppSlice } from '../../shared/application/slice';

declare module '../../shared/application/slice' {
  interface Routes {
    /** A built-in report's key, or a saved template's id. */
    Report: { template: string; from?: string; to?: string };
  }
  interface Slots {
    /** Above the list of reports. */
    reports: object;
    /** A button each, on one report's screen. */
    report: { template: string };
  }
}

const section = {
  key: 'reports',
  label: 'reports.title',
  order: 100,
  component: onDemand(() => import('./screens/ReportsScreen'), 'ReportsScreen'),
} as const;

export const reportsSlice: AppSlice = {
  sections: [
    { ...section, tab: 'Dashboard', order: 30, roles: SITE_MANAGERS },
    { ...section, tab: 'Materials', roles: ['storekeeper'] },
    { ...section, tab: 'Workforce', roles: ['supervisor'] },
    { ...section, tab: 'Finance', roles: ['contractor'] },
  ],
  screens: [
    {
      name: 'Report',
      path: 'reports/:template',
      component: onDemand(
        () => import('./screens/ReportScreen'),
        'ReportScreen',
      ),
    },
  ],
};
