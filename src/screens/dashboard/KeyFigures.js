import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Card, DividedList, Divider, Metric, SectionHeader } from '../../components/common';
import { useNarrowLayout } from '../../components/theme/useNarrowLayout';
import { useStackedLayout } from '../../components/theme/useStackedLayout';
import { spacing } from '../../constants/theme';
import { createTimeline, getKeyFigures } from '../../engine';
import { selectDollarMode } from '../../store';
import { formatCompactCurrency } from '../../utils/format';
import { getLivingAges } from './curveAnnotations';

/** Returns `{ figure, label, amount, suffix }` for each key figure that falls inside the plan. */
function listFigures(t, plan, projection) {
  const figures = getKeyFigures(plan, projection);
  const timeline = createTimeline(plan);
  const describeYear = ({ year }) => t('figures.year', { year });
  const describeAge = ({ year }) => {
    const { name, age } = getLivingAges(plan, timeline, year).reduce((youngest, person) =>
      person.age < youngest.age ? person : youngest,
    );
    return t(plan.people.length === 1 ? 'figures.atAge' : 'figures.atPersonAge', { name, age });
  };
  const isRetired = timeline.fullRetirementYear === plan.startYear;
  const createNetWorthItem = (figure, getLabel) => {
    const amount = figures[figure];
    return amount && { figure, amount, label: getLabel(amount), suffix: describeYear(amount) };
  };

  return [
    isRetired
      ? createNetWorthItem('netWorthToday', () => t('figures.today'))
      : createNetWorthItem('netWorthAtRetirement', () => t('figures.atRetirement')),
    createNetWorthItem('netWorthAt85', describeAge),
    createNetWorthItem('netWorthAtEnd', describeAge),
    {
      figure: 'lifetimeTax',
      amount: figures.lifetimeTax,
      label: t('figures.lifetimeTax'),
      suffix: figures.lifetimeTax.state === null ? t('figures.federalOnly') : undefined,
    },
  ].filter(Boolean);
}

export function KeyFigures({ plan, projection, onExplain }) {
  const { t } = useTranslation('dashboard');
  const dollarMode = useSelector(selectDollarMode);
  const isStacked = useStackedLayout();
  const isNarrow = useNarrowLayout();
  const items = listFigures(t, plan, projection);
  const rows = isStacked ? items.map((item) => [item]) : [items.slice(0, 2), items.slice(2)];

  const renderMetric = ({ figure, label, amount, suffix }) => (
    <Metric
      size={isNarrow ? 'small' : 'medium'}
      label={label}
      value={formatCompactCurrency(amount[dollarMode])}
      suffix={suffix}
      onPress={() => onExplain({ figure })}
      style={[styles.cell, isNarrow && styles.narrowCell]}
    />
  );

  return (
    <>
      <SectionHeader title={t('figures.title')} right={t(`common:dollars.caption.${dollarMode}`)} />
      <Card padding="none">
        <DividedList inset={0}>
          {rows.map(
            ([first, second]) =>
              first && (
                <View key={first.figure} style={styles.row}>
                  {renderMetric(first)}
                  {second && <Divider isVertical />}
                  {second && renderMetric(second)}
                </View>
              ),
          )}
        </DividedList>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  narrowCell: { paddingLeft: spacing.md },
  row: { flexDirection: 'row' },
  cell: {
    flex: 1,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
});
