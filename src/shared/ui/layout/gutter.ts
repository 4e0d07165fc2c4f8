import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useIsDesk } from '../theme/useIsDesk';

const SMALL_PHONE_WIDTH = 360;

export const useIsInTab = (): boolean =>
  useContext(BottomTabBarHeightContext) !== undefined;

/** Classes for a screen's side margins: one keeps inside them, the other reaches back over them. */
export function useGutter(): { inset: string; bleed: string } {
  const { width } = useWindowDimensions();
  const isInTab = useIsInTab();
  if (useIsDesk()) {
    return { inset: 'px-[32px]', bleed: '-mx-[32px]' };
  }
  return isInTab && width > SMALL_PHONE_WIDTH
    ? { inset: 'px-[24px]', bleed: '-mx-[24px]' }
    : { inset: 'px-[16px]', bleed: '-mx-[16px]' };
}
