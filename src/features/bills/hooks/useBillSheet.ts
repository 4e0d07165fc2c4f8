import { billingApi, type Billable } from '../../../../core/contracts/billing';
import {
  billApi,
  type Bill,
  type BilledReceipt,
} from '../../../../core/contracts/bills';
import type { InputOf } from '../../../../core/contracts/operation';
import { mayChangeClaim } from '../../../../core/domain/bills';
import type { Loadable } from '../../../shared/application/loadable';
import { useNavigator } from '../../../shared/application/navigation';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import { useWholeList, useWrite } from '../../../shared/infrastructure/query';

/** An edit, a vendor's new bill, or with neither an amount-only bill. */
export interface BillSubject {
  bill?: Bill;
  vendor?: Billable;
}

interface BillSheetViewModel {
  initialValues: { partyId?: string | null };
  /** All that a vendor's bill may take. */
  receipts?: Loadable<BilledReceipt[]>;
  hasAmount: boolean;
  isContractor: boolean;
  save(input: InputOf<typeof billApi.create>): Promise<unknown>;
}

export function useBillSheet({
  bill,
  vendor,
}: BillSubject): BillSheetViewModel {
  const { role, user, today } = useWorkspace();
  const navigator = useNavigator();
  const project = useProject();
  const projectId = bill?.projectId ?? project.id;
  const { partyId = user.partyId, ...latest } = bill ?? vendor ?? {};
  const hasReceipts = !!vendor || bill?.basis === 'receipts';
  const unbilled = useWholeList(
    billingApi.receipts,
    hasReceipts && partyId ? { projectId, partyId } : null,
  );
  const create = useWrite(billApi.create);
  const update = useWrite(billApi.update);
  const own = bill?.receipts ?? [];
  const values = {
    ...latest,
    projectId,
    partyId,
    date: bill?.date ?? today,
    amount: bill?.basis === 'amount' ? bill.claimed : undefined,
    receiptIds: own.length ? own.map(receipt => receipt.id) : undefined,
    lines: undefined,
  };
  return {
    initialValues: values,
    receipts: hasReceipts
      ? { ...unbilled, data: unbilled.data && [...own, ...unbilled.data] }
      : undefined,
    hasAmount: bill
      ? bill.basis === 'amount' && mayChangeClaim(bill, role)
      : !vendor,
    isContractor: role === 'contractor',
    save: input =>
      bill
        ? update({ ...input, id: bill.id })
        : create(input).then(({ id }) => navigator.navigate('Bill', { id })),
  };
}
