import { StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { useColor } from '../theme/useAppTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

/** Round icon button on the gradient. Takes the props of `IconButton`. */
export function HeaderButton(props) {
  return <IconButton color="onGradient" backgroundColor="headerControl" {...props} />;
}

/**
 * Text button on the gradient. `hasMenu` adds a chevron. `isWide` makes it a rectangle that shares
 * a row equally; its parent must be that row. `accessibleName` replaces `label` for screen readers.
 */
export function HeaderPill({ label, accessibleName, icon, hasMenu, isWide, style, ...props }) {
  const backgroundColor = useColor('headerControl');

  return (
    <Touchable
      label={accessibleName ?? label}
      style={[styles.pill, isWide && styles.wide, { backgroundColor }, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={20} color="onGradient" />}
      <AppText
        variant="bodyStrong"
        color="onGradient"
        numberOfLines={isWide ? 2 : 1}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </AppText>
      {hasMenu && <Icon name="chevron-down" size={20} color="onGradient" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexShrink: 1,
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: sizes.touchTarget / 2,
  },
  wide: { flex: 1, paddingHorizontal: spacing.sm, borderRadius: radii.button },
  label: { flexShrink: 1 },
});
