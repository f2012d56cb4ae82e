import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText, Icon, Touchable } from '../../../components/common';
import { useAppTheme } from '../../../components/theme/useAppTheme';
import { radii, spacing } from '../../../constants/theme';

const TRACK_WIDTH = 56;

/** Shows how far the columns of `table` are scrolled. A press scrolls to the last column. */
export function ScrollHint({ table }) {
  const { t } = useTranslation('withdrawals');
  const { colors } = useAppTheme();
  const { layout, viewportWidth, horizontalOffset, scrollToLastColumn } = table;
  const scale = TRACK_WIDTH / layout.columnsWidth;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: horizontalOffset.get() * scale }],
  }));
  if (viewportWidth >= layout.columnsWidth) return null;

  return (
    <Touchable feedback="fade" onPress={scrollToLastColumn} style={styles.hint}>
      <View style={[styles.track, { backgroundColor: colors.divider }]}>
        <Animated.View
          style={[
            styles.thumb,
            { width: viewportWidth * scale, backgroundColor: colors.primary },
            thumbStyle,
          ]}
        />
      </View>
      <AppText
        variant="caption"
        color="textSecondary"
        align="right"
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {t('table.scrollForward')}
      </AppText>
      <Icon name="chevron-right" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  track: { width: TRACK_WIDTH, height: 5, borderRadius: radii.full, overflow: 'hidden' },
  thumb: { height: '100%', borderRadius: radii.full },
  label: { flex: 1 },
});
