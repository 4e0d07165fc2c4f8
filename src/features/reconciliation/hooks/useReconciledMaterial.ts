import Big from 'big.js';
import {
  reconciliationApi,
  type ContractorUse,
  type ReconciledMaterial,
} from '../../../../core/contracts/reconciliation';
import { pickById, type Loadable } from '../../../shared/application/loadable';
import {
  useNavigator,
  useParams,
} from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import { useAction, useWrite } from '../../../shared/infrastructure/query';
import {
  useReconciliation,
  type ReconciliationViewModel,
} from './useReconciliation';

interface ReconciledMaterialViewModel extends Pick<
  ReconciliationViewModel,
  'pillOf' | 'summaryOf'
> {
  source: Loadable<ReconciledMaterial>;
  isBusy: boolean;
  isChargeable(use: ContractorUse): boolean;
  charge(use: ContractorUse): void;
}

export function useReconciledMaterial(): ReconciledMaterialViewModel {
  const { t } = useTranslation();
  const { id } = useParams<'MaterialReconciliation'>();
  const { can } = useWorkspace();
  const { materials, pillOf, summaryOf } = useReconciliation();
  const navigator = useNavigator();
  const action = useAction();
  const charge = useWrite(reconciliationApi.chargeExcess);
  return {
    source: pickById(materials, id, t),
    pillOf,
    summaryOf,
    isBusy: action.isBusy,
    isChargeable: use =>
      can(reconciliationApi.chargeExcess) && Big(use.chargeableCost).gt(0),
    charge: ({ partyId }) =>
      action.run(
        async () => {
          const { debitNoteId } = await charge({ materialId: id, partyId });
          navigator.navigate('DebitNote', { id: debitNoteId });
        },
        { doneText: t('reconciliation.drafted') },
      ),
  };
}
