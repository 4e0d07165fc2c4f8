import BellIcon from 'lucide-react-native/icons/bell';
import { ALERTED_ROLES, type Alert } from '../../../core/contracts/alerts';
import { onDemand, type AppSlice } from '../../shared/application/slice';
import { AlertsCompanion } from './components/AlertsCompanion';
import { Bell } from './components/Bell';

declare module '../../shared/application/slice' {
  interface Routes {
    Alerts: undefined;
    Notifications: undefined;
  }
  interface Slots {
    /** Under an alert in the inbox: a button that deals with it there and then. */
    alert: { alert: Alert };
  }
}

export const alertsSlice: AppSlice = {
  screens: [
    {
      name: 'Alerts',
      path: 'alerts',
      when: 'inCompany',
      component: onDemand(() => import('./screens/InboxScreen'), 'InboxScreen'),
    },
    {
      name: 'Notifications',
      path: 'notifications',
      roles: ALERTED_ROLES,
      when: 'inCompany',
      component: onDemand(
        () => import('./screens/ChoicesScreen'),
        'ChoicesScreen',
      ),
    },
  ],
  headerButtons: [{ order: 10, roles: ALERTED_ROLES, component: Bell }],
  settingsRows: [
    {
      group: 'account',
      label: 'alerts.choices.title',
      icon: BellIcon,
      screen: 'Notifications',
    },
  ],
  companions: [AlertsCompanion],
};
