import { useEffect, useState, type ReactElement } from 'react';
import {
  Platform,
  RefreshControl,
  type RefreshControlProps,
} from 'react-native';
import type { Loadable } from '../../application/loadable';
import { useColours } from '../theme/colours';

const SETTLE_MS = 300;

/** Spins only for a refresh that the user pulled for, not for those in the background. */
export function usePullToRefresh({
  isRefreshing,
  refresh,
}: Loadable<unknown>): ReactElement<RefreshControlProps> | undefined {
  const colours = useColours();
  const [isPulled, setIsPulled] = useState(false);
  useEffect(() => {
    if (isRefreshing || !isPulled) {
      return undefined;
    }
    const timer = setTimeout(() => setIsPulled(false), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [isRefreshing, isPulled]);

  return Platform.OS === 'web' ? undefined : (
    <RefreshControl
      refreshing={isPulled}
      onRefresh={() => {
        setIsPulled(true);
        refresh();
      }}
      tintColor={colours.accent}
      colors={[colours.primary]}
    />
  );
}
