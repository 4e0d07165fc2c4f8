import { billingApi, type Billable } from '../../../../core/contracts/billing';
import { billApi } from '../../../../core/contracts/bills';
import type { LoadableList } from '../../../shared/application/loadable';
import { useNavigator } from '../../../shared/application/navigation';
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

interface BillableViewModel {
  /** Open orders with nothing to bill too. */
  all: Billable[];
  ready: LoadableList<Billable>;
  draftLabel: string;
  isBusy: boolean;
  /** Takes all unbilled measured work, at the rates of tax and withholding of the party's latest bill. */
  draft(order: Billable, options?: { isFinal: boolean }): void;
}

export function useBillable(onProject?: string): BillableViewModel {
  const { t } = useTranslation();
  const { role } = useWorkspace();
  const navigator = useNavigator();
  const project = useProject();
  const projectId = onProject ?? project.id;
  const billable = useRead(billingApi.billable, { projectId });
  const create = useWrite(billApi.create);
  const { isBusy, run } = useAction();
  const items = billable.data?.items;
  return {
    all: items ?? [],
    ready: { ...billable, data: items?.filter(item => item.count > 0) },
    draftLabel: t(role === 'contractor' ? 'bills.claim' : 'bills.draft'),
    isBusy,
    draft: ({ partyId, workOrderId, taxPct, withholdingPct }, options) =>
      void run(async () => {
        const { id } = await create({
          ...{ projectId, partyId, workOrderId, taxPct, withholdingPct },
          ...options,
        });
        navigator.navigate('Bill', { id });
      }),
  };
}
