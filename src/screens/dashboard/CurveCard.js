import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NetWorthChart } from '../../components/charts';
import { Card, Metric } from '../../components/common';
import { spacing } from '../../constants/theme';
import { formatCompactCurrency } from '../../utils/format';

const MIN_CHART_HEIGHT = 140;

/**
 * The readout of `selectedPoint` above the curve, which takes the height that the card has left.
 * `toggle` sits beside the readout and `children` below the curve. Other props go to the chart.
 */
export function CurveCard({ selectedPoint, toggle, onExplain, children, ...chartProps }) {
  const { t } = useTranslation('dashboard');
  const [chartHeight, setChartHeight] = useState(MIN_CHART_HEIGHT);
  const { year, value } = selectedPoint;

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
          onPress={() => onExplain({ figure: 'netWorth', year })}
        />
        {toggle}
      </View>
      <View style={styles.chartArea} onLayout={handleChartLayout}>
        <View style={StyleSheet.absoluteFill}>
          <NetWorthChart height={chartHeight} selectedYear={year} {...chartProps} />
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.xs, paddingVertical: spacing.md },
  readout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
  },
  chartArea: { flexGrow: 1, minHeight: MIN_CHART_HEIGHT },
});
