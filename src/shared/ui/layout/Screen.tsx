import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsDesk } from '../theme/useIsDesk';
import { useIsInTab } from './gutter';
import { PageColumn } from './PageColumn';

interface Props {
  header?: ReactNode;
  children: ReactNode;
  footer?: ReactNode;
}

export function Screen({ header, children, footer }: Props): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isInTab = useIsInTab();
  const isDesk = useIsDesk();
  // The tab bar, below or at the side, already keeps clear of its own edge.
  const safeArea = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: isInTab && !isDesk ? 0 : bottom,
    paddingLeft: isInTab && isDesk ? 0 : left,
  };
  return (
    <View className="flex-1 bg-page" style={safeArea}>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {header}
        <View className="flex-1">{children}</View>
        {footer ? (
          <View className="border-t border-line bg-card py-3">
            <PageColumn className={isDesk ? 'items-end gap-3' : 'gap-3'}>
              {footer}
            </PageColumn>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
