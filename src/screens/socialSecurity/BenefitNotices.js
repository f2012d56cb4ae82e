import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AppText, EmptyState, Notice } from '../../components/common';
import { selectCurrentPerson, selectUid } from '../../store';
import { formatCurrency } from '../../utils/format';

export function NoBenefits() {
  const { t } = useTranslation('socialSecurity');
  const navigation = useNavigation();
  const person = useSelector(selectCurrentPerson);

  return (
    <EmptyState
      icon="bank-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        label: t('empty.action'),
        icon: 'plus',
        onPress: () => navigation.navigate('Benefits', { personId: person.id }),
      }}
    >
      <AppText variant="caption" color="textSecondary" align="center">
        {t('empty.hint')}
      </AppText>
    </EmptyState>
  );
}

function MissingBenefitNotice({ person }) {
  const { t } = useTranslation('socialSecurity');
  const navigation = useNavigation();
  const isEditable = useSelector(selectUid) === person.ownerId;
  const name = person.displayLabel;
  const action = {
    label: t('missing.action'),
    onPress: () => navigation.navigate('Benefits', { personId: person.id }),
  };

  return (
    <Notice
      title={t('missing.title', { name })}
      message={t(isEditable ? 'missing.message' : 'missing.partnerMessage', { name })}
      action={isEditable ? action : undefined}
    />
  );
}

/** The earnings-test warning for the chosen `outcome`, and a notice for a missing benefit. */
export function BenefitNotices({ outcome, peopleById }) {
  const { t } = useTranslation('socialSecurity');
  const personWithoutBenefit = Object.values(peopleById).find(({ ssPiaMonthly }) => !ssPiaMonthly);
  const names = outcome.people
    .filter(({ hasExcessEarnings }) => hasExcessEarnings)
    .map(({ personId }) => peopleById[personId].displayLabel);

  return (
    <>
      {names.length > 0 && (
        <Notice
          tone="warning"
          icon="briefcase-clock-outline"
          title={t('earningsTest.title')}
          message={t('earningsTest.message', {
            count: names.length,
            names,
            amount: formatCurrency(outcome.withheldTotal),
          })}
        />
      )}
      {personWithoutBenefit && <MissingBenefitNotice person={personWithoutBenefit} />}
    </>
  );
}
