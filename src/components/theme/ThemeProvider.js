import { useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';

import { AppThemeContext, DARK_THEME, LIGHT_THEME } from './useAppTheme';

function createPaperTheme(baseTheme, { colors }) {
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceVariant,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.signalRed,
      errorContainer: colors.signalRedContainer,
      inverseSurface: colors.inverseSurface,
      inverseOnSurface: colors.onInverseSurface,
      inversePrimary: colors.inversePrimary,
      backdrop: colors.scrim,
      elevation: { ...baseTheme.colors.elevation, level2: colors.surface, level3: colors.surface },
    },
  };
}

const PAPER_LIGHT_THEME = createPaperTheme(MD3LightTheme, LIGHT_THEME);
const PAPER_DARK_THEME = createPaperTheme(MD3DarkTheme, DARK_THEME);

/** Provides the app theme and the matching Paper theme. `mode` is `auto`, `light` or `dark`. */
export function ThemeProvider({ mode = 'auto', children }) {
  const systemScheme = useColorScheme();
  const isDark = (mode === 'auto' ? systemScheme : mode) === 'dark';

  return (
    <AppThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <PaperProvider theme={isDark ? PAPER_DARK_THEME : PAPER_LIGHT_THEME}>
        {children}
      </PaperProvider>
    </AppThemeContext>
  );
}
