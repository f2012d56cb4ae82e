import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../components/common';
import { AccountsIllustration } from '../shared/AccountsIllustration';
import { PlanNotices } from '../shared/PlanNotices';
import { HouseholdButton } from './HouseholdButton';
import { SetupChecklist } from './SetupChecklist';

/** The Dashboard while the plan has no account. `name` is the user's. */
export function EmptyDashboard({ name }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();

  return (
    <Screen
      title={t('empty.greeting', { name })}
      subtitle={t('empty.subtitle')}
      headerRight={<HouseholdButton />}
    >
      <EmptyState
        illustration={<AccountsIllustration />}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{
          label: t('empty.action'),
          icon: 'plus',
          onPress: () => navigation.navigate('AccountEditor'),
        }}
      />
      <PlanNotices />
      <SetupChecklist />
    </Screen>
  );
}
