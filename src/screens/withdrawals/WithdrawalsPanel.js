import { memo, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useExplanation } from '../explanations/useExplanation';
import { PlanNotices } from '../shared/PlanNotices';
import { AnnualTableCard } from './AnnualTableCard';
import { IncomeChartCard } from './IncomeChartCard';
import { NoAccountsState } from './NoAccountsState';
import { StrategyCard } from './StrategyCard';
import { SubsidyCard } from './SubsidyCard';
import { useStrategyComparison } from './useStrategyComparison';

const WithdrawalCards = memo(function WithdrawalCards({ comparison, scrollOffset }) {
  const { t } = useTranslation('withdrawals');
  const { plan, projection } = comparison.active;
  const alternatives = Object.fromEntries(
    comparison.results.map((result) => [
      result.strategy,
      { ...result, name: t(`strategies.names.${result.strategy}`) },
    ]),
  );
  const { openExplanation, explanationSheet } = useExplanation(plan, projection, alternatives);
  // The chart and the table start below the fold, so they mount after the first paint.
  const hasPainted = useDeferredValue(true, false);
  // Until the first layout, the table is taken to start just below the viewport.
  const [tableTop, setTableTop] = useState(useWindowDimensions().height);

  function handleLayout({ nativeEvent: { layout } }) {
    setTableTop(layout.y + layout.height + spacing.md);
  }

  return (
    <>
      <View onLayout={handleLayout} style={styles.cards}>
        <StrategyCard comparison={comparison} onExplain={openExplanation} />
        <SubsidyCard comparison={comparison} onExplain={openExplanation} />
        {hasPainted && (
          <IncomeChartCard plan={plan} projection={projection} onExplain={openExplanation} />
        )}
        {hasPainted && <PlanNotices />}
      </View>
      {hasPainted && (
        <AnnualTableCard
          plan={plan}
          projection={projection}
          top={tableTop}
          scrollOffset={scrollOffset}
          onExplain={openExplanation}
        />
      )}
      {explanationSheet}
    </>
  );
});

/** The cards of the Withdrawals segment. `scrollOffset` is the screen's, as a shared value. */
export function WithdrawalsPanel({ scrollOffset }) {
  const comparison = useStrategyComparison();
  if (comparison === null) return <NoAccountsState />;
  return <WithdrawalCards comparison={comparison} scrollOffset={scrollOffset} />;
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
