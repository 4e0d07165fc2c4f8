import Big from 'big.js';
import type { Day } from './calendar';
import type { Decimal } from './decimal';
import { exactMoney } from './money';
import { Refusal } from './refusal';
import { SITE_MANAGERS, type Role } from './roles';
import type { Workflow } from './workflow';

export const NOTE_TYPES = ['quality', 'safety', 'workmanship'] as const;
export const NOTE_STATES = ['open', 'assigned', 'resolved', 'closed'] as const;
export const NOTE_OUTCOMES = ['charged', 'fixed', 'waived'] as const;
/** What a contractor can say of a note. It shows on the note until the firm acts. */
export const NOTE_CLAIMS = ['disputed', 'fixReported'] as const;

export type NoteType = (typeof NOTE_TYPES)[number];
export type NoteState = (typeof NOTE_STATES)[number];
export type NoteOutcome = (typeof NOTE_OUTCOMES)[number];
export type NoteClaim = (typeof NOTE_CLAIMS)[number];

export const NOTE_READERS: readonly Role[] = [...SITE_MANAGERS, 'contractor'];
export const UNRESOLVED_STATES: readonly NoteState[] = ['open', 'assigned'];

export type NoteMove = 'assign' | 'resolve' | 'reopen' | 'close';

export const NOTE_WORKFLOW: Workflow<NoteState, NoteMove> = {
  assign: { from: UNRESOLVED_STATES, to: 'assigned', roles: SITE_MANAGERS },
  resolve: { from: UNRESOLVED_STATES, to: 'resolved', roles: SITE_MANAGERS },
  reopen: { from: ['resolved'], to: 'open', roles: SITE_MANAGERS },
  close: {
    from: [...UNRESOLVED_STATES, 'resolved'],
    to: 'closed',
    roles: SITE_MANAGERS,
  },
};

interface Standing {
  type: NoteType;
  state: NoteState;
  penalty: Decimal | null;
  ledgerEntryId: string | null;
  offsetAmount: Decimal;
}

export const isOverdue = (
  { state, dueDate }: { state: NoteState; dueDate: Day | null },
  today: Day,
): boolean =>
  UNRESOLVED_STATES.includes(state) && dueDate !== null && dueDate < today;

export const isChargeable = ({ state, ledgerEntryId }: Standing): boolean =>
  state !== 'closed' && !ledgerEntryId;

/** What the party still bears, after any offsets. */
export const standingCharge = ({
  ledgerEntryId,
  penalty,
  offsetAmount,
}: Standing): Big =>
  ledgerEntryId && penalty ? Big(penalty).minus(offsetAmount) : Big(0);

export function evidentOutcome(note: Standing): NoteOutcome | null {
  if (standingCharge(note).gt(0)) {
    return 'charged';
  }
  return note.state === 'resolved' ? 'fixed' : null;
}

/** The outcome must agree with the ledger, since closing moves no money. Left out, it follows from the note. */
export function closingOutcome(
  note: Standing,
  chosen: { outcome?: NoteOutcome | null; reason?: string | null },
): NoteOutcome | null {
  const isCharged = evidentOutcome(note) === 'charged';
  const outcome = chosen.outcome ?? evidentOutcome(note);
  if (isCharged !== (outcome === 'charged')) {
    throw new Refusal(isCharged ? 'chargeStands' : 'noteNotCharged', {
      field: 'outcome',
    });
  }
  if (!outcome && note.type === 'quality') {
    throw new Refusal('outcomeNeeded', { field: 'outcome' });
  }
  if (outcome === 'waived' && !chosen.reason) {
    throw new Refusal('waiverNeedsReason', { field: 'reason' });
  }
  return outcome;
}

/** A penalty of zero is no penalty. */
export const toPenalty = (
  typed: Decimal | null | undefined,
  currency: string,
): Decimal | null =>
  typed && Big(typed).gt(0) ? exactMoney(typed, currency, 'penalty') : null;
