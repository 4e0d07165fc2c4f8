import {
  billingApi,
  type BillChecks,
} from '../../../../core/contracts/billing';
import {
  billApi,
  type Bill,
  type BilledReceipt,
} from '../../../../core/contracts/bills';
import { mayChangeBill, mayChangeClaim } from '../../../../core/domain/bills';
import type { Loadable } from '../../../shared/application/loadable';
import {
  useNavigator,
  useParams,
  useSectionLink,
} from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import {
  useAction,
  useRead,
  useWrite,
} from '../../../shared/infrastructure/query';
import { useEntryLink } from '../../ledger';

/** Each action is there only while the user may take it. */
export interface BillViewModel {
  bill: Loadable<Bill>;
  /** A contractor has none. */
  checks?: Loadable<BillChecks>;
  entryLink: ReturnType<typeof useEntryLink>;
  isEditable: boolean;
  isCertifiable: boolean;
  openOrder(id: string): void;
  openReceipt?(receipt: BilledReceipt): void;
  takeAllWork?(): void;
  remove?(): void;
  cancel?(reason: string): Promise<unknown>;
}

export function useBill(): BillViewModel {
  const { t } = useTranslation();
  const { id } = useParams<'Bill'>();
  const { role, can } = useWorkspace();
  const navigator = useNavigator();
  const showBills = useSectionLink()('Finance', 'bills');
  const { run } = useAction();
  const isVerifier = can(billingApi.checks);
  const bill = useRead(billApi.read, { id });
  const checks = useRead(billingApi.checks, isVerifier ? { id } : null);
  const update = useWrite(billApi.update);
  const remove = useWrite(billApi.remove);
  const cancel = useWrite(billApi.cancel);
  const { data } = bill;
  const isEditable = !!data && mayChangeBill(data, role);

  const ask = (
    verb: 'refresh' | 'remove',
    work: () => Promise<unknown>,
  ): void =>
    void run(work, {
      confirm: {
        title: t(`bills.${verb}`),
        text: t(`bills.${verb}Text`),
        confirmLabel: t(`bills.${verb}`),
        isDanger: verb === 'remove',
      },
    });
  async function removeAndLeave(): Promise<void> {
    await remove({ id });
    showBills();
  }
  return {
    bill,
    checks: isVerifier ? checks : undefined,
    entryLink: useEntryLink(data?.ledgerEntryId),
    isEditable,
    isCertifiable: isEditable && isVerifier,
    openOrder: orderId => navigator.navigate('WorkOrder', { id: orderId }),
    openReceipt: isVerifier
      ? receipt => navigator.navigate('StockMovement', { id: receipt.id })
      : undefined,
    takeAllWork:
      data?.workOrderId && mayChangeClaim(data, role)
        ? () => ask('refresh', () => update({ id, lines: null }))
        : undefined,
    remove: isEditable ? () => ask('remove', removeAndLeave) : undefined,
    cancel:
      data?.state === 'posted' && !data.ledgerEntryId && can(billApi.cancel)
        ? reason => cancel({ id, reason })
        : undefined,
  };
}
