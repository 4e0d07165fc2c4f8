import { on } from '../../shared/events';
import type { ServerSlice } from '../../shared/slice';
import { entriesOffset } from '../ledger';
import { routes } from './handlers';
import { recordOffset } from './lifecycle';

export { draftDebitNote } from './lifecycle';
export { debitNotes } from './tables';

export const debitNotesSlice: ServerSlice = {
  routes,
  listeners: [on(entriesOffset, recordOffset)],
};
