import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { ChartLegend } from '../../components/charts';
import { spacing } from '../../constants/theme';
import { TONES } from '../../constants/tones';
import { formatCompactCurrency } from '../../utils/format';
import { truncateText } from '../../utils/truncateText';

const MAX_SCENARIO_NAME_LENGTH = 20;

function arePropsEqual({ markerRoles, ...props }, { markerRoles: nextRoles, ...nextProps }) {
  return shallowEqual(markerRoles, nextRoles) && shallowEqual(props, nextProps);
}

/** `baselinePoint` is the dashed line's selected point, if any. */
export const CurveLegend = memo(function CurveLegend({
  scenarioName,
  baselinePoint,
  markerRoles,
  onExplain,
}) {
  const { t } = useTranslation('dashboard');
  const items = [
    { shape: 'line', label: truncateText(scenarioName, MAX_SCENARIO_NAME_LENGTH) },
    baselinePoint && {
      shape: 'dashed',
      label: t('baseline'),
      value: formatCompactCurrency(baselinePoint.value),
      onPress: () =>
        onExplain({ figure: 'netWorth', year: baselinePoint.year, source: 'baseline' }),
    },
    markerRoles.length > 0 && {
      shape: 'dot',
      label: t('curve.retires'),
      colors: markerRoles.map((role) => TONES[role].color),
    },
  ];

  return <ChartLegend items={items.filter(Boolean)} style={styles.legend} />;
}, arePropsEqual);

const styles = StyleSheet.create({
  legend: { justifyContent: 'space-between', columnGap: spacing.sm },
});
