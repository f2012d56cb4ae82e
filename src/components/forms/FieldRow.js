import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useNarrowLayout } from '../theme/useNarrowLayout';
import { useStackedLayout } from '../theme/useStackedLayout';

/** Fields side by side; they stack on a narrow phone and at a large font scale. */
export function FieldRow({ children }) {
  const isNarrow = useNarrowLayout();
  const isStacked = useStackedLayout() || isNarrow;

  return (
    <View style={isStacked ? styles.stack : styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={!isStacked && styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', gap: 10 },
  column: { flex: 1 },
});
