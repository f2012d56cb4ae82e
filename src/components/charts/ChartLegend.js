import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { useAppTheme } from '../theme/useAppTheme';

const DEFAULT_COLORS = {
  line: ['chartPrimary'],
  dashed: ['chartBaseline', 'chartBaseline', 'chartBaseline'],
};

/** Key of a series. `shape` is `line`, `dashed`, `square` or `dot`; `colors` are tokens. */
export function LegendSwatch({ shape, colors: tokens = DEFAULT_COLORS[shape] }) {
  const { colors } = useAppTheme();

  return (
    <View style={styles.swatch}>
      {tokens.map((token, index) => (
        <View key={index} style={[styles[shape], { backgroundColor: colors[token] }]} />
      ))}
    </View>
  );
}

/** Wrapping row of `{ label, shape, colors, value }` items. `value` is optional bold text. */
export function ChartLegend({ items, style }) {
  return (
    <View style={[styles.legend, style]}>
      {items.map(({ label, shape, colors, value }) => (
        <View key={`${shape}:${label}`} style={styles.item}>
          <LegendSwatch shape={shape} colors={colors} />
          <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.label}>
            {label}
          </AppText>
          {value && (
            <AppText variant="captionStrong" isNumeric>
              {value}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  label: { flexShrink: 1 },
  swatch: { flexDirection: 'row', gap: 2.5 },
  line: { width: 20, height: 3, borderRadius: radii.full },
  dashed: { width: 5, height: 2, borderRadius: radii.full },
  square: { width: 10, height: 10, borderRadius: 3 },
  dot: { width: 10, height: 10, borderRadius: radii.full },
});
