import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AppText, ListRow, Screen, SectionHeader } from '../../components/common';
import { estimateHealthGap, getHealthGapDefaults, getQcdEligibility } from '../../engine';
import { selectActivePlan, selectActiveProjection, selectToday } from '../../store';
import { formatCompactCurrency } from '../../utils/format';
import { RowCard } from '../shared/RowCard';
import { CatchUpCard } from './CatchUpCard';

function describeHealthGap(plan, projection, t) {
  const estimate = estimateHealthGap(plan, getHealthGapDefaults(plan, projection));
  if (estimate.years.length === 0) return t('healthGap.teaserNoGap');
  if (estimate.status === 'medicaid') return t('healthGap.teaserMedicaid');
  const amount = formatCompactCurrency(estimate.annualCostPerPerson);
  return t('healthGap.teaser', { count: plan.people.length, amount });
}

function describeQcdStart(people, today, t) {
  const [oldest] = [...people].sort((left, right) => left.birthDate.localeCompare(right.birthDate));
  const { isEligible, startYear } = getQcdEligibility({ birthDate: oldest.birthDate, today });
  const context = isEligible ? 'now' : undefined;
  return t('qcd.teaser', { name: oldest.displayLabel, year: startYear, context });
}

function CalculatorRow({ teaser, ...rowProps }) {
  return (
    <ListRow {...rowProps}>
      <AppText variant="bodyStrong" color="primary">
        {teaser}
      </AppText>
    </ListRow>
  );
}

export function ToolsScreen({ navigation }) {
  const { t } = useTranslation('tools');
  const plan = useSelector(selectActivePlan);
  const projection = useSelector(selectActiveProjection);
  const today = useSelector(selectToday);
  if (!plan) return null;

  return (
    <Screen title={t('title')} subtitle={t('subtitle')} onBack={navigation.goBack}>
      <CatchUpCard people={plan.people} />
      <SectionHeader title={t('calculators')} />
      <RowCard>
        <CalculatorRow
          icon="timer-lock-open-outline"
          title={t('sepp.rowTitle')}
          subtitle={t('sepp.rowSubtitle')}
          teaser={t('sepp.teaser')}
          onPress={() => navigation.navigate('Sepp')}
        />
        <CalculatorRow
          icon="heart-pulse"
          title={t('healthGap.title')}
          subtitle={t('healthGap.subtitle')}
          teaser={describeHealthGap(plan, projection, t)}
          onPress={() => navigation.navigate('HealthGap')}
        />
        <CalculatorRow
          icon="hand-heart-outline"
          title={t('qcd.rowTitle')}
          subtitle={t('qcd.rowSubtitle')}
          teaser={describeQcdStart(plan.people, today, t)}
          onPress={() => navigation.navigate('Qcd')}
        />
      </RowCard>
    </Screen>
  );
}
