import type { AlertKind } from '../../../core/contracts/alertKinds';
import type { FieldNote, NoteEvent } from '../../../core/contracts/fieldNotes';
import { UNRESOLVED_STATES } from '../../../core/domain/fieldNotes';
import type { MemberContext } from '../../shared/context';
import { raiseAlert, withdrawAlert } from '../alerts';

const CLAIM_ALERTS = {
  disputed: 'noteDisputed',
  fixReported: 'noteFixReported',
} as const;
const TOLD_CHANGES: Partial<Record<NoteEvent['kind'], AlertKind>> = {
  ...CLAIM_ALERTS,
  replied: 'noteReplied',
  charged: 'noteCharged',
};

type Subject = Pick<FieldNote, 'id' | 'projectId'> & {
  partyId?: string | null;
};

/** Tells each party of the note that is now theirs to put right. */
export const alertResponsible = (
  context: MemberContext,
  notes: Subject[],
): Promise<void> =>
  raiseAlert(
    context,
    notes.flatMap(({ id, projectId, partyId }) =>
      partyId
        ? [
            {
              kind: 'noteAssigned',
              refId: id,
              projectId,
              to: { partyId },
              params: { partyId },
            },
          ]
        : [],
    ),
  );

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
  await withdrawAlert(
    context,
    [
      ...(hasNewParty ? (['noteReplied'] as const) : []),
      ...(hasNewParty || !isUnresolved
        ? (['noteAssigned', 'noteOverdue'] as const)
        : []),
      ...(note.dueDate !== before.dueDate ? (['noteOverdue'] as const) : []),
      ...(note.claim !== before.claim ? Object.values(CLAIM_ALERTS) : []),
    ],
    refId,
  );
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
          ? { roles: ['admin'], userIds: [createdBy] }
          : { partyId },
      params: { partyId, userId, amount: penalty ?? '0' },
    });
  }
}
