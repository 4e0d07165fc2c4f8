import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { STATUS_FILLS, type StatusTone } from '../theme/tones';
import type { Action } from './action';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS: Record<StatusTone, LucideIcon> = {
  waiting: TriangleAlert,
  moving: Info,
  done: CircleCheck,
  problem: CircleAlert,
  neutral: Info,
};

interface Props {
  tone: StatusTone;
  text: string;
  action?: Action;
}

export function Notice({ tone, text, action }: Props): ReactElement {
  return (
    <View
      role={tone === 'problem' ? 'alert' : 'status'}
      aria-live="polite"
      className={`flex-row flex-wrap items-center justify-end gap-x-3 rounded-xl px-4 ${STATUS_FILLS[tone]}`}
    >
      <View className="shrink grow basis-44 flex-row gap-2.5 py-3">
        <Icon icon={ICONS[tone]} tone={tone} />
        <Text tone={tone} className="flex-1">
          {text}
        </Text>
      </View>
      {action && (
        <Touchable
          onPress={action.onPress}
          className="min-h-11 min-w-11 max-w-full items-center justify-center rounded-lg"
        >
          <Text variant="label" tone={tone} className="underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
