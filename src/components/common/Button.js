import { Children } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radii, shadows, sizes, spacing } from '../../constants/theme';
import { useAppTheme } from '../theme/useAppTheme';
import { useNarrowLayout } from '../theme/useNarrowLayout';
import { useStackedLayout } from '../theme/useStackedLayout';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  gradient: { color: 'onGradient' },
  tonal: { color: 'primary', background: 'primaryContainer' },
  outlined: { color: 'primary', background: 'surface', borderWidth: 1.5 },
  text: { color: 'primary' },
  destructive: { color: 'signalRed' },
  destructiveFilled: { color: 'onPerson', background: 'signalRed' },
};

/**
 * `variant` is `gradient`, `tonal`, `outlined`, `text`, `destructive` (red text) or
 * `destructiveFilled`. `isCompact` lowers the height to 44 pt. `isBusy` shows a spinner at the same
 * size and ignores presses. `accessibleName` replaces `label` for screen readers.
 */
export function Button({
  label,
  accessibleName,
  icon,
  variant = 'gradient',
  isCompact,
  isBusy = false,
  isDisabled = false,
  style,
  ...props
}) {
  const { colors } = useAppTheme();
  const isStacked = useStackedLayout();
  const { color, background, borderWidth } = VARIANTS[variant];

  return (
    <Touchable
      label={accessibleName ?? label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background], borderWidth, borderColor: colors[color] },
        isDisabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {variant === 'gradient' && <Gradient style={[StyleSheet.absoluteFill, styles.gradient]} />}
      <View style={[styles.content, isBusy && styles.invisible]}>
        {icon && !isStacked && <Icon name={icon} size={20} color={color} />}
        <AppText
          variant={isCompact ? 'bodyStrong' : 'titleSmall'}
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {isBusy && <ActivityIndicator color={colors[color]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

/** Lays out buttons side by side, and wraps them when their labels do not fit one line. */
export function ButtonRow({ children }) {
  const isStacked = useStackedLayout();
  const isNarrow = useNarrowLayout();

  return (
    <View style={[styles.row, isStacked && styles.stackedRow]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.rowItem, isNarrow && styles.narrowRowItem]}>
          {child}
        </View>
      ))}
    </View>
  );
}

/** Round gradient button for `Screen`'s `floatingButton`. `label` is its accessible name. */
export function FloatingActionButton({ icon = 'plus', ...props }) {
  return (
    <Touchable style={styles.floatingButton} {...props}>
      <Gradient style={styles.floatingGradient}>
        <Icon name={icon} size={28} color="onGradient" />
      </Gradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  gradient: { borderRadius: radii.button },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  invisible: { opacity: 0 },
  disabled: { opacity: 0.45 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  stackedRow: { flexDirection: 'column', flexWrap: 'nowrap' },
  rowItem: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
  narrowRowItem: { minWidth: '36%' },
  floatingButton: { ...shadows.floatingButton, borderRadius: radii.full },
  floatingGradient: {
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.floatingButton / 2,
  },
});
