import { debitNoteApi } from '../../core/contracts/debitNotes';
import { documentApi } from '../../core/contracts/documents';
import { billingOf } from '../support/bills';
import { payoutApi } from '../../core/contracts/payouts';
import { payrollOf } from '../support/payroll';
import { right } from '../support/rights/right';
import { received, STORE_USERS } from '../support/rights/stock';

const WITH_THE_FIRM = ['admin', 'engineer', 'contractor'];
const idOf = make => async world => ({
  id: (await make(world, billingOf(world))).id,
});

export const rights = [
  right(
    documentApi.bill,
    WITH_THE_FIRM,
    idOf((_, { post }) => post({ amount: '100' })),
  ),
  right(documentApi.workOrder, WITH_THE_FIRM, async world => ({
    id: (await billingOf(world).order()).workOrderId,
  })),
  right(
    documentApi.debitNote,
    WITH_THE_FIRM,
    idOf(async ({ admin }, { account }) => {
      const { id } = await admin.call(debitNoteApi.create, {
        ...account,
        amount: '1',
        reason: 'Crane hire',
      });
      return admin.call(debitNoteApi.approve, { id });
    }),
  ),
  right(
    documentApi.payout,
    ['admin'],
    idOf(async ({ admin, pin }, { account, post }) => {
      const { number } = await post({ amount: '100' });
      return admin.call(payoutApi.record, {
        ...account,
        amount: '10',
        method: 'cash',
        providerRef: `V-${number}`,
        pin,
      });
    }),
  ),
  right(documentApi.stockMovement, STORE_USERS, idOf(received)),
  right(
    documentApi.wageSlips,
    ['admin', 'engineer', 'supervisor'],
    async world => {
      const { hire, mark, run } = payrollOf(world);
      const worker = await hire();
      await mark(worker, 1);
      return { id: (await run(1, 1)).id, workerId: worker.id };
    },
  ),
];
