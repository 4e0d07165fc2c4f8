import {
  createContext,
  useCallback,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, View } from 'react-native';

const ROOM_ABOVE = 16;

/** Scrolls a part of the sheet into sight. */
export const RevealContext = createContext<((part: View) => void) | null>(null);

interface Props {
  isTall?: boolean;
  children: ReactNode;
}

export function SheetBody({ isTall, children }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const reveal = useCallback(
    (part: View) =>
      part.measureLayout(content.current!, (_left, top) =>
        scroller.current?.scrollTo({
          y: Math.max(0, top - ROOM_ABOVE),
          animated: false,
        }),
      ),
    [],
  );
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      className={`web:-outline-offset-2 ${isTall ? '' : 'grow-0'}`}
    >
      <View ref={content} className="gap-4 px-[24px] pb-6 pt-2">
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
