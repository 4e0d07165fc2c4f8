import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsDesk, useTextScale } from '../theme/windowShape';
import { BelowTheFold } from './BelowTheFold';

interface Props {
  columns: { phone: number; desk: number };
  /** Later rows are drawn after the first frame. */
  rowsInSight?: number;
  children: ReactNode;
}

export function Grid({ columns, rowsInSight, children }: Props): ReactElement {
  const fontScale = useTextScale();
  const wanted = useIsDesk() ? columns.desk : columns.phone;
  // Large text gets fewer, wider cells.
  const count = Math.max(1, Math.round(wanted / Math.max(1, fontScale)));
  const width = `${Math.floor(10000 / count) / 100}%` as const;
  const cells = Children.map(children, child =>
    child ? (
      <View className="w-full p-1.5" style={count > 1 && { width }}>
        {child}
      </View>
    ) : null,
  );
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {rowsInSight ? (
        <BelowTheFold after={rowsInSight * count}>{cells}</BelowTheFold>
      ) : (
        cells
      )}
    </View>
  );
}
