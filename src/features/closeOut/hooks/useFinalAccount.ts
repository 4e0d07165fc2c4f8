import Big from 'big.js';
import {
  closeOutApi,
  type FinalAccount,
} from '../../../../core/contracts/closeOut';
import { companyApi } from '../../../../core/contracts/companies';
import { retentionApi } from '../../../../core/contracts/retention';
import { useFormats } from '../../../shared/application/formats';
import type { Loadable } from '../../../shared/application/loadable';
import {
  useNavigator,
  useParams,
} from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import {
  useAction,
  useRead,
  useWrite,
} from '../../../shared/infrastructure/query';

interface FinalAccountViewModel {
  account: Loadable<FinalAccount>;
  projectName: string;
  isReleasable: boolean;
  hasAdvanceToCallIn: boolean;
  labelOf(line: FinalAccount['lines'][number]): string;
  callInAdvances(): void;
  openLedger(): void;
}

export function useFinalAccount(): FinalAccountViewModel {
  const { t } = useTranslation();
  const { id: partyId } = useParams<'FinalAccount'>();
  const { id: projectId, name: projectName } = useProject();
  const { can } = useWorkspace();
  const { money } = useFormats();
  const { run } = useAction();
  const navigator = useNavigator();
  const account = useRead(closeOutApi.account, { projectId, partyId });
  const company = useRead(companyApi.read, {}).data;
  const callIn = useWrite(closeOutApi.callInAdvances);
  const { retentionHeld = '0', advanceNotYetDue = '0' } = account.data ?? {};
  return {
    account,
    projectName,
    isReleasable: can(retentionApi.release) && Big(retentionHeld).gt(0),
    hasAdvanceToCallIn:
      can(closeOutApi.callInAdvances) && Big(advanceNotYetDue).gt(0),
    labelOf: ({ head }) =>
      ((head === 'tax' || head === 'withholding') &&
        company?.[`${head}Name`]) ||
      t(`closeOut.heads.${head}`),
    callInAdvances: () =>
      void run(() => callIn({ projectId, partyId }), {
        confirm: {
          title: t('closeOut.callIn'),
          text: t('closeOut.callInText', { amount: money(advanceNotYetDue) }),
          confirmLabel: t('closeOut.callIn'),
        },
      }),
    openLedger: () =>
      navigator.navigate('PartyLedger', { id: partyId, scope: 'project' }),
  };
}
