import { foldNightly } from '../../shared/database/runningSums';
import { on } from '../../shared/events';
import type { ServerSlice } from '../../shared/slice';
import { stintsChanged, workerErased } from '../workers';
import { forgetPlaces } from './forgetPlaces';
import { routes } from './handlers';
import { refuseStrandedMarks } from './refuseStrandedMarks';
import { attendanceSums } from './tables';

export { marksWritten } from './markAttendance';
export {
  attendance,
  attendanceSums,
  hasMarks,
  summedDays,
  tallyColumns,
} from './tables';

export const attendanceSlice: ServerSlice = {
  routes,
  jobs: [foldNightly(attendanceSums.marks)],
  listeners: [
    on(stintsChanged, refuseStrandedMarks),
    on(workerErased, forgetPlaces),
  ],
};
