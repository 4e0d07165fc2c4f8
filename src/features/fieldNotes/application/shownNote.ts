import type { FieldNote } from '../../../../core/contracts/fieldNotes';
import type { Day } from '../../../../core/domain/calendar';
import {
  isOverdue,
  NOTE_STATES,
  type NoteState,
  type NoteType,
} from '../../../../core/domain/fieldNotes';
import type { StatusTone } from '../../../shared/ui';

export type ShownNote = FieldNote & { isPending?: boolean };

export const STATE_TONES: Record<NoteState | 'overdue', StatusTone> = {
  overdue: 'problem',
  open: 'waiting',
  assigned: 'moving',
  resolved: 'done',
  closed: 'neutral',
};

export const STATE_FILTERS = [
  'active',
  'overdue',
  ...NOTE_STATES,
  'all',
] as const;

export interface NoteFilter {
  state: (typeof STATE_FILTERS)[number];
  type: NoteType | null;
}

export const ACTIVE_NOTES: NoteFilter = { state: 'active', type: null };

export const reachesClosed = ({ state }: NoteFilter): boolean =>
  state === 'closed' || state === 'all';

export const fitsFilter = (
  note: FieldNote,
  { state, type }: NoteFilter,
  today: Day,
): boolean =>
  (!type || note.type === type) &&
  (state === 'all' ||
    state === note.state ||
    (state === 'active' && note.state !== 'closed') ||
    (state === 'overdue' && isOverdue(note, today)));
