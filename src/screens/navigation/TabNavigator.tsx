import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { TAB_TITLES, type TabName, type TabParams } from '../routes';
import { PreloadedTab } from './PreloadedTab';
import { TabBar } from './TabBar';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator<TabParams>();
const TAB_NAMES = Object.keys(TAB_TITLES) as TabName[];

/** The tabs preload one at a time, because a commit cannot be interrupted. */
const PRELOAD_START_MS = 800;
const PRELOAD_INTERVAL_MS = 400;

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, lazy: false }}
      tabBar={props => <TabBar {...props} />}
    >
      {TAB_NAMES.map((name, index) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={TabStack}
          layout={({ children }) => (
            <PreloadedTab delayMs={PRELOAD_START_MS + index * PRELOAD_INTERVAL_MS}>
              {children}
            </PreloadedTab>
          )}
        />
      ))}
    </Tabs.Navigator>
  );
}
