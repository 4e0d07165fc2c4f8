import { useMemo, useState } from 'react';
import {
  attendanceApi,
  attendanceKind,
} from '../../../../core/contracts/attendance';
import type { Worker } from '../../../../core/contracts/workers';
import type { Day } from '../../../../core/domain/calendar';
import { groupBy } from '../../../../core/domain/groupBy';
import { isOnRoll } from '../../../../core/domain/stints';
import {
  useSearchedList,
  type SearchedList,
} from '../../../shared/application/search';
import { useTranslation } from '../../../shared/application/translation';
import { useProject } from '../../../shared/application/workspace';
import { usePendingItems } from '../../../shared/infrastructure/outbox';
import { useWholeList } from '../../../shared/infrastructure/query';
import { searchTextOf, useWorkers } from '../../workers';
import { layMarks, type ShownMark } from '../application/layMarks';

export interface MusterRow {
  worker: Worker;
  mark: ShownMark | undefined;
}

export interface MusterRows {
  rows: SearchedList<MusterRow>;
  /** The server could not be asked, so marks from other devices are missing. */
  isBlind: boolean;
  hasWorkers: boolean;
  gangs: { value: string; label: string; count: number }[];
  gang: string;
  setGang(gang: string): void;
}

export const EVERY_GANG = 'all';

const gangOf = (worker: Worker): string => worker.contractorId ?? 'own';

/** The company's own workers, then each contractor's by name. */
function inGangs(workers: readonly Worker[]): [Worker, ...Worker[]][] {
  return [...groupBy(workers, gangOf).values()].sort(([a], [b]) =>
    (a.contractorName ?? '').localeCompare(b.contractorName ?? ''),
  );
}

export function useMusterRows(date: Day): MusterRows {
  const { t } = useTranslation();
  const workers = useWorkers();
  const stored = useWholeList(attendanceApi.list, {
    projectId: useProject().id,
    date,
  });
  const queued = usePendingItems(attendanceKind, stored, {
    where: ['date', date],
    shouldYield: true,
  });
  const [chosenGang, setGang] = useState(EVERY_GANG);

  const gangs = useMemo(
    () =>
      workers.data &&
      inGangs(workers.data.filter(worker => isOnRoll(worker, date))),
    [workers.data, date],
  );
  const everyone = useMemo(() => gangs?.flat(), [gangs]);
  const chosen = gangs?.find(([first]) => gangOf(first) === chosenGang);
  const found = useSearchedList(
    { ...workers, data: chosen ?? everyone },
    searchTextOf,
  );
  const data = useMemo(() => {
    const marks = layMarks(stored.data ?? [], queued, 'workerId');
    return found.data?.map(worker => ({ worker, mark: marks.get(worker.id) }));
  }, [found.data, stored.data, queued]);
  const gangChoices = useMemo(
    () => [
      {
        value: EVERY_GANG,
        label: t('common.all'),
        count: everyone?.length ?? 0,
      },
      ...(gangs ?? []).map(gang => ({
        value: gangOf(gang[0]),
        label: gang[0].contractorName ?? t('workers.ownGang'),
        count: gang.length,
      })),
    ],
    [everyone, gangs, t],
  );

  return {
    rows: {
      ...found,
      data,
      // With the roll at hand the sheet works without the server.
      problem: data ? null : workers.problem,
      isRefreshing: stored.isRefreshing,
      refresh() {
        workers.refresh();
        stored.refresh();
      },
    },
    isBlind: !stored.data && !!stored.problem,
    hasWorkers: !!workers.data?.length,
    gangs: gangChoices,
    gang: chosen ? chosenGang : EVERY_GANG,
    setGang,
  };
}
