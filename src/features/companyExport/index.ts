import Archive from 'lucide-react-native/icons/archive';
import { ADMINS } from '../../../core/domain/roles';
import { onDemand, type AppSlice } from '../../shared/application/slice';

declare module '../../shared/application/slice' {
  interface Routes {
    CompanyExport: undefined;
  }
}

export const companyExportSlice: AppSlice = {
  screens: [
    {
      name: 'CompanyExport',
      path: 'settings/export',
      when: 'inCompany',
      roles: ADMINS,
      component: onDemand(
        () => import('./screens/CompanyExportScreen'),
        'CompanyExportScreen',
      ),
    },
  ],
  settingsRows: [
    {
      group: 'company',
      label: 'companyExport.title',
      icon: Archive,
      screen: 'CompanyExport',
    },
  ],
};
