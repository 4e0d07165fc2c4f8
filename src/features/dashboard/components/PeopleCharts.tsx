import type { ReactElement } from 'react';
import { trendApi } from '../../../../core/contracts/trends';
import { roundTo } from '../../../../core/domain/decimal';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { DetailRow, Panel, Text } from '../../../shared/ui';
import { Chart } from '../../../shared/ui/charts/Chart';
import { RankedBars } from '../../../shared/ui/charts/RankedBars';
import { plot, useAxes } from '../hooks/useAxes';
import { useTrend } from '../hooks/useTrend';
import { TrendCard } from './TrendCard';

/** The reports list the rest. */
const MOST_GANGS = 6;
const MOST_WORKERS = 3;

export function ContractorsChart(): ReactElement {
  const { t } = useTranslation();
  const { shortMoney, quantity } = useFormats();
  const { formatTick } = useAxes().money;
  const trend = useTrend(trendApi.productivity, 'quarter', 'productivity');
  return (
    <TrendCard
      title={t('trends.contractors')}
      trend={trend}
      headline={({ contractors: [best] }) =>
        best?.valuePerDay
          ? [shortMoney(best.valuePerDay), t('trends.bestGang')]
          : [null, t('trends.noDaysMarked')]
      }
    >
      {({ contractors }) => (
        <RankedBars
          rows={contractors
            .slice(0, MOST_GANGS)
            .map(({ name, value, workerDays, valuePerDay }) => ({
              label: name ?? t('trends.ownCrew'),
              value: Number(valuePerDay),
              text: valuePerDay ? shortMoney(valuePerDay) : '–',
              hint: valuePerDay
                ? t('trends.valueInDays', {
                    value: shortMoney(value),
                    days: quantity(workerDays),
                  })
                : t('trends.noDaysMarked'),
            }))}
          axis={{ formatTick, barLabel: t('trends.valuePerDay') }}
          emptyText={t('trends.noProductivity')}
        />
      )}
    </TrendCard>
  );
}

export function WorkersChart(): ReactElement {
  const { t } = useTranslation();
  const { shortMoney } = useFormats();
  const axes = useAxes();
  const trend = useTrend(trendApi.productivity, 'quarter', 'productivity');
  return (
    <TrendCard
      title={t('trends.workers')}
      trend={trend}
      headline={({ overall }) =>
        overall.valuePerDay
          ? [shortMoney(overall.valuePerDay), t('trends.valuePerDay')]
          : [null, t('trends.noDaysMarked')]
      }
    >
      {productivity => (
        <>
          <Chart
            {...axes.money}
            label={t('trends.workers')}
            categories={axes.namesOf(productivity)}
            series={[
              {
                label: t('trends.valuePerDay'),
                kind: 'bar',
                values: plot(productivity.steps, 'valuePerDay'),
              },
            ]}
            emptyText={t('trends.noProductivity')}
          />
          {productivity.workers.length > 0 && (
            <Panel>
              <Text variant="eyebrow">{t('trends.bestPieceWorkers')}</Text>
              {productivity.workers
                .slice(0, MOST_WORKERS)
                .map(({ id, name, valuePerDay }) => (
                  <DetailRow
                    key={id}
                    label={name}
                    value={shortMoney(valuePerDay ?? '0')}
                  />
                ))}
            </Panel>
          )}
        </>
      )}
    </TrendCard>
  );
}

export function TurnoverChart(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const axes = useAxes();
  const trend = useTrend(trendApi.turnover, 'year', 'turnover');
  return (
    <TrendCard
      title={t('trends.turnover')}
      trend={trend}
      headline={({ overall: { turnoverPct, left, averageHeadcount } }) =>
        turnoverPct
          ? [
              formats.percent(turnoverPct),
              t('trends.leftOf', {
                left,
                headcount: formats.quantity(
                  roundTo(averageHeadcount, 1).toFixed(),
                ),
              }),
            ]
          : [null, t('trends.nobodyOnRoll')]
      }
    >
      {turnover => (
        <Chart
          {...axes.percent}
          label={t('trends.turnover')}
          categories={axes.namesOf(turnover)}
          series={[
            {
              label: t('trends.shareWhoLeft'),
              kind: 'bar',
              values: plot(turnover.steps, 'turnoverPct'),
            },
          ]}
          emptyText={t('trends.nobodyLeft')}
        />
      )}
    </TrendCard>
  );
}
