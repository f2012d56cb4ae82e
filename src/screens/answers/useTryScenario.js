import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';

import { useFeedback } from '../../hooks/useFeedback';
import {
  deleteScenario,
  duplicateScenario,
  selectDraftRetireAges,
  selectIsSharing,
  selectScenarios,
  setActiveScenario,
  setDraftRetireAges,
} from '../../store';
import { isSameScenario } from './scenarioMatch';

/**
 * Returns `tryItem(item)`, which activates a scenario equal to `plan` under the item's patch. It
 * creates that scenario unless one exists, and offers an undo.
 */
export function useTryScenario(plan) {
  const { t } = useTranslation('answers');
  const store = useStore();
  const dispatch = useDispatch();
  const { reportSuccess, reportRefusal } = useFeedback();

  return function tryItem({ trial: { patch }, trialLabel }) {
    const { id: sourceId, retireAges } = plan.scenario;
    const draftAges = selectDraftRetireAges(store.getState());
    const existing = selectScenarios(store.getState()).find((scenario) =>
      isSameScenario(scenario, plan, patch),
    );
    const { id, refusal } =
      existing ??
      dispatch(duplicateScenario({ id: sourceId, name: trialLabel, retireAges, ...patch }));
    if (refusal) {
      reportRefusal(refusal);
      return;
    }

    function undoTry() {
      dispatch(setActiveScenario(sourceId));
      dispatch(setDraftRetireAges(draftAges));
      if (!existing) dispatch(deleteScenario(id));
    }

    const context = !existing && selectIsSharing(store.getState()) ? 'shared' : undefined;
    dispatch(setActiveScenario(id));
    reportSuccess(t('try.done', { name: existing?.name ?? trialLabel, context }), {
      label: t('try.undo'),
      onPress: undoTry,
    });
  };
}
