import { createContext, useContext } from 'react';
import { WindowShapeContext } from '../theme/windowShape';

export const IsInTabContext = createContext(false);

/** Classes for a screen's side margins: one keeps inside them, the other reaches back over them. */
export function useGutter(): { inset: string; bleed: string } {
  const { isSmall, isDesk } = useContext(WindowShapeContext);
  const isInTab = useContext(IsInTabContext);
  if (isDesk) {
    return { inset: 'px-[32px]', bleed: '-mx-[32px]' };
  }
  return isInTab && !isSmall
    ? { inset: 'px-[24px]', bleed: '-mx-[24px]' }
    : { inset: 'px-[16px]', bleed: '-mx-[16px]' };
}

/** Classes that keep content inside the gutters, and centred in a wide window. */
export const usePageColumn = (isNarrow?: boolean): string =>
  `w-full self-center web:mx-auto ${isNarrow ? 'max-w-narrow' : 'max-w-page'} ${useGutter().inset}`;
