import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useAppTheme } from '../theme/useAppTheme';
import { AppText } from './AppText';

/** Bar named `label`, filled to `value` / `max` and clamped to its track. `color` is a token. */
export function ProgressBar({ value, max = 1, label, color = 'primary', height = 8 }) {
  const { colors } = useAppTheme();
  const percent = max > 0 ? Math.round(100 * Math.min(1, Math.max(0, value / max))) : 0;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height, backgroundColor: colors.divider }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

/** Segments and "Step 2 of 3", for `Screen`'s `headerCenter`. `step` is 1-based. */
export function StepIndicator({ step, stepCount }) {
  const { t } = useTranslation('common');
  const { colors } = useAppTheme();

  return (
    <View style={styles.steps}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.step,
            { backgroundColor: index < step ? colors.onGradient : colors.headerTrack },
          ]}
        />
      ))}
      <AppText
        variant="bodyStrong"
        color="onGradient"
        maxFontSizeMultiplier={1.4}
        style={styles.stepLabel}
      >
        {t('step', { step, stepCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.full, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.full },
  steps: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  step: { flex: 1, height: 6, borderRadius: radii.full },
  stepLabel: { marginLeft: spacing.sm, marginRight: spacing.xs },
});
