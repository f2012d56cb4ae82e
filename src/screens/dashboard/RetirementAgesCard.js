import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Card, DividedList, ListRow, PersonAvatar } from '../../components/common';
import { AgeSlider } from '../../components/forms/AgeSlider';
import { spacing } from '../../constants/theme';
import { listAdjustablePeople, resolvePerson } from '../../engine';
import { selectHasDraftRetireAges } from '../../store';
import { getShortName } from '../../utils/describeScenario';
import { UnsavedAgesBar } from '../shared/UnsavedAgesBar';
import { useLivePlan } from './LivePlan';

function PersonSlider({ person, minimumAge }) {
  const { id, displayLabel, role } = person;
  const { plan, previewAge, commitAge } = useLivePlan();
  const { retireAge, retirementYear } = resolvePerson(person, plan);
  const handleChange = useCallback((age) => previewAge(id, age), [id, previewAge]);
  const handleComplete = useCallback((age) => commitAge(id, age), [id, commitAge]);

  return (
    <View style={styles.slider}>
      <AgeSlider
        name={displayLabel}
        role={role}
        value={retireAge}
        year={retirementYear}
        minimumAge={minimumAge}
        onChange={handleChange}
        onSlidingComplete={handleComplete}
      />
    </View>
  );
}

/** Row of a person who has retired, or who still works at an age beyond the slider's range. */
function FixedAgeRow({ person, plan }) {
  const { t } = useTranslation('dashboard');
  const { hasRetired, retireAge } = resolvePerson(person, plan);

  return (
    <ListRow
      leading={<PersonAvatar name={person.displayLabel} role={person.role} />}
      title={t(hasRetired ? 'ages.retired' : 'ages.fixed', {
        name: getShortName(person),
        age: retireAge,
      })}
    />
  );
}

export function RetirementAgesCard({ plan }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const hasDraft = useSelector(selectHasDraftRetireAges);
  const adjustablePeople = listAdjustablePeople(plan);

  function renderPerson(person) {
    const adjustable = adjustablePeople.find(({ id }) => id === person.id);
    if (!adjustable) return <FixedAgeRow key={person.id} person={person} plan={plan} />;
    return <PersonSlider key={person.id} person={person} minimumAge={adjustable.minimumAge} />;
  }

  return (
    <Card padding="rows" style={styles.card}>
      <DividedList inset={0}>
        {/* The bar is first so that its height comes out of the chart and no slider moves. */}
        {hasDraft && <UnsavedAgesBar />}
        {plan.people.map(renderPerson)}
        {plan.people.length === 1 && (
          <ListRow
            icon="account-plus-outline"
            tone="spouse"
            title={t('ages.addPartner')}
            subtitle={t('ages.addPartnerHint')}
            onPress={() => navigation.navigate('Profile')}
          />
        )}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
  slider: { paddingTop: spacing.md },
});
