import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { ChartLegend, StackedBarChart } from '../../components/charts';
import { AppText, Card, Divider, Icon, Touchable } from '../../components/common';
import { spacing } from '../../constants/theme';
import { selectDollarMode } from '../../store';
import { convertAmount, INCOME_FIGURES } from '../../utils/yearFigures';
import { getIncomeChartRows } from '../explanations/lifetimeBuilders';

const SERIES_COLORS = {
  pay: 'seriesSalary',
  socialSecurity: 'seriesSocialSecurity',
  otherIncome: 'seriesOtherIncome',
  traditional: 'seriesTraditional',
  taxable: 'seriesTaxable',
  roth: 'seriesRoth',
  cashAndHsa: 'seriesCash',
};

function createChartData(rows, dollarMode, t) {
  const series = Object.entries(INCOME_FIGURES)
    .map(([name, getAmount]) => ({
      label: t(`series.${name}`),
      color: SERIES_COLORS[name],
      values: rows.map((row) => convertAmount(getAmount(row), row, dollarMode)),
    }))
    .filter(({ values }) => values.some((value) => Math.round(value) > 0));
  return { years: rows.map(({ year }) => year), series };
}

export function IncomeChartCard({ plan, projection, onExplain }) {
  const { t } = useTranslation('withdrawals');
  const navigation = useNavigation();
  const dollarMode = useSelector(selectDollarMode);
  const { years, series } = useMemo(
    () => createChartData(getIncomeChartRows(plan, projection), dollarMode, t),
    [plan, projection, dollarMode, t],
  );

  return (
    <Card title={t('chart.title')} onInfoPress={() => onExplain({ figure: 'incomeChart' })}>
      {series.length === 0 ? (
        <AppText color="textSecondary">{t('chart.empty')}</AppText>
      ) : (
        <>
          <StackedBarChart years={years} series={series} />
          <ChartLegend
            items={series.map(({ label, color }) => ({ label, shape: 'square', colors: [color] }))}
          />
        </>
      )}
      <View style={styles.footer}>
        <Divider />
        <Touchable
          feedback="fade"
          onPress={() => navigation.navigate('AnnualTable')}
          style={styles.link}
        >
          <Icon name="table" size={20} color="primary" />
          <AppText variant="bodyStrong" color="primary" style={styles.linkLabel}>
            {t('chart.openTable')}
          </AppText>
          <Icon name="chevron-right" size={22} color="outline" />
        </Touchable>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { marginBottom: -spacing.md },
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  linkLabel: { flex: 1 },
});
