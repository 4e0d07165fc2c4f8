import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { PageColumn } from './PageColumn';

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
      className="flex-1 web:-outline-offset-2"
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      refreshControl={refreshControl}
    >
      <PageColumn isNarrow={isNarrow} className="gap-6 pb-28 pt-4">
        {children}
      </PageColumn>
    </ScrollView>
  );
}
