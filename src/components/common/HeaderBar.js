import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '../../constants/theme';
import { useStackedLayout } from '../theme/useStackedLayout';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { HeaderButton } from './HeaderButton';

/** Holds the element, or null, that every header renders below its top row. */
export const HeaderBannerContext = createContext(null);

/** Title and optional subtitle on the gradient. `variant` is the title's type variant. */
export function HeaderTitle({
  title,
  subtitle,
  variant = 'headline',
  style = styles.standaloneTitle,
}) {
  return (
    <View style={[variant === 'headline' && styles.largeTitle, style]}>
      <AppText
        role="heading"
        variant={variant}
        color="onGradient"
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
      >
        {title}
      </AppText>
      {Boolean(subtitle) && (
        <AppText color="onGradientSecondary" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

/** The pinned part of `Screen`'s header. It clips a gradient that is `gradientHeight` tall. */
export function HeaderBar({
  title,
  subtitle,
  onBack,
  onClose,
  center,
  right,
  gradientHeight,
  onLayout,
}) {
  const { t } = useTranslation('common');
  const isStacked = useStackedLayout();
  const banner = useContext(HeaderBannerContext);
  const paddingTop = Math.max(useSafeAreaInsets().top, spacing.sm) + spacing.xs;

  return (
    <View style={[styles.bar, { paddingTop }]} onLayout={onLayout}>
      <Gradient style={[styles.gradient, { minHeight: gradientHeight }]} />
      <View style={[styles.row, isStacked && styles.wrappingRow]}>
        {onBack && <HeaderButton icon="arrow-left" label={t('actions.back')} onPress={onBack} />}
        {onClose && <HeaderButton icon="close" label={t('actions.close')} onPress={onClose} />}
        {center ? (
          <View style={styles.center}>{center}</View>
        ) : (
          <HeaderTitle
            title={title}
            subtitle={subtitle}
            variant={onBack || onClose ? 'titleLarge' : 'headline'}
            style={[styles.title, isStacked && styles.wideTitle]}
          />
        )}
        {right && <View style={[styles.right, isStacked && styles.wideRight]}>{right}</View>}
      </View>
      {banner}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    zIndex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: 10,
    borderBottomLeftRadius: radii.headerCollapsed,
    borderBottomRightRadius: radii.headerCollapsed,
    overflow: 'hidden',
  },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, bottom: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  wrappingRow: { flexWrap: 'wrap', rowGap: spacing.xs },
  title: { flex: 1 },
  wideTitle: { minWidth: 164 },
  wideRight: { maxWidth: '100%', marginLeft: 'auto' },
  standaloneTitle: { paddingTop: spacing.xs, paddingBottom: 10 },
  largeTitle: { paddingLeft: spacing.xs },
  center: { flex: 1, minWidth: '40%', flexDirection: 'row', alignItems: 'center' },
  right: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '55%' },
});
