import { vars } from 'nativewind';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useColours, useIsDark } from './colours';

const toChannels = (hex: string): string =>
  [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16)).join(' ');

/** Gives the colour classes their values. A browser draws a modal outside the app's root, so each needs its own. */
export function ThemeScope({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const colours = useColours();
  const scheme = useIsDark()
    ? 'web:[color-scheme:dark]'
    : 'web:[color-scheme:light]';
  const variables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(colours).map(([role, hex]) => [
            `--${role}`,
            toChannels(hex),
          ]),
        ),
      ),
    [colours],
  );
  return (
    <View className={`flex-1 ${scheme}`} style={variables}>
      {children}
    </View>
  );
}
