import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { Icon, Text, Touchable } from '../../../shared/ui';
import { usePendingPill } from '../../../shared/ui/basics/PendingPill';
import { STATUS_TONES, useMarkTexts } from '../hooks/useMarkTexts';
import type { CalendarDay } from '../hooks/useWorkerMonth';

const FILLS = { present: 'bg-done', half: 'bg-waiting', absent: 'bg-problem' };

interface Props extends CalendarDay {
  onPress(): void;
}

export function DayCell({
  date,
  mark,
  isInMonth,
  isMarkable,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { summaryOf } = useMarkTexts();
  const pending = usePendingPill();
  if (!isInMonth) {
    return <View className="flex-1" />;
  }
  const tone = mark ? STATUS_TONES[mark.status] : 'muted';
  const emptyFill = isMarkable ? 'bg-subtle' : '';
  return (
    <Touchable
      aria-label={[
        formats.day(date),
        summaryOf(mark),
        mark?.isPending && pending.label,
      ]
        .filter(Boolean)
        .join(', ')}
      disabled={!isMarkable}
      onPress={onPress}
      className="flex-1 rounded-lg"
    >
      <View
        className={`m-0.5 min-h-11 items-center justify-center rounded-lg ${mark ? FILLS[mark.status] : emptyFill}`}
      >
        <Text isFigure variant={mark ? 'label' : 'body'} tone={tone}>
          {Number(date.slice(-2))}
        </Text>
        {mark && (
          <View className="flex-row items-center gap-0.5">
            <Text variant="caption" tone={tone} numberOfLines={1}>
              {t(`attendance.letters.${mark.status}`)}
              {Number(mark.otHours) > 0 && `+${formats.quantity(mark.otHours)}`}
            </Text>
            {mark.isPending && (
              <Icon icon={CloudUpload} size={14} tone={tone} />
            )}
          </View>
        )}
      </View>
    </Touchable>
  );
}
