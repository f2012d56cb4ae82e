import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { selectActiveScenario, selectPartnerPerson } from '../store';
import { getScenarioCopyName } from '../utils/scenarioCopyName';
import { useFeedback } from './useFeedback';

/**
 * Returns `saveActiveScenario(createThunk, savedMessage)`, which dispatches
 * `createThunk({ copyName })` and reports the outcome: `savedMessage`, the copy of a partner's
 * scenario, or the refusal.
 */
export function useSaveActiveScenario() {
  const { t } = useTranslation('common');
  const dispatch = useDispatch();
  const { reportOutcome } = useFeedback();
  const scenarioName = useSelector(selectActiveScenario)?.name;
  const partnerName = useSelector(selectPartnerPerson)?.displayLabel;

  return function saveActiveScenario(createThunk, savedMessage) {
    const copyName = getScenarioCopyName(scenarioName);
    const outcome = dispatch(createThunk({ copyName }));
    const copyMessage = t('scenarioCopy.saved', { name: copyName, partnerName });
    reportOutcome(outcome, outcome.isCopy ? copyMessage : savedMessage);
  };
}
