import { ADMINS } from '../domain/roles';
import { STORE_ROLES } from '../domain/stock';
import { DEBIT_NOTE_READERS } from './debitNotes';
import { byId, fileAnswer, id } from './fields';
import { defineOperation } from './operation';
import { MUSTER_READERS } from './workers';
import { BILLING_ROLES } from './workOrders';

const pdf = { method: 'GET', input: byId, output: fileAnswer } as const;

/** Each is a PDF, for whoever may read the record. */
export const documentApi = {
  bill: defineOperation({
    ...pdf,
    summary: 'Print a bill, with its payment certificate once it is approved',
    path: '/bills/:id/document',
    access: BILLING_ROLES,
  }),
  workOrder: defineOperation({
    ...pdf,
    summary: 'Print a work order',
    path: '/work-orders/:id/document',
    access: BILLING_ROLES,
  }),
  debitNote: defineOperation({
    ...pdf,
    summary: 'Print a debit note',
    path: '/debit-notes/:id/document',
    access: DEBIT_NOTE_READERS,
  }),
  payout: defineOperation({
    ...pdf,
    summary: 'Print a payout advice',
    path: '/payouts/:id/document',
    access: ADMINS,
  }),
  stockMovement: defineOperation({
    ...pdf,
    summary:
      'Print a goods received note, or the slip of an issue, return or wastage',
    path: '/stock-transactions/:id/document',
    access: STORE_ROLES,
  }),
  wageSlips: defineOperation({
    ...pdf,
    summary: 'Print the wage slips of a payroll run, or one worker’s',
    path: '/payroll-runs/:id/wage-slips',
    access: MUSTER_READERS,
    input: byId.extend({ workerId: id.optional() }),
  }),
};
