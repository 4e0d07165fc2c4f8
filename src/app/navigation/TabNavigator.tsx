import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Tab, TabParams } from '../../shared/application/slice';
import { Icon, useColours, useIsDesk } from '../../shared/ui';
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

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const tabs = useTabs();
  const colours = useColours();
  const isDesk = useIsDesk();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      backBehavior="history"
      detachInactiveScreens
      tabBar={isDesk || tabs.length === 1 ? drawNoBar : drawBar}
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
