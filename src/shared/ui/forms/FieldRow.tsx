import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTextScale } from '../theme/windowShape';

const NARROWEST_FIELD = 140;

/** Fields side by side, which wrap where they would get too narrow. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const flexBasis = NARROWEST_FIELD * useTextScale();
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-4">
      {Children.map(children, child =>
        child ? (
          <View className="shrink grow" style={{ flexBasis }}>
            {child}
          </View>
        ) : null,
      )}
    </View>
  );
}
