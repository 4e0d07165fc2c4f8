import type { attendanceApi } from '../../../core/contracts/attendance';
import {
  isWithinEditWindow,
  MARK_FLAGS,
  refuseLockedMark,
  refuseOvertimeWhenAbsent,
  type MarkFlag,
} from '../../../core/domain/attendance';
import {
  refuseFutureDay,
  settleCaptureTime,
} from '../../../core/domain/calendar';
import { toQuantity } from '../../../core/domain/decimal';
import { conflict, Refusal } from '../../../core/domain/refusal';
import { isFarFromSite, type SiteDay } from '../../../core/domain/siteDay';
import { isOnRoll, type Employment } from '../../../core/domain/stints';
import type { MemberContext } from '../../shared/context';
import type { Captured } from '../../shared/http/queuedRoute';
import { refuseIfClosed, type ProjectRow } from '../projects';
import type { MarkRow } from './tables';

export type SentMark = Captured<typeof attendanceApi.mark>;

interface Circumstances {
  project: ProjectRow;
  siteDay: SiteDay;
  worker: Employment;
  /** The mark that this worker already has for the day. */
  current: MarkRow | undefined;
}

const flagsOf = (
  raised: Partial<Record<MarkFlag, boolean>>,
  kept: readonly MarkFlag[] = [],
): MarkFlag[] => MARK_FLAGS.filter(flag => raised[flag] || kept.includes(flag));

/** The row as it stands after one first mark or edit. It throws the Refusal if there is one. */
export function judgeMark(
  { now, userId }: MemberContext,
  { id, input, isQueued, ...sent }: SentMark,
  { project, siteDay, worker, current }: Circumstances,
): MarkRow {
  const { workerId, date, status } = input;
  if (current && current.version !== input.replaces) {
    throw conflict(current, input.replaces ? 'markChanged' : 'alreadyMarked');
  }
  const { capturedAt, isClockAhead } = input.markedAt
    ? settleCaptureTime(input.markedAt, now)
    : sent;
  // Only the outbox is believed about when something was done.
  const judgedAt = isQueued ? capturedAt : now;
  refuseIfClosed(project, judgedAt);
  refuseFutureDay(date, siteDay.today);
  refuseOvertimeWhenAbsent(input);
  if (!isOnRoll(worker, date)) {
    throw new Refusal('notOnRoll', { field: 'date', params: { date } });
  }

  const place =
    typeof input.lat === 'number' && typeof input.lng === 'number'
      ? { lat: input.lat, lng: input.lng }
      : null;
  const change = { status, otHours: toQuantity(input.otHours), version: id };
  const isOnTime = status !== 'absent' && capturedAt < siteDay.lateFrom;
  const doubts = {
    farFromSite: place !== null && isFarFromSite(place, project),
    clockAhead: isClockAhead,
  };

  if (current) {
    refuseLockedMark(current.markedAt, judgedAt);
    const isArrivalKept = current.status !== 'absent' && status !== 'absent';
    const isEditedLate = !isWithinEditWindow(current.markedAt, now);
    return {
      ...current,
      ...change,
      editedAt: judgedAt,
      editedBy: userId,
      isOnTime: isArrivalKept ? current.isOnTime : isOnTime,
      flags: flagsOf({ ...doubts, editedLate: isEditedLate }, current.flags),
    };
  }
  const isBackFilled = capturedAt >= siteDay.endsAt;
  const isOverdue = isQueued
    ? !isWithinEditWindow(capturedAt, now)
    : date < siteDay.today;
  return {
    id,
    projectId: project.id,
    workerId,
    date,
    lat: place?.lat ?? null,
    lng: place?.lng ?? null,
    markedAt: capturedAt,
    markedBy: userId,
    receivedAt: now,
    editedAt: null,
    editedBy: null,
    isOnTime,
    flags: flagsOf({
      ...doubts,
      backFilled: isBackFilled,
      sentLate: isOverdue && !isBackFilled,
    }),
    ...change,
  };
}
