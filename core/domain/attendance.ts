import Big from 'big.js';
import moment from 'moment';
import type { Instant } from './calendar';
import type { Decimal } from './decimal';
import { Refusal } from './refusal';

export const ATTENDANCE_STATUSES = ['present', 'half', 'absent'] as const;
export type AttendanceStatus = (typeof ATTENDANCE_STATUSES)[number];

/** What the payroll's approver should know about a mark. A flag is never taken off. */
export const MARK_FLAGS = [
  'farFromSite',
  'backFilled',
  'sentLate',
  'editedLate',
  'clockAhead',
] as const;
export type MarkFlag = (typeof MARK_FLAGS)[number];

const EDIT_WINDOW_HOURS = 48;

/** The window opens at the first mark, and no edit restarts it. */
export const isWithinEditWindow = (markedAt: Instant, at: Instant): boolean =>
  Date.parse(at) <=
  moment.utc(Date.parse(markedAt)).add(EDIT_WINDOW_HOURS, 'hours').valueOf();

export function refuseLockedMark(markedAt: Instant, at: Instant): void {
  if (!isWithinEditWindow(markedAt, at)) {
    throw new Refusal('markLocked');
  }
}

export function refuseOvertimeWhenAbsent(mark: {
  status: AttendanceStatus;
  otHours: Decimal;
}): void {
  if (mark.status === 'absent' && Big(mark.otHours).gt(0)) {
    throw new Refusal('overtimeWhenAbsent', { field: 'otHours' });
  }
}
