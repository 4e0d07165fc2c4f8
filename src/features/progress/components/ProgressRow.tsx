import type { ReactElement } from 'react';
import {
  dimensionsOf,
  lineQuantity,
  type Measurement,
} from '../../../../core/domain/measurement';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { PhotoStrip } from '../../../shared/photos';
import { RowCard, Text } from '../../../shared/ui';
import { usePendingPill } from '../../../shared/ui/basics/PendingPill';
import type { ShownEntry } from '../hooks/useEntries';

interface ProgressRowProps {
  entry: ShownEntry;
  unit: string;
  onPress?(): void;
}

export function ProgressRow({
  entry,
  unit,
  onPress,
}: ProgressRowProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const pendingPill = usePendingPill();
  const { correctedQty = '0', photoIds = [] } = entry;
  const workingOf = (line: Measurement): string =>
    `${line.label ? `${line.label}: ` : ''}${dimensionsOf(line)
      .map(size => formats.quantity(size))
      .join(' × ')} = ${formats.quantity(lineQuantity(line).toFixed())}`;
  const remarks = [
    entry.correctsId && `${t('progress.correction')}: ${entry.reason}`,
    correctedQty !== '0' &&
      t('progress.takenBack', {
        qty: formats.quantity(correctedQty, unit),
      }),
    entry.isAbovePlan && t('boq.abovePlan'),
  ].filter(Boolean);

  return (
    <RowCard
      title={formats.day(entry.date)}
      subtitle={[
        entry.partyName,
        entry.createdByName ?? t('common.deletedUser'),
      ]
        .filter(Boolean)
        .join(' · ')}
      amount={formats.quantity(entry.qty, unit)}
      pill={entry.isPending ? pendingPill : undefined}
      strip={
        remarks.length
          ? {
              tone: entry.isAbovePlan ? 'waiting' : 'neutral',
              text: remarks.join(' · '),
            }
          : undefined
      }
      onPress={onPress}
    >
      {entry.measurements && (
        <Text variant="caption" tone="muted" isFigure>
          {entry.measurements.map(workingOf).join('\n')}
        </Text>
      )}
      <PhotoStrip ids={photoIds} />
    </RowCard>
  );
}
