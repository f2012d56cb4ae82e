import { useTranslation } from 'react-i18next';

import { useExplanation } from '../explanations/useExplanation';
import { PlanNotices } from '../shared/PlanNotices';
import { AnnualTableCard } from './AnnualTableCard';
import { IncomeChartCard } from './IncomeChartCard';
import { NoAccountsState } from './NoAccountsState';
import { StrategyCard } from './StrategyCard';
import { SubsidyCard } from './SubsidyCard';
import { useStrategyComparison } from './useStrategyComparison';

function WithdrawalCards({ comparison, scrollOffset }) {
  const { t } = useTranslation('withdrawals');
  const { plan, projection } = comparison.active;
  const alternatives = Object.fromEntries(
    comparison.results.map((result) => [
      result.strategy,
      { ...result, name: t(`strategies.names.${result.strategy}`) },
    ]),
  );
  const { openExplanation, explanationSheet } = useExplanation(plan, projection, alternatives);

  return (
    <>
      <StrategyCard comparison={comparison} onExplain={openExplanation} />
      <SubsidyCard comparison={comparison} onExplain={openExplanation} />
      <IncomeChartCard plan={plan} projection={projection} onExplain={openExplanation} />
      <PlanNotices />
      <AnnualTableCard
        plan={plan}
        projection={projection}
        scrollOffset={scrollOffset}
        onExplain={openExplanation}
      />
      {explanationSheet}
    </>
  );
}

/** The cards of the Withdrawals segment. `scrollOffset` is the screen's, as a shared value. */
export function WithdrawalsPanel({ scrollOffset }) {
  const comparison = useStrategyComparison();
  if (comparison === null) return <NoAccountsState />;
  return <WithdrawalCards comparison={comparison} scrollOffset={scrollOffset} />;
}
