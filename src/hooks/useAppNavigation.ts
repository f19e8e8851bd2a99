import {
  CommonActions,
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RouteParams, ScreenName } from '../types/navigation';

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}

/** For a route that comes from data, such as the table of screens. */
export function useOpenRoute(): (target: {
  name: ScreenName;
  params?: object;
}) => void {
  const navigation = useAppNavigation();
  return ({ name, params }) =>
    navigation.dispatch(CommonActions.navigate(name, params));
}

export function useRouteParams<Name extends ScreenName>(): RouteParams[Name] {
  return useRoute<RouteProp<RouteParams, Name>>().params as RouteParams[Name];
}
