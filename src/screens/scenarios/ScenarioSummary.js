import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Sparkline } from '../../components/charts';
import { AppText } from '../../components/common';
import { useNarrowLayout } from '../../components/theme/useNarrowLayout';
import { useStackedLayout } from '../../components/theme/useStackedLayout';
import { spacing } from '../../constants/theme';
import { selectDollarMode } from '../../store';
import { describeScenario } from '../../utils/describeScenario';
import { getNetWorthPoints } from '../../utils/netWorthPoints';
import { ScenarioOutcome } from '../shared/ScenarioOutcome';

const SPARKLINE_WIDTHS = { regular: 100, narrow: 64, stacked: 240 };

/** Ages, spending, outcome and sparkline. A plan without accounts has only the first two. */
export function ScenarioSummary({ plan, projection, figures }) {
  const dollarMode = useSelector(selectDollarMode);
  const isNarrow = useNarrowLayout();
  const isStacked = useStackedLayout();
  const rowWidth = isNarrow ? SPARKLINE_WIDTHS.narrow : SPARKLINE_WIDTHS.regular;
  const hasAccounts = plan.accounts.length > 0;

  return (
    <View style={!isStacked && styles.row}>
      <View style={[styles.text, !isStacked && styles.fill]}>
        <AppText color="textSecondary">{describeScenario(plan)}</AppText>
        {hasAccounts && <ScenarioOutcome figures={figures} />}
      </View>
      {hasAccounts && (
        <Sparkline
          points={getNetWorthPoints(projection, dollarMode)}
          signal={figures.signal}
          width={isStacked ? SPARKLINE_WIDTHS.stacked : rowWidth}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fill: { flex: 1 },
  text: { gap: spacing.sm },
});
