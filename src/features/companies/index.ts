import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Building from 'lucide-react-native/icons/building';
import { ADMINS } from '../../../core/domain/roles';
import { onDemand, type AppSlice } from '../../shared/application/slice';

declare module '../../shared/application/slice' {
  interface Routes {
    Welcome: undefined;
    Companies: undefined;
    CompanySettings: undefined;
  }
}

export const companiesSlice: AppSlice = {
  screens: [
    {
      name: 'Welcome',
      path: 'welcome',
      when: 'noCompany',
      component: onDemand(
        () => import('./screens/WelcomeScreen'),
        'WelcomeScreen',
      ),
    },
    {
      name: 'Companies',
      path: 'settings/companies',
      when: 'inCompany',
      component: onDemand(
        () => import('./screens/CompaniesScreen'),
        'CompaniesScreen',
      ),
    },
    {
      name: 'CompanySettings',
      path: 'settings/company',
      when: 'inCompany',
      roles: ADMINS,
      component: onDemand(
        () => import('./screens/CompanySettingsScreen'),
        'CompanySettingsScreen',
      ),
    },
  ],
  settingsRows: [
    {
      group: 'company',
      label: 'companies.settings',
      icon: Building,
      screen: 'CompanySettings',
    },
    {
      group: 'account',
      label: 'companies.mine',
      icon: ArrowLeftRight,
      screen: 'Companies',
    },
  ],
};
