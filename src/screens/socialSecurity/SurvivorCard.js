import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RANGES } from '../../../functions/shared/limits';
import { AppText, Card, Divider, IconContainer, Metric, Notice } from '../../components/common';
import { Stepper } from '../../components/forms';
import { spacing } from '../../constants/theme';
import { TONES } from '../../constants/tones';
import { calculateSurvivorOutcome, createTimeline } from '../../engine';
import { formatCurrency } from '../../utils/format';
import { formatMonthlyAmount } from '../../utils/formatText';
import { InfoSheet } from '../shared/InfoSheet';
import { PersonSwitch } from '../shared/PersonSwitch';

function getSummaryContext({ reason, isDelayed }) {
  if (reason) return 'differs';
  return isDelayed ? 'delayed' : undefined;
}

function SurvivorSheet({ outcome, values, onClose }) {
  const { t } = useTranslation('socialSecurity');
  const rows = [
    { label: t('survivor.ownRow', values), value: formatCurrency(outcome.survivorOwnMonthly) },
    {
      label: t('survivor.recordRow', values),
      hint: outcome.reason && t(`survivor.reason.${outcome.reason}`, values),
      value: formatCurrency(outcome.monthlyOnDeceasedRecord),
    },
  ];
  const monthly = formatCurrency(outcome.monthly);

  return (
    <InfoSheet
      articleId="survivor"
      title={t('survivor.title')}
      figure={formatMonthlyAmount(outcome.monthly)}
      sentence={t('survivor.sentence')}
      groups={[{ rows, total: { label: t('survivor.total'), value: monthly } }]}
      tip={t('survivor.tip')}
      onClose={onClose}
    />
  );
}

/** The survivor's benefit for either death. It starts from the plan's life expectancies. */
export function SurvivorCard({ plan, peopleById }) {
  const { t } = useTranslation('socialSecurity');
  const [chosenId, setChosenId] = useState(null);
  const [deathAges, setDeathAges] = useState({});
  const [isExplained, setIsExplained] = useState(false);
  const deceasedId = chosenId ?? plan.people[createTimeline(plan).firstDeath.personIndex].id;
  const outcome = calculateSurvivorOutcome(plan, { deceasedId, deathAge: deathAges[deceasedId] });
  const values = {
    deceased: peopleById[deceasedId].displayLabel,
    survivor: peopleById[outcome.survivorId].displayLabel,
    deathAge: outcome.deathAge,
    startAge: outcome.startAge,
    larger: formatCurrency(outcome.largerOwnMonthly),
  };

  return (
    <Card>
      <View style={styles.heading}>
        <IconContainer name="shield-account-outline" />
        <Metric
          label={t('survivor.title')}
          value={formatCurrency(outcome.monthly)}
          suffix={t('common:period.month')}
          onPress={() => setIsExplained(true)}
          style={styles.metric}
        />
      </View>
      <AppText color="textSecondary">
        {t('survivor.summary', { ...values, context: getSummaryContext(outcome) })}{' '}
        {t('survivor.bothAlive', { amount: formatCurrency(outcome.bothAliveMonthly) })}
      </AppText>
      <Divider />
      <AppText variant="captionStrong" color="textSecondary">
        {t('survivor.controlsTitle')}
      </AppText>
      <PersonSwitch
        label={t('survivor.personLabel')}
        people={plan.people}
        personId={deceasedId}
        onChange={setChosenId}
      />
      <Stepper
        label={t('survivor.ageLabel')}
        value={outcome.deathAge}
        min={outcome.minimumDeathAge}
        max={RANGES.lifeExpectancy.max}
        caption={t('survivor.ageCaption', { year: outcome.deathYear })}
        color={TONES[peopleById[deceasedId].role].color}
        onChange={(age) => setDeathAges({ ...deathAges, [deceasedId]: age })}
      />
      {outcome.reason && (
        <Notice
          title={t('survivor.reasonTitle', values)}
          message={t(`survivor.reason.${outcome.reason}`, values)}
        />
      )}
      {isExplained && (
        <SurvivorSheet outcome={outcome} values={values} onClose={() => setIsExplained(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  metric: { flex: 1 },
});
