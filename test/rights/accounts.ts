import { accountApi } from '../../core/contracts/accounts';
import { securityApi } from '../../core/contracts/security';
import { requestCode } from '../../dev/mail';
import { newEmail, PASSWORD as password, signUp } from '../support/company';
import { right } from '../support/rights/right';

const pin = '730514';

export const rights = [
  right(accountApi.requestCode, 'anyone', () => ({ email: newEmail() })),
  right(accountApi.signUp, 'anyone', () => ({
    email: newEmail(),
    name: 'Newcomer',
    password,
  })),
  right(accountApi.signIn, 'anyone', ({ admin }) => ({
    email: admin.user.email,
    password,
  })),
  right(accountApi.resetPassword, 'anyone', async ({ caller }) => {
    const { email } = (await signUp()).user;
    return {
      email,
      code: await requestCode(caller, email),
      newPassword: password,
    };
  }),
  right(accountApi.refresh, 'anyone', async () => ({
    refreshToken: (await signUp()).refreshToken,
  })),
  right(accountApi.signOut, 'signedIn'),
  right(accountApi.me, 'signedIn'),
  right(accountApi.update, 'signedIn', () => ({ language: 'hi' })),
  right(accountApi.erase, 'signedIn', () => ({ password })),
  right(securityApi.confirmAddress, 'signedIn', async ({ caller }) => ({
    code: await requestCode(caller, caller.user.email),
  })),
  right(securityApi.setPassword, 'signedIn', () => ({
    password,
    newPassword: 'another long one',
  })),
  right(securityApi.setPin, 'signedIn', () => ({ password, pin })),
  right(securityApi.enrolDevice, 'signedIn', async ({ caller }) => {
    await caller.call(securityApi.setPin, { password, pin });
    return { pin };
  }),
  right(securityApi.listDevices, 'signedIn'),
  right(securityApi.signOutDevice, 'signedIn', async ({ caller }) => ({
    id: (await caller.call(securityApi.listDevices, {})).items[0].id,
  })),
];
