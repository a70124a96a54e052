import { createContext, use } from 'react';

import { PALETTES, type Colors, type ColorScheme } from '../constants/colors';

export const ThemeContext = createContext<ColorScheme>('light');

export function useTheme(): { colorScheme: ColorScheme; colors: Colors } {
  const colorScheme = use(ThemeContext);
  return { colorScheme, colors: PALETTES[colorScheme] };
}
