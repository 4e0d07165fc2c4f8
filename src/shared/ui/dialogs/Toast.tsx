import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';

export function Toast({ text }: { text: string }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="pointer-events-none absolute inset-x-0 z-20 items-center px-4 pb-[92px]"
      style={{ bottom }}
    >
      <View
        role="status"
        className="max-w-full flex-row items-center gap-2.5 rounded-xl bg-done px-4 py-3 shadow-lg"
      >
        <Icon icon={CircleCheck} tone="done" />
        <Text variant="label" tone="done" className="shrink">
          {text}
        </Text>
      </View>
    </View>
  );
}
