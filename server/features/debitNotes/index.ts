import { on } from '../../shared/events';
import type { ServerSlice } from '../../shared/slice';
import { stepsWithoutReasons } from '../approvals';
import { blankOnClose } from '../erasure';
import { entriesOffset } from '../ledger';
import { routes } from './handlers';
import { recordOffset } from './lifecycle';
import { debitNotes } from './tables';

export { draftDebitNote } from './lifecycle';
export { readDebitNote } from './queries';
export { debitNotes } from './tables';

export const debitNotesSlice: ServerSlice = {
  routes,
  listeners: [
    on(entriesOffset, recordOffset),
    blankOnClose(debitNotes, { reason: '', steps: stepsWithoutReasons }),
  ],
};
