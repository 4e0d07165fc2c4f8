import { useRef } from 'react';
import {
  Platform,
  type GestureResponderEvent,
  type ViewProps,
} from 'react-native';
import type { Point } from '../application/viewport';
import type { ViewportControls } from './useViewport';

const WHEEL_PIXELS_PER_STEP = 200;
const KEY_PIXELS = 80;
const ARROW_KEYS: Record<string, Point> = {
  ArrowLeft: { x: KEY_PIXELS, y: 0 },
  ArrowRight: { x: -KEY_PIXELS, y: 0 },
  ArrowUp: { x: 0, y: KEY_PIXELS },
  ArrowDown: { x: 0, y: -KEY_PIXELS },
};

/** The middle of the fingers on the map, and how far apart they are. */
interface Grip extends Point {
  spread: number;
}

function gripOf({ nativeEvent }: GestureResponderEvent, corner: Point): Grip {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    x: (first.pageX + second.pageX) / 2 - corner.x,
    y: (first.pageY + second.pageY) / 2 - corner.y,
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/** Drag and pinch, and in a browser the wheel and arrow keys, for a view that covers the map. */
export function useMapGestures(move: ViewportControls['move']): ViewProps {
  const corner = useRef<Point>({ x: 0, y: 0 });
  const grip = useRef<Grip>({ x: 0, y: 0, spread: 0 });
  const takeHold = (event: GestureResponderEvent): void => {
    grip.current = gripOf(event, corner.current);
  };

  const mouseAndKeys = Platform.OS === 'web' && {
    tabIndex: 0 as const,
    onWheel({ nativeEvent }: { nativeEvent: WheelEvent }): void {
      const pointer = { x: nativeEvent.offsetX, y: nativeEvent.offsetY };
      move(pointer, pointer, -nativeEvent.deltaY / WHEEL_PIXELS_PER_STEP);
    },
    onKeyDown({ key }: KeyboardEvent): void {
      const shift = ARROW_KEYS[key];
      if (shift) {
        move({ x: 0, y: 0 }, shift, 0);
      }
    },
  };

  return {
    ...(mouseAndKeys as object),
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent: touch }) {
      corner.current = {
        x: touch.pageX - touch.locationX,
        y: touch.pageY - touch.locationY,
      };
    },
    onResponderStart: takeHold,
    onResponderEnd: takeHold,
    onResponderMove(event) {
      const before = grip.current;
      takeHold(event);
      const { spread } = grip.current;
      move(
        before,
        grip.current,
        spread && before.spread ? Math.log2(spread / before.spread) : 0,
      );
    },
  };
}
