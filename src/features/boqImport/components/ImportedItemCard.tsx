import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../shared/ui';

interface Props {
  title: string;
  working: string;
  amount: string;
}

export function ImportedItemCard({
  title,
  working,
  amount,
}: Props): ReactElement {
  return (
    <View className="gap-1 rounded-xl border border-line bg-card p-[16px]">
      <Text variant="rowTitle" numberOfLines={3}>
        {title}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text isFigure tone="muted">
          {working}
        </Text>
        <Text isFigure variant="rowTitle">
          {amount}
        </Text>
      </View>
    </View>
  );
}
