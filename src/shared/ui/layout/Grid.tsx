import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsDesk, useTextScale } from '../theme/windowShape';

interface Props {
  columns: { phone: number; desk: number };
  children: ReactNode;
}

export function Grid({ columns, children }: Props): ReactElement {
  const fontScale = useTextScale();
  const wanted = useIsDesk() ? columns.desk : columns.phone;
  // Large text gets fewer, wider cells.
  const count = Math.max(1, Math.round(wanted / Math.max(1, fontScale)));
  const width = `${Math.floor(10000 / count) / 100}%` as const;
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {Children.map(children, child =>
        child ? (
          <View className="p-1.5" style={{ width }}>
            {child}
          </View>
        ) : null,
      )}
    </View>
  );
}
