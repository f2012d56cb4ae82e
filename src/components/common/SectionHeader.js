import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { InfoButton } from './InfoButton';

/**
 * Heading above a group of cards. `right` is a string or an element, which wraps below a long
 * title. `onInfoPress` adds an info icon.
 */
export function SectionHeader({ title, subtitle, onInfoPress, right, style }) {
  return (
    <View style={[styles.header, style]}>
      <View style={styles.row}>
        <View style={styles.titleGroup}>
          <AppText role="heading" variant="titleMedium" style={styles.title}>
            {title}
          </AppText>
          {onInfoPress && <InfoButton subject={title} onPress={onInfoPress} />}
        </View>
        {typeof right === 'string' ? (
          <AppText variant="caption" color="textSecondary">
            {right}
          </AppText>
        ) : (
          right
        )}
      </View>
      {Boolean(subtitle) && <AppText color="textSecondary">{subtitle}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, paddingTop: spacing.xs, paddingHorizontal: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  titleGroup: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, flexShrink: 1 },
  title: { flexShrink: 1, fontWeight: '700' },
});
