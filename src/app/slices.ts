import { accountsSlice } from '../features/accounts';
import { activitySlice } from '../features/activity';
import { attendanceSlice } from '../features/attendance';
import { boqSlice } from '../features/boq';
import { boqImportSlice } from '../features/boqImport';
import { companiesSlice } from '../features/companies';
import { dashboardSlice } from '../features/dashboard';
import { fieldNotesSlice } from '../features/fieldNotes';
import { membersSlice } from '../features/members';
import { partiesSlice } from '../features/parties';
import { progressSlice } from '../features/progress';
import { projectsSlice } from '../features/projects';
import { settingsSlice } from '../features/settings';
import { syncSlice } from '../features/sync';
import { workersSlice } from '../features/workers';
import type { AppSlice } from '../shared/application/slice';

/** Settings lists their rows in this order. */
export const APP_SLICES: AppSlice[] = [
  accountsSlice,
  companiesSlice,
  fieldNotesSlice,
  membersSlice,
  activitySlice,
  settingsSlice,
  attendanceSlice,
  boqSlice,
  boqImportSlice,
  dashboardSlice,
  partiesSlice,
  progressSlice,
  projectsSlice,
  syncSlice,
  workersSlice,
];
