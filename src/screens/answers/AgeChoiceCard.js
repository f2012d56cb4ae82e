import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText, Card, IconContainer, SignalBadge } from '../../components/common';
import { useNarrowLayout } from '../../components/theme/useNarrowLayout';
import { SIGNAL_ICONS } from '../../constants/icons';
import { spacing, wrappingFill } from '../../constants/theme';
import { selectHasDraftRetireAges } from '../../store';
import { describeAges, describeTrialOutcome } from '../../utils/trialText';
import { UnsavedAgesBar } from '../shared/UnsavedAgesBar';
import { findTrial } from './ageMapCells';

/** Describes a year sooner for a green `trial`, and a year later for any other. */
function describeNeighbor(t, map, ages, trial) {
  const [direction, yearOffset] = trial.signal === 'green' ? ['sooner', -1] : ['later', 1];
  const neighbor = findTrial(map, ages, yearOffset);
  const context = map.rows ? 'both' : undefined;
  return neighbor ? t(`map.${direction}.${neighbor.signal}`, { context }) : '';
}

/** The selected `ages` of `personIds` with their signal on `map`, and Save once they have moved. */
export function AgeChoiceCard({ plan, personIds, ages, map, dollarMode }) {
  const { t } = useTranslation('answers');
  const hasDraft = useSelector(selectHasDraftRetireAges);
  const isNarrow = useNarrowLayout();
  const trial = findTrial(map, ages);

  return (
    <Card style={styles.card}>
      <View accessible style={styles.row}>
        {!isNarrow && (
          <IconContainer
            name={SIGNAL_ICONS[trial?.signal] ?? 'view-grid-outline'}
            tone={trial?.signal}
          />
        )}
        <View style={styles.text}>
          <AppText variant="caption" color="textSecondary">
            {t('map.choice')}
          </AppText>
          <AppText variant="titleMedium">{describeAges(plan, personIds, ages)}</AppText>
        </View>
        {trial && <SignalBadge signal={trial.signal} />}
      </View>
      <AppText color="textSecondary" aria-live="polite">
        {!map && t('pending')}
        {trial &&
          t('map.choiceSummary', {
            outcome: describeTrialOutcome(trial, dollarMode),
            neighbor: describeNeighbor(t, map, ages, trial),
          })}
      </AppText>
      {hasDraft && <UnsavedAgesBar />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10 },
  text: { ...wrappingFill, flexBasis: 130 },
});
