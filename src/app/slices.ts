import { accountsSlice } from '../features/accounts';
import { attendanceSlice } from '../features/attendance';
import { boqSlice } from '../features/boq';
import { boqImportSlice } from '../features/boqImport';
import { dashboardSlice } from '../features/dashboard';
import { partiesSlice } from '../features/parties';
import { progressSlice } from '../features/progress';
import { projectsSlice } from '../features/projects';
import { syncSlice } from '../features/sync';
import { workersSlice } from '../features/workers';
import type { AppSlice } from '../shared/application/slice';

export const APP_SLICES: AppSlice[] = [
  accountsSlice,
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
