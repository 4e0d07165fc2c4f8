import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';

interface Props {
  label: string;
  hint?: string;
  role: 'radio' | 'checkbox';
  isChosen: boolean;
  onPress(): void;
}

export function OptionRow({
  label,
  hint,
  role,
  isChosen,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={isChosen}
      onPress={onPress}
      className={`min-h-12 flex-row items-center gap-3 rounded-xl px-[12px] py-2.5 web:-outline-offset-2 ${isChosen && role === 'radio' ? 'bg-tint' : 'web:hover:bg-subtle'}`}
    >
      {role === 'checkbox' && (
        <View
          className={`h-[24px] w-[24px] items-center justify-center rounded-[6px] border ${isChosen ? 'border-primary bg-primary' : 'border-input'}`}
        >
          {isChosen && <Icon icon={Check} size={16} tone="onAccent" />}
        </View>
      )}
      <View className="flex-1">
        <Text variant="input" numberOfLines={3}>
          {label}
        </Text>
        {!!hint && (
          <Text tone="muted" numberOfLines={2}>
            {hint}
          </Text>
        )}
      </View>
      {role === 'radio' && isChosen && <Icon icon={Check} tone="accent" />}
    </Touchable>
  );
}
