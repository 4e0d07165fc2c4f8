import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Routes } from './slice';

export type RouteParams = { [Name in keyof Routes]: Routes[Name] };

export const useNavigator = (): NativeStackNavigationProp<RouteParams> =>
  useNavigation<NativeStackNavigationProp<RouteParams>>();

export const useParams = <Name extends keyof Routes>(): Routes[Name] =>
  useRoute().params as Routes[Name];
