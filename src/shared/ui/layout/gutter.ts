import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useIsDesk } from '../theme/useIsDesk';

const SMALL_PHONE_WIDTH = 360;

export const useIsInTab = (): boolean =>
  useContext(BottomTabBarHeightContext) !== undefined;

/** The class for a screen's side margins, which its header and body share. */
export function useGutter(): string {
  const { width } = useWindowDimensions();
  const isInTab = useIsInTab();
  if (useIsDesk()) {
    return 'px-[32px]';
  }
  return isInTab && width > SMALL_PHONE_WIDTH ? 'px-[24px]' : 'px-[16px]';
}
