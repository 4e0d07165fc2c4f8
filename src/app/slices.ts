import { accountsSlice } from '../features/accounts';
import { activitySlice } from '../features/activity';
import { adjustmentsSlice } from '../features/adjustments';
import { advancesSlice } from '../features/advances';
import { alertsSlice } from '../features/alerts';
import { approvalQueueSlice } from '../features/approvalQueue';
import { attendanceSlice } from '../features/attendance';
import { billsSlice } from '../features/bills';
import { boqSlice } from '../features/boq';
import { boqImportSlice } from '../features/boqImport';
import { budgetSlice } from '../features/budget';
import { changeOrdersSlice } from '../features/changeOrders';
import { clientReceiptsSlice } from '../features/clientReceipts';
import { closeOutSlice } from '../features/closeOut';
import { companiesSlice } from '../features/companies';
import { companyExportSlice } from '../features/companyExport';
import { dashboardSlice } from '../features/dashboard';
import { debitNotesSlice } from '../features/debitNotes';
import { fieldNotesSlice } from '../features/fieldNotes';
import { incentivesSlice } from '../features/incentives';
import { ledgerSlice } from '../features/ledger';
import { ledgerAuditSlice } from '../features/ledgerAudit';
import { indentsSlice } from '../features/indents';
import { membersSlice } from '../features/members';
import { openingBalancesSlice } from '../features/openingBalances';
import { partiesSlice } from '../features/parties';
import { payoutsSlice } from '../features/payouts';
import { payrollSlice } from '../features/payroll';
import { pieceWorkSlice } from '../features/pieceWork';
import { profilesSlice } from '../features/profiles';
import { progressSlice } from '../features/progress';
import { projectsSlice } from '../features/projects';
import { reconciliationSlice } from '../features/reconciliation';
import { reportsSlice } from '../features/reports';
import { reportSchedulesSlice } from '../features/reportSchedules';
import { retentionSlice } from '../features/retention';
import { settingsSlice } from '../features/settings';
import { statementsSlice } from '../features/statements';
import { stockSlice } from '../features/stock';
import { syncSlice } from '../features/sync';
import { tendersSlice } from '../features/tenders';
import { workersSlice } from '../features/workers';
import { workOrdersSlice } from '../features/workOrders';
import type { AppSlice } from '../shared/application/slice';

/** Settings lists their rows in this order. */
export const APP_SLICES: AppSlice[] = [
  accountsSlice,
  approvalQueueSlice,
  changeOrdersSlice,
  closeOutSlice,
  companiesSlice,
  payoutsSlice,
  adjustmentsSlice,
  advancesSlice,
  debitNotesSlice,
  fieldNotesSlice,
  incentivesSlice,
  ledgerSlice,
  ledgerAuditSlice,
  membersSlice,
  activitySlice,
  companyExportSlice,
  openingBalancesSlice,
  settingsSlice,
  alertsSlice,
  attendanceSlice,
  billsSlice,
  boqSlice,
  boqImportSlice,
  dashboardSlice,
  partiesSlice,
  payrollSlice,
  pieceWorkSlice,
  profilesSlice,
  progressSlice,
  projectsSlice,
  reportsSlice,
  reportSchedulesSlice,
  retentionSlice,
  statementsSlice,
  stockSlice,
  indentsSlice,
  reconciliationSlice,
  syncSlice,
  tendersSlice,
  workersSlice,
  workOrdersSlice,
  budgetSlice,
  clientReceiptsSlice,
];
