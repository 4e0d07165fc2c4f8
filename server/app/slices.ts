import { accountsSlice } from '../features/accounts';
import { accrualsSlice } from '../features/accruals';
import { activitySlice } from '../features/activity';
import { advancesSlice } from '../features/advances';
import { alertsSlice } from '../features/alerts';
import { approvalQueueSlice } from '../features/approvalQueue';
import { attendanceSlice } from '../features/attendance';
import { beneficiariesSlice } from '../features/beneficiaries';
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
import { erasureSlice } from '../features/erasure';
import { documentsSlice } from '../features/documents';
import { fieldNotesSlice } from '../features/fieldNotes';
import { indentsSlice } from '../features/indents';
import { incentivesSlice } from '../features/incentives';
import { ledgerSlice } from '../features/ledger';
import { ledgerAuditSlice } from '../features/ledgerAudit';
import { mailSlice } from '../features/mail';
import { membersSlice } from '../features/members';
import { openingBalancesSlice } from '../features/openingBalances';
import { partiesSlice } from '../features/parties';
import { payoutBatchesSlice } from '../features/payoutBatches';
import { payoutsSlice } from '../features/payouts';
import { photosSlice } from '../features/photos';
import { payrollSlice } from '../features/payroll';
import { pieceWorkSlice } from '../features/pieceWork';
import { profilesSlice } from '../features/profiles';
import { progressSlice } from '../features/progress';
import { projectsSlice } from '../features/projects';
import { reconciliationSlice } from '../features/reconciliation';
import { reportsSlice } from '../features/reports';
import { reportTemplatesSlice } from '../features/reportTemplates';
import { reportSchedulesSlice } from '../features/reportSchedules';
import { retentionSlice } from '../features/retention';
import { statementsSlice } from '../features/statements';
import { stockSlice } from '../features/stock';
import { withSync } from '../features/sync';
import { tendersSlice } from '../features/tenders';
import { workersSlice } from '../features/workers';
import { workOrdersSlice } from '../features/workOrders';
import type { ServerSlice } from '../shared/slice';

export const SLICES: ServerSlice[] = withSync([
  accountsSlice,
  activitySlice,
  advancesSlice,
  alertsSlice,
  approvalQueueSlice,
  attendanceSlice,
  beneficiariesSlice,
  billsSlice,
  boqSlice,
  boqImportSlice,
  changeOrdersSlice,
  closeOutSlice,
  accrualsSlice,
  budgetSlice,
  clientReceiptsSlice,
  companiesSlice,
  companyExportSlice,
  dashboardSlice,
  debitNotesSlice,
  erasureSlice,
  documentsSlice,
  fieldNotesSlice,
  indentsSlice,
  incentivesSlice,
  ledgerSlice,
  ledgerAuditSlice,
  mailSlice,
  membersSlice,
  openingBalancesSlice,
  partiesSlice,
  payoutBatchesSlice,
  payoutsSlice,
  photosSlice,
  payrollSlice,
  pieceWorkSlice,
  profilesSlice,
  progressSlice,
  projectsSlice,
  reconciliationSlice,
  reportsSlice,
  reportTemplatesSlice,
  reportSchedulesSlice,
  retentionSlice,
  statementsSlice,
  stockSlice,
  tendersSlice,
  workersSlice,
  workOrdersSlice,
]);
