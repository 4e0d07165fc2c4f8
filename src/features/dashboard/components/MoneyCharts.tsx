import type { ReactElement } from 'react';
import type { Costs } from '../../../../core/contracts/budget';
import { trendApi } from '../../../../core/contracts/trends';
import { sum } from '../../../../core/domain/decimal';
import { groupBy } from '../../../../core/domain/groupBy';
import { Awaiting } from '../../../shared/application/awaiting';
import { useFormats } from '../../../shared/application/formats';
import { useSectionLink } from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import { Card } from '../../../shared/ui';
import { Chart } from '../../../shared/ui/charts/Chart';
import { CategoryChart } from '../../budget';
import { plot, useAxes } from '../hooks/useAxes';
import { useTrend } from '../hooks/useTrend';
import { TrendCard } from './TrendCard';

export function CashFlowChart(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const axes = useAxes();
  const trend = useTrend(trendApi.cashFlow, 'year', 'cashFlow');
  return (
    <TrendCard
      title={t('trends.cashFlow')}
      trend={trend}
      headline={({ months }) => [
        formats.shortMoney(sum(months.map(({ net }) => net)).toFixed()),
        t('trends.netCash'),
      ]}
    >
      {({ months, ahead }) => {
        // This month is in both: what is expected of it includes what has already moved.
        const byMonth = groupBy([...months, ...ahead], ({ from }) =>
          formats.month(from),
        );
        const expected = (flow: 'paid' | 'received'): (number | null)[] =>
          [...byMonth.values()].map(parts =>
            parts.some(part => ahead.includes(part))
              ? sum(parts.map(part => part[flow])).toNumber()
              : null,
          );
        return (
          <Chart
            {...axes.money}
            label={t('trends.cashFlow')}
            categories={[...byMonth.keys()]}
            series={[
              {
                label: t('budget.received'),
                kind: 'bar',
                values: plot(months, 'received'),
                colourIndex: 1,
              },
              {
                label: t('budget.paid'),
                kind: 'bar',
                values: plot(months, 'paid'),
                colourIndex: 0,
              },
              {
                label: t('trends.expectedIn'),
                kind: 'dashed',
                values: expected('received'),
                colourIndex: 1,
              },
              {
                label: t('trends.expectedOut'),
                kind: 'dashed',
                values: expected('paid'),
                colourIndex: 0,
              },
            ]}
            emptyText={t('trends.noCash')}
          />
        );
      }}
    </TrendCard>
  );
}

export function CategoryCard({ costs }: { costs: Costs }): ReactElement {
  const { t } = useTranslation();
  const link = useSectionLink();
  return (
    <Card title={t('trends.byCategory')} onPress={link('Finance', 'budget')}>
      <Awaiting>
        <CategoryChart costs={costs} />
      </Awaiting>
    </Card>
  );
}

export function ChangesChart(): ReactElement {
  const { t } = useTranslation();
  const { shortMoney } = useFormats();
  const axes = useAxes();
  const trend = useTrend(trendApi.changes, 'whole', 'variations');
  return (
    <TrendCard
      title={t('trends.changes')}
      trend={trend}
      headline={({ overall }) => [
        shortMoney(sum([overall.variations, overall.lumpSums]).toFixed()),
        t('trends.approvedChanges', { amount: shortMoney(overall.requested) }),
      ]}
    >
      {changes => (
        <Chart
          {...axes.money}
          label={t('trends.changes')}
          categories={axes.namesOf(changes)}
          series={(['variations', 'lumpSums', 'requested'] as const).map(
            sort => ({
              label: t(`trends.${sort}`),
              kind: 'bar',
              values: plot(changes.steps, sort),
            }),
          )}
          emptyText={t('trends.noChanges')}
        />
      )}
    </TrendCard>
  );
}
