import {
  isChargeable,
  NOTE_WORKFLOW,
  UNRESOLVED_STATES,
  type NoteMove,
  type NoteState,
} from '../../../../core/domain/fieldNotes';
import type { Role } from '../../../../core/domain/roles';
import { openActions } from '../../../../core/domain/workflow';
import type { ShownNote } from './shownNote';

export type NoteAction =
  NoteMove | 'charge' | 'reply' | 'dispute' | 'reportFix';

const USUAL_MOVES: Partial<Record<NoteState, NoteMove>> = {
  open: 'assign',
  assigned: 'resolve',
  resolved: 'close',
};

/** What the role can do with the note now, the likeliest first. Replying aside, which is always open. */
export function noteActions(note: ShownNote, role: Role): NoteAction[] {
  if (note.isPending) {
    return [];
  }
  if (role === 'contractor') {
    const isDisputable =
      note.claim !== 'disputed' &&
      (note.state !== 'closed' || note.outcome === 'charged');
    return [
      ...(UNRESOLVED_STATES.includes(note.state)
        ? (['reportFix'] as const)
        : []),
      ...(isDisputable ? (['dispute'] as const) : []),
    ];
  }
  const moves = openActions(NOTE_WORKFLOW, note.state, role);
  const usual =
    note.claim === 'fixReported' ? 'resolve' : USUAL_MOVES[note.state];
  return [
    ...moves.filter(move => move === usual),
    ...(isChargeable(note) ? (['charge'] as const) : []),
    ...moves.filter(move => move !== usual),
  ];
}
