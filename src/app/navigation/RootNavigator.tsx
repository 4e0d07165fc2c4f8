import {
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  StackActions,
  type LinkingOptions,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';
import { Awaiting } from '../../shared/application/awaiting';
import type { RouteParams } from '../../shared/application/navigation';
import { TABS, useSlices, type AppSlice } from '../../shared/application/slice';
import { useTranslation } from '../../shared/application/translation';
import {
  DetailHeader,
  FaultBoundary,
  FONTS,
  Screen,
  Spinner,
  useColours,
  useIsDark,
  useIsDesk,
} from '../../shared/ui';
import { Companions } from './Companions';
import { SideBar } from './SideBar';
import { TabNavigator } from './TabNavigator';
import { useOpenScreens } from './useOpenScreens';

const Stack = createNativeStackNavigator<RouteParams>();

type NavigatorProps = ComponentProps<typeof Stack.Navigator>;

const linkingOf = (slices: AppSlice[]): LinkingOptions<RouteParams> => ({
  prefixes: [],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: Object.fromEntries(
          TABS.map(tab => [tab, `${tab.toLowerCase()}/:section?`]),
        ),
      },
      ...Object.fromEntries(
        slices
          .flatMap(slice => slice.screens ?? [])
          .map(({ name, path }) => [name, path]),
      ),
    },
  },
});

function useNavigationTheme(): Theme {
  const { accent, page, card, ink, line, danger } = useColours();
  const isDark = useIsDark();
  return useMemo(
    () => ({
      dark: isDark,
      fonts: FONTS,
      colors: {
        primary: accent,
        background: page,
        card,
        text: ink,
        border: line,
        notification: danger,
      },
    }),
    [isDark, accent, page, card, ink, line, danger],
  );
}

function FaultScreen({ children }: { children: ReactElement }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<DetailHeader title={t('common.appName')} />}>
      {children}
    </Screen>
  );
}

const awaitScreen: NavigatorProps['screenLayout'] = ({ children }) => (
  <FaultBoundary frame={message => <FaultScreen>{message}</FaultScreen>}>
    <Awaiting fallback={<Spinner />}>{children}</Awaiting>
  </FaultBoundary>
);

const frame =
  (hasSideBar: boolean): NavigatorProps['layout'] =>
  ({
    children,
    state: {
      routes: [tabs, detail],
    },
    navigation,
  }) => (
    <View className="flex-1 flex-row">
      {hasSideBar && (
        <SideBar
          currentTab={
            (tabs && getFocusedRouteNameFromRoute(tabs)) ?? detail?.name
          }
          onOpen={screen =>
            navigation.dispatch(StackActions.popTo('Tabs', { screen }))
          }
        />
      )}
      <View className="flex-1">{children}</View>
      <Companions />
    </View>
  );

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const slices = useSlices();
  const { home, screens, historyKey } = useOpenScreens();
  const isDesk = useIsDesk();
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      linking={useMemo(() => linkingOf(slices), [slices])}
      documentTitle={{
        formatter: options =>
          [options?.title, t('common.appName')].filter(Boolean).join(' · '),
      }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={frame(isDesk && home === 'Tabs')}
        screenLayout={awaitScreen}
      >
        <Stack.Group navigationKey={historyKey}>
          {home === 'Tabs' && (
            <Stack.Screen name="Tabs" component={TabNavigator} />
          )}
          {screens.map(({ name, component }) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
