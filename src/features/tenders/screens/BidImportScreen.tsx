import type { ReactElement } from 'react';
import type { ImportedRate } from '../../../../core/contracts/tenders';
import { itemTitle } from '../../../../core/domain/itemTitle';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { SheetImportScreen } from '../../../shared/sheets';
import { HeroBanner, RowCard } from '../../../shared/ui';
import { useBidImport } from '../hooks/useBidImport';

export function BidImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { money, quantity, rate } = useFormats();
  const { bidderName, flow } = useBidImport();
  const preview = flow.reading?.preview;
  const workingOf = (item: ImportedRate): string =>
    `${quantity(item.qty, item.unit)} × ${rate(item.rate)}`;
  return (
    <SheetImportScreen<ImportedRate>
      title={t('tenders.importBid')}
      hint={t('tenders.importHint', { name: bidderName })}
      flow={flow}
      summary={
        preview && (
          <HeroBanner
            eyebrow={bidderName}
            figure={money(preview.total)}
            caption={
              preview.unpricedCount > 0
                ? t('tenders.unpriced', { count: preview.unpricedCount })
                : t('tenders.allPriced')
            }
          />
        )
      }
      columns={[
        { key: 'rate', label: t('common.rate'), isSum: true },
        { key: 'amount', label: t('common.amount'), isSum: true },
        { key: 'code', label: t('boq.code') },
        { key: 'description', label: t('common.description') },
        { key: 'unit', label: t('common.unit') },
        { key: 'quantity', label: t('common.quantity') },
      ]}
      renderItem={item => (
        <RowCard
          title={itemTitle(item)}
          subtitle={workingOf(item)}
          amount={money(item.amount)}
        />
      )}
      tableColumns={[
        { label: t('boq.item'), cell: itemTitle, flex: 3 },
        { label: t('common.rate'), cell: workingOf, isFigure: true, flex: 1.5 },
        {
          label: t('common.amount'),
          cell: item => money(item.amount),
          isFigure: true,
        },
      ]}
    />
  );
}
