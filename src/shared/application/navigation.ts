import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Routes, Tab } from './slice';

export type RouteParams = { [Name in keyof Routes]: Routes[Name] };

export const useNavigator = (): NativeStackNavigationProp<RouteParams> =>
  useNavigation<NativeStackNavigationProp<RouteParams>>();

/** Makes press handlers that open a tab's section. */
export function useSectionLink(): (tab: Tab, section: string) => () => void {
  const navigator = useNavigator();
  return (screen, section) => () =>
    navigator.popTo('Tabs', { screen, params: { section } });
}

export const useParams = <Name extends keyof Routes>(): Routes[Name] =>
  useRoute().params as Routes[Name];
