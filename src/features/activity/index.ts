import ScrollText from 'lucide-react-native/icons/scroll-text';
import { ADMINS } from '../../../core/domain/roles';
import { onDemand, type AppSlice } from '../../shared/application/slice';

declare module '../../shared/application/slice' {
  interface Routes {
    ActivityLog: undefined;
  }
}

export const activitySlice: AppSlice = {
  screens: [
    {
      name: 'ActivityLog',
      path: 'settings/activity',
      when: 'inCompany',
      roles: ADMINS,
      component: onDemand(
        () => import('./screens/ActivityScreen'),
        'ActivityScreen',
      ),
    },
  ],
  settingsRows: [
    {
      group: 'company',
      label: 'activity.title',
      icon: ScrollText,
      screen: 'ActivityLog',
    },
  ],
};
