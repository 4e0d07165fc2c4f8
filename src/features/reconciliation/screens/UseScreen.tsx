import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import {
  USE_GROUPS,
  type MaterialUse,
} from '../../../../core/contracts/reconciliation';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  Chips,
  Grid,
  ListFrame,
  RowCard,
  Select,
  type Column,
} from '../../../shared/ui';
import { useMaterialUse } from '../hooks/useMaterialUse';

export function UseScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const vm = useMaterialUse();
  const qtyOf = ({ qty, unit }: MaterialUse): string =>
    formats.quantity(qty, unit);
  const rateOf = ({ averageRate }: MaterialUse): string =>
    averageRate ? formats.money(averageRate) : '–';
  const rejectionOf = ({ rejectionPct }: MaterialUse): string =>
    formats.percent(rejectionPct ?? '0');
  const rejection: Column<MaterialUse> = {
    label: t('reconciliation.use.rejection'),
    cell: rejectionOf,
    isFigure: true,
  };
  return (
    <ListFrame
      source={vm.rows}
      keyOf={row => row.materialId + row.groupId}
      groupOf={row => row.materialName}
      header={
        <Grid columns={{ phone: 1, desk: 2 }}>
          <Chips
            label={t('reconciliation.use.title')}
            options={USE_GROUPS.map(value => ({
              value,
              label: t(`reconciliation.use.groups.${value}`),
            }))}
            value={vm.by}
            onChange={vm.setBy}
          />
          <Select
            label={t('stock.material')}
            placeholder={t('reconciliation.use.allMaterials')}
            isLabelHidden
            isOptional
            {...vm.material}
          />
        </Grid>
      }
      empty={{
        icon: Scale,
        title: t('reconciliation.use.emptyTitle'),
        hint: t('reconciliation.use.emptyHint'),
      }}
      renderRow={row => (
        <RowCard
          title={row.groupName}
          subtitle={`${formats.money(row.cost)}\n${t('reconciliation.use.at', { rate: rateOf(row) })}`}
          amount={qtyOf(row)}
          pill={
            row.rejectedQty === '0'
              ? undefined
              : {
                  label: t('reconciliation.use.rejected', {
                    pct: rejectionOf(row),
                  }),
                  tone: 'problem',
                }
          }
        />
      )}
      columns={[
        {
          label: t(`reconciliation.use.groups.${vm.by}`),
          cell: row => row.groupName,
          flex: 3,
        },
        { label: t('common.quantity'), cell: qtyOf, isFigure: true },
        { label: t('stock.averageRate'), cell: rateOf, isFigure: true },
        ...(vm.by === 'vendor' ? [rejection] : []),
        {
          label: t('stock.value'),
          cell: row => formats.money(row.cost),
          isFigure: true,
        },
      ]}
    />
  );
}
