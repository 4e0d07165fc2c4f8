import { useCallback, useState } from 'react';
import type { AttendanceStatus } from '../../../../core/domain/attendance';
import type { Day } from '../../../../core/domain/calendar';
import { tallyOf, type Tally } from '../../../../core/domain/wages';
import { useFormats } from '../../../shared/application/formats';
import { toProblem } from '../../../shared/application/toProblem';
import { useTranslation } from '../../../shared/application/translation';
import { useLatest } from '../../../shared/application/useLatest';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import { useAction } from '../../../shared/infrastructure/query';
import { useDialogs, useTextScale } from '../../../shared/ui';
import { useMarking, type MarkChange, type Marking } from './useMarking';
import {
  useMusterRows,
  type MusterRow,
  type MusterRows,
} from './useMusterRows';

export interface MusterViewModel extends MusterRows {
  date: Day;
  today: Day;
  setDate(date: Day): void;
  isClosed: boolean;
  marking: Marking;
  tally: Tally;
  unmarkedCount: number;
  /** Large text would leave little room for the workers, so the counts then scroll with the header. */
  isTallyPinned: boolean;
  /** Keeps its identity, so that a tap redraws one row only. */
  setStatus(row: MusterRow, status: AttendanceStatus): void;
  markRestPresent(): void;
}

export function useMuster(): MusterViewModel {
  const { t } = useTranslation();
  const formats = useFormats();
  const { today } = useWorkspace();
  const dialogs = useDialogs();
  const action = useAction();
  // Null follows today over midnight.
  const [pastDate, setPastDate] = useState<Day | null>(null);
  const date = pastDate ?? today;
  const muster = useMusterRows(date);
  const rows = muster.rows.data ?? [];
  const marking = useMarking({ isInUse: muster.hasWorkers });
  const unmarked = rows.filter(row => !row.mark);

  const changeTo = (
    status: AttendanceStatus,
    { worker, mark }: MusterRow,
  ): MarkChange => ({
    workerId: worker.id,
    date,
    status,
    otHours: mark && status !== 'absent' ? mark.otHours : '0',
    seen: mark,
  });
  // Whoever is unmarked once the question is answered, not when it was asked.
  const markRest = useLatest(() =>
    marking.save(unmarked.map(row => changeTo('present', row))),
  );

  return {
    ...muster,
    date,
    today,
    setDate: useCallback(day => setPastDate(day < today ? day : null), [today]),
    isClosed: useProject().status === 'closed',
    marking,
    tally: tallyOf(rows.map(row => row.mark).filter(mark => !!mark)),
    unmarkedCount: unmarked.length,
    isTallyPinned: useTextScale() <= 1,
    setStatus: useLatest((row, status) => {
      marking.save([changeTo(status, row)]).catch(error =>
        dialogs.tell({
          title: t('common.notDone'),
          text: toProblem(error, t).detail,
        }),
      );
    }),
    markRestPresent: useLatest(() =>
      action.run(markRest, {
        confirm: {
          title: t('attendance.markRest'),
          text: t('attendance.markRestText', {
            count: unmarked.length,
            date: formats.day(date),
          }),
          confirmLabel: t('attendance.markRestConfirm'),
        },
      }),
    ),
  };
}
