import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Easing,
  Platform,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

const DURATION_MS = 180;

/** The modal itself appears at once, because iOS drops one that opens while another is still sliding away. */
export function SlideIn({
  distance,
  style,
  children,
}: {
  distance: number;
  style: ViewStyle;
  children: ReactNode;
}): ReactElement {
  const [translateY] = useState(() => new Animated.Value(distance));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(isReduced =>
      Animated.timing(translateY, {
        toValue: 0,
        duration: isReduced ? 0 : DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
  }, [translateY]);
  return (
    <Animated.View
      style={[styles.panel, style, { transform: [{ translateY }] }]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: { zIndex: 1, width: '100%', flexShrink: 1 },
});
