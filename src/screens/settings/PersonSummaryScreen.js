import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, KeyValueRow, Notice, Screen } from '../../components/common';
import { formatCurrency, formatLongDate } from '../../utils/format';
import { getProfileValues } from './profileForm';

/** The read-only profile of a partner who has joined. */
export function PersonSummaryScreen({ person, today }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const values = getProfileValues(person, today);
  const name = person.displayLabel;

  const formatAmount = (amount) => (amount ? formatCurrency(amount) : t('profile.notEntered'));
  const renderRow = (key, value) => <KeyValueRow label={t(`onboarding:${key}`)} value={value} />;

  return (
    <Screen title={name} subtitle={t('profile.subtitle.readOnly')} onClose={navigation.goBack}>
      <Card>
        <Notice
          icon="lock-outline"
          title={t('profile.readOnlyTitle', { name })}
          message={t('profile.readOnlyMessage')}
        />
        {renderRow('person.birthDate', formatLongDate(person.birthDate))}
        <KeyValueRow label={t('profile.lifeExpectancy')} value={person.lifeExpectancy} />
      </Card>
      <Card title={t('profile.groups.work')}>
        {renderRow(
          values.isRetired ? 'person.retiredAtAge_partner' : 'person.retireAge',
          person.retireAge,
        )}
        {!values.isRetired && renderRow('person.salary', formatAmount(person.salary))}
      </Card>
      <Card title={t('profile.groups.socialSecurity')}>
        {values.hasClaimedSocialSecurity
          ? renderRow('socialSecurity.currentBenefit', formatAmount(values.ssCurrentBenefit))
          : renderRow('socialSecurity.pia', formatAmount(person.ssPiaMonthly))}
        {renderRow(
          `socialSecurity.${values.hasClaimedSocialSecurity ? 'claimedAtAge' : 'claimAge'}`,
          person.ssClaimAge,
        )}
      </Card>
    </Screen>
  );
}
