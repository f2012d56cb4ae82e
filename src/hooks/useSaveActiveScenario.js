import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useSnackbar } from '../components/common';
import { useHaptics } from '../components/theme/haptics';
import { selectActiveScenario, selectPartnerPerson } from '../store';
import { describeRefusal } from '../utils/describeRefusal';
import { getScenarioCopyName } from '../utils/scenarioCopyName';

/**
 * Returns `saveActiveScenario(createThunk, savedMessage)`, which dispatches
 * `createThunk({ copyName })` and reports the outcome: `savedMessage`, the copy of a partner's
 * scenario, or the refusal.
 */
export function useSaveActiveScenario() {
  const { t } = useTranslation('common');
  const dispatch = useDispatch();
  const haptics = useHaptics();
  const { showSnackbar } = useSnackbar();
  const scenarioName = useSelector(selectActiveScenario)?.name;
  const partnerName = useSelector(selectPartnerPerson)?.displayLabel;

  return function saveActiveScenario(createThunk, savedMessage) {
    const copyName = getScenarioCopyName(scenarioName);
    const { refusal, isCopy } = dispatch(createThunk({ copyName }));
    if (refusal) {
      haptics.playWarning();
      showSnackbar(describeRefusal(refusal));
      return;
    }
    haptics.playSuccess();
    showSnackbar(isCopy ? t('scenarioCopy.saved', { name: copyName, partnerName }) : savedMessage);
  };
}
