import { useState } from 'react';
import { accountApi } from '../../../../core/contracts/accounts';
import type { InputOf } from '../../../../core/contracts/operation';
import { useNavigator } from '../../../shared/application/navigation';
import { usePorts, useService } from '../../../shared/application/services';
import { hasStatus } from '../../../shared/infrastructure/http/connection';
import { usePreference } from '../../../shared/infrastructure/preferences/preferences';
import { useWrite } from '../../../shared/infrastructure/query';
import { SESSION } from '../../../shared/infrastructure/session/session';

type SignInInput = InputOf<typeof accountApi.signIn>;

interface EntranceViewModel {
  /** A right code met an address with no account, so a name is all that is missing. */
  newcomer: SignInInput | null;
  signIn(input: SignInInput): Promise<void>;
  signUp(input: InputOf<typeof accountApi.signUp>): Promise<void>;
  resetPassword(input: InputOf<typeof accountApi.resetPassword>): Promise<void>;
  openSignIn(): void;
  openSignUp(): void;
  openReset(): void;
  openStatementCheck(): void;
  startAgain(): void;
}

export function useEntrance(): EntranceViewModel {
  const session = useService(SESSION);
  const navigator = useNavigator();
  const [language] = usePreference('language');
  const device = { deviceLabel: usePorts().device.label(), language };
  const [newcomer, setNewcomer] = useState<SignInInput | null>(null);
  const signIn = useWrite(accountApi.signIn);
  const signUp = useWrite(accountApi.signUp);
  const resetPassword = useWrite(accountApi.resetPassword);

  return {
    newcomer,
    async signIn(input) {
      try {
        await session.adopt(await signIn({ ...input, ...device }));
      } catch (error) {
        if (!hasStatus(error, 401) || error.problem.code !== 'noAccount') {
          throw error;
        }
        setNewcomer(input);
      }
    },
    signUp: input => signUp({ ...input, ...device }).then(session.adopt),
    resetPassword: input =>
      resetPassword({ ...input, ...device }).then(session.adopt),
    startAgain: () => setNewcomer(null),
    openStatementCheck: () => navigator.navigate('CheckStatement'),
    openSignIn: () => navigator.popTo('SignIn'),
    openSignUp: () => navigator.navigate('SignUp'),
    openReset: () => navigator.navigate('ResetPassword'),
  };
}
