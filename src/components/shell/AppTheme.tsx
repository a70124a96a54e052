import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { PALETTES } from '../../constants/colors';
import { ThemeContext } from '../../contexts/ThemeContext';
import type { Appearance } from '../../domain/settings';

interface AppThemeProps {
  appearance: Appearance;
  children: ReactNode;
}

export function AppTheme({ appearance, children }: AppThemeProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: PALETTES[colorScheme].background },
    };
  }, [colorScheme]);

  return (
    <ThemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </ThemeContext>
  );
}
