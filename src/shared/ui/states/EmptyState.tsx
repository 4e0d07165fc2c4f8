import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Action } from '../basics/action';
import { Button } from '../basics/Button';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';

export interface EmptyStateProps {
  icon?: LucideIcon;
  title: string;
  hint?: string;
  action?: Action;
}

export function EmptyState({
  icon,
  title,
  hint,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View className="w-full max-w-sm items-center gap-5 self-center px-[16px] py-12">
      {icon && (
        <View className="h-16 w-16 items-center justify-center rounded-2xl bg-tint">
          <Icon icon={icon} size={28} tone="accent" />
        </View>
      )}
      <View className="w-full gap-2">
        <Text
          role="heading"
          aria-level={2}
          variant="cardTitle"
          className="text-center"
        >
          {title}
        </Text>
        {!!hint && (
          <Text tone="muted" className="text-center">
            {hint}
          </Text>
        )}
      </View>
      {action && <Button {...action} />}
    </View>
  );
}
