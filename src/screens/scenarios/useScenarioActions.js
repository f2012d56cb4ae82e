import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useCountLimit } from '../../hooks/useCountLimit';
import { useFeedback } from '../../hooks/useFeedback';
import {
  deleteScenario,
  duplicateScenario,
  selectScenarios,
  setActiveScenario,
  setBaselineScenario,
  updateScenario,
} from '../../store';
import { getScenarioCopyName } from '../../utils/scenarioCopyName';

/** Returns a handler that opens the editor for a new scenario, or reports the count limit. */
export function useAddScenario() {
  const navigation = useNavigation();
  const ownCount = useSelector(selectScenarios).filter(({ isOwn }) => isOwn).length;
  return useCountLimit('scenarios', ownCount, () => navigation.navigate('ScenarioEditor'));
}

/** Returns the changes to `scenario`. Each reports its outcome in a snackbar, and returns it. */
export function useScenarioActions(scenario) {
  const { t } = useTranslation('scenarios');
  const dispatch = useDispatch();
  const { reportOutcome } = useFeedback();
  const { id } = scenario;

  function runAction(action, messageKey, name = scenario.name) {
    const outcome = dispatch(action);
    reportOutcome(outcome, t(`done.${messageKey}`, { name }));
    return outcome;
  }

  return {
    activateScenario: () => runAction(setActiveScenario(id), 'activated'),
    setBaseline: () => runAction(setBaselineScenario(id), 'baselineSet'),
    renameScenario: (name) => runAction(updateScenario({ id, name }), 'renamed', name),
    removeScenario: () => runAction(deleteScenario(id), 'deleted'),
    copyScenario() {
      const name = getScenarioCopyName(scenario.name);
      return runAction(duplicateScenario({ id, name }), 'duplicated', name);
    },
  };
}
