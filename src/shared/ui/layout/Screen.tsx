import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PageColumn } from './PageColumn';

interface Props {
  header?: ReactNode;
  children: ReactNode;
  footer?: ReactNode;
  /** The edge that a tab bar already keeps clear of. */
  barEdge?: 'bottom' | 'left';
}

export function Screen({
  header,
  children,
  footer,
  barEdge,
}: Props): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const safeArea = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: barEdge === 'bottom' ? 0 : bottom,
    paddingLeft: barEdge === 'left' ? 0 : left,
  };
  return (
    <View className="flex-1 bg-page" style={safeArea}>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {header}
        <View className="flex-1">{children}</View>
        {footer ? (
          <View className="border-t border-line bg-card py-3">
            <PageColumn className="gap-3 lg:items-end">{footer}</PageColumn>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
