import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { durations, lightColors, radii, shadows, spacing } from '../../constants/theme';
import { useHaptics } from '../theme/haptics';
import { useAppTheme } from '../theme/useAppTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;
const CROSS_FADE = { transitionProperty: 'opacity', transitionDuration: durations.fade };

function getPalette(variant, { colors, isDark }) {
  if (variant === 'gradient') {
    return {
      track: colors.headerControl,
      thumb: lightColors.surface,
      text: colors.onGradient,
      selectedText: lightColors.primary,
    };
  }
  return {
    track: colors.surfaceVariant,
    thumb: isDark ? colors.primary : colors.surface,
    text: colors.textSecondary,
    selectedText: isDark ? colors.onPrimary : colors.primary,
  };
}

/**
 * Radio group named `label`, with `options` of `{ value, label }`. `variant` is `surface` (36 pt,
 * sized by its labels), `field` (44 pt, full width) or `gradient` (44 pt, full width, in a header).
 * `isWide` lets a `surface` control fill a column. Never set it in a row: on a phone, unlike in a
 * browser, children that grow make their parent take the row's full width.
 */
export function SegmentedControl({
  label,
  options,
  value,
  onChange,
  variant = 'surface',
  isWide,
  style,
}) {
  const palette = getPalette(variant, useAppTheme());
  const haptics = useHaptics();
  const isCompact = variant === 'surface';
  // The compact track is drawn inside the 44 pt touch targets.
  const trackInset = isCompact ? spacing.xs : 0;
  const thumbInset = trackInset + TRACK_PADDING;

  function selectOption(optionValue) {
    if (optionValue === value) return;
    haptics.playSelection();
    onChange(optionValue);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.control, { marginVertical: -trackInset }, style]}
    >
      <View
        style={[
          styles.track,
          { top: trackInset, bottom: trackInset, backgroundColor: palette.track },
        ]}
      />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            feedback="fade"
            onPress={() => selectOption(option.value)}
            style={[
              styles.segment,
              isWide && styles.wideSegment,
              !isCompact && styles.equalSegment,
            ]}
          >
            <Animated.View
              style={[
                styles.thumb,
                CROSS_FADE,
                { top: thumbInset, bottom: thumbInset, backgroundColor: palette.thumb },
                { opacity: isSelected ? 1 : 0 },
              ]}
            />
            <AppText
              variant={isCompact ? 'captionStrong' : 'bodyStrong'}
              color={isSelected ? palette.selectedText : palette.text}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', maxWidth: '100%', paddingHorizontal: TRACK_PADDING },
  track: { position: 'absolute', left: 0, right: 0, borderRadius: radii.field },
  segment: {
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: 10,
  },
  wideSegment: { flexGrow: 1 },
  equalSegment: { flexGrow: 1, flexBasis: 0, paddingHorizontal: spacing.xs },
  thumb: {
    ...shadows.control,
    position: 'absolute',
    left: 0,
    right: 0,
    borderRadius: radii.field - TRACK_PADDING,
  },
});
