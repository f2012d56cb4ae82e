import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Notice } from '../../components/common';
import { useSaveActiveScenario } from '../../hooks/useSaveActiveScenario';
import {
  saveDraftRetireAges,
  selectActivePlan,
  selectActiveScenario,
  selectHasDraftRetireAges,
} from '../../store';
import { describeRetireAges } from '../../utils/describeScenario';

/** Warns if the sliders have unsaved positions on the scenario of `plan`, which is as saved. */
export function UnsavedAgesNotice({ plan }) {
  const { t } = useTranslation('decisions');
  const { id, name, isOwn } = useSelector(selectActiveScenario);
  const draftPlan = useSelector(selectActivePlan);
  const hasDraft = useSelector(selectHasDraftRetireAges);
  const saveActiveScenario = useSaveActiveScenario();
  if (!hasDraft || id !== plan.scenario.id) return null;

  const saveAges = () =>
    saveActiveScenario(saveDraftRetireAges, t('scenarios:done.saved', { name }));

  return (
    <Notice
      tone="warning"
      title={t('log.draft.title')}
      message={t('log.draft.message', {
        draftAges: describeRetireAges(draftPlan),
        savedAges: describeRetireAges(plan),
      })}
      // Saving to a partner's scenario would create a copy, which is not the scenario being logged.
      action={isOwn && { label: t('log.draft.action'), onPress: saveAges }}
    />
  );
}
