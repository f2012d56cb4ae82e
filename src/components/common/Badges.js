import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIGNAL_ICONS, VISIBILITY_ICONS } from '../../constants/icons';
import { radii, spacing } from '../../constants/theme';
import { TONES } from '../../constants/tones';
import { useColor } from '../theme/useAppTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const VISIBILITY_TONES = { private: 'inverse', total: 'neutral', full: 'primary' };

/** Pill with `label` and an optional `icon`. `tone` is a key of `TONES`; `isLarge` suits a header. */
export function StatusBadge({ label, icon, tone = 'primary', isLarge, style }) {
  const backgroundColor = useColor(TONES[tone].container);
  const color = tone === 'neutral' ? 'text' : TONES[tone].color;

  return (
    // The row keeps the pill at its content width in a column, and centered in a row.
    <View style={[styles.frame, style]}>
      <View style={[styles.badge, isLarge && styles.largeBadge, { backgroundColor }]}>
        {icon && <Icon name={icon} size={isLarge ? 17 : 15} color={color} />}
        <AppText
          variant={isLarge ? 'bodyStrong' : 'captionStrong'}
          color={color}
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </View>
  );
}

/** `signal` is `green`, `yellow` or `red`. Other props go to `StatusBadge`. */
export function SignalBadge({ signal, ...props }) {
  const { t } = useTranslation('common');
  return (
    <StatusBadge
      label={t(`signal.${signal}`)}
      icon={SIGNAL_ICONS[signal]}
      tone={signal}
      {...props}
    />
  );
}

/** `visibility` is `private`, `total` or `full`. */
export function VisibilityBadge({ visibility }) {
  const { t } = useTranslation('common');
  return (
    <StatusBadge
      label={t(`visibility.${visibility}`)}
      icon={VISIBILITY_ICONS[visibility]}
      tone={VISIBILITY_TONES[visibility]}
    />
  );
}

/** Marks a row whose write is still queued. */
export function PendingBadge() {
  const { t } = useTranslation('common');
  return (
    <View style={styles.pending}>
      <Icon name="sync" size={15} />
      <AppText variant="caption" color="textSecondary">
        {t('offline.waiting')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingVertical: 3,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.panel,
  },
  largeBadge: { gap: 6, paddingVertical: 6, paddingHorizontal: 10 },
  label: { flexShrink: 1 },
  pending: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
