import { accountsSlice } from '../features/accounts';
import { activitySlice } from '../features/activity';
import { advancesSlice } from '../features/advances';
import { attendanceSlice } from '../features/attendance';
import { boqSlice } from '../features/boq';
import { boqImportSlice } from '../features/boqImport';
import { companiesSlice } from '../features/companies';
import { dashboardSlice } from '../features/dashboard';
import { debitNotesSlice } from '../features/debitNotes';
import { erasureSlice } from '../features/erasure';
import { fieldNotesSlice } from '../features/fieldNotes';
import { indentsSlice } from '../features/indents';
import { ledgerSlice } from '../features/ledger';
import { mailSlice } from '../features/mail';
import { membersSlice } from '../features/members';
import { partiesSlice } from '../features/parties';
import { photosSlice } from '../features/photos';
import { progressSlice } from '../features/progress';
import { projectsSlice } from '../features/projects';
import { reconciliationSlice } from '../features/reconciliation';
import { stockSlice } from '../features/stock';
import { withSync } from '../features/sync';
import { workersSlice } from '../features/workers';
import type { ServerSlice } from '../shared/slice';

export const SLICES: ServerSlice[] = withSync([
  accountsSlice,
  activitySlice,
  advancesSlice,
  attendanceSlice,
  boqSlice,
  boqImportSlice,
  companiesSlice,
  dashboardSlice,
  debitNotesSlice,
  erasureSlice,
  fieldNotesSlice,
  indentsSlice,
  ledgerSlice,
  mailSlice,
  membersSlice,
  partiesSlice,
  photosSlice,
  progressSlice,
  projectsSlice,
  reconciliationSlice,
  stockSlice,
  workersSlice,
]);
