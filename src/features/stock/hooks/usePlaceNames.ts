import { useMemo } from 'react';
import { itemTitle } from '../../../../core/domain/itemTitle';
import type { Destination } from '../../../../core/domain/stock';
import { useBoqItems } from '../../boq';
import { useFirms } from '../../parties';

interface Place extends Destination {
  vendorId?: string | null;
  toPartyName?: string | null;
}

/** Names a movement's vendor, contractor and BOQ item from what the device holds. */
export function usePlaceNames(): (place: Place) => string {
  const { data: firms } = useFirms();
  const { data: items } = useBoqItems();
  const names = useMemo(
    () =>
      new Map<unknown, string>([
        ...(firms ?? []).map(({ id, name }) => [id, name] as const),
        ...(items ?? []).map(item => [item.id, itemTitle(item)] as const),
      ]),
    [firms, items],
  );
  return ({ vendorId, toPartyId, toPartyName, boqItemId }) =>
    [
      names.get(vendorId),
      toPartyName ?? names.get(toPartyId),
      names.get(boqItemId),
    ]
      .filter(Boolean)
      .join(' · ');
}
