import { memo } from 'react';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';

import { useColor } from '../theme/useAppTheme';

/** Decorative Material Design icon, hidden from screen readers. `color` is a token or a literal. */
export const Icon = memo(function Icon({ name, size = 24, color = 'textSecondary', style }) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={useColor(color)}
      // A fixed box prevents a layout shift while the icon font loads.
      style={[{ width: size, height: size, lineHeight: size, flexShrink: 0 }, style]}
    />
  );
});
