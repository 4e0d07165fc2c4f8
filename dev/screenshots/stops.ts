import { fieldNoteApi } from '../../core/contracts/fieldNotes';
import { indentApi } from '../../core/contracts/indents';
import { materialApi } from '../../core/contracts/materials';
import { payrollApi } from '../../core/contracts/payroll';
import { normApi } from '../../core/contracts/reconciliation';
import { reportScheduleApi } from '../../core/contracts/reportSchedules';
import { stockApi } from '../../core/contracts/stock';
import { stockCountApi } from '../../core/contracts/stockCounts';
import { workerApi } from '../../core/contracts/workers';
import { contractor, FINANCE_STOPS } from './financeStops';
import { ANY, first, type Stop } from './stop';

const itemWithNorm = first(normApi.list, {}, 'boqItemId');
const materialWithNorm = first(normApi.list, {}, 'materialId');
const BOQ_CSV = 'Item,Description,Unit,Qty,Rate\n7.1,Kerb stones,m,120,450';

export const STOPS: Stop[] = [
  { path: 'sign-in', as: 'visitor' },
  { path: 'sign-up', as: 'visitor' },
  { path: 'new-password', as: 'visitor' },
  { path: 'check', as: 'visitor' },
  { path: 'welcome', as: 'newcomer', sheets: ['accounts.confirm.action'] },
  { path: 'your-company', as: 'claimant' },
  { path: 'projects', sheets: ['projects.create'] },

  {
    path: 'dashboard/overview',
    sheets: [
      'common.quickActions',
      ['common.quickActions', 'progress.log'],
      'dashboard.complete',
    ],
  },
  { path: 'dashboard/profiles' },
  { path: 'profiles/:id', params: [contractor] },
  {
    path: 'dashboard/reports',
    sheets: [
      'reportTemplates.add',
      ['reportTemplates.add', 'reportTemplates.reorder'],
    ],
  },
  {
    path: 'reports/:template',
    params: ['progress'],
    sheets: ['reportSchedules.schedule'],
  },
  { path: 'report-schedules' },
  { path: 'report-schedules/:id', params: [first(reportScheduleApi.list)] },

  { path: 'site/boq', sheets: ['boq.add'] },
  {
    path: 'boq/:id',
    params: [itemWithNorm],
    sheets: [
      'progress.log',
      /Patil|Shaikh/,
      'materialQuality.record',
      'reconciliation.norms.add',
    ],
  },
  {
    path: 'boq/:id/deliveries/:materialId',
    params: [itemWithNorm, materialWithNorm],
  },
  {
    path: 'boq-import',
    sheets: [[{ button: 'sheets.chooseFile', csv: BOQ_CSV }, 'sheets.adjust']],
  },
  { path: 'site/notes', sheets: ['fieldNotes.newNote'] },
  {
    path: 'notes/:id',
    params: [first(fieldNoteApi.list, { state: 'assigned' })],
    sheets: [
      'fieldNotes.actions.reply',
      'fieldNotes.actions.charge',
      'fieldNotes.actions.close',
      'common.edit',
      { press: 'photos.position', values: { number: '1', total: '' } },
    ],
  },
  { path: 'map', sheets: [/Bedroom/] },
  { path: 'site/parties', sheets: ['parties.add'] },
  { path: 'site/scores', as: 'contractor' },

  {
    path: 'materials/stock',
    sheets: [
      'stock.verbs.receive',
      'stock.verbs.issue',
      ['common.quickActions', 'stock.addMaterial'],
    ],
  },
  {
    path: 'stock/:id',
    params: [first(materialApi.list)],
    sheets: ['stock.verbs.return', 'stock.verbs.wastage'],
  },
  { path: 'material-import' },
  { path: 'materials/movements' },
  {
    path: 'movements/:id',
    params: [first(stockApi.list, { kind: 'receive' })],
    sheets: ['stock.correct', 'stock.cancel'],
  },
  { path: 'materials/indents', sheets: ['indents.add'] },
  {
    path: 'indents/:id',
    params: [first(indentApi.list, { state: 'submitted' })],
    sheets: ['common.reject'],
  },
  {
    path: 'indents/:id',
    variant: 'approved',
    params: [first(indentApi.list, { state: 'approved' })],
    sheets: ['indents.close'],
  },
  { path: 'materials/counts', sheets: ['stock.counts.add'] },
  {
    path: 'counts/:id',
    params: [first(stockCountApi.list, { state: 'submitted' })],
    sheets: ['common.reject'],
  },
  { path: 'materials/reconciliation' },
  { path: 'reconciliation/:id', params: [materialWithNorm] },
  { path: 'materials/use' },
  { path: 'materials/reports', as: 'storekeeper' },

  { path: 'workforce/attendance', as: 'supervisor', sheets: [/Birju/] },
  { path: 'workforce/workers', sheets: ['workers.add'] },
  {
    path: 'workers/:id',
    params: [first(workerApi.list, { kind: 'muster' })],
    sheets: ['common.edit', 'workers.changePay', 'workers.leave'],
  },
  {
    path: 'workers/:id',
    variant: 'left',
    params: [first(workerApi.list, { leftAt: ANY })],
    sheets: ['workers.rejoin'],
  },
  { path: 'worker-import' },
  { path: 'workforce/advances' },
  { path: 'workforce/pieceWork', sheets: ['pieceWork.log', /Santosh/] },
  {
    path: 'workforce/incentives',
    sheets: [
      'incentives.give',
      [
        'incentives.give',
        { press: 'incentives.recipients.gangId', role: 'radio' },
        { press: 'incentives.splits.days', role: 'radio' },
      ],
      { press: 'incentives.teamOf', values: { size: '5' } },
    ],
  },
  { path: 'workforce/payroll', sheets: ['payroll.start'] },
  {
    path: 'payroll-runs/:id',
    params: [first(payrollApi.list, { state: 'approved' })],
    sheets: [/Birju/, 'payouts.wages.pay'],
  },
  { path: 'workforce/allSites' },
  { path: 'workforce/reports', as: 'supervisor' },

  ...FINANCE_STOPS,

  { path: 'alerts' },
  { path: 'notifications' },
  { path: 'sync' },
  { path: 'settings' },
  {
    path: 'settings/profile',
    sheets: ['accounts.yourName', 'accounts.password', 'accounts.pin.title'],
  },
  { path: 'settings/devices' },
  { path: 'settings/delete-my-data' },
  {
    path: 'settings/companies',
    sheets: ['companies.haveInvite', 'companies.start'],
  },
  { path: 'settings/company', sheets: ['common.edit'] },
  {
    path: 'settings/members',
    sheets: [
      'members.invite',
      [
        'members.invite',
        { field: 'accounts.email', text: 'nisha@sahyadri.example' },
        { press: 'members.role', role: 'combobox' },
        { press: 'common.roles.engineer', role: 'radio' },
        'members.send',
      ],
      /Ganesh/,
    ],
  },
  { path: 'settings/invites' },
  {
    path: 'settings/payouts',
    sheets: ['payouts.settings.changeFees', 'beneficiaries.change'],
  },
  { path: 'settings/activity' },
  { path: 'settings/export' },
];
