import {
  fieldNoteApi,
  fieldNoteKind,
} from '../../../core/contracts/fieldNotes';
import { handleQueued } from '../../shared/http/queuedRoute';
import { handle, type Route } from '../../shared/http/route';
import { chargeNote } from './chargeNote';
import { createNotes } from './createNotes';
import { editNote } from './editNote';
import {
  answerNote,
  assignNote,
  closeNote,
  reopenNote,
  resolveNote,
} from './moveNote';
import { listNotes, readNote, readNotes } from './queries';
import { listEvents } from './timeline';

export const routes: Route[] = [
  handle(fieldNoteApi.list, listNotes),
  handle(fieldNoteApi.read, (context, { id }) => readNote(context, id)),
  handle(fieldNoteApi.events, listEvents),
  handleQueued(fieldNoteKind, { apply: createNotes, read: readNotes }),
  handle(fieldNoteApi.update, editNote),
  handle(fieldNoteApi.assign, assignNote),
  handle(fieldNoteApi.resolve, resolveNote),
  handle(fieldNoteApi.reopen, reopenNote),
  handle(fieldNoteApi.close, closeNote),
  handle(fieldNoteApi.charge, chargeNote),
  handle(fieldNoteApi.reply, answerNote()),
  handle(fieldNoteApi.dispute, answerNote('disputed')),
  handle(fieldNoteApi.reportFix, answerNote('fixReported')),
];
