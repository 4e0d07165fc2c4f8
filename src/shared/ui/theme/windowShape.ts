import { createContext, useContext, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePorts } from '../../application/services';

const SMALL_PHONE_WIDTH = 360;
const DESK_WIDTH = 1024;

interface WindowShape {
  isSmall: boolean;
  isDesk: boolean;
  textScale: number;
}

/** Every row asks for it, so the window is watched once, at the root. */
export const WindowShapeContext = createContext<WindowShape>({
  isSmall: false,
  isDesk: false,
  textScale: 1,
});

export function useMeasuredWindow(): WindowShape {
  const { width, fontScale } = useWindowDimensions();
  const textScale = usePorts().device.textScale ?? fontScale;
  const isSmall = width <= SMALL_PHONE_WIDTH;
  const isDesk = width >= DESK_WIDTH;
  return useMemo(
    () => ({ isSmall, isDesk, textScale }),
    [isSmall, isDesk, textScale],
  );
}

export const useIsDesk = (): boolean => useContext(WindowShapeContext).isDesk;

/** How much the user has enlarged text: 2 at 200%. */
export const useTextScale = (): number =>
  useContext(WindowShapeContext).textScale;
