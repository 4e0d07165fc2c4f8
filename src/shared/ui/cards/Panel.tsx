import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsDark } from '../theme/colours';

export function Panel({ children }: { children: ReactNode }): ReactElement {
  // At full strength the dark fill takes blue and red text under 4.5:1.
  const fill = useIsDark() ? 'bg-subtle/40' : 'bg-subtle';
  return (
    <View className={`gap-2 rounded-xl p-[16px] ${fill}`}>{children}</View>
  );
}
