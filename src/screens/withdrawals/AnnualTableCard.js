import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { Card, SectionHeader } from '../../components/common';
import { BAR_UNDERLAP } from '../../components/common/HeaderExtension';
import { radii, spacing } from '../../constants/theme';
import { DollarModeToggle } from '../shared/DollarModeToggle';
import { ScrollHint } from './table/ScrollHint';
import { TableBody } from './table/TableBody';
import { TableHeader } from './table/TableHeader';
import { TableNotes } from './table/TableNotes';
import { useTable } from './table/useTable';

/**
 * The annual table at `top` in the content of a scrolling `Screen`, whose shared `scrollOffset`
 * keeps the column headers below the screen's header bar.
 */
export function AnnualTableCard({ plan, projection, top, scrollOffset, onExplain }) {
  const { t } = useTranslation('withdrawals');
  const table = useTable(plan, projection);
  const [introHeight, setIntroHeight] = useState(0);
  const tableTop = top + introHeight;
  const { headerHeight, bodyHeight, rowHeight } = table.layout;
  const stickyStyle = useAnimatedStyle(() => {
    const overlap = scrollOffset.get() + BAR_UNDERLAP - tableTop;
    return { transform: [{ translateY: clamp(overlap, 0, bodyHeight - rowHeight) }] };
  });

  return (
    <Card padding="none" style={styles.card}>
      <View onLayout={(event) => setIntroHeight(event.nativeEvent.layout.height)}>
        <SectionHeader
          title={t('table.title')}
          right={<DollarModeToggle />}
          style={styles.heading}
        />
        <TableNotes plan={plan} />
        <ScrollHint table={table} />
      </View>
      <Animated.View style={[styles.header, stickyStyle]}>
        <TableHeader table={table} onExplain={onExplain} />
      </Animated.View>
      <TableBody
        table={table}
        scrollOffset={scrollOffset}
        top={tableTop + headerHeight}
        onExplain={onExplain}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: radii.card },
  heading: { paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
  header: { zIndex: 1 },
});
