import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pill, type PillProps } from '../../../shared/ui';

export function NoteBadges({
  pills,
}: {
  pills: (PillProps | null)[];
}): ReactElement | null {
  const shown = pills.filter(pill => pill !== null);
  return shown.length === 0 ? null : (
    <View className="flex-row flex-wrap gap-1.5">
      {shown.map(pill => (
        <Pill key={pill.label} {...pill} />
      ))}
    </View>
  );
}
