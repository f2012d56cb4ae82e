import { createContext, useContext } from 'react';

import { darkColors, lightColors } from '../../constants/theme';

export const LIGHT_THEME = { colors: lightColors, isDark: false };
export const DARK_THEME = { colors: darkColors, isDark: true };

export const AppThemeContext = createContext(LIGHT_THEME);

/** Returns `{ colors, isDark }` of the active theme. */
export function useAppTheme() {
  return useContext(AppThemeContext);
}

/** Resolves a color token name in the active theme. A literal color is returned unchanged. */
export function useColor(color) {
  return useAppTheme().colors[color] ?? color;
}
