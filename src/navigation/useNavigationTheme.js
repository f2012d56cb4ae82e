import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useAppTheme } from '../components/theme/useAppTheme';

export function useNavigationTheme() {
  const { colors, isDark } = useAppTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);
}
