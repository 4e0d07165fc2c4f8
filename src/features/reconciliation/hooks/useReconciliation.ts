import Big from 'big.js';
import {
  reconciliationApi,
  type ContractorUse,
  type ReconciledMaterial,
} from '../../../../core/contracts/reconciliation';
import { useFormats } from '../../../shared/application/formats';
import type { LoadableList } from '../../../shared/application/loadable';
import { useNavigator } from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import { useProject } from '../../../shared/application/workspace';
import { useRead } from '../../../shared/infrastructure/query';
import type { PillProps } from '../../../shared/ui';

type Compared = ReconciledMaterial | ContractorUse;

export interface ReconciliationViewModel {
  /** The costliest first. */
  materials: LoadableList<ReconciledMaterial & { id: string }>;
  lossCost: string | undefined;
  pillOf(use: Compared): PillProps;
  summaryOf(use: Compared, unit: string): string;
  open(material: ReconciledMaterial): void;
}

export function useReconciliation(): ReconciliationViewModel {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigator = useNavigator();
  const source = useRead(reconciliationApi.read, { id: useProject().id });
  const data = source.data?.materials
    .map(material => ({ ...material, id: material.materialId }))
    .sort((a, b) => Big(b.lossCost).cmp(a.lossCost));
  return {
    materials: { ...source, data },
    lossCost:
      source.data && data?.length
        ? formats.money(source.data.lossCost)
        : undefined,
    pillOf({ excessQty, excessPct }) {
      if (excessPct === null) {
        return { label: t('reconciliation.noNormedWork'), tone: 'neutral' };
      }
      return excessQty === '0'
        ? { label: t('reconciliation.withinNorm'), tone: 'done' }
        : {
            label: t('reconciliation.overBy', {
              pct: formats.percent(excessPct),
            }),
            tone: 'problem',
          };
    },
    summaryOf: ({ issuedQty, expectedQty }, unit) =>
      `${t('reconciliation.issued')} ${formats.quantity(issuedQty, unit)}\n${t('reconciliation.expectedShort')} ${formats.quantity(expectedQty, unit)}`,
    open: ({ materialId }) =>
      navigator.navigate('MaterialReconciliation', { id: materialId }),
  };
}
