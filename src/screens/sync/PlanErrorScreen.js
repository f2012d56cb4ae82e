import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button, ErrorState, Screen } from '../../components/common';
import { retryPlanLoad, signOut } from '../../store';

export function PlanErrorScreen() {
  const { t } = useTranslation('sync');
  const dispatch = useDispatch();

  return (
    <Screen title={t('common:appName')}>
      <ErrorState
        title={t('planError.title')}
        message={t('planError.message')}
        onRetry={() => dispatch(retryPlanLoad())}
      >
        <Button variant="text" label={t('signOut')} onPress={() => dispatch(signOut())} />
      </ErrorState>
    </Screen>
  );
}
