import {
  traceApi,
  type Delivery,
} from '../../../../core/contracts/materialQuality';
import { sum } from '../../../../core/domain/decimal';
import { groupBy } from '../../../../core/domain/groupBy';
import { useFormats } from '../../../shared/application/formats';
import type { Loadable } from '../../../shared/application/loadable';
import {
  useNavigator,
  useParams,
} from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import { useRead } from '../../../shared/infrastructure/query';
import { useGradePill, useMaterial } from '../../stock';
import type { PanelRow } from '../components/ItemPanel';

/** What a BOQ item was built from, a row for each material. */
export function useMaterialsUsed(id: string): Loadable<PanelRow[]> {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigator = useNavigator();
  const gradePill = useGradePill();
  const source = useRead(traceApi.deliveries, { id });
  const totalOf = (some: Delivery[]): string =>
    formats.quantity(sum(some.map(({ qty }) => qty)).toFixed(), some[0]?.unit);

  function rowOf([materialId, deliveries]: [string, Delivery[]]): PanelRow {
    const lesser = deliveries.filter(
      ({ qualityGrade }) => qualityGrade === 'B',
    );
    const best = deliveries.every(({ qualityGrade }) => qualityGrade === 'A')
      ? gradePill('A')
      : undefined;
    return {
      id: materialId,
      title: deliveries[0]?.materialName ?? '',
      subtitle: t('materialQuality.deliveryCount', {
        count: deliveries.length,
      }),
      amount: totalOf(deliveries),
      pill:
        lesser.length > 0
          ? {
              ...gradePill('B'),
              label: t('materialQuality.ofGradeB', { qty: totalOf(lesser) }),
            }
          : best,
      onPress: () => navigator.navigate('ItemDeliveries', { id, materialId }),
    };
  }
  return {
    ...source,
    data:
      source.data &&
      [...groupBy(source.data.deliveries, each => each.materialId)].map(rowOf),
  };
}

export function useItemDeliveries(): {
  title: string;
  rows: Loadable<PanelRow[]>;
} {
  const { t } = useTranslation();
  const { id, materialId } = useParams<'ItemDeliveries'>();
  const formats = useFormats();
  const navigator = useNavigator();
  const gradePill = useGradePill();
  const source = useRead(traceApi.deliveries, { id });
  const data = source.data?.deliveries
    .filter(delivery => delivery.materialId === materialId)
    .map(
      ({
        receiptId,
        vendorName,
        purpose,
        date,
        deliveryNote,
        qualityGrade,
        qty,
        unit,
      }) => ({
        id: receiptId,
        title: purpose ? t(`stock.purposes.${purpose}`) : (vendorName ?? ''),
        subtitle: [formats.day(date), deliveryNote].filter(Boolean).join(' · '),
        amount: formats.quantity(qty, unit),
        pill: qualityGrade ? gradePill(qualityGrade) : undefined,
        onPress: () => navigator.navigate('StockMovement', { id: receiptId }),
      }),
    );
  return {
    title:
      useMaterial(materialId).data?.name ?? t('materialQuality.deliveries'),
    rows: { ...source, data },
  };
}
