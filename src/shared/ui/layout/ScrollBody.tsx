import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { PageColumn } from './PageColumn';

interface Props {
  isNarrow?: boolean;
  children: ReactNode;
}

export function ScrollBody({ isNarrow, children }: Props): ReactElement {
  return (
    <ScrollView
      className="flex-1 web:-outline-offset-2"
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    >
      <PageColumn isNarrow={isNarrow} className="gap-6 pb-28 pt-4">
        {children}
      </PageColumn>
    </ScrollView>
  );
}
