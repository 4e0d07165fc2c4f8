import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { PageColumn } from './PageColumn';

interface Props {
  title: string;
  subtitle?: string;
  onSubtitlePress?(): void;
  children?: ReactNode;
}

export function TabHeader({
  title,
  subtitle,
  onSubtitlePress,
  children,
}: Props): ReactElement {
  return (
    <PageColumn className="flex-row flex-wrap items-center gap-2 pb-2 pt-4">
      <View className="shrink grow basis-32 web:basis-[min(8rem,184px)]">
        <Text role="heading" variant="title" numberOfLines={1}>
          {title}
        </Text>
        {onSubtitlePress ? (
          <Touchable
            onPress={onSubtitlePress}
            className="-my-2.5 min-h-11 max-w-full flex-row items-center gap-1 self-start rounded-lg"
          >
            <Text
              variant="label"
              tone="accent"
              numberOfLines={1}
              className="shrink"
            >
              {subtitle}
            </Text>
            <Icon icon={ChevronDown} size={16} tone="accent" />
          </Touchable>
        ) : (
          !!subtitle && (
            <Text tone="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          )
        )}
      </View>
      <View className="flex-row items-center gap-2">{children}</View>
    </PageColumn>
  );
}
