import {
  openingBalanceApi,
  type OpeningBalance,
} from '../../../../core/contracts/openingBalances';
import { isUndecided } from '../../../../core/domain/approval';
import type { Loadable } from '../../../shared/application/loadable';
import {
  useNavigator,
  useParams,
} from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import {
  useAction,
  useRead,
  useWrite,
} from '../../../shared/infrastructure/query';

interface OpeningViewModel {
  opening: Loadable<OpeningBalance>;
  isEditable: boolean;
  remove(): void;
}

export function useOpening(): OpeningViewModel {
  const { t } = useTranslation();
  const { id } = useParams<'OpeningBalance'>();
  const navigator = useNavigator();
  const action = useAction();
  const opening = useRead(openingBalanceApi.read, { id });
  const remove = useWrite(openingBalanceApi.remove);
  return {
    opening,
    isEditable:
      useWorkspace().can(openingBalanceApi.update) &&
      !!opening.data &&
      isUndecided(opening.data),
    remove: () =>
      action.run(() => remove({ id }).then(navigator.goBack), {
        confirm: {
          title: t('openingBalances.delete'),
          text: t('openingBalances.deleteText'),
          confirmLabel: t('common.delete'),
          isDanger: true,
        },
      }),
  };
}
