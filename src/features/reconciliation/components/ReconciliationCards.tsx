import type { ReactElement } from 'react';
import type { ReconciledMaterial } from '../../../../core/contracts/reconciliation';
import type { Decimal } from '../../../../core/domain/decimal';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { DetailCard, Grid } from '../../../shared/ui';

export function ReconciliationCards({
  material,
}: {
  material: ReconciledMaterial;
}): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const row = (
    label: string,
    qty: Decimal,
    cost?: Decimal,
  ): { label: string; value: string } => ({
    label,
    value:
      formats.quantity(qty, material.unit) +
      (cost && qty !== '0' ? ` · ${formats.money(cost)}` : ''),
  });
  return (
    <Grid columns={{ phone: 1, desk: 2 }}>
      <DetailCard
        title={t('reconciliation.book')}
        rows={[
          row(t('reconciliation.received'), material.receivedQty),
          row(t('reconciliation.issued'), material.issuedQty),
          row(
            t('reconciliation.wastedInStore'),
            material.wastedInStoreQty,
            material.wastedInStoreCost,
          ),
          row(
            t('reconciliation.unexplained'),
            material.unexplainedQty,
            material.unexplainedCost,
          ),
          { ...row(t('stock.onHand'), material.onHand), isStrong: true },
        ]}
      />
      <DetailCard
        title={t('reconciliation.againstNorm')}
        rows={[
          row(t('reconciliation.issued'), material.issuedQty),
          material.outsideNormsQty !== '0' &&
            row(t('reconciliation.outsideNorms'), material.outsideNormsQty),
          row(t('reconciliation.expected'), material.expectedQty),
          row(t('reconciliation.allowedWaste'), material.allowedWasteQty),
          material.excessPct === null
            ? {
                label: t('reconciliation.excess'),
                value: `– ${t('reconciliation.noNormedWork')}`,
              }
            : {
                ...row(
                  t('reconciliation.excess'),
                  material.excessQty,
                  material.excessCost,
                ),
                isStrong: true,
              },
        ]}
      />
    </Grid>
  );
}
