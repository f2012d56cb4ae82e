import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { EmptyState, Notice, Screen, Skeleton } from '../../components/common';
import { listAdjustablePeople, RETIRE_AGE_RANGE } from '../../engine';
import { usePreviewedPartner } from '../../hooks/usePreviewedPartner';
import { selectActiveScenario, selectScenarioPlan, selectSharedScenarioPlan } from '../../store';
import { AddAccountPrompt } from '../shared/AddAccountPrompt';
import { PlanNotices } from '../shared/PlanNotices';
import { AgeMapCards } from './AgeMapCards';

function AgeMapBody({ plan, previewedPartner, navigation }) {
  const { t } = useTranslation('answers');
  if (!plan) return <Skeleton cardHeights={[460, 110]} />;

  if (listAdjustablePeople(plan).length === 0) {
    return (
      <EmptyState
        icon="beach"
        title={t('map.fixedTitle')}
        message={t('earliest.fixedSentence', { maximumAge: RETIRE_AGE_RANGE.max })}
        action={{ label: t('map.fixedAction'), onPress: () => navigation.goBack() }}
      />
    );
  }
  if (plan.accounts.length === 0) {
    return previewedPartner ? (
      <EmptyState
        icon="view-grid-outline"
        title={t('dashboard:preview.emptyTitle')}
        message={t('dashboard:preview.emptyMessage')}
      />
    ) : (
      <AddAccountPrompt
        icon="view-grid-outline"
        title={t('map.emptyTitle')}
        message={t('map.emptyMessage')}
        actionLabel={t('map.emptyAction')}
      />
    );
  }

  return (
    <>
      {previewedPartner && (
        <Notice
          icon="eye-outline"
          title={t('dashboard:preview.heading')}
          message={t('dashboard:preview.title', { name: previewedPartner.displayLabel })}
        />
      )}
      <AgeMapCards key={plan.scenario.id} plan={plan} />
      <PlanNotices />
    </>
  );
}

export function AgeMapScreen({ navigation }) {
  const { t } = useTranslation('answers');
  const previewedPartner = usePreviewedPartner();
  const selectPlan = previewedPartner ? selectSharedScenarioPlan : selectScenarioPlan;
  const plan = useSelector((state) => selectPlan(state, selectActiveScenario(state)?.id));
  const workerCount = plan?.accounts.length > 0 ? listAdjustablePeople(plan).length : 0;
  const context = workerCount === 1 ? 'single' : undefined;

  return (
    <Screen
      title={t('map.title')}
      subtitle={workerCount > 0 ? t('map.subtitle', { context }) : undefined}
      onBack={navigation.goBack}
    >
      <AgeMapBody plan={plan} previewedPartner={previewedPartner} navigation={navigation} />
    </Screen>
  );
}
