import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { onDemand, type AppSlice } from '../../shared/application/slice';
import { FIRST_ADDRESS, OpenFirstAddress } from './hooks/firstAddress';
import { ResetPasswordScreen } from './screens/ResetPasswordScreen';
import { SignInScreen } from './screens/SignInScreen';
import { SignUpScreen } from './screens/SignUpScreen';

export { EntranceFrame } from './components/EntranceFrame';
export { LanguageChoice } from './components/LanguageChoice';
export { OwnerProofFields } from './components/OwnerProofFields';
export { PinSheet } from './components/PinSheet';
export { UnconfirmedNotice } from './components/UnconfirmedNotice';
export { useSignOut } from './hooks/useSignOut';

declare module '../../shared/application/slice' {
  interface Routes {
    SignIn: undefined;
    SignUp: undefined;
    ResetPassword: undefined;
    OwnProfile: undefined;
    Devices: undefined;
    DeleteMyData: undefined;
  }
}

export const accountsSlice: AppSlice = {
  screens: [
    {
      name: 'SignIn',
      path: 'sign-in',
      when: 'signedOut',
      component: SignInScreen,
    },
    {
      name: 'SignUp',
      path: 'sign-up',
      when: 'signedOut',
      component: SignUpScreen,
    },
    {
      name: 'ResetPassword',
      path: 'new-password',
      when: 'signedOut',
      component: ResetPasswordScreen,
    },
    {
      name: 'OwnProfile',
      path: 'settings/profile',
      when: 'signedIn',
      component: onDemand(
        () => import('./screens/ProfileScreen'),
        'ProfileScreen',
      ),
    },
    {
      name: 'Devices',
      path: 'settings/devices',
      when: 'signedIn',
      component: onDemand(
        () => import('./screens/DevicesScreen'),
        'DevicesScreen',
      ),
    },
    {
      name: 'DeleteMyData',
      path: 'settings/delete-my-data',
      when: 'signedIn',
      component: onDemand(
        () => import('./screens/DeleteMyDataScreen'),
        'DeleteMyDataScreen',
      ),
    },
  ],
  register: provide => provide(FIRST_ADDRESS, () => ({})),
  companions: [OpenFirstAddress],
  settingsRows: [
    {
      group: 'account',
      label: 'accounts.profile',
      icon: ShieldCheck,
      screen: 'OwnProfile',
    },
    {
      group: 'account',
      label: 'accounts.devices.title',
      icon: MonitorSmartphone,
      screen: 'Devices',
    },
  ],
};
