import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BreakEvenChart, ChartLegend } from '../../components/charts';
import { Card, SegmentedControl } from '../../components/common';
import { spacing } from '../../constants/theme';
import { calculateBreakEven, listBreakEvenOptions } from '../../engine';
import { formatCompactCurrency } from '../../utils/format';
import { InfoSheet } from '../shared/InfoSheet';
import { PersonSwitch } from '../shared/PersonSwitch';

function BreakEvenSheet({ result, name, onClose }) {
  const { t } = useTranslation('socialSecurity');
  const { breakEven, earlyAge, lateAge } = result;
  const explanation = breakEven
    ? {
        figure: t(breakEven.months > 0 ? 'breakEven.ageWithMonths' : 'breakEven.age', {
          years: breakEven.years,
          count: breakEven.months,
        }),
        sentence: t('breakEven.sentence', {
          name,
          earlyAge,
          lateAge,
          total: formatCompactCurrency(breakEven.total),
        }),
      }
    : { sentence: t('breakEven.sentenceWithoutCrossing', { name, earlyAge, lateAge }) };

  return (
    <InfoSheet
      articleId="breakEven"
      title={t('breakEven.sheetTitle')}
      tip={t('breakEven.tip')}
      onClose={onClose}
      {...explanation}
    />
  );
}

function BreakEvenComparison({ plan, peopleById, options }) {
  const { t } = useTranslation('socialSecurity');
  const [chosenPersonId, setChosenPersonId] = useState(null);
  const [chosenPairIndex, setChosenPairIndex] = useState(0);
  const [isExplained, setIsExplained] = useState(false);
  const { personId, agePairs } =
    options.find((option) => option.personId === chosenPersonId) ?? options[0];
  const pairIndex = chosenPairIndex in agePairs ? chosenPairIndex : 0;
  const { earlyAge, lateAge } = agePairs[pairIndex];
  const result = useMemo(
    () => calculateBreakEven(plan, { personId, earlyAge, lateAge }),
    [plan, personId, earlyAge, lateAge],
  );
  const { series, breakEven } = result;
  const name = peopleById[personId].displayLabel;
  const legendItems = [
    { label: t('breakEven.legend', { age: lateAge }), shape: 'line' },
    { label: t('breakEven.legend', { age: earlyAge }), shape: 'dashed' },
  ];

  return (
    <Card
      title={t('breakEven.title')}
      subtitle={
        breakEven
          ? t('breakEven.summary', { name, age: breakEven.years })
          : t('breakEven.summaryWithoutCrossing', { name, age: series.at(-1).age })
      }
      onInfoPress={() => setIsExplained(true)}
      headerRight={<ChartLegend items={legendItems} />}
    >
      <BreakEvenChart
        points={series}
        earlyAge={earlyAge}
        lateAge={lateAge}
        breakEvenAge={breakEven?.age ?? null}
      />
      <View style={styles.controls}>
        <PersonSwitch
          label={t('breakEven.personLabel')}
          people={options.map((option) => peopleById[option.personId])}
          personId={personId}
          onChange={setChosenPersonId}
        />
        {agePairs.length > 1 && (
          <SegmentedControl
            isWide
            label={t('breakEven.agesLabel')}
            options={agePairs.map((pair, index) => ({
              value: index,
              label: t('breakEven.agePair', pair),
            }))}
            value={pairIndex}
            onChange={setChosenPairIndex}
          />
        )}
      </View>
      {isExplained && (
        <BreakEvenSheet result={result} name={name} onClose={() => setIsExplained(false)} />
      )}
    </Card>
  );
}

/** Compares two claim ages of one person. Renders nothing when nobody has a choice left. */
export function BreakEvenCard({ plan, peopleById }) {
  const options = listBreakEvenOptions(plan);
  return (
    options.length > 0 && (
      <BreakEvenComparison plan={plan} peopleById={peopleById} options={options} />
    )
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
});
