import type { ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import { SheetImportScreen } from '../../../shared/sheets';
import { DayPicker, HeroBanner, RowCard } from '../../../shared/ui';
import { useMaterialImport } from '../hooks/useMaterialImport';

export function MaterialImportScreen(): ReactElement {
  const { t } = useTranslation();
  const vm = useMaterialImport();
  return (
    <SheetImportScreen
      title={t('stock.import.title')}
      hint={t('stock.import.hint')}
      flow={vm.flow}
      summary={
        <>
          <HeroBanner eyebrow={t('stock.purposes.opening')} figure={vm.total} />
          <DayPicker
            label={t('stock.import.asOn')}
            hint={t('stock.import.asOnHint')}
            {...vm.asOn}
          />
        </>
      }
      columns={[
        { key: 'name', label: t('stock.material') },
        { key: 'unit', label: t('common.unit') },
        { key: 'reorderLevel', label: t('stock.reorderLevel') },
        { key: 'qty', label: t('stock.purposes.opening'), isSum: true },
        { key: 'rate', label: t('common.rate') },
        { key: 'value', label: t('stock.value') },
      ]}
      renderItem={item => (
        <RowCard
          title={item.name}
          subtitle={`${vm.rateOf(item)} · ${t('stock.reorderAt', { level: vm.levelOf(item) })}`}
          amount={vm.qtyOf(item)}
        />
      )}
      tableColumns={[
        { label: t('stock.material'), cell: item => item.name, flex: 3 },
        { label: t('stock.reorderLevel'), cell: vm.levelOf, isFigure: true },
        { label: t('stock.purposes.opening'), cell: vm.qtyOf, isFigure: true },
        { label: t('common.rate'), cell: vm.rateOf, isFigure: true },
      ]}
    />
  );
}
