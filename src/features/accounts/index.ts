import type { AppSlice } from '../../shared/application/slice';
import { SignInScreen } from './screens/SignInScreen';
import { SignUpScreen } from './screens/SignUpScreen';
import { WelcomeScreen } from './screens/WelcomeScreen';

declare module '../../shared/application/slice' {
  interface Routes {
    SignIn: undefined;
    SignUp: undefined;
    Welcome: undefined;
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
      name: 'Welcome',
      path: 'welcome',
      when: 'noCompany',
      component: WelcomeScreen,
    },
  ],
};
