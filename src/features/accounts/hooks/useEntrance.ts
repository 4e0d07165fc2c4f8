import { accountApi, type Tokens } from '../../../../core/contracts/accounts';
import { companyApi } from '../../../../core/contracts/companies';
import type { InputOf } from '../../../../core/contracts/operation';
import { useNavigator } from '../../../shared/application/navigation';
import { usePorts, useService } from '../../../shared/application/services';
import { useWrite } from '../../../shared/infrastructure/query';
import { SESSION } from '../../../shared/infrastructure/session/session';

interface EntranceViewModel {
  signIn(input: InputOf<typeof accountApi.signIn>): Promise<void>;
  signUp(input: InputOf<typeof accountApi.signUp>): Promise<void>;
  createCompany(input: InputOf<typeof companyApi.create>): Promise<void>;
  signOut(): Promise<void>;
  openSignIn(): void;
  openSignUp(): void;
}

export function useEntrance(): EntranceViewModel {
  const session = useService(SESSION);
  const navigator = useNavigator();
  const deviceLabel = usePorts().device.label();
  const signIn = useWrite(accountApi.signIn);
  const signUp = useWrite(accountApi.signUp);
  const signOut = useWrite(accountApi.signOut);
  const createCompany = useWrite(companyApi.create);
  const adopt = async (tokens: Promise<Tokens>): Promise<void> =>
    session.adopt(await tokens);

  return {
    signIn: input => adopt(signIn({ ...input, deviceLabel })),
    signUp: input => adopt(signUp({ ...input, deviceLabel })),
    createCompany: input => adopt(createCompany(input)),
    signOut: () => signOut({}).then(session.forget, session.forget),
    openSignIn: () => navigator.popTo('SignIn'),
    openSignUp: () => navigator.navigate('SignUp'),
  };
}
