import type { Tokens, User } from '../../../../core/contracts/accounts';
import {
  companyApi,
  type Membership,
} from '../../../../core/contracts/companies';
import { inviteApi } from '../../../../core/contracts/members';
import type { InputOf } from '../../../../core/contracts/operation';
import type { LoadableList } from '../../../shared/application/loadable';
import { useNavigator } from '../../../shared/application/navigation';
import { useService } from '../../../shared/application/services';
import {
  useAction,
  useWholeList,
  useWrite,
} from '../../../shared/infrastructure/query';
import {
  SESSION,
  useUser,
} from '../../../shared/infrastructure/session/session';

interface CompaniesViewModel {
  user: User | null;
  companies: LoadableList<Membership>;
  create(input: InputOf<typeof companyApi.create>): Promise<void>;
  join(input: InputOf<typeof inviteApi.accept>): Promise<void>;
  open(company: Membership): void;
  openSettings(): void;
}

export function useCompanies(): CompaniesViewModel {
  const session = useService(SESSION);
  const user = useUser();
  const navigator = useNavigator();
  const action = useAction();
  const create = useWrite(companyApi.create);
  const join = useWrite(inviteApi.accept);
  const open = useWrite(companyApi.open);

  function adopt(tokens: Tokens): Promise<void> {
    // A browser would otherwise open the new company at this screen's address.
    if (navigator.canGoBack()) {
      navigator.popToTop();
    }
    return session.adopt(tokens);
  }

  return {
    user,
    companies: useWholeList(companyApi.list, user && {}),
    create: input => create(input).then(adopt),
    join: input => join(input).then(adopt),
    open: ({ id }) => action.run(() => open({ id }).then(adopt)),
    openSettings: () => navigator.navigate('Settings'),
  };
}
