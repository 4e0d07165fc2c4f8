import { owned } from '../../shared/database/records';
import { on } from '../../shared/events';
import type { ServerSlice } from '../../shared/slice';
import { stepsWithoutReasons } from '../approvals';
import { companyClosed } from '../erasure';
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
    on(companyClosed, async context => {
      await context.tx
        .update(debitNotes)
        .set({ reason: '', steps: stepsWithoutReasons })
        .where(owned(context, debitNotes));
    }),
  ],
};
