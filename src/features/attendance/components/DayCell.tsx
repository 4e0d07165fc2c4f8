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
  const number = Number(date.slice(-2));
  if (!isInMonth || (!isMarkable && !mark)) {
    return (
      <Text
        isFigure
        tone="muted"
        className="flex-1 self-center px-0.5 py-3.5 text-center"
      >
        {isInMonth && number}
      </Text>
    );
  }
  const tone = mark ? STATUS_TONES[mark.status] : 'muted';

  const label = [
    formats.day(date),
    summaryOf(mark),
    mark?.isPending && pending.label,
  ]
    .filter(Boolean)
    .join(', ');
  const letters = mark && (
    <Text variant="caption" tone={tone} numberOfLines={1}>
      {t(`attendance.letters.${mark.status}`)}
      {Number(mark.otHours) > 0 && `+${formats.quantity(mark.otHours)}`}
    </Text>
  );
  return (
    <Touchable
      aria-label={label}
      disabled={!isMarkable}
      onPress={onPress}
      className={`min-h-12 flex-1 items-center justify-center rounded-[10px] border-2 border-card ${mark ? FILLS[mark.status] : 'bg-subtle'}`}
    >
      <Text isFigure variant={mark ? 'label' : 'body'} tone={tone}>
        {number}
      </Text>
      {mark?.isPending ? (
        <View className="flex-row items-center gap-0.5">
          {letters}
          <Icon icon={CloudUpload} size={14} tone={tone} />
        </View>
      ) : (
        letters
      )}
    </Touchable>
  );
}
