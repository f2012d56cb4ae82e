import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, IconContainer } from '../../components/common';
import { useAppTheme } from '../../components/theme/useAppTheme';
import { ACCOUNT_TYPE_ICONS } from '../../constants/icons';
import { radii, shadows, spacing } from '../../constants/theme';

const TILES = [
  { type: 'k401', tone: 'primary', translateX: -22, rotate: '-3deg', barWidth: 48 },
  { type: 'rothIra', tone: 'owner', translateX: 24, rotate: '2deg', barWidth: 38 },
  { type: 'taxable', tone: 'spouse', translateX: -10, rotate: '-1deg', barWidth: 30 },
];

/** Three overlapping account tiles, for the empty state. */
export function AccountsIllustration() {
  const { t } = useTranslation('dashboard');
  const { colors } = useAppTheme();

  return (
    <View style={styles.stack}>
      {TILES.map(({ type, tone, translateX, rotate, barWidth }) => (
        <View
          key={type}
          style={[
            styles.tile,
            { backgroundColor: colors.surface, transform: [{ translateX }, { rotate }] },
          ]}
        >
          <IconContainer name={ACCOUNT_TYPE_ICONS[type]} tone={tone} size={32} />
          <AppText variant="bodyStrong" allowFontScaling={false} style={styles.name}>
            {t(`empty.tiles.${type}`)}
          </AppText>
          <View style={[styles.bar, { width: barWidth, backgroundColor: colors.divider }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { paddingVertical: spacing.lg },
  tile: {
    ...shadows.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    width: 196,
    marginVertical: -1,
    padding: 9,
    borderRadius: radii.button,
  },
  name: { flex: 1 },
  bar: { height: spacing.sm, marginRight: spacing.xs, borderRadius: radii.full },
});
