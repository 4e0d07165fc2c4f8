import { on } from '../../shared/events';
import type { ServerSlice } from '../../shared/slice';
import { stintsChanged, workerErased } from '../workers';
import { forgetPlaces } from './forgetPlaces';
import { routes } from './handlers';
import { refuseStrandedMarks } from './refuseStrandedMarks';

export { marksWritten } from './markAttendance';
export { attendance, tallyColumns } from './tables';

export const attendanceSlice: ServerSlice = {
  routes,
  listeners: [
    on(stintsChanged, refuseStrandedMarks),
    on(workerErased, forgetPlaces),
  ],
};
