import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useStackedLayout } from '../theme/useStackedLayout';

const MIN_TWO_COLUMN_WIDTH = 360;

/** A column of fields with the standard gap. */
export function FieldGroup({ children }) {
  return <View style={styles.group}>{children}</View>;
}

/** Fields side by side; they stack on a narrow phone and at a large font scale. */
export function FieldRow({ children }) {
  const isNarrow = useWindowDimensions().width < MIN_TWO_COLUMN_WIDTH;
  const isStacked = useStackedLayout() || isNarrow;

  return (
    <View style={isStacked ? styles.group : styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={!isStacked && styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  row: { flexDirection: 'row', gap: 10 },
  column: { flex: 1 },
});
