import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LARGEST_BADGE = 99;

interface Props {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  badge?: number;
  /** Without its round border, for use inside a field or row. */
  isPlain?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  badge = 0,
  isPlain,
  isDisabled,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={badge > 0 ? `${label} (${badge})` : label}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-[44px] w-[44px] items-center justify-center rounded-full web:hover:bg-subtle ${isPlain ? '' : 'border border-line bg-card'} ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon icon={icon} tone={isPlain ? 'muted' : 'default'} />
      {badge > 0 && (
        <View className="absolute bottom-[28px] -right-1 min-w-[20px] items-center rounded-full border-2 border-page bg-danger-fill px-1">
          <Text
            variant="pill"
            tone="onAccent"
            maxFontSizeMultiplier={1.3}
            className="web:text-[12px] web:leading-[16px]"
          >
            {badge > LARGEST_BADGE ? `${LARGEST_BADGE}+` : badge}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
