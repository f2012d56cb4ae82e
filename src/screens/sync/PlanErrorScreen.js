import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button, ErrorState, Screen } from '../../components/common';
import { retryPlanLoad } from '../../store';
import { SignOutDialog } from '../auth/SignOutDialog';

export function PlanErrorScreen() {
  const { t } = useTranslation('sync');
  const dispatch = useDispatch();
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <Screen title={t('common:appName')}>
      <ErrorState
        title={t('planError.title')}
        message={t('planError.message')}
        onRetry={() => dispatch(retryPlanLoad())}
      >
        <Button variant="text" label={t('signOut')} onPress={() => setIsSigningOut(true)} />
      </ErrorState>
      <SignOutDialog isVisible={isSigningOut} onCancel={() => setIsSigningOut(false)} />
    </Screen>
  );
}
