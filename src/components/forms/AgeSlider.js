import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { TONES } from '../../constants/tones';
import { getAdjustableProps } from '../charts/adjustable';
import { RetirementHeading } from '../charts/RetirementHeading';
import { AppText } from '../common/AppText';
import { useHaptics } from '../theme/haptics';
import { AgeSliderTrack, SLIDER_AGES } from './AgeSliderTrack';

function renderEndLabel(age) {
  return (
    <AppText variant="caption" color="textSecondary" isNumeric>
      {age}
    </AppText>
  );
}

/**
 * Retirement-age slider from 50 to 75 that stops at `minimumAge`. With `name` it has a heading
 * that shows `value` and `year`. `role` selects the person color. `onChange(age)` fires once per
 * whole year, `onSlidingStart()` when a drag begins, and `onSlidingComplete(age)` after any input.
 */
export const AgeSlider = memo(function AgeSlider({
  value,
  minimumAge = SLIDER_AGES.min,
  name,
  role = 'owner',
  year,
  onChange,
  onSlidingStart,
  onSlidingComplete,
}) {
  const { t } = useTranslation('charts');
  const haptics = useHaptics();
  const { color } = TONES[role];
  const lowestAge = Math.min(Math.max(minimumAge, SLIDER_AGES.min), SLIDER_AGES.max);

  const handleStep = useCallback(
    (age) => {
      if (age < minimumAge) return;
      haptics.playSelection();
      onChange(age);
    },
    [haptics, minimumAge, onChange],
  );

  const accessibilityProps = getAdjustableProps({
    label: name ? t('slider.namedLabel', { name }) : t('slider.label'),
    value,
    valueText: t(year ? 'slider.valueWithYear' : 'slider.value', { age: value, year }),
    // A stored age outside the slider's range can still be stepped toward that range.
    minimum: Math.min(value, Math.max(minimumAge, SLIDER_AGES.min)),
    maximum: Math.max(value, SLIDER_AGES.max),
    onChange: (age) => {
      handleStep(age);
      onSlidingComplete?.(age);
    },
  });

  return (
    <View {...accessibilityProps}>
      {name && (
        <RetirementHeading name={name} role={role}>
          <AppText variant="titleLarge" color={color} isNumeric>
            {value}
          </AppText>
          <AppText color="textSecondary" isNumeric style={styles.year}>
            {year && t('slider.year', { year })}
          </AppText>
        </RetirementHeading>
      )}
      <View style={styles.trackRow}>
        {renderEndLabel(SLIDER_AGES.min)}
        <AgeSliderTrack
          testID={`age-slider-${role}`}
          value={value}
          lowestAge={lowestAge}
          color={color}
          onStep={handleStep}
          onStart={onSlidingStart}
          onEnd={onSlidingComplete}
        />
        {renderEndLabel(SLIDER_AGES.max)}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  year: { marginLeft: 'auto', flexShrink: 0 },
  trackRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
