import type { ReactElement } from 'react';
import type { Costs } from '../../../../core/contracts/budget';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { RankedBars } from '../../../shared/ui/charts/RankedBars';
import { useOverrunText } from '../hooks/useOverrunText';

export function CategoryChart({ costs }: { costs: Costs }): ReactElement {
  const { t } = useTranslation();
  const { shortMoney } = useFormats();
  const overrunText = useOverrunText();
  const rows = costs.categories.map(({ category, budget, projectedCost }) => ({
    label: t(`budget.categories.${category}`),
    value: Number(projectedCost),
    text: shortMoney(projectedCost),
    ...(budget !== null && {
      mark: Number(budget),
      hint: overrunText({ budget, projectedCost }),
    }),
  }));
  const hasAny = costs.categories.some(
    ({ category, budget, projectedCost }) =>
      budget !== null || (category !== 'other' && Number(projectedCost) !== 0),
  );
  return (
    <RankedBars
      rows={hasAny ? rows : []}
      axis={{
        formatTick: value => shortMoney(String(value)),
        barLabel: t('budget.figures.projectedCost'),
        markLabel: t('budget.figures.budget'),
      }}
      emptyText={t('budget.noCosts')}
    />
  );
}
