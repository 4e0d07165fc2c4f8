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
import { first, type Stop } from './stop';

const itemWithNorm = first(normApi.list, {}, 'boqItemId');
const materialWithNorm = first(normApi.list, {}, 'materialId');

export const STOPS: Stop[] = [
  { path: 'sign-in', as: 'visitor' },
  { path: 'sign-up', as: 'visitor' },
  { path: 'new-password', as: 'visitor' },
  { path: 'check', as: 'visitor' },
  { path: 'welcome', as: 'newcomer' },
  { path: 'your-company', as: 'claimant' },
  { path: 'projects', sheets: ['projects.create'] },

  { path: 'dashboard/overview', sheets: ['common.quickActions'] },
  { path: 'dashboard/profiles' },
  { path: 'profiles/:id', params: [contractor] },
  { path: 'dashboard/reports', sheets: ['reportTemplates.add'] },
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
      'materialQuality.record',
      'reconciliation.norms.add',
    ],
  },
  {
    path: 'boq/:id/deliveries/:materialId',
    params: [itemWithNorm, materialWithNorm],
  },
  { path: 'boq-import' },
  { path: 'site/notes', sheets: ['fieldNotes.newNote'] },
  {
    path: 'notes/:id',
    params: [first(fieldNoteApi.list, { state: 'assigned' })],
    sheets: [
      'fieldNotes.actions.reply',
      'fieldNotes.actions.charge',
      'fieldNotes.actions.close',
      'common.edit',
    ],
  },
  { path: 'map' },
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
    sheets: ['stock.correct'],
  },
  { path: 'materials/indents', sheets: ['indents.add'] },
  { path: 'indents/:id', params: [first(indentApi.list)] },
  { path: 'materials/counts', sheets: ['stock.counts.add'] },
  { path: 'counts/:id', params: [first(stockCountApi.list)] },
  { path: 'materials/reconciliation' },
  { path: 'reconciliation/:id', params: [materialWithNorm] },
  { path: 'materials/use' },
  { path: 'materials/reports', as: 'storekeeper' },

  { path: 'workforce/attendance', as: 'supervisor', sheets: [/Birju/] },
  { path: 'workforce/workers', sheets: ['workers.add'] },
  {
    path: 'workers/:id',
    params: [first(workerApi.list, { kind: 'muster' })],
    sheets: ['workers.changePay'],
  },
  { path: 'worker-import' },
  { path: 'workforce/advances' },
  { path: 'workforce/pieceWork', sheets: ['pieceWork.log'] },
  { path: 'workforce/incentives', sheets: ['incentives.give'] },
  { path: 'workforce/payroll', sheets: ['payroll.start'] },
  {
    path: 'payroll-runs/:id',
    params: [first(payrollApi.list)],
    sheets: [/Birju/],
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
  { path: 'settings/members', sheets: ['members.invite'] },
  { path: 'settings/invites' },
  { path: 'settings/payouts' },
  { path: 'settings/activity' },
  { path: 'settings/export' },
];
