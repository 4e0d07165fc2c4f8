import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ATTENDANCE_STATUSES } from '../../../../core/domain/attendance';
import type { Tally } from '../../../../core/domain/wages';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { Text, type StatusTone } from '../../../shared/ui';
import { STATUS_TONES } from '../hooks/useMarkTexts';

interface CountProps {
  label: string;
  figure: string;
  tone: StatusTone | 'accent' | 'default';
}

const Count = memo(({ label, figure, tone }: CountProps): ReactElement => (
  <View role="group" aria-label={label} className="grow items-center">
    <Text isFigure variant="cardTitle" tone={tone}>
      {figure}
    </Text>
    <Text variant="caption" tone="muted">
      {label}
    </Text>
  </View>
));

interface Props {
  tally: Tally;
  unmarkedCount?: number;
}

export function TallyBar({ tally, unmarkedCount }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const counts = [
    ...ATTENDANCE_STATUSES.map(status => ({
      label: t(`attendance.statuses.${status}`),
      value: tally[status],
      tone: STATUS_TONES[status],
    })),
    {
      label: t('attendance.overtimeShort'),
      value: tally.otHours,
      tone: 'accent',
    },
    { label: t('attendance.unmarked'), value: unmarkedCount, tone: 'default' },
  ] as const;
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {counts.map(
        ({ label, value, tone }) =>
          value !== undefined && (
            <Count
              key={label}
              label={label}
              tone={tone}
              figure={formats.quantity(String(value))}
            />
          ),
      )}
    </View>
  );
}
