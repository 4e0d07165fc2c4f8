import { itemTitle } from '../../../../core/domain/itemTitle';
import type { Destination } from '../../../../core/domain/stock';
import { findById } from '../../../shared/application/findById';
import { useServerItems } from '../../boq';
import { useFirms } from '../../parties';

interface Place extends Destination {
  vendorId?: string | null;
  toPartyName?: string | null;
}

/** Names a movement's vendor, contractor and BOQ item from what the device holds. */
export function usePlaceNames(): (place: Place) => string {
  const { data: firms } = useFirms();
  const { data: items } = useServerItems();
  return ({ vendorId, toPartyId, toPartyName, boqItemId }) => {
    const item = findById(items, boqItemId);
    return [
      findById(firms, vendorId)?.name,
      toPartyName ?? findById(firms, toPartyId)?.name,
      item && itemTitle(item),
    ]
      .filter(Boolean)
      .join(' · ');
  };
}
