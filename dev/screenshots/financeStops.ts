import { advanceApi } from '../../core/contracts/advances';
import { billApi } from '../../core/contracts/bills';
import { changeOrderApi } from '../../core/contracts/changeOrders';
import { debitNoteApi } from '../../core/contracts/debitNotes';
import { ledgerApi } from '../../core/contracts/ledger';
import { openingBalanceApi } from '../../core/contracts/openingBalances';
import { partyApi } from '../../core/contracts/parties';
import { payoutBatchApi } from '../../core/contracts/payoutBatches';
import { payoutApi } from '../../core/contracts/payouts';
import { payrollApi } from '../../core/contracts/payroll';
import { tenderApi } from '../../core/contracts/tenders';
import { workOrderApi } from '../../core/contracts/workOrders';
import type { Step } from './steps';
import { first, type Stop } from './stop';

export const contractor = first(partyApi.list, { name: 'Patil Civil Works' });
const batch = first(payoutBatchApi.list);
const tender = first(tenderApi.list);
const BILL_LINE: Step[] = [{ press: 'workOrders.lines', role: 'tab' }, /RCC/];

export const FINANCE_STOPS: Stop[] = [
  { path: 'finance/ledger' },
  { path: 'finance/ledger', as: 'contractor' },
  {
    path: 'ledger/parties/:id',
    params: [contractor],
    sheets: [
      'payouts.pay',
      [
        'payouts.pay',
        { field: 'common.amount', text: '1000' },
        'payouts.review',
      ],
      'advances.give',
      'debitNotes.one',
      'retention.release',
      'statements.open',
      'beneficiaries.title',
    ],
  },
  {
    path: 'ledger/entries/:id',
    params: [first(ledgerApi.entries, { kind: 'changeOrder' })],
    sheets: ['ledger.offset'],
  },
  { path: 'ledger/audit' },
  { path: 'finance/approvals' },
  { path: 'finance/bills' },
  { path: 'new-bill', sheets: ['bills.amountOnly'] },
  {
    path: 'bills/:id',
    params: [first(billApi.list, { state: 'verified' })],
    sheets: ['common.reject'],
  },
  {
    path: 'bills/:id',
    as: 'engineer',
    params: [first(billApi.list, { state: 'draft' })],
    sheets: ['common.edit'],
  },
  {
    path: 'bills/:id',
    variant: 'measured',
    as: 'engineer',
    params: [first(billApi.list, { state: 'draft', basis: 'measured' })],
    sheets: [BILL_LINE, [...BILL_LINE, 'bills.certify']],
  },
  {
    path: 'bills/:id',
    variant: 'nil',
    params: [first(billApi.list, { state: 'posted', ledgerEntryId: null })],
    sheets: ['bills.cancel'],
  },
  {
    path: 'bills/:id',
    as: 'contractor',
    params: [first(billApi.list, { state: 'draft', basis: 'measured' })],
    sheets: [[...BILL_LINE, 'bills.changeClaim']],
  },
  { path: 'finance/orders', sheets: ['workOrders.add'] },
  {
    path: 'work-orders/:id',
    params: [first(workOrderApi.list, { state: 'approved' })],
  },
  { path: 'finance/tenders', sheets: ['tenders.add'] },
  {
    path: 'tenders/:id',
    params: [tender],
    sheets: ['tenders.enterBid', 'tenders.importBid', 'tenders.award'],
  },
  { path: 'tenders/:id/import/:partyId', params: [tender, contractor] },
  { path: 'finance/changes', sheets: ['changeOrders.add'] },
  { path: 'change-orders/:id', params: [first(changeOrderApi.list)] },
  { path: 'finance/payouts', sheets: ['payouts.add'] },
  {
    path: 'payouts/:id',
    params: [first(payoutApi.list, { state: 'pending' })],
    sheets: ['payouts.settle'],
  },
  {
    path: 'run-payouts/:id',
    params: [first(payrollApi.list, { state: 'paid' })],
  },
  { path: 'bank-batches' },
  { path: 'bank-batches/new' },
  { path: 'bank-batches/:id', params: [batch] },
  { path: 'bank-batches/:id/results', params: [batch] },
  {
    path: 'finance/budget',
    sheets: ['budget.split', 'budget.figures.projectedCost'],
  },
  { path: 'client-receipts', sheets: ['clientReceipts.add'] },
  {
    path: 'finance/adjustments',
    sheets: [
      'debitNotes.add',
      [
        { press: 'openingBalances.title', role: 'radio' },
        'openingBalances.add',
      ],
    ],
  },
  { path: 'advances/:id', params: [first(advanceApi.list)] },
  { path: 'debit-notes/:id', params: [first(debitNoteApi.list)] },
  { path: 'opening-balances/:id', params: [first(openingBalanceApi.list)] },
  { path: 'finance/closeOut' },
  { path: 'final-accounts' },
  { path: 'final-accounts/:id', params: [contractor] },
  { path: 'finance/reports', as: 'contractor' },
];
