import { useMemo, useState } from 'react';
import { workerApi, type Worker } from '../../../../core/contracts/workers';
import { useNavigator } from '../../../shared/application/navigation';
import {
  useSearchedList,
  type SearchedList,
} from '../../../shared/application/search';
import { useTranslation } from '../../../shared/application/translation';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import { useWorkers } from './useWorkers';
import { searchTextOf } from './useWorkerTexts';

const FILTERS = {
  working: (worker: Worker) => !worker.leftAt,
  muster: (worker: Worker) => !worker.leftAt && worker.kind === 'muster',
  piece: (worker: Worker) => !worker.leftAt && worker.kind === 'piece',
  left: (worker: Worker) => !!worker.leftAt,
};
type Filter = keyof typeof FILTERS;

interface RollViewModel {
  workers: SearchedList<Worker>;
  hasWorkers: boolean;
  filter: Filter;
  filters: { value: Filter; label: string; count?: number }[];
  setFilter(filter: Filter): void;
  isOpenToAdd: boolean;
  openWorker(worker: Worker): void;
  openImport(): void;
}

export function useRoll(): RollViewModel {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { can } = useWorkspace();
  const { status } = useProject();
  const all = useWorkers();
  const [filter, setFilter] = useState<Filter>('working');
  const found = useSearchedList(all, searchTextOf);
  const data = useMemo(
    () => found.data?.filter(FILTERS[filter]),
    [found.data, filter],
  );
  return {
    workers: { ...found, data },
    hasWorkers: !!all.data?.length,
    filter,
    setFilter,
    filters: (Object.keys(FILTERS) as Filter[]).map(value => ({
      value,
      label: t(`workers.filters.${value}`),
      count: found.data?.filter(FILTERS[value]).length,
    })),
    isOpenToAdd: can(workerApi.create) && status === 'active',
    openWorker: ({ id }) => navigator.navigate('Worker', { id }),
    openImport: () => navigator.navigate('WorkerImport'),
  };
}
