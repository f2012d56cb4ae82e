import { Children, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, DividedList, Icon, ListRow } from '../../components/common';
import { useNarrowLayout } from '../../components/theme/useNarrowLayout';
import { spacing } from '../../constants/theme';

// More rows than a phone shows at once.
const INITIAL_ROW_COUNT = 12;
const ACCESSORY_SIZE = 18;
/** The width to the right of a pressable row's amount. */
export const CHEVRON_WIDTH = ACCESSORY_SIZE + spacing.xs;

/** A `ListRow` that omits its icon on a narrow phone, so that the amount stays beside the title. */
export function RecordRow({ icon, ...rowProps }) {
  return <ListRow icon={useNarrowLayout() ? undefined : icon} {...rowProps} />;
}

/** A `DividedList` of `RecordRow` children. The rest of a long list mounts after the first paint. */
export function RecordList({ children }) {
  const rows = Children.toArray(children);
  const hasPainted = useDeferredValue(true, rows.length <= INITIAL_ROW_COUNT);

  return (
    <DividedList inset={useNarrowLayout() ? 0 : undefined}>
      {hasPainted ? rows : rows.slice(0, INITIAL_ROW_COUNT)}
    </DividedList>
  );
}

/** The line below a row's title: badges as children, then the non-empty `captions`. */
export function RowTags({ captions = [], children }) {
  const caption = captions.filter(Boolean).join(' · ');

  return (
    <View style={styles.tags}>
      {children}
      {caption !== '' && (
        <AppText variant="caption" color="textSecondary" style={styles.caption}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

/** An amount aligned with those of rows that have a chevron. `icon` takes the chevron's position. */
export function AlignedAmount({ amount, icon }) {
  return (
    <View style={styles.amount}>
      <AppText variant="titleSmall" isNumeric>
        {amount}
      </AppText>
      <View style={styles.accessory}>{icon && <Icon name={icon} size={ACCESSORY_SIZE} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  caption: { flexShrink: 1 },
  amount: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  accessory: { width: ACCESSORY_SIZE },
});
