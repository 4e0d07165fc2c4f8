import type { ReactElement } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';

interface Props extends Omit<PressableProps, 'onPress'> {
  onPress?(): void;
  /** A control with a shape of its own gives a fill, which is quicker to draw than fading. */
  pressedLook?: string;
}

// There the pressed look comes from CSS, so Pressable's own redraw can wait for the press to be answered.
const IN_A_BROWSER = Platform.select<object>({ web: { delayPressOut: 300 } });

/** What every control is built on: a role, a pressed look and keyboard use. */
export function Touchable({
  role = 'button',
  className = '',
  onPress,
  pressedLook = 'active:opacity-70',
  ...rest
}: Props): ReactElement {
  // In a browser the space bar presses buttons only; choices and tabs need it too.
  const spaceBar =
    Platform.OS === 'web' &&
    role !== 'button' &&
    !rest.disabled &&
    ({
      onKeyDown: (event: KeyboardEvent): void => {
        if (event.key === ' ') {
          event.preventDefault();
          onPress?.();
        }
      },
    } as object);
  return (
    <Pressable
      role={role}
      className={`${pressedLook} ${className}`}
      onPress={() => onPress?.()}
      {...IN_A_BROWSER}
      {...spaceBar}
      {...rest}
    />
  );
}
