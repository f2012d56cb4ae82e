import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, shadows, spacing } from '../../constants/theme';
import { TONES } from '../../constants/tones';
import { useAppTheme, useColor } from '../theme/useAppTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';

function IconIllustration({ icon, tone }) {
  const { colors } = useAppTheme();
  const surface = { backgroundColor: colors.surface };

  return (
    <>
      <View style={[styles.backTile, styles.leftTile, surface]}>
        <View style={[styles.dot, { backgroundColor: colors.personOwner }]} />
        <View style={[styles.line, { backgroundColor: colors.divider }]} />
      </View>
      <View style={[styles.backTile, styles.rightTile, surface]}>
        <View style={[styles.dot, { backgroundColor: colors.personSpouse }]} />
        <View style={[styles.line, { backgroundColor: colors.divider }]} />
      </View>
      <View style={[styles.frontTile, surface]}>
        <Icon name={icon} size={44} color={TONES[tone].color} />
      </View>
    </>
  );
}

/**
 * Card for a screen without data. A tinted panel shows `illustration`, or a drawing built around
 * `icon`. `action` is the props of a `Button`; children follow it.
 */
export function EmptyState({
  icon,
  illustration,
  tone = 'primary',
  title,
  message,
  action,
  children,
}) {
  const backgroundColor = useColor(TONES[tone].container);

  return (
    <Card style={styles.card}>
      <View aria-hidden style={[styles.panel, { backgroundColor }]}>
        {illustration ?? <IconIllustration icon={icon} tone={tone} />}
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="titleLarge" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {action && <Button {...action} />}
      {children}
    </Card>
  );
}

/** Card for a failed load. `message` gives the reason, and `onRetry` adds the retry button. */
export function ErrorState({ title, message, onRetry, children }) {
  const { t } = useTranslation('common');

  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="red"
      title={title ?? t('errorTitle')}
      message={message}
      action={onRetry && { label: t('actions.retry'), icon: 'refresh', onPress: onRetry }}
    >
      {children}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 156,
    borderRadius: radii.panel,
    overflow: 'hidden',
  },
  text: { gap: spacing.xs, paddingHorizontal: spacing.sm },
  frontTile: {
    ...shadows.card,
    alignItems: 'center',
    justifyContent: 'center',
    width: 92,
    height: 92,
    borderRadius: radii.headerCollapsed,
  },
  backTile: {
    ...shadows.card,
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    width: 68,
    height: 68,
    borderRadius: radii.panel,
    opacity: 0.65,
  },
  leftTile: { transform: [{ translateX: -72 }, { translateY: 8 }, { rotate: '-10deg' }] },
  rightTile: { transform: [{ translateX: 72 }, { translateY: 8 }, { rotate: '10deg' }] },
  dot: { width: 18, height: 18, borderRadius: radii.full },
  line: { width: 32, height: 6, borderRadius: radii.full },
});
