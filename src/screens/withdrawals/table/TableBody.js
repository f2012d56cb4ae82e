import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useColor } from '../../../components/theme/useAppTheme';
import { AmountRow, MilestoneRow, YearCell } from './TableRows';

/** The mounted range moves in steps of this many points. */
const WINDOW_STEP = 100;
const OVERSCAN = 300;

/**
 * Returns a predicate for the items whose `top` is in or near the viewport. A `FlatList` cannot do
 * this here, because each row is split between the pinned column and a horizontal scroll view.
 */
function useMountedRange(scrollOffset, bodyTop) {
  const { height } = useWindowDimensions();
  const [stepIndex, setStepIndex] = useState(0);
  useAnimatedReaction(
    () => Math.round(scrollOffset.get() / WINDOW_STEP),
    (index, previousIndex) => {
      if (index !== (previousIndex ?? 0)) scheduleOnRN(setStepIndex, index);
    },
  );
  const start = stepIndex * WINDOW_STEP - bodyTop;
  return ({ top }) => top >= start - OVERSCAN && top <= start + height + OVERSCAN;
}

/**
 * The rows of `table`, the result of `useTable`, beside a pinned year column. `scrollOffset` is the
 * shared offset of the enclosing vertical scroll view, in whose content the body starts at `top`.
 */
export function TableBody({ table, scrollOffset, top = 0, onExplain }) {
  const { layout, people, dollarMode, bodyScrollProps, onViewportLayout } = table;
  const borderColor = useColor('divider');
  const isMounted = useMountedRange(scrollOffset, top);
  const rows = layout.rows.filter(isMounted);

  return (
    <View style={[styles.body, { height: layout.bodyHeight }]}>
      <View style={[styles.yearColumn, { width: layout.yearWidth, borderColor }]}>
        {rows.map((item) => (
          <YearCell
            key={item.row.year}
            {...item}
            height={layout.rowHeight}
            people={people}
            onExplain={onExplain}
          />
        ))}
      </View>
      <Animated.ScrollView
        {...bodyScrollProps}
        onLayout={onViewportLayout}
        contentContainerStyle={[styles.columns, { width: layout.columnsWidth }]}
      >
        {rows.map((item) => (
          <AmountRow
            key={item.row.year}
            {...item}
            layout={layout}
            dollarMode={dollarMode}
            onExplain={onExplain}
          />
        ))}
      </Animated.ScrollView>
      {layout.milestones.filter(isMounted).map((milestone) => (
        <MilestoneRow
          key={`${milestone.type}:${milestone.personId}`}
          milestone={milestone}
          height={layout.milestoneHeight}
          people={people}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row' },
  yearColumn: { borderRightWidth: 1 },
  columns: { flexGrow: 1 },
});
