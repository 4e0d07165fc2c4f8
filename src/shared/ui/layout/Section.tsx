import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Action } from '../basics/action';
import { Button } from '../basics/Button';
import { Text } from '../basics/Text';

interface Props {
  title: string;
  action?: Action;
  children: ReactNode;
}

export function Section({ title, action, children }: Props): ReactElement {
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <Text
          role="heading"
          aria-level={2}
          variant="eyebrow"
          className="shrink"
        >
          {title}
        </Text>
        {action && (
          <View className="-mx-2 -my-3 max-w-full">
            <Button variant="plain" {...action} />
          </View>
        )}
      </View>
      {children}
    </View>
  );
}
