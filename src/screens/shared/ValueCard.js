import { StyleSheet, View } from 'react-native';

import { Card, DividedList, KeyValueRow } from '../../components/common';
import { spacing } from '../../constants/theme';

/** A card of read-only `rows`, each `{ id, label, value }`. Other props go to `Card`. */
export function ValueCard({ rows, ...cardProps }) {
  return (
    <Card padding="rows" {...cardProps}>
      <DividedList inset={0}>
        {rows.map(({ id, label, value }) => (
          <View key={id} style={styles.row}>
            <KeyValueRow label={label} value={value} />
          </View>
        ))}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
