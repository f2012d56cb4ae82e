import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Card, Metric } from '../../components/common';
import { spacing } from '../../constants/theme';
import { sumDollars } from '../../engine';
import { selectDollarMode } from '../../store';
import { formatCompactCurrency } from '../../utils/format';
import { YEAR_FIGURES } from '../../utils/yearFigures';

const getExpenses = (row) => row.expenses;

/** The income and the expenses of all cash flows, summed over the rows of `projection`. */
export function LifetimeTotals({ projection }) {
  const { t } = useTranslation('cashFlows');
  const dollarMode = useSelector(selectDollarMode);
  const formatTotal = (getAmount) =>
    formatCompactCurrency(sumDollars(projection.years, getAmount)[dollarMode]);

  return (
    <Card title={t('list.summary')} headerRight={t(`common:dollars.caption.${dollarMode}`)}>
      <View style={styles.metrics}>
        <Metric
          label={t('list.totalIncome')}
          value={formatTotal(YEAR_FIGURES.otherIncome)}
          style={styles.metric}
        />
        <Metric
          label={t('list.totalExpenses')}
          value={formatTotal(getExpenses)}
          style={styles.metric}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  metrics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  metric: { flexGrow: 1, minWidth: '45%' },
});
