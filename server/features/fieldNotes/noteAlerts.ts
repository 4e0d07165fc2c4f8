import type { AlertKind } from '../../../core/contracts/alertKinds';
import type { FieldNote, NoteEvent } from '../../../core/contracts/fieldNotes';
import { UNRESOLVED_STATES } from '../../../core/domain/fieldNotes';
import { ADMINS } from '../../../core/domain/roles';
import type { MemberContext } from '../../shared/context';
import { updateOwned } from '../../shared/database/records';
import { raiseAlert, withdrawAlert } from '../alerts';
import { fieldNotes } from './tables';

const CLAIM_ALERTS = {
  disputed: 'noteDisputed',
  fixReported: 'noteFixReported',
} as const;
const TOLD_CHANGES: Partial<Record<NoteEvent['kind'], AlertKind>> = {
  ...CLAIM_ALERTS,
  replied: 'noteReplied',
  charged: 'noteCharged',
};

type Subject = Pick<FieldNote, 'id' | 'projectId' | 'text'> & {
  partyId?: string | null;
};

const EXCERPT_LENGTH = 80;

/** Enough of a note to tell its alert from the others. */
export function excerptOf(text: string): string {
  const letters = [...text.replace(/\s+/g, ' ')];
  const start = letters.slice(0, EXCERPT_LENGTH).join('');
  return letters.length > EXCERPT_LENGTH ? `${start}…` : start;
}

/** Tells each party of the note that is now theirs to put right. */
export const alertResponsible = (
  context: MemberContext,
  notes: Subject[],
): Promise<void> =>
  raiseAlert(
    context,
    notes.flatMap(({ id, projectId, partyId, text }) =>
      partyId
        ? [
            {
              kind: 'noteAssigned',
              refId: id,
              projectId,
              to: { partyId },
              params: { note: excerptOf(text) },
            },
          ]
        : [],
    ),
  );

function outdatedAlerts(before: FieldNote, note: FieldNote): AlertKind[] {
  const kinds: AlertKind[] = [];
  if (note.partyId !== before.partyId) {
    kinds.push('noteAssigned', 'noteOverdue', 'noteReplied');
  }
  if (!UNRESOLVED_STATES.includes(note.state)) {
    kinds.push('noteAssigned', 'noteOverdue');
  }
  if (note.dueDate !== before.dueDate) {
    kinds.push('noteOverdue');
  }
  if (before.claim && note.claim !== before.claim) {
    kinds.push(CLAIM_ALERTS[before.claim]);
  }
  return kinds;
}

/** Withdraws the alerts that a change made untrue, and tells the other side of it. */
export async function alertOfChange(
  context: MemberContext,
  before: FieldNote,
  note: FieldNote,
  change: NoteEvent['kind'],
): Promise<void> {
  const { id: refId, projectId, partyId, penalty, createdBy } = note;
  const { userId, role } = context;
  const isUnresolved = UNRESOLVED_STATES.includes(note.state);
  const hasNewParty = partyId !== before.partyId;
  const outdated = outdatedAlerts(before, note);
  await withdrawAlert(context, outdated, refId);
  if (outdated.includes('noteOverdue')) {
    await updateOwned(context, fieldNotes, refId, { hasOverdueAlert: false });
  }
  if (
    isUnresolved &&
    (hasNewParty || change === 'assigned' || change === 'reopened')
  ) {
    await alertResponsible(context, [note]);
  }
  const kind = TOLD_CHANGES[change];
  if (kind && partyId) {
    await raiseAlert(context, {
      kind,
      refId,
      projectId,
      to:
        role === 'contractor'
          ? { roles: ADMINS, userIds: [createdBy] }
          : { partyId },
      params: {
        partyId,
        userId,
        amount: penalty ?? '0',
        note: excerptOf(note.text),
      },
    });
  }
}
