import type { ReactElement } from 'react';
import { View } from 'react-native';
import { STATUS_FILLS, type StatusTone } from '../theme/tones';
import { Text } from './Text';

export interface PillProps {
  label: string;
  tone: StatusTone;
}

export function Pill({ label, tone }: PillProps): ReactElement {
  return (
    <View className="max-w-full flex-row">
      <Text
        variant="pill"
        tone={tone}
        className={`shrink rounded-full px-2.5 py-1 ${STATUS_FILLS[tone]}`}
      >
        {label}
      </Text>
    </View>
  );
}
