import { accountsSlice } from '../features/accounts';
import { attendanceSlice } from '../features/attendance';
import { boqSlice } from '../features/boq';
import { boqImportSlice } from '../features/boqImport';
import { companiesSlice } from '../features/companies';
import { dashboardSlice } from '../features/dashboard';
import { partiesSlice } from '../features/parties';
import { photosSlice } from '../features/photos';
import { progressSlice } from '../features/progress';
import { projectsSlice } from '../features/projects';
import { workersSlice } from '../features/workers';
import type { ServerSlice } from '../shared/slice';

export const SLICES: ServerSlice[] = [
  accountsSlice,
  attendanceSlice,
  boqSlice,
  boqImportSlice,
  companiesSlice,
  dashboardSlice,
  partiesSlice,
  photosSlice,
  progressSlice,
  projectsSlice,
  workersSlice,
];
