import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { usePageColumn } from './gutter';

interface Props extends Pick<ScrollViewProps, 'refreshControl'> {
  isNarrow?: boolean;
  children: ReactNode;
}

export function ScrollBody({
  isNarrow,
  refreshControl,
  children,
}: Props): ReactElement {
  return (
    <ScrollView
      className="flex-1 web:block web:-outline-offset-2"
      contentContainerClassName={`gap-6 pb-28 pt-4 ${usePageColumn(isNarrow)}`}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      refreshControl={refreshControl}
    >
      {children}
    </ScrollView>
  );
}
