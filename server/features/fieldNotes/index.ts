import type { ServerSlice } from '../../shared/slice';
import { alertOverdueNotes } from './alertOverdue';
import { routes } from './handlers';
import { listeners } from './listeners';

export { openFieldNote } from './createNotes';
export { fieldNotes } from './tables';

export const fieldNotesSlice: ServerSlice = {
  routes,
  listeners,
  jobs: [alertOverdueNotes],
};
