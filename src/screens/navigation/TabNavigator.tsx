import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import type { TabParams } from '../routes';
import { TabBar } from './TabBar';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tabs.Screen name="Balance" component={TabStack} />
      <Tabs.Screen name="Stoichiometry" component={TabStack} />
      <Tabs.Screen name="Substances" component={TabStack} />
      <Tabs.Screen name="PeriodicTable" component={TabStack} />
      <Tabs.Screen name="Favorites" component={TabStack} />
    </Tabs.Navigator>
  );
}
