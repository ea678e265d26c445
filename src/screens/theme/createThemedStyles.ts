import { StyleSheet } from 'react-native';
import { COLORS, type Colors } from './colors';
import { useScheme } from './ThemeProvider';

/** Builds the style sheet once per color scheme, and returns a hook that selects the active one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(createStyles(COLORS.light)),
    dark: StyleSheet.create(createStyles(COLORS.dark)),
  };
  return function useThemedStyles() {
    return styleSheets[useScheme()];
  };
}
