import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChartLegend } from '../../components/charts';
import { spacing } from '../../constants/theme';
import { TONES } from '../../constants/tones';
import { formatCompactCurrency } from '../../utils/format';
import { truncateText } from '../../utils/truncateText';

const MAX_SCENARIO_NAME_LENGTH = 20;

/** `baselinePoint` is the dashed line's selected point, if any. */
export function CurveLegend({ scenarioName, baselinePoint, markers, onExplain }) {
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
    markers.length > 0 && {
      shape: 'dot',
      label: t('curve.retires'),
      colors: markers.map(({ role }) => TONES[role].color),
    },
  ];

  return <ChartLegend items={items.filter(Boolean)} style={styles.legend} />;
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'space-between', columnGap: spacing.sm },
});
