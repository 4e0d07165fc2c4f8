import type { Decimal } from '../../../../core/domain/decimal';
import { useFormats } from '../../../shared/application/formats';
import { useSectionLink } from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import { useProject } from '../../../shared/application/workspace';
import type { Working } from '../../budget';
import type { Standing } from './useStanding';

export type ProgressFigure =
  'percentComplete' | 'productionRate' | 'estimatedCompletion' | 'likelyFinish';

type Row = Working['sums'][number][number];

export function useEstimateText({
  outlook,
  estimatedCompletion,
}: Standing): string {
  const { t } = useTranslation();
  const formats = useFormats();
  return outlook === 'estimated'
    ? formats.day(estimatedCompletion ?? '')
    : t(`dashboard.outlooks.${outlook}`);
}

export function useProgressWorking(
  standing: Standing,
  figure: ProgressFigure,
): Working {
  const { t } = useTranslation();
  const formats = useFormats();
  const project = useProject();
  const toBoq = useSectionLink()('Site', 'boq');
  const { forecast, percentComplete, cappedPercentComplete } = standing;
  const percent = (pct: Decimal | null): string =>
    pct === null ? '–' : formats.percent(pct);
  const valueRow = (
    name: `${'installed' | 'planned' | 'remaining' | 'recent'}Value`,
  ): Row => ({
    label: t(`dashboard.${name}`),
    value: formats.money(standing[name]),
    onPress: toBoq,
  });
  const results: Record<ProgressFigure, Row> = {
    percentComplete: {
      label: t('dashboard.complete'),
      value: percent(percentComplete),
    },
    productionRate: {
      label: t('dashboard.productionRate'),
      value: formats.money(standing.productionRate),
    },
    estimatedCompletion: {
      label: t('dashboard.estimatedCompletion'),
      value: useEstimateText(standing),
    },
    likelyFinish: {
      label: t('dashboard.likelyFinish'),
      value: forecast ? formats.day(forecast.likely) : '–',
    },
  };
  const capped =
    cappedPercentComplete === percentComplete
      ? []
      : [
          {
            label: t('dashboard.cappedLabel'),
            value: percent(cappedPercentComplete),
          },
        ];
  const inputs: Record<ProgressFigure, Row[]> = {
    percentComplete: [
      valueRow('installedValue'),
      valueRow('plannedValue'),
      ...capped,
    ],
    productionRate: [valueRow('recentValue')],
    estimatedCompletion: [valueRow('remainingValue'), results.productionRate],
    likelyFinish: [
      { label: t('projects.startDate'), value: formats.day(project.startDate) },
      {
        label: t('projects.plannedEnd'),
        value: formats.day(project.plannedEnd),
      },
      {
        label: t('dashboard.complete'),
        value: percent(cappedPercentComplete),
        onPress: toBoq,
      },
      ...(['earliest', 'latest'] as const).flatMap(end =>
        forecast
          ? { label: t(`dashboard.${end}`), value: formats.day(forecast[end]) }
          : [],
      ),
    ],
  };
  return {
    title: results[figure].label,
    text: t(`dashboard.how.${figure}`),
    sums: [[...inputs[figure], { ...results[figure], isStrong: true }]],
  };
}
