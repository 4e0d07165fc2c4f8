import MailPlus from 'lucide-react-native/icons/mail-plus';
import Users from 'lucide-react-native/icons/users';
import { ADMINS } from '../../../core/domain/roles';
import { onDemand, type AppSlice } from '../../shared/application/slice';

declare module '../../shared/application/slice' {
  interface Routes {
    Members: undefined;
    Invites: undefined;
    RecogniseCompany: undefined;
  }
}

export const membersSlice: AppSlice = {
  screens: [
    {
      name: 'Members',
      path: 'settings/members',
      when: 'inCompany',
      roles: ADMINS,
      component: onDemand(
        () => import('./screens/MembersScreen'),
        'MembersScreen',
      ),
    },
    {
      name: 'Invites',
      path: 'settings/invites',
      when: 'inCompany',
      roles: ADMINS,
      component: onDemand(
        () => import('./screens/InvitesScreen'),
        'InvitesScreen',
      ),
    },
    {
      name: 'RecogniseCompany',
      path: 'your-company',
      when: 'inDoubt',
      component: onDemand(
        () => import('./screens/RecogniseCompanyScreen'),
        'RecogniseCompanyScreen',
      ),
    },
  ],
  settingsRows: [
    {
      group: 'company',
      label: 'members.title',
      icon: Users,
      screen: 'Members',
    },
    {
      group: 'company',
      label: 'members.invites',
      icon: MailPlus,
      screen: 'Invites',
    },
  ],
};
