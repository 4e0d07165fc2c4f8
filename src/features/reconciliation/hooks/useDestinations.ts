import { traceApi } from '../../../../core/contracts/materialQuality';
import type { StockTxn } from '../../../../core/contracts/stock';
import { useFormats } from '../../../shared/application/formats';
import type { Loadable } from '../../../shared/application/loadable';
import { useTranslation } from '../../../shared/application/translation';
import { useRead } from '../../../shared/infrastructure/query';
import { usePlaceNames } from '../../stock';

export function useDestinations({
  id,
  unit,
}: StockTxn): Loadable<{ title: string; subtitle?: string; amount: string }[]> {
  const { t } = useTranslation();
  const formats = useFormats();
  const placeOf = usePlaceNames();
  const source = useRead(traceApi.destinations, { id });
  const shares = source.data && [
    ...source.data.destinations.map(({ boqItemId, toPartyId, qty }) => {
      const [title = t('stock.kinds.issue'), subtitle] = [
        placeOf({ boqItemId }),
        placeOf({ toPartyId }),
      ].filter(Boolean);
      return { title, subtitle, qty };
    }),
    { title: t('stock.kinds.wastage'), qty: source.data.wastedQty },
    { title: t('materialQuality.stillInStore'), qty: source.data.inStoreQty },
  ];
  return {
    ...source,
    data: shares
      ?.filter(({ qty }) => qty !== '0')
      .map(({ qty, ...place }) => ({
        ...place,
        amount: formats.quantity(qty, unit),
      })),
  };
}
