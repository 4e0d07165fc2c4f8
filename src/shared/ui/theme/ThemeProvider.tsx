import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  Appearance,
  Platform,
  StatusBar,
  View,
  useColorScheme,
} from 'react-native';
import { IsDarkContext } from './colours';
import { ThemeScope } from './ThemeScope';
import { useMeasuredWindow, WindowShapeContext } from './windowShape';

export type ThemePreference = 'system' | 'light' | 'dark';

interface Props {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: Props): ReactElement {
  const system = useColorScheme();
  const isDark = (preference === 'system' ? system : preference) === 'dark';

  useEffect(() => {
    // The phone's own keyboard and pickers follow this.
    if (Platform.OS !== 'web') {
      Appearance.setColorScheme(
        preference === 'system' ? 'unspecified' : preference,
      );
    }
  }, [preference]);

  return (
    <IsDarkContext.Provider value={isDark}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ThemeScope>
        <WindowShapeContext value={useMeasuredWindow()}>
          <View className="flex-1 bg-page">{children}</View>
        </WindowShapeContext>
      </ThemeScope>
    </IsDarkContext.Provider>
  );
}
