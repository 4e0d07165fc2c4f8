import { useMemo } from 'react';
import {
  materialApi,
  type Material,
} from '../../../../core/contracts/materials';
import { stockTxnKind } from '../../../../core/contracts/stock';
import { groupBy } from '../../../../core/domain/groupBy';
import { daysOfCover, wastagePct } from '../../../../core/domain/stock';
import { foresee } from '../../../../core/domain/stockBook';
import {
  pickById,
  type Loadable,
  type LoadableList,
} from '../../../shared/application/loadable';
import { useTranslation } from '../../../shared/application/translation';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import { usePendingItems } from '../../../shared/infrastructure/outbox';
import { useWholeList } from '../../../shared/infrastructure/query';

/** The project's stock with this device's queue laid over it, also offline. */
export function useMaterials(): LoadableList<Material> {
  const { currency } = useWorkspace();
  const cached = useWholeList(materialApi.list, { projectId: useProject().id });
  const pending = usePendingItems(stockTxnKind, cached);
  const data = useMemo(() => {
    const queued = groupBy(
      pending.map(item => item.input),
      entry => entry.materialId,
    );
    return cached.data?.map(material => {
      const entries = queued.get(material.id);
      if (!entries) {
        return material;
      }
      const after = foresee(material, entries, currency);
      return {
        ...after,
        wastagePct: wastagePct(after),
        daysOfCover: daysOfCover(after.onHand, after.recentUse),
      };
    });
  }, [cached.data, pending, currency]);
  return { ...cached, data };
}

export const useMaterial = (
  id: string | null | undefined,
): Loadable<Material> => pickById(useMaterials(), id, useTranslation().t);
