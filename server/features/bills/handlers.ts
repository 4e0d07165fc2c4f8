import { billingApi } from '../../../core/contracts/billing';
import { billApi } from '../../../core/contracts/bills';
import { handle, type Route } from '../../shared/http/route';
import { decide } from '../approvals';
import { billApproval } from './approval';
import { listBillable } from './billable';
import { readChecks } from './checks';
import { certifyBill, deleteBill, draftBill, editBill } from './drafts';
import { listBills, readBill } from './readBill';
import { listBillableReceipts } from './receipts';
import { cancelBill } from './takeBack';

export const routes: Route[] = [
  handle(billApi.list, listBills),
  handle(billApi.read, (context, { id }) => readBill(context, id)),
  handle(billApi.create, draftBill),
  handle(billApi.update, editBill),
  handle(billApi.remove, deleteBill),
  handle(billApi.certify, certifyBill),
  handle(billApi.verify, decide(billApproval, 'verify')),
  handle(billApi.approve, decide(billApproval, 'approve')),
  handle(billApi.reject, decide(billApproval, 'reject')),
  handle(billApi.cancel, cancelBill),
  handle(billingApi.billable, listBillable),
  handle(billingApi.receipts, listBillableReceipts),
  handle(billingApi.checks, readChecks),
];
