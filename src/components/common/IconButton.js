import { StyleSheet } from 'react-native';

import { radii, sizes } from '../../constants/theme';
import { useColor } from '../theme/useAppTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Round 44 pt icon button. `label` is its accessible name; both colors are token names. */
export function IconButton({
  icon,
  iconSize = 24,
  color = 'textSecondary',
  backgroundColor = 'transparent',
  style,
  ...props
}) {
  const fill = { backgroundColor: useColor(backgroundColor) };

  return (
    <Touchable
      feedback="fade"
      style={[styles.button, fill, props.isDisabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  disabled: { opacity: 0.45 },
});
