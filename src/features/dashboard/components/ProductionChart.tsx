import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Dashboard } from '../../../../core/contracts/dashboard';
import { useFormats } from '../../../shared/application/formats';
import { Card, Chart } from '../../../shared/ui';

export function ProductionChart({
  figures: { production, productionRate },
}: {
  figures: Dashboard;
}): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Card title={t('dashboard.productionRate')}>
      <Chart
        label={t('dashboard.productionRate')}
        categories={production.map(({ date }) => formats.shortDay(date))}
        series={[
          {
            label: t('dashboard.installedValue'),
            kind: 'bar',
            values: production.map(({ value }) => Number(value)),
          },
          {
            label: t('dashboard.average'),
            kind: 'dashed',
            values: production.map(() => Number(productionRate)),
          },
        ]}
        formatValue={value => formats.money(String(value))}
        formatTick={value => formats.shortMoney(String(value))}
        emptyText={t('dashboard.outlooks.noRecentProgress')}
      />
    </Card>
  );
}
