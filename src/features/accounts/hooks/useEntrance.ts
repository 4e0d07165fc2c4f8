import { useState } from 'react';
import { accountApi, type Tokens } from '../../../../core/contracts/accounts';
import type { InputOf } from '../../../../core/contracts/operation';
import { useNavigator } from '../../../shared/application/navigation';
import { usePorts, useService } from '../../../shared/application/services';
import { hasStatus } from '../../../shared/infrastructure/http/connection';
import { usePreference } from '../../../shared/infrastructure/preferences/preferences';
import { useWrite } from '../../../shared/infrastructure/query';
import { SESSION } from '../../../shared/infrastructure/session/session';

interface EntranceViewModel {
  /** A right code met an address with no account, so a name is all that is missing. */
  isNewcomer: boolean;
  signIn(
    input: InputOf<typeof accountApi.signIn> & { name?: string },
  ): Promise<void>;
  signUp(input: InputOf<typeof accountApi.signUp>): Promise<void>;
  resetPassword(input: InputOf<typeof accountApi.resetPassword>): Promise<void>;
  openSignIn(): void;
  openSignUp(): void;
  openReset(): void;
}

export function useEntrance(): EntranceViewModel {
  const session = useService(SESSION);
  const navigator = useNavigator();
  const [language] = usePreference('language');
  const device = { deviceLabel: usePorts().device.label(), language };
  const [isNewcomer, setIsNewcomer] = useState(false);
  const signIn = useWrite(accountApi.signIn);
  const signUp = useWrite(accountApi.signUp);
  const resetPassword = useWrite(accountApi.resetPassword);

  async function enter(tokens: Promise<Tokens>): Promise<void> {
    try {
      await session.adopt(await tokens);
    } catch (error) {
      setIsNewcomer(
        hasStatus(error, 401) && error.problem.code === 'noAccount',
      );
      throw error;
    }
  }

  return {
    isNewcomer,
    signIn: ({ name, ...input }) =>
      enter(
        name
          ? signUp({ ...input, ...device, name })
          : signIn({ ...input, ...device }),
      ),
    signUp: input => enter(signUp({ ...input, ...device })),
    resetPassword: input => enter(resetPassword({ ...input, ...device })),
    openSignIn: () => navigator.popTo('SignIn'),
    openSignUp: () => navigator.navigate('SignUp'),
    openReset: () => navigator.navigate('ResetPassword'),
  };
}
