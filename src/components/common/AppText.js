import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';

import { typography } from '../../constants/theme';
import { useColor } from '../theme/useAppTheme';

// Large variants scale less, as in the system's own type ramps, so that a figure fits one line.
const MAX_FONT_SCALES = { display: 1.3, headline: 1.4, titleLarge: 1.5, titleMedium: 1.8 };
export const DEFAULT_MAX_FONT_SCALE = 2;

/**
 * Themed text. `variant` is a key of `typography`, `color` a token name or a literal, and `align`
 * a `textAlign` value. `isNumeric` selects tabular figures. Other props go to `Text`.
 */
export const AppText = memo(function AppText({
  variant = 'body',
  color = 'text',
  align,
  isNumeric,
  style,
  ...props
}) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[
        styles[variant],
        isNumeric && styles.numeric,
        { color: useColor(color), textAlign: align },
        style,
      ]}
      {...props}
    />
  );
});

const styles = StyleSheet.create({
  ...typography,
  numeric: { fontVariant: ['tabular-nums'] },
});
