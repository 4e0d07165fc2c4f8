import { debitNoteApi } from '../../../core/contracts/debitNotes';
import { handle, type Route } from '../../shared/http/route';
import { decide } from '../approvals';
import {
  debitNoteApproval,
  deleteDebitNote,
  draftDebitNote,
  editDebitNote,
} from './lifecycle';
import { listDebitNotes, readDebitNote } from './queries';

export const routes: Route[] = [
  handle(debitNoteApi.list, listDebitNotes),
  handle(debitNoteApi.read, (context, { id }) => readDebitNote(context, id)),
  handle(debitNoteApi.create, draftDebitNote),
  handle(debitNoteApi.update, editDebitNote),
  handle(debitNoteApi.remove, deleteDebitNote),
  handle(debitNoteApi.approve, decide(debitNoteApproval, 'approve')),
  handle(debitNoteApi.reject, decide(debitNoteApproval, 'reject')),
];
