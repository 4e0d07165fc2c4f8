import type { Worker } from '../../../../core/contracts/workers';
import type { Day } from '../../../../core/domain/calendar';
import type { PayTerms } from '../../../../core/domain/wages';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';

interface WorkerTexts {
  rateOf(terms: Pick<PayTerms, 'kind' | 'rate'>): string;
  payOf(worker: Pick<Worker, 'kind' | 'dailyWage' | 'pieceRate'>): string;
  leftOn(day: Day): string;
  gangOf(worker: Pick<Worker, 'contractorName'>): string;
  tradeAndGangOf(worker: Pick<Worker, 'trade' | 'contractorName'>): string;
}

export const searchTextOf = (worker: Worker): string =>
  [worker.name, worker.trade, worker.contractorName, worker.phone].join(' ');

export function useWorkerTexts(): WorkerTexts {
  const { t } = useTranslation();
  const formats = useFormats();
  const rateOf: WorkerTexts['rateOf'] = ({ kind, rate }) =>
    rate === '0'
      ? t('workers.noRate')
      : t(`workers.rates.${kind}`, { rate: formats.rate(rate) });
  return {
    rateOf,
    gangOf: worker => worker.contractorName ?? t('workers.ownGang'),
    leftOn: day => t('workers.leftOn', { date: formats.day(day) }),
    payOf: ({ kind, dailyWage, pieceRate }) =>
      rateOf({ kind, rate: dailyWage ?? pieceRate ?? '0' }),
    tradeAndGangOf: worker =>
      [worker.trade, worker.contractorName].filter(Boolean).join(' · '),
  };
}
