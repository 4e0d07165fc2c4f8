import type { ReactElement } from 'react';
import type { stockApi } from '../../../../core/contracts/stock';
import { useFormats } from '../../../shared/application/formats';
import type { SummaryProps } from '../../../shared/application/queuedKinds';
import { useTranslation } from '../../../shared/application/translation';
import { Text } from '../../../shared/ui';
import { useMaterial } from '../hooks/useMaterials';
import { usePlaceNames } from '../hooks/usePlaceNames';

export function QueuedMovement({
  input,
}: SummaryProps<typeof stockApi.record>): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const placeOf = usePlaceNames();
  const { data: material } = useMaterial(input.materialId);
  return (
    <>
      <Text>
        {t(`stock.kinds.${input.kind}`)}:{' '}
        {formats.quantity(input.qty, material?.unit)} · {material?.name}
      </Text>
      <Text tone="muted" numberOfLines={2}>
        {[formats.day(input.date), placeOf(input)].filter(Boolean).join(' · ')}
      </Text>
    </>
  );
}
