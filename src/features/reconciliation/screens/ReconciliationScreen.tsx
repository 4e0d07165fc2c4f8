import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import type { ReconciledMaterial } from '../../../../core/contracts/reconciliation';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  HeroBanner,
  ListFrame,
  RowCard,
  type Column,
} from '../../../shared/ui';
import { useReconciliation } from '../hooks/useReconciliation';

const QUANTITIES = [
  ['received', 'receivedQty'],
  ['issued', 'issuedQty'],
  ['expectedShort', 'expectedQty'],
  ['excess', 'excessQty'],
  ['wasted', 'wastedInStoreQty'],
  ['unexplained', 'unexplainedQty'],
] as const;

export function ReconciliationScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const vm = useReconciliation();
  const quantities = QUANTITIES.map(
    ([label, figure]): Column<ReconciledMaterial> => ({
      label: t(`reconciliation.${label}`),
      cell: material => formats.quantity(material[figure]),
      isFigure: true,
      flex: label === 'unexplained' ? 1.25 : 1.05,
    }),
  );
  return (
    <ListFrame
      source={vm.materials}
      header={
        vm.lossCost && (
          <HeroBanner
            eyebrow={t('reconciliation.lost')}
            figure={vm.lossCost}
            caption={t('reconciliation.lostHint')}
          />
        )
      }
      rowsInSight={5}
      empty={{
        icon: Scale,
        title: t('reconciliation.emptyTitle'),
        hint: t('reconciliation.emptyHint'),
      }}
      renderRow={material => (
        <RowCard
          title={material.materialName}
          subtitle={vm.summaryOf(material, material.unit)}
          amount={formats.money(material.lossCost)}
          pill={vm.pillOf(material)}
          onPress={() => vm.open(material)}
        />
      )}
      columns={[
        {
          label: t('stock.material'),
          cell: ({ materialName, unit }) => `${materialName} (${unit})`,
          flex: 2,
        },
        ...quantities,
        {
          label: t('reconciliation.lost'),
          cell: material => formats.money(material.lossCost),
          isFigure: true,
          flex: 1.4,
        },
      ]}
      onRowPress={vm.open}
    />
  );
}
