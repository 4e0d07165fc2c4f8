import type { BoqItem } from '../../../../core/contracts/boq';
import { normApi, type Norm } from '../../../../core/contracts/reconciliation';
import { useFormats } from '../../../shared/application/formats';
import type { Loadable } from '../../../shared/application/loadable';
import { useTranslation } from '../../../shared/application/translation';
import {
  useAction,
  useWholeList,
  useWrite,
  type Write,
} from '../../../shared/infrastructure/query';
import type { PanelRow } from '../components/ItemPanel';

export function useNormRows(
  item: BoqItem,
  onEdit: (norm: Norm) => void,
): Loadable<PanelRow[]> {
  const { t } = useTranslation();
  const formats = useFormats();
  const source = useWholeList(normApi.list, { boqItemId: item.id });
  const unit = item.unit || t('reconciliation.norms.anyUnit');
  return {
    ...source,
    data: source.data?.map(norm => ({
      id: norm.id,
      title: norm.materialName,
      subtitle: t('reconciliation.norms.line', {
        unit,
        pct: formats.percent(norm.allowedWastePct),
      }),
      amount: formats.quantity(norm.qtyPerUnit, norm.unit),
      onPress: () => onEdit(norm),
    })),
  };
}

export function useNormSheet(onRemoved: () => void): {
  save: Write<typeof normApi.set>;
  remove(norm: Norm): void;
} {
  const { t } = useTranslation();
  const action = useAction();
  const remove = useWrite(normApi.remove);
  return {
    save: useWrite(normApi.set),
    remove: ({ id, materialName }) =>
      action.run(() => remove({ id }).then(onRemoved), {
        confirm: {
          title: t('reconciliation.norms.delete'),
          text: t('reconciliation.norms.deleteText', { name: materialName }),
          confirmLabel: t('common.delete'),
          isDanger: true,
        },
      }),
  };
}
