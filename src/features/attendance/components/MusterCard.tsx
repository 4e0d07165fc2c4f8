import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Day } from '../../../../core/domain/calendar';
import { useFormats } from '../../../shared/application/formats';
import { Text, Touchable, useTextScale } from '../../../shared/ui';
import { useMarkTexts } from '../hooks/useMarkTexts';
import { useNewestMark } from '../hooks/useNewestMark';
import {
  OvertimeButton,
  RemarkPill,
  StatusChoice,
  type RowProps,
} from './RowParts';

/** The same marked or not, so the list never moves under a thumb. */
export const CARD_HEIGHTS = { marking: 126, reading: 74 };

export function MusterCard({
  date,
  ...listed
}: RowProps & { date: Day }): ReactElement {
  const formats = useFormats();
  const textScale = useTextScale();
  const { remarksOn } = useMarkTexts();
  const row = { ...listed, mark: useNewestMark(listed, date) };
  const { worker, mark, onStatus, onOpen } = row;
  const caption = [mark && formats.time(mark.markedAt), worker.trade]
    .filter(Boolean)
    .join(' · ');
  // A reader's row has its status on this line too, and the mark's sheet gives the time.
  const isCrowded = !onStatus && !!mark && remarksOn(mark).length > 0;
  return (
    <View className="painted-as-one gap-2 rounded-xl border border-line bg-card p-3">
      <View className="min-h-12 flex-row items-center gap-2">
        <Touchable
          onPress={() => onOpen({ worker, mark })}
          className="min-h-12 flex-1 justify-center rounded-md pl-1"
        >
          <Text variant="rowTitle" numberOfLines={textScale > 1 ? 2 : 1}>
            {worker.name}
          </Text>
          <View className="flex-row items-center gap-2">
            {!!caption && !isCrowded && (
              <Text tone="muted" numberOfLines={1} className="shrink py-0.5">
                {caption}
              </Text>
            )}
            <RemarkPill mark={mark} />
          </View>
        </Touchable>
        <OvertimeButton {...row} />
        {!onStatus && <StatusChoice {...row} />}
      </View>
      {onStatus && <StatusChoice {...row} />}
    </View>
  );
}
