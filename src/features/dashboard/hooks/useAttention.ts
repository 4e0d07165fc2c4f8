import { dashboardApi } from '../../../../core/contracts/dashboard';
import {
  rankConcerns,
  type ConcernKind,
  type RankedConcern,
} from '../../../../core/domain/concerns';
import { useFormats } from '../../../shared/application/formats';
import type { Loadable } from '../../../shared/application/loadable';
import {
  useNavigator,
  useSectionLink,
} from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import { useProject } from '../../../shared/application/workspace';
import type { Standing } from './useStanding';
import { useReadInView } from '../../../shared/infrastructure/query';

export interface AttentionRow extends Pick<RankedConcern, 'kind' | 'isUrgent'> {
  title: string;
  hint: string;
  open(): void;
}

export function useAttention(
  standing: Standing,
  explainFinish: () => void,
): Loadable<AttentionRow[]> {
  const { t } = useTranslation();
  const { shortMoney, day } = useFormats();
  const project = useProject();
  const navigator = useNavigator();
  const link = useSectionLink();
  const onSite = useReadInView(dashboardApi.concerns, { id: project.id });
  const { costs, forecast } = standing;

  function toRow(concern: RankedConcern): AttentionRow {
    const { kind, isUrgent, count, worst } = concern;
    const amount = concern.amount ? shortMoney(concern.amount) : '';
    const days = t('dashboard.days', { count: concern.days ?? 0 });
    const name = worst?.name ?? '';
    const cover = concern.days ? 'stockLasts' : 'stockGone';
    const recordOr = (
      route: 'Material' | 'MaterialReconciliation' | 'FieldNote',
      openList: () => void,
    ): (() => void) =>
      worst && count === 1
        ? () => navigator.navigate(route, { id: worst.id })
        : openList;
    const details: Record<ConcernKind, { hints: string[]; open(): void }> = {
      overrun: {
        hints: [
          t('dashboard.attention.overrunHint', {
            projected: shortMoney(costs?.projectedCost ?? '0'),
            budget: shortMoney(costs?.budget ?? '0'),
          }),
        ],
        open: link('Finance', 'budget'),
      },
      slipping: {
        hints: [
          t('dashboard.attention.slippingHint', {
            likely: day(forecast?.likely ?? project.plannedEnd),
            planned: day(project.plannedEnd),
          }),
        ],
        open: explainFinish,
      },
      stock: {
        hints: [
          t(
            `dashboard.attention.${concern.days === null ? 'stockLow' : cover}`,
            { name, days },
          ),
        ],
        open: recordOr('Material', link('Materials', 'stock')),
      },
      excessUse: {
        hints: [
          amount && t('dashboard.attention.excessCost', { amount }),
          name,
        ],
        open: recordOr(
          'MaterialReconciliation',
          link('Materials', 'reconciliation'),
        ),
      },
      overdueNotes: {
        hints: [
          t('dashboard.attention.overdueBy', { days }),
          amount && t('dashboard.attention.penalties', { amount }),
        ],
        open: recordOr('FieldNote', link('Site', 'notes')),
      },
      approvals: {
        hints: [
          t(
            `dashboard.attention.${concern.days ? 'waitingFor' : 'sinceToday'}`,
            { days },
          ),
          amount && t('dashboard.attention.worth', { amount }),
        ],
        open: link('Finance', 'approvals'),
      },
    };
    const { hints, open } = details[kind];
    return {
      kind,
      isUrgent,
      open,
      title: t(`dashboard.attention.${kind}`, { count, amount, days }),
      hint: hints.filter(Boolean).join(' · '),
    };
  }

  return {
    ...onSite,
    data: onSite.data && rankConcerns(standing, onSite.data.items).map(toRow),
  };
}
