import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectThemePreference } from '../../store/settingsSlice';
import { COLORS, type Colors, type ColorScheme } from './colors';

const SchemeContext = createContext<ColorScheme>('light');

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const preference = useAppSelector(selectThemePreference);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  return (
    <SchemeContext value={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </SchemeContext>
  );
}

export function useScheme(): ColorScheme {
  return useContext(SchemeContext);
}

export function useColors(): Colors {
  return COLORS[useScheme()];
}
