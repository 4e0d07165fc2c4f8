import { addDays, type Day } from './calendar';
import {
  UNRESOLVED_STATES,
  type NoteOutcome,
  type NoteState,
  type NoteType,
} from './fieldNotes';

export const SCORES = [
  'punctuality',
  'reliability',
  'quality',
  'activity',
] as const;
export const PARTICIPANT_KINDS = [
  'contractor',
  'worker',
  'vendor',
  'staff',
] as const;

export type ScoreName = (typeof SCORES)[number];
export type ParticipantKind = (typeof PARTICIPANT_KINDS)[number];
/** Null where a score doesn't apply, or has nothing to count. */
export type Scores = Record<ScoreName, number | null>;

export const SCORES_OF: Record<ParticipantKind, readonly ScoreName[]> = {
  contractor: SCORES,
  worker: SCORES,
  vendor: ['punctuality', 'reliability', 'quality'],
  staff: ['activity'],
};

export const ACTIVITY_DAYS = 14;
const SCORED_DAYS = 30;
const PASS_MARK = 50;
const POINTS_PER_OPEN_NOTE = 10;

export interface Share {
  met: number;
  of: number;
}

export const NO_SHARE: Share = { met: 0, of: 0 };

/** The counts that scores are worked out from. */
export interface Evidence {
  /** Days marked, or a vendor's deliveries against indents. */
  onTime: Share;
  resolvedInTime: Share;
  openQualityNotes: number;
  acceptedDeliveries: Share;
  activeDays: Share;
}

export interface ScoredNote {
  type: NoteType;
  state: NoteState;
  outcome: NoteOutcome | null;
  dueDate: Day | null;
  resolvedOn: Day | null;
}

/** A site that has paused or finished keeps the scores of its last working days. */
export const scoredSince = (today: Day, workingDays: readonly Day[]): Day =>
  workingDays.reduce(
    (earliest, day) => (day < earliest ? day : earliest),
    addDays(today, 1 - SCORED_DAYS),
  );

export function noteEvidence(
  notes: readonly ScoredNote[],
  today: Day,
): Pick<Evidence, 'resolvedInTime' | 'openQualityNotes'> {
  const counted = notes.filter(
    ({ resolvedOn, dueDate, outcome }) =>
      resolvedOn || (dueDate && dueDate < today && outcome !== 'waived'),
  );
  const inTime = counted.filter(
    ({ resolvedOn, dueDate }) =>
      resolvedOn && resolvedOn <= (dueDate ?? resolvedOn),
  );
  return {
    resolvedInTime: { met: inTime.length, of: counted.length },
    openQualityNotes: notes.filter(
      ({ type, state }) =>
        type === 'quality' && UNRESOLVED_STATES.includes(state),
    ).length,
  };
}

function toScore({ met, of }: Share): number | null {
  if (of === 0) {
    return null;
  }
  const exact = (100 * met) / of;
  // Rounding must not lift anyone to the pass mark.
  return Math.min(Math.round(exact), exact < PASS_MARK ? PASS_MARK - 1 : 100);
}

export function scoresOf(kind: ParticipantKind, evidence: Evidence): Scores {
  const ifItApplies = (name: ScoreName, score: number | null): number | null =>
    SCORES_OF[kind].includes(name) ? score : null;
  const quality =
    (toScore(evidence.acceptedDeliveries) ?? 100) -
    POINTS_PER_OPEN_NOTE * evidence.openQualityNotes;
  return {
    punctuality: ifItApplies('punctuality', toScore(evidence.onTime)),
    reliability: ifItApplies('reliability', toScore(evidence.resolvedInTime)),
    quality: ifItApplies('quality', Math.max(quality, 0)),
    activity: ifItApplies('activity', toScore(evidence.activeDays)),
  };
}

export const isLowScore = (score: number | null): boolean =>
  score !== null && score < PASS_MARK;

interface Standing {
  /** The mean of the scores that exist. */
  overall: number | null;
  isFlagged: boolean;
}

export function standingOf(scores: Scores): Standing {
  const existing = Object.values(scores).filter(score => score !== null);
  const total = existing.reduce((sum, score) => sum + score, 0);
  return {
    overall: existing.length > 0 ? total / existing.length : null,
    isFlagged: existing.some(isLowScore),
  };
}

/** The best first, and those who need attention at the bottom. */
export const byStanding = (a: Standing, b: Standing): number =>
  Number(a.isFlagged) - Number(b.isFlagged) ||
  (b.overall ?? -1) - (a.overall ?? -1);
