import { StyleSheet, View } from 'react-native';

import { KeyValueRow } from '../../components/common';
import { spacing } from '../../constants/theme';
import { RowCard } from './RowCard';

/** A card of read-only `rows`, each `{ id, label, value }`. Other props go to `Card`. */
export function ValueCard({ rows, ...cardProps }) {
  return (
    <RowCard inset={0} {...cardProps}>
      {rows.map(({ id, label, value }) => (
        <View key={id} style={styles.row}>
          <KeyValueRow label={label} value={value} />
        </View>
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
