import { useState } from 'react';
import {
  attendanceApi,
  attendanceKind,
} from '../../../../core/contracts/attendance';
import type { Worker } from '../../../../core/contracts/workers';
import {
  addMonths,
  daysOf,
  periodAround,
  type Day,
} from '../../../../core/domain/calendar';
import { chunksOf } from '../../../../core/domain/chunks';
import { holds } from '../../../../core/domain/periods';
import { firstJoined, isOnRoll } from '../../../../core/domain/stints';
import { tallyOf, type Tally } from '../../../../core/domain/wages';
import type { Loadable } from '../../../shared/application/loadable';
import { useWorkspace } from '../../../shared/application/workspace';
import { usePendingItems } from '../../../shared/infrastructure/outbox';
import { useWholeList } from '../../../shared/infrastructure/query';
import { layMarks, type ShownMark } from '../application/layMarks';
import { useMarking, type Marking } from './useMarking';

export interface CalendarDay {
  date: Day;
  isInMonth: boolean;
  /** The worker was on the roll, and the day has come. */
  isMarkable: boolean;
  mark: ShownMark | undefined;
}

interface WorkerMonthViewModel {
  firstDay: Day;
  weeks: CalendarDay[][];
  tally: Tally;
  source: Loadable<unknown>;
  hasEarlier: boolean;
  hasLater: boolean;
  step(months: number): void;
  opened: CalendarDay | undefined;
  open(day: CalendarDay | undefined): void;
  save: Marking['save'] | undefined;
}

const WEEK = 7;

export function useWorkerMonth(worker: Worker): WorkerMonthViewModel {
  const { today, project } = useWorkspace();
  const [month, setMonth] = useState(() =>
    periodAround(worker.leftAt ?? today, 'month'),
  );
  const [opened, open] = useState<CalendarDay>();
  const marking = useMarking({ isInUse: !!opened });
  const source = useWholeList(attendanceApi.list, {
    workerId: worker.id,
    ...month,
  });
  const isInMonth = (date: Day): boolean => holds(month, date);
  const queued = usePendingItems(attendanceKind, source).filter(
    ({ input }) => input.workerId === worker.id && isInMonth(input.date),
  );
  const marks = layMarks(source.data ?? [], queued, 'date');
  const days = daysOf({
    from: periodAround(month.from, 'isoWeek').from,
    to: periodAround(month.to, 'isoWeek').to,
  }).map(date => ({
    date,
    isInMonth: isInMonth(date),
    isMarkable: date <= today && isOnRoll(worker, date),
    mark: marks.get(date),
  }));

  return {
    firstDay: month.from,
    weeks: chunksOf(days, WEEK),
    tally: tallyOf([...marks.values()]),
    source,
    hasEarlier: firstJoined(worker) < month.from,
    hasLater: month.to < today,
    step: months =>
      setMonth(periodAround(addMonths(month.from, months), 'month')),
    opened,
    open,
    save:
      marking.isAllowed && worker.projectId === project?.id
        ? marking.save
        : undefined,
  };
}
