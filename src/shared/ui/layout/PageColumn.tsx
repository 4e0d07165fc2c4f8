import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { usePageColumn } from './gutter';

interface Props {
  isNarrow?: boolean;
  className?: string;
  children: ReactNode;
}

export function PageColumn({
  isNarrow,
  className = '',
  children,
}: Props): ReactElement {
  return (
    <View className={`${usePageColumn(isNarrow)} ${className}`}>
      {children}
    </View>
  );
}
