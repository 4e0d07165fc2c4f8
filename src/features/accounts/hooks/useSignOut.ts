import { accountApi } from '../../../../core/contracts/accounts';
import { useService } from '../../../shared/application/services';
import { useTranslation } from '../../../shared/application/translation';
import { useUnsentCount } from '../../../shared/infrastructure/outbox';
import { useAction, useWrite } from '../../../shared/infrastructure/query';
import { SESSION } from '../../../shared/infrastructure/session/session';

export function useSignOut(): { isBusy: boolean; onPress(): void } {
  const { t } = useTranslation();
  const session = useService(SESSION);
  const count = useUnsentCount();
  const { isBusy, run } = useAction();
  const signOut = useWrite(accountApi.signOut);
  const question = {
    title: t('accounts.unsentTitle', { count }),
    text: t('accounts.unsentText'),
    confirmLabel: t('accounts.signOutAnyway'),
  };
  return {
    isBusy,
    // The device forgets its tokens even if the server can't be told.
    onPress: () =>
      void run(() => signOut({}).then(session.forget, session.forget), {
        confirm: count > 0 ? question : undefined,
      }),
  };
}
