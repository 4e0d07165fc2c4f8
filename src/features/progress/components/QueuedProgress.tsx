import type { ReactElement } from 'react';
import type { progressApi } from '../../../../core/contracts/progress';
import { itemTitle } from '../../../../core/domain/itemTitle';
import { loggedQuantity } from '../../../../core/domain/measurement';
import { useFormats } from '../../../shared/application/formats';
import type { SummaryProps } from '../../../shared/application/queuedKinds';
import { PhotoStrip } from '../../../shared/photos';
import { Text } from '../../../shared/ui';
import { useServerItem } from '../../boq';
import { useFirms } from '../../parties';

export function QueuedProgress({
  input,
}: SummaryProps<typeof progressApi.log>): ReactElement {
  const formats = useFormats();
  const item = useServerItem(input.boqItemId).data;
  const party = useFirms().data?.find(({ id }) => id === input.partyId);
  const facts = [
    formats.quantity(loggedQuantity(input), item?.unit),
    formats.day(input.date),
    party?.name,
  ];
  return (
    <>
      {item && <Text numberOfLines={2}>{itemTitle(item)}</Text>}
      <Text variant="label" isFigure>
        {facts.filter(Boolean).join(' · ')}
      </Text>
      <PhotoStrip ids={input.photoIds ?? []} />
    </>
  );
}
