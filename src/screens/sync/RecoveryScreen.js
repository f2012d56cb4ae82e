import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../components/common';

/** Replaces the navigator after a render error. The store and its queue keep running. */
export function RecoveryScreen({ resetErrorBoundary }) {
  const { t } = useTranslation('sync');

  return (
    <Screen title={t('common:appName')}>
      <EmptyState
        icon="lifebuoy"
        title={t('recovery.title')}
        message={t('recovery.message')}
        action={{
          label: t('recovery.action'),
          icon: 'refresh',
          onPress: () => resetErrorBoundary(),
        }}
      />
    </Screen>
  );
}
