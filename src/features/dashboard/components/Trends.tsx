import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import { Chips, Grid, Section, useIsDesk } from '../../../shared/ui';
import type { Standing } from '../hooks/useStanding';
import { CashFlowChart, CategoryCard, ChangesChart } from './MoneyCharts';
import { ContractorsChart, TurnoverChart, WorkersChart } from './PeopleCharts';
import { ProductionChart, ProgressChart } from './WorkCharts';

const GROUPS = ['work', 'money', 'people'] as const;
type Group = (typeof GROUPS)[number];

/** A desk shows every chart; a phone, one group at a time. */
export function Trends({ standing }: { standing: Standing }): ReactElement {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const [chosen, choose] = useState<Group>('work');
  const { costs } = standing;
  const groups = GROUPS.filter(group => group !== 'money' || costs);
  const isShown = (group: Group): boolean =>
    isDesk ? groups.includes(group) : group === chosen;
  return (
    <Section title={t('trends.title')}>
      {!isDesk && (
        <Chips
          label={t('trends.title')}
          options={groups.map(value => ({
            value,
            label: t(`trends.groups.${value}`),
          }))}
          value={chosen}
          onChange={choose}
        />
      )}
      <Grid columns={{ phone: 1, desk: 2 }}>
        {isShown('work') && <ProgressChart standing={standing} />}
        {isShown('work') && <ProductionChart />}
        {isShown('money') && <CashFlowChart />}
        {isShown('money') && costs && <CategoryCard costs={costs} />}
        {isShown('people') && <ContractorsChart />}
        {isShown('people') && <WorkersChart />}
        {isShown('people') && <TurnoverChart />}
        {isShown('money') && <ChangesChart />}
      </Grid>
    </Section>
  );
}
