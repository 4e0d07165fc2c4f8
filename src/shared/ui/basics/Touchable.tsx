import type { ReactElement } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';

interface Props extends Omit<PressableProps, 'onPress'> {
  onPress?(): void;
  /** A control with a shape of its own gives a fill, which is quicker to draw than fading. */
  pressedLook?: string;
  /** A touch then leaves a browser's focus and keyboard as they are, and is answered sooner. */
  shouldKeepFocus?: boolean;
}

// There the pressed look comes from CSS, so Pressable's own redraw can wait for the press to be answered.
const IN_A_BROWSER = Platform.select<object>({ web: { delayPressOut: 300 } });

// A browser would otherwise tell of a press 50 ms late.
const AT_ONCE = Platform.select<object>({ web: { delayPressIn: 0 } });

// Spares the mouse press and the move of focus that a browser plays between a touch and its click.
const STRAIGHT_TO_CLICK = Platform.select<object>({
  web: {
    onPointerDown: (event: PointerEvent) =>
      event.pointerType === 'touch' && event.preventDefault(),
  },
});

const NEIGHBOURS: Record<
  string,
  'previousElementSibling' | 'nextElementSibling'
> = {
  ArrowLeft: 'previousElementSibling',
  ArrowRight: 'nextElementSibling',
};

/** A browser gives choices and tabs neither the space bar nor the arrows. An arrow only moves, since choosing can mark a worker. */
function answerKey(event: KeyboardEvent, onPress?: () => void): void {
  const control = event.currentTarget as HTMLElement;
  // With Alt or Command, an arrow means Back or Forward.
  const side =
    event.altKey || event.metaKey ? undefined : NEIGHBOURS[event.key];
  const neighbour = side && (control[side] as HTMLElement | null);
  if (event.key === ' ') {
    event.preventDefault();
    onPress?.();
  } else if (neighbour && neighbour.role === control.role) {
    event.preventDefault();
    neighbour.focus();
    neighbour.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  }
}

/** What every control is built on: a role, a pressed look and keyboard use. */
export function Touchable({
  role = 'button',
  className = '',
  onPress,
  pressedLook = 'active:opacity-70',
  shouldKeepFocus = role === 'radio',
  ...rest
}: Props): ReactElement {
  const keys =
    Platform.OS === 'web' &&
    role !== 'button' &&
    !rest.disabled &&
    ({
      onKeyDown: (event: KeyboardEvent) => answerKey(event, onPress),
    } as object);
  return (
    <Pressable
      role={role}
      className={`${pressedLook} ${className}`}
      onPress={() => onPress?.()}
      {...IN_A_BROWSER}
      {...(rest.onPressIn && AT_ONCE)}
      {...(shouldKeepFocus && STRAIGHT_TO_CLICK)}
      {...keys}
      {...rest}
    />
  );
}
