import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { RetirementAgeGrid } from '../../components/charts';
import { AppText, Button, Card, Divider, SignalBadge } from '../../components/common';
import { SIGNAL_ICONS } from '../../constants/icons';
import { spacing } from '../../constants/theme';
import { createTimeline } from '../../engine';
import { selectDollarMode, selectRetireAges, setDraftRetireAges } from '../../store';
import { formatCellAmount } from '../../utils/format';
import { describeTrialOutcome, getPersonName } from '../../utils/trialText';
import { AgeChoiceCard } from './AgeChoiceCard';
import { findTrial, getCellAges, listPersonIds } from './ageMapCells';
import { useAgeMap } from './useAgeMap';

/** The grid for `plan`, a saved scenario in which someone's retirement age is adjustable. */
export function AgeMapCards({ plan }) {
  const { t } = useTranslation('answers');
  const dispatch = useDispatch();
  const dollarMode = useSelector(selectDollarMode);
  const ages = useSelector(selectRetireAges);
  const { axes, map, recenterMap } = useAgeMap(plan, ages);
  const { endYear, youngest } = createTimeline(plan);

  function describeAxis({ personId, ages: axisAges }) {
    const { displayLabel, role } = plan.people.find(({ id }) => id === personId);
    return { name: displayLabel, role, ages: axisAges, selectedAge: ages[personId] };
  }

  function getCell(columnAge, rowAge) {
    const trial = findTrial(map, getCellAges(axes, columnAge, rowAge));
    if (!trial) return undefined;
    const { signal, depletionYear, endingBalance } = trial;
    const text =
      signal === 'red'
        ? t('map.depletionAge', { age: depletionYear - youngest.birthYear })
        : formatCellAmount(endingBalance[dollarMode]);
    return { signal, text, description: describeTrialOutcome(trial, dollarMode) };
  }

  return (
    <>
      <Card style={styles.card}>
        <RetirementAgeGrid
          columnAxis={describeAxis(axes.columns)}
          rowAxis={axes.rows ? describeAxis(axes.rows) : undefined}
          getCell={getCell}
          onSelect={(...cell) => dispatch(setDraftRetireAges(getCellAges(axes, ...cell)))}
        />
        <Divider />
        <View aria-hidden style={styles.legend}>
          {Object.keys(SIGNAL_ICONS).map((signal) => (
            <SignalBadge key={signal} signal={signal} />
          ))}
        </View>
        <AppText variant="caption" color="textSecondary" align="center">
          {t('map.caption', {
            context: plan.people.length > 1 ? 'couple' : undefined,
            dollars: t(`common:dollars.name.${dollarMode}`),
            name: getPersonName(plan, youngest.id),
            year: endYear,
          })}
        </AppText>
      </Card>
      <AgeChoiceCard
        plan={plan}
        personIds={listPersonIds(axes)}
        ages={ages}
        map={map}
        dollarMode={dollarMode}
      />
      {recenterMap && (
        <Button
          variant="tonal"
          icon="image-filter-center-focus"
          label={t('map.recenter')}
          onPress={recenterMap}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: 10 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
});
