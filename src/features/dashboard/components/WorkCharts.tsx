import Big from 'big.js';
import type { ReactElement } from 'react';
import { trendApi } from '../../../../core/contracts/trends';
import { roundTo } from '../../../../core/domain/decimal';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { Chart } from '../../../shared/ui/charts/Chart';
import { plot, useAxes } from '../hooks/useAxes';
import type { Standing } from '../hooks/useStanding';
import { useTrend } from '../hooks/useTrend';
import { TrendCard } from './TrendCard';

export function ProgressChart({
  standing: { percentComplete, plannedPercent },
}: {
  standing: Standing;
}): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const axes = useAxes();
  const trend = useTrend(trendApi.progress, 'whole', 'progress');
  const lead =
    percentComplete === null
      ? null
      : roundTo(Big(percentComplete).minus(plannedPercent), 1);
  return (
    <TrendCard
      title={t('trends.progress')}
      trend={trend}
      headline={() => [
        lead &&
          t(lead.lt(0) ? 'trends.behind' : 'trends.ahead', {
            pct: formats.percent(lead.abs().toFixed()),
          }),
        t('trends.ofWholeWork'),
      ]}
    >
      {({ points }) => (
        <Chart
          {...axes.percent}
          label={t('trends.progress')}
          categories={axes.daysOf(points.map(({ date }) => date))}
          series={[
            {
              label: t('trends.actual'),
              kind: 'line',
              values: plot(points, 'actual'),
            },
            {
              label: t('trends.plan'),
              kind: 'line',
              values: plot(points, 'planned'),
              colourIndex: 2,
            },
            {
              label: t('trends.forecast'),
              kind: 'dashed',
              values: plot(points, 'forecast'),
              colourIndex: 0,
            },
          ]}
          emptyText={t('trends.noPlan')}
        />
      )}
    </TrendCard>
  );
}

export function ProductionChart(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const axes = useAxes();
  const trend = useTrend(trendApi.production, 'fortnight', 'progress');
  return (
    <TrendCard
      title={t('trends.production')}
      trend={trend}
      headline={({ rate }) => [formats.shortMoney(rate), t('trends.aDay')]}
    >
      {production => (
        <Chart
          {...axes.money}
          label={t('trends.production')}
          categories={axes.namesOf(production)}
          series={[
            {
              label: t('trends.valueADay'),
              kind: 'bar',
              values: plot(production.steps, 'rate'),
            },
            {
              label: t('trends.average'),
              kind: 'dashed',
              values: production.steps.map(() => Number(production.rate)),
              colourIndex: 2,
            },
          ]}
          emptyText={t('trends.noProgress')}
        />
      )}
    </TrendCard>
  );
}
