import type { ReactElement } from 'react';
import { itemTitle } from '../../../../core/domain/itemTitle';
import { useTranslation } from '../../../shared/application/translation';
import { SheetImportScreen } from '../../../shared/sheets';
import { HeroBanner } from '../../../shared/ui';
import { ImportedItemCard } from '../components/ImportedItemCard';
import { useBoqImport } from '../hooks/useBoqImport';

export function BoqImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { projectName, flow, total, quantityOf, rateOf, amountOf } =
    useBoqImport();
  return (
    <SheetImportScreen
      title={t('boqImport.title')}
      hint={t('boqImport.hint', { project: projectName })}
      flow={flow}
      summary={total && <HeroBanner eyebrow={t('common.total')} {...total} />}
      columns={[
        { key: 'code', label: t('boq.code') },
        { key: 'description', label: t('common.description') },
        { key: 'unit', label: t('common.unit') },
        { key: 'quantity', label: t('common.quantity'), isSum: true },
        { key: 'rate', label: t('common.rate'), isSum: true },
        { key: 'amount', label: t('common.amount'), isSum: true },
        { key: 'section', label: t('boq.section') },
      ]}
      groupOf={item => item.section}
      renderItem={item => (
        <ImportedItemCard
          title={itemTitle(item)}
          working={`${quantityOf(item)} · ${rateOf(item)}`}
          amount={amountOf(item)}
        />
      )}
      tableColumns={[
        { label: t('boq.code'), cell: item => item.code, flex: 0.7 },
        {
          label: t('common.description'),
          cell: item => item.description,
          flex: 4,
        },
        {
          label: t('common.quantity'),
          cell: quantityOf,
          isFigure: true,
          flex: 1.3,
        },
        { label: t('common.rate'), cell: rateOf, isFigure: true },
        {
          label: t('common.amount'),
          cell: amountOf,
          isFigure: true,
          flex: 1.3,
        },
      ]}
    />
  );
}
