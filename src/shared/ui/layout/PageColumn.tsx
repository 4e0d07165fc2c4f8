import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useGutter } from './gutter';

interface Props {
  isNarrow?: boolean;
  className?: string;
  children: ReactNode;
}

/** Keeps content inside the gutters, and centred in a wide window. */
export function PageColumn({
  isNarrow,
  className = '',
  children,
}: Props): ReactElement {
  const gutter = useGutter();
  return (
    <View
      className={`w-full self-center ${isNarrow ? 'max-w-narrow' : 'max-w-page'} ${gutter.inset} ${className}`}
    >
      {children}
    </View>
  );
}
