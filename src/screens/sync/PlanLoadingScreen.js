import { useTranslation } from 'react-i18next';

import { Screen, Skeleton } from '../../components/common';

const CARD_HEIGHTS = [340, 160];

export function PlanLoadingScreen() {
  const { t } = useTranslation('sync');

  return (
    <Screen title={t('common:appName')} subtitle={t('loading.subtitle')}>
      <Skeleton cardHeights={CARD_HEIGHTS} />
    </Screen>
  );
}
