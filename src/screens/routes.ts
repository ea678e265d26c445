import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabName = 'Balance' | 'Stoichiometry' | 'Substances' | 'PeriodicTable' | 'Favorites';

export const TAB_TITLES: Record<TabName, string> = {
  Balance: 'Balance',
  Stoichiometry: 'Stoichiometry',
  Substances: 'Substances',
  PeriodicTable: 'Periodic Table',
  Favorites: 'Favorites',
};

/** A catalog substance, or a plain formula that need not be in the catalog. */
export type SubstanceReference = { substanceId: string } | { formula: string };

/** Every tab has its own stack of these, so the tab bar stays visible on a detail screen. */
export type TabStackParams = {
  TabHome: undefined;
  SubstanceDetail: SubstanceReference;
  ElementSubstances: { symbol: string };
  Amounts: SubstanceReference;
  Composition: undefined;
};

export type TabParams = Record<TabName, NavigatorScreenParams<TabStackParams> | undefined>;

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Settings: undefined;
  About: undefined;
};

/** These cover the tab bar and have no gear. */
export const SETTINGS_ROUTE_NAMES: string[] = ['Settings', 'About'];

export type AppRouteParams = RootStackParams & TabStackParams;

export type TabStackScreenProps<RouteName extends keyof TabStackParams> = NativeStackScreenProps<
  TabStackParams,
  RouteName
>;
