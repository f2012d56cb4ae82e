import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { useColor } from '../theme/useAppTheme';
import { useNarrowLayout } from '../theme/useNarrowLayout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

const MAX_FONT_SCALE = 1.3;

/** Banner for `HeaderBannerContext`. `pendingCount` is the number of queued writes. */
export function OfflineBanner({ pendingCount = 0 }) {
  const { t } = useTranslation('common');
  const backgroundColor = useColor('inverseSurface');
  const isNarrow = useNarrowLayout();
  const textProps = { color: 'onInverseSurface', maxFontSizeMultiplier: MAX_FONT_SCALE };
  useAnnouncement(t('offline.message'));

  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      style={[styles.banner, isNarrow && styles.narrowBanner, { backgroundColor }]}
    >
      <Icon name="cloud-off-outline" size={isNarrow ? 18 : 20} color="onInverseSurface" />
      <AppText
        variant={isNarrow ? 'captionStrong' : 'bodyStrong'}
        style={styles.message}
        {...textProps}
      >
        {t('offline.message')}
      </AppText>
      {pendingCount > 0 && (
        <AppText variant="caption" {...textProps}>
          {t('offline.waitingCount', { count: pendingCount })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  narrowBanner: { gap: 6, paddingHorizontal: 10 },
  message: { flex: 1 },
});
