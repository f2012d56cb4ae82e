import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/common';
import { AccountsIllustration } from '../shared/AccountsIllustration';
import { AddAccountPrompt } from '../shared/AddAccountPrompt';
import { PlanNotices } from '../shared/PlanNotices';
import { HouseholdButton } from './HouseholdButton';
import { SetupChecklist } from './SetupChecklist';

/** The Dashboard while the plan has no account. `name` is the user's. */
export function EmptyDashboard({ name }) {
  const { t } = useTranslation('dashboard');

  return (
    <Screen
      title={t('empty.greeting', { name })}
      subtitle={t('empty.subtitle')}
      headerRight={<HouseholdButton />}
    >
      <AddAccountPrompt
        illustration={<AccountsIllustration />}
        title={t('empty.title')}
        message={t('empty.message')}
        actionLabel={t('empty.action')}
      />
      <PlanNotices />
      <SetupChecklist />
    </Screen>
  );
}
