import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ComponentProps, ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Tab, TabParams } from '../../shared/application/slice';
import { useTranslation } from '../../shared/application/translation';
import {
  Icon,
  IsInTabContext,
  Screen,
  useColours,
  useIsDesk,
} from '../../shared/ui';
import { TabHeading } from './TabHeading';
import { TabPage } from './TabPage';
import { TAB_ICONS, useTabs } from './tabs';

const BAR_HEIGHT = 60;

const Tabs = createBottomTabNavigator<TabParams>();

const drawBar = (props: BottomTabBarProps): ReactElement => (
  <BottomTabBar {...props} />
);
const drawNoBar = (): null => null;

const iconOf =
  (tab: Tab): BottomTabNavigationOptions['tabBarIcon'] =>
  ({ focused }) => (
    <Icon icon={TAB_ICONS[tab]} size={24} tone={focused ? 'accent' : 'muted'} />
  );

type BarEdge = ComponentProps<typeof Screen>['barEdge'];

const underHeading =
  (barEdge: BarEdge): ComponentProps<typeof Tabs.Navigator>['layout'] =>
  ({ state: { routes, index }, children }) => (
    <IsInTabContext value={true}>
      <Screen
        header={<TabHeading tab={routes[index]!.name as Tab} />}
        barEdge={barEdge}
      >
        {children}
      </Screen>
    </IsInTabContext>
  );

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const tabs = useTabs();
  const colours = useColours();
  const phoneBar = tabs.length > 1 ? 'bottom' : undefined;
  const barEdge = useIsDesk() ? 'left' : phoneBar;
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      backBehavior="history"
      detachInactiveScreens
      layout={underHeading(barEdge)}
      safeAreaInsets={{ left: 0, right: 0 }}
      tabBar={barEdge === 'bottom' ? drawBar : drawNoBar}
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarActiveTintColor: colours.accent,
        tabBarInactiveTintColor: colours.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontSize: 11,
          lineHeight: 16,
          maxWidth: 72,
          marginHorizontal: -5,
        },
        tabBarStyle: { height: BAR_HEIGHT + bottom, paddingTop: 2 },
      }}
    >
      {tabs.map(tab => (
        <Tabs.Screen
          key={tab}
          name={tab}
          component={TabPage}
          options={{ title: t(`common.tabs.${tab}`), tabBarIcon: iconOf(tab) }}
        />
      ))}
    </Tabs.Navigator>
  );
}
