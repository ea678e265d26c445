import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { BalanceScreen } from '../balance/BalanceScreen';
import { FavoritesScreen } from '../favorites/FavoritesScreen';
import { PeriodicTableScreen } from '../periodicTable/PeriodicTableScreen';
import type { TabName, TabParams, TabStackParams } from '../routes';
import { StoichiometryScreen } from '../stoichiometry/StoichiometryScreen';
import { AmountsScreen } from '../substances/amounts/AmountsScreen';
import { CompositionScreen } from '../substances/composition/CompositionScreen';
import { ElementSubstancesScreen } from '../substances/ElementSubstancesScreen';
import { SubstanceDetailScreen } from '../substances/SubstanceDetailScreen';
import { SubstancesScreen } from '../substances/SubstancesScreen';

const Stack = createNativeStackNavigator<TabStackParams>();

const HOME_SCREENS: Record<TabName, ComponentType> = {
  Balance: BalanceScreen,
  Stoichiometry: StoichiometryScreen,
  Substances: SubstancesScreen,
  PeriodicTable: PeriodicTableScreen,
  Favorites: FavoritesScreen,
};

export function TabStack({ route }: BottomTabScreenProps<TabParams>): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="TabHome" component={HOME_SCREENS[route.name]} />
      <Stack.Screen name="Amounts" component={AmountsScreen} />
      <Stack.Screen name="Composition" component={CompositionScreen} />
      <Stack.Screen name="SubstanceDetail" component={SubstanceDetailScreen} />
      <Stack.Screen name="ElementSubstances" component={ElementSubstancesScreen} />
    </Stack.Navigator>
  );
}
