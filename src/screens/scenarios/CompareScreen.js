import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { NetWorthChart } from '../../components/charts';
import { Card, EmptyState, HeaderButton, Screen } from '../../components/common';
import { useStackedLayout } from '../../components/theme/useStackedLayout';
import { spacing } from '../../constants/theme';
import { useScenarioResult } from '../../hooks/useScenarioResult';
import { selectDollarMode } from '../../store';
import { listDifferingRows, listScenarioRows } from '../../utils/assumptionRows';
import { listFigureRows } from '../../utils/figureRows';
import { getNetWorthPoints } from '../../utils/netWorthPoints';
import { useExplanation } from '../explanations/useExplanation';
import { AddAccountPrompt } from '../shared/AddAccountPrompt';
import { ComparisonTable } from '../shared/ComparisonTable';
import { DollarModeToggle } from '../shared/DollarModeToggle';
import { PlanNotices } from '../shared/PlanNotices';
import { ComparisonPicker } from './ComparisonPicker';
import { describeTradeOff } from './tradeOff';
import { TradeOffPanel } from './TradeOffPanel';
import { useAddScenario } from './useScenarioActions';
import { useScenarioPair } from './useScenarioPair';

const CHART_HEIGHT = 180;
const POSITIONS = ['first', 'second'];

function Comparison({ first, second, onSelectFirst, onSelectSecond }) {
  const { t } = useTranslation('scenarios');
  const dollarMode = useSelector(selectDollarMode);
  const isStacked = useStackedLayout();
  const { openExplanation, explanationSheet } = useExplanation(null, null, { first, second });
  const columns = [first, second].map(({ plan }) => plan.scenario.name);
  const sides = [first, second].map(({ plan, figures }) => ({ people: plan.people, figures }));
  const differences = listDifferingRows(
    listScenarioRows(first.plan),
    listScenarioRows(second.plan),
  );
  const pickerStyle = !isStacked && styles.picker;

  return (
    <>
      <Card style={styles.chartCard}>
        <View style={[styles.pickers, !isStacked && styles.pickerRow]}>
          <ComparisonPicker
            position="first"
            result={first}
            onSelect={onSelectFirst}
            style={pickerStyle}
          />
          <ComparisonPicker
            position="second"
            result={second}
            onSelect={onSelectSecond}
            style={pickerStyle}
          />
        </View>
        <NetWorthChart
          points={getNetWorthPoints(first.projection, dollarMode)}
          comparisonPoints={getNetWorthPoints(second.projection, dollarMode)}
          comparisonName={second.plan.scenario.name}
          hasEndLabels
          height={CHART_HEIGHT}
        />
      </Card>
      <Card padding="rows">
        <ComparisonTable
          hasDifference
          columns={columns}
          rows={listFigureRows(sides, { dollarMode })}
          onExplain={(figure, index) => openExplanation({ figure, source: POSITIONS[index] })}
        />
      </Card>
      <TradeOffPanel {...describeTradeOff(first, second, dollarMode)} />
      {differences.length > 0 && (
        <Card padding="rows" title={t('compare.differences')}>
          <ComparisonTable columns={columns} rows={differences} />
        </Card>
      )}
      <DollarModeToggle isWide />
      <PlanNotices />
      {explanationSheet}
    </>
  );
}

export function CompareScreen({ navigation, route }) {
  const { t } = useTranslation('scenarios');
  const dollarMode = useSelector(selectDollarMode);
  const pair = useScenarioPair(route.params?.scenarioId);
  const first = useScenarioResult(pair.firstId);
  const second = useScenarioResult(pair.secondId);
  const addScenario = useAddScenario();
  const screenProps = { title: t('compare.title'), onBack: () => navigation.goBack() };

  if (!first || !second) {
    return (
      <Screen {...screenProps}>
        <EmptyState
          icon="compare-horizontal"
          title={t('compare.empty.title')}
          message={t('compare.empty.message')}
          action={{ label: t('list.add'), icon: 'plus', onPress: addScenario }}
        />
      </Screen>
    );
  }
  if (first.plan.accounts.length === 0) {
    return (
      <Screen {...screenProps}>
        <AddAccountPrompt
          icon="wallet-plus-outline"
          title={t('noAccounts.title')}
          message={t('noAccounts.message')}
          actionLabel={t('noAccounts.action')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      {...screenProps}
      subtitle={t(`common:dollars.caption.${dollarMode}`)}
      headerRight={
        <HeaderButton icon="swap-horizontal" label={t('compare.swap')} onPress={pair.swapSides} />
      }
    >
      <Comparison
        first={first}
        second={second}
        onSelectFirst={pair.selectFirst}
        onSelectSecond={pair.selectSecond}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  chartCard: { gap: 0, padding: spacing.md },
  pickers: { gap: spacing.sm },
  pickerRow: { flexDirection: 'row' },
  picker: { flex: 1 },
});
