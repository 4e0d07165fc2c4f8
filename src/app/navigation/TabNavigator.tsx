import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ComponentProps, ReactElement } from 'react';
import type { Tab, TabParams } from '../../shared/application/slice';
import { useTranslation } from '../../shared/application/translation';
import { IsInTabContext, Screen, useIsDesk } from '../../shared/ui';
import { TabBar } from './TabBar';
import { TabHeading } from './TabHeading';
import { TabPage } from './TabPage';
import { useTabs } from './tabs';

const Tabs = createBottomTabNavigator<TabParams>();

const drawBar = (props: BottomTabBarProps): ReactElement => (
  <TabBar {...props} />
);
const drawNoBar = (): null => null;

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
  const phoneBar = tabs.length > 1 ? 'bottom' : undefined;
  const barEdge = useIsDesk() ? 'left' : phoneBar;
  return (
    <Tabs.Navigator
      backBehavior="history"
      detachInactiveScreens
      layout={underHeading(barEdge)}
      tabBar={barEdge === 'bottom' ? drawBar : drawNoBar}
      screenOptions={{ headerShown: false }}
    >
      {tabs.map(tab => (
        <Tabs.Screen
          key={tab}
          name={tab}
          component={TabPage}
          options={{ title: t(`common.tabs.${tab}`) }}
        />
      ))}
    </Tabs.Navigator>
  );
}
