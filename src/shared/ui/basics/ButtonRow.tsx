import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** Buttons share a line, and wrap when their labels don't fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(children, child =>
        child ? (
          <View className="min-w-[112px] max-w-full grow">{child}</View>
        ) : null,
      )}
    </View>
  );
}
