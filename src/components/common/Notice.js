import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { TONES } from '../../constants/tones';
import { useColor } from '../theme/useAppTheme';
import { AppText, DEFAULT_MAX_FONT_SCALE } from './AppText';
import { IconButton } from './IconButton';
import { LineIcon } from './LineIcon';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const PINNED_MAX_FONT_SCALE = 1.3;

const NOTICE_TONES = {
  info: { ...TONES.primary, icon: 'information-outline' },
  success: { ...TONES.green, icon: 'check-circle-outline' },
  warning: { ...TONES.yellow, icon: 'alert-outline' },
  error: { ...TONES.red, icon: 'alert-circle-outline', role: 'alert' },
};

/**
 * Inline message. `tone` is `info`, `success`, `warning` or `error`, and `icon` replaces its icon.
 * `action` is an optional `{ label, onPress }`. `onDismiss` adds a close button. `isPinned`
 * limits the font scale of a notice that does not scroll, so that it leaves room for the screen.
 */
export function Notice({
  tone = 'info',
  title,
  message,
  icon,
  action,
  onDismiss,
  isPinned,
  style,
}) {
  const { t } = useTranslation('common');
  const { color, container, role, icon: defaultIcon } = NOTICE_TONES[tone];
  const backgroundColor = useColor(container);
  const maxFontScale = isPinned ? PINNED_MAX_FONT_SCALE : DEFAULT_MAX_FONT_SCALE;
  const isAlert = role === 'alert';
  useAnnouncement(isAlert && [title, message].filter(Boolean).join('. '));

  return (
    <View style={[styles.notice, { backgroundColor }, style]}>
      <LineIcon name={icon ?? defaultIcon} size={22} color={color} maxFontScale={maxFontScale} />
      <View style={styles.body}>
        <View accessible role={role} aria-live={isAlert ? 'polite' : undefined}>
          {Boolean(title) && (
            <AppText variant="bodyStrong" maxFontSizeMultiplier={maxFontScale}>
              {title}
            </AppText>
          )}
          {Boolean(message) && (
            <AppText
              color={title && tone === 'info' ? 'textSecondary' : 'text'}
              maxFontSizeMultiplier={maxFontScale}
            >
              {message}
            </AppText>
          )}
        </View>
        {action && (
          <Touchable feedback="fade" onPress={action.onPress} style={styles.action}>
            <AppText variant="bodyStrong" color={color} maxFontSizeMultiplier={maxFontScale}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          iconSize={20}
          label={t('actions.dismiss')}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    paddingVertical: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.button,
  },
  body: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    paddingVertical: spacing.md,
    marginTop: -6,
    marginBottom: -10,
  },
  dismiss: { alignSelf: 'flex-start', margin: -spacing.md, marginLeft: -spacing.sm },
});
