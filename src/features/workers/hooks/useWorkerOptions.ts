import { useMemo } from 'react';
import type { Worker } from '../../../../core/contracts/workers';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkers } from './useWorkers';

export interface WorkerChoice {
  /** Only workers who have ever been paid this way. */
  kind?: Worker['kind'];
  /** What choosing gives: the worker's id unless told otherwise. */
  gives?: 'id' | 'partyId';
}

/** Workers for a picker, with those who have left at the end. */
export function useWorkerOptions({ kind, gives = 'id' }: WorkerChoice = {}): {
  value: string;
  label: string;
  hint: string;
}[] {
  const { t } = useTranslation();
  const { data } = useWorkers();
  return useMemo(
    () =>
      (data ?? [])
        .filter(
          worker =>
            !worker.isErased &&
            (!kind || worker.terms.some(terms => terms.kind === kind)),
        )
        .sort((a, b) => Number(a.leftAt !== null) - Number(b.leftAt !== null))
        .map(worker => ({
          value: worker[gives],
          label: worker.name,
          hint: [
            worker.trade,
            worker.contractorName,
            worker.leftAt && t('workers.left'),
          ]
            .filter(Boolean)
            .join(' · '),
        })),
    [data, kind, gives, t],
  );
}
