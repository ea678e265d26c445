import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import type { AppRouteParams, TabName } from '../routes';

export function useAppNavigation(): NativeStackNavigationProp<AppRouteParams> {
  return useNavigation<NativeStackNavigationProp<AppRouteParams>>();
}

/** Returns a function that shows a tab's first screen, closing any detail screen above it. */
export function useOpenTab(): (tabName: TabName) => void {
  const navigation = useAppNavigation();
  return useCallback(
    tabName =>
      navigation.navigate('Tabs', { screen: tabName, params: { screen: 'TabHome', pop: true } }),
    [navigation],
  );
}
