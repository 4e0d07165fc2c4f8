import {
  accountApi,
  type Proof,
  type User,
} from '../../../../core/contracts/accounts';
import type { InputOf } from '../../../../core/contracts/operation';
import { securityApi } from '../../../../core/contracts/security';
import { useService } from '../../../shared/application/services';
import { useTranslation } from '../../../shared/application/translation';
import { OUTBOX } from '../../../shared/infrastructure/outbox';
import { useWrite } from '../../../shared/infrastructure/query';
import {
  SESSION,
  useUser,
} from '../../../shared/infrastructure/session/session';
import { useDialogs } from '../../../shared/ui';

interface AccountViewModel {
  user: User | null;
  rename(input: InputOf<typeof accountApi.update>): Promise<void>;
  confirmAddress(
    input: InputOf<typeof securityApi.confirmAddress>,
  ): Promise<void>;
  setPassword(input: InputOf<typeof securityApi.setPassword>): Promise<void>;
  setPin(input: InputOf<typeof securityApi.setPin>): Promise<void>;
  erase(proof: Proof): Promise<void>;
}

export function useAccount(): AccountViewModel {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const user = useUser();
  const session = useService(SESSION);
  const outbox = useService(OUTBOX);
  const update = useWrite(accountApi.update);
  const confirmAddress = useWrite(securityApi.confirmAddress);
  const setPassword = useWrite(securityApi.setPassword);
  const setPin = useWrite(securityApi.setPin);
  const erase = useWrite(accountApi.erase);
  const tellSaved = (): void => toast(t('common.saved'));

  return {
    user,
    rename: input => update(input).then(tellSaved),
    confirmAddress: input =>
      confirmAddress(input).then(() => toast(t('accounts.confirm.done'))),
    setPassword: input => setPassword(input).then(tellSaved),
    setPin: input => setPin(input).then(tellSaved),
    async erase(proof) {
      await erase(proof);
      await Promise.all([session.forget(), user && outbox.erase(user.id)]);
      toast(t('accounts.erase.done'));
    },
  };
}
