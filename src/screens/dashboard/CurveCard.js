import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { ChartLegend, NetWorthChart } from '../../components/charts';
import { findPoint } from '../../components/charts/plot';
import { Card, Metric } from '../../components/common';
import { spacing } from '../../constants/theme';
import { TONES } from '../../constants/tones';
import { createTimeline } from '../../engine';
import { selectDollarMode } from '../../store';
import { formatCompactCurrency } from '../../utils/format';
import { DollarModeToggle } from '../shared/DollarModeToggle';
import { getNetWorthPoints } from '../shared/netWorthPoints';
import { getLivingAges, getMiddlePoint, getRetirementMarkers } from './curveAnnotations';
import { CurveNotices } from './CurveNotices';
import { useLivePlan } from './LivePlan';

const MIN_CHART_HEIGHT = 140;

/**
 * The net worth readout and its curve, which takes the height that the card has left.
 * `baselineProjection` is drawn dashed unless it is the projection shown.
 */
export function CurveCard({ baselineProjection, onExplain }) {
  const { t } = useTranslation('dashboard');
  const { plan, projection, isDragging } = useLivePlan();
  const dollarMode = useSelector(selectDollarMode);
  const [scrubbedYear, setScrubbedYear] = useState(null);
  const [chartHeight, setChartHeight] = useState(0);

  const timeline = createTimeline(plan);
  const points = getNetWorthPoints(projection, dollarMode);
  const baselinePoints =
    baselineProjection === projection
      ? undefined
      : getNetWorthPoints(baselineProjection, dollarMode);
  const { year, value } = findPoint(points, scrubbedYear) ?? getMiddlePoint(points);
  const markers = getRetirementMarkers(plan, timeline);
  const ages = getLivingAges(plan, timeline, year).map((person) => t('personAge', person));
  const explanationRequest = { figure: 'netWorth', year };

  const legendItems = [
    { shape: 'line', label: plan.scenario.name },
    baselinePoints && {
      shape: 'dashed',
      label: t('baseline'),
      value: formatCompactCurrency(findPoint(baselinePoints, year).value),
      onPress: () => onExplain({ ...explanationRequest, source: 'baseline' }),
    },
    markers.length > 0 && {
      shape: 'dot',
      label: t('curve.retires'),
      colors: markers.map(({ role }) => TONES[role].color),
    },
  ].filter(Boolean);

  function handleChartLayout({ nativeEvent: { layout } }) {
    // A hidden screen reports a height of 0.
    if (layout.height > 0) setChartHeight(layout.height);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.readout}>
        <Metric
          size="large"
          label={t('curve.readout', { year })}
          value={formatCompactCurrency(value)}
          onPress={() => onExplain(explanationRequest)}
        />
        <DollarModeToggle />
      </View>
      <View style={styles.chartArea} onLayout={handleChartLayout}>
        <View style={StyleSheet.absoluteFill}>
          <NetWorthChart
            height={Math.max(chartHeight, MIN_CHART_HEIGHT)}
            points={points}
            comparisonPoints={baselinePoints}
            markers={markers}
            selectedYear={year}
            onSelectYear={setScrubbedYear}
            tooltip={ages.join(' · ')}
            isScaleLocked={isDragging}
          />
        </View>
      </View>
      <ChartLegend items={legendItems} style={styles.legend} />
      <CurveNotices />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, paddingVertical: spacing.md },
  readout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
    marginBottom: spacing.xs,
  },
  chartArea: { flexGrow: 1, minHeight: MIN_CHART_HEIGHT },
  legend: { justifyContent: 'space-between', marginTop: spacing.xs, columnGap: spacing.sm },
});
