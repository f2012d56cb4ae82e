import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TONES } from '../../constants/tones';
import { getAdjustableProps } from '../charts/adjustable';
import { RetirementHeading } from '../charts/RetirementHeading';
import { useMeasuredWidth } from '../charts/useMeasuredWidth';
import { AppText } from '../common/AppText';
import { useHaptics } from '../theme/haptics';
import { useStackedLayout } from '../theme/useStackedLayout';
import { AgeSliderTrack } from './AgeSliderTrack';
import { SLIDER_AGES, useSliderGesture } from './useSliderGesture';

/**
 * Retirement-age slider from 50 to 75 that stops at `minimumAge`. With `name` it has a heading
 * that shows `value` and `year`. `role` selects the person color. `onChange(age)` fires once per
 * whole year, and `onSlidingComplete(age)` after any input.
 */
export const AgeSlider = memo(function AgeSlider({
  value,
  minimumAge = SLIDER_AGES.min,
  name,
  role = 'owner',
  year,
  onChange,
  onSlidingComplete,
}) {
  const { t } = useTranslation('charts');
  const haptics = useHaptics();
  const isStacked = useStackedLayout();
  const { color } = TONES[role];
  const [width, handleLayout] = useMeasuredWidth();
  const testID = `age-slider-${role}`;

  const handleStep = useCallback(
    (age) => {
      haptics.playSelection();
      onChange(age);
    },
    [haptics, onChange],
  );
  const { gesture, thumbAge } = useSliderGesture({
    value,
    minimumAge,
    width,
    onStep: handleStep,
    onEnd: onSlidingComplete,
    testID,
  });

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

  const yearLabel = (
    <AppText color="textSecondary" isNumeric style={styles.year}>
      {year && t('slider.year', { year })}
    </AppText>
  );

  return (
    <View {...accessibilityProps}>
      {name && (
        <RetirementHeading name={name} role={role}>
          <AppText variant="titleLarge" color={color} isNumeric>
            {value}
          </AppText>
          {!isStacked && yearLabel}
        </RetirementHeading>
      )}
      {name && isStacked && yearLabel}
      <AgeSliderTrack
        testID={testID}
        gesture={gesture}
        thumbAge={thumbAge}
        width={width}
        color={color}
        onLayout={handleLayout}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  year: { marginLeft: 'auto', flexShrink: 0 },
});
