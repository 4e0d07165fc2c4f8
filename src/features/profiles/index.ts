import { PROFILE_READERS } from '../../../core/contracts/profiles';
import { SITE_MANAGERS } from '../../../core/domain/roles';
import { onDemand, type AppSlice } from '../../shared/application/slice';

declare module '../../shared/application/slice' {
  interface Routes {
    Profile: { id: string };
  }
}

export const profilesSlice: AppSlice = {
  sections: [
    {
      tab: 'Dashboard',
      key: 'profiles',
      label: 'profiles.title',
      order: 20,
      roles: SITE_MANAGERS,
      component: onDemand(
        () => import('./screens/ProfilesScreen'),
        'ProfilesScreen',
      ),
    },
    {
      tab: 'Site',
      key: 'scores',
      label: 'profiles.mine',
      order: 60,
      roles: ['contractor'],
      component: onDemand(
        () => import('./screens/OwnScoresScreen'),
        'OwnScoresScreen',
      ),
    },
  ],
  screens: [
    {
      name: 'Profile',
      path: 'profiles/:id',
      roles: PROFILE_READERS,
      component: onDemand(
        () => import('./screens/ProfileScreen'),
        'ProfileScreen',
      ),
    },
  ],
  panels: {
    worker: [
      {
        roles: SITE_MANAGERS,
        component: onDemand(
          () => import('./components/WorkerProfileLink'),
          'WorkerProfileLink',
        ),
      },
    ],
  },
};
