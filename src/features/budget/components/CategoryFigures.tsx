import type { ReactElement } from 'react';
import type { Costs } from '../../../../core/contracts/budget';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { DetailCard, Grid, Table, useIsDesk } from '../../../shared/ui';

type Category = Costs['categories'][number];

const FIGURES = ['budget', 'spent', 'committed', 'projectedCost'] as const;

export function CategoryFigures({
  categories,
}: Pick<Costs, 'categories'>): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const nameOf = ({ category }: Category): string =>
    t(`budget.categories.${category}`);
  const columns = FIGURES.map(figure => ({
    label: t(`budget.figures.${figure}`),
    cell: ({ [figure]: amount }: Category) =>
      amount === null ? '–' : money(amount),
    isFigure: true,
  }));
  return useIsDesk() ? (
    <Table
      label={t('budget.byCategory')}
      columns={[{ label: t('budget.category'), cell: nameOf }, ...columns]}
      rows={categories}
    />
  ) : (
    <Grid columns={{ phone: 1, desk: 1 }}>
      {categories.map(row => (
        <DetailCard
          key={row.category}
          title={nameOf(row)}
          rows={columns.map(({ label, cell }) => ({ label, value: cell(row) }))}
        />
      ))}
    </Grid>
  );
}
