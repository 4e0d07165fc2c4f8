import {
  ATTENDANCE_STATUSES,
  type AttendanceStatus,
} from '../../../../core/domain/attendance';
import type { Decimal } from '../../../../core/domain/decimal';
import { useTranslation } from '../../../shared/application/translation';
import type { StatusTone } from '../../../shared/ui';
import type { ShownMark } from '../application/layMarks';

export const STATUS_TONES = {
  present: 'done',
  half: 'waiting',
  absent: 'problem',
} as const;

interface MarkTexts {
  statusOptions(): {
    value: AttendanceStatus;
    label: string;
    tone: StatusTone;
  }[];
  /** "Present + 2 h overtime", or "Not marked". */
  summaryOf(
    mark: { status: AttendanceStatus; otHours?: Decimal } | undefined,
  ): string;
  /** What is out of the ordinary about a mark, the gravest first. */
  remarksOn(mark: ShownMark): string[];
}

export function useMarkTexts(): MarkTexts {
  const { t } = useTranslation();
  return {
    statusOptions: () =>
      ATTENDANCE_STATUSES.map(value => ({
        value,
        label: t(`attendance.statuses.${value}`),
        tone: STATUS_TONES[value],
      })),
    summaryOf(mark) {
      if (!mark) {
        return t('attendance.unmarked');
      }
      const status = t(`attendance.statuses.${mark.status}`);
      return Number(mark.otHours) > 0
        ? t('attendance.withOvertime', { status, hours: mark.otHours })
        : status;
    },
    remarksOn({ flags = [], status, isOnTime, lat }) {
      const isLate =
        isOnTime === false &&
        status !== 'absent' &&
        !flags.includes('backFilled');
      return [
        ...flags.map(flag => t(`attendance.flags.${flag}`)),
        ...(lat === null ? [t('attendance.noLocation')] : []),
        ...(isLate ? [t('attendance.late')] : []),
      ];
    },
  };
}
