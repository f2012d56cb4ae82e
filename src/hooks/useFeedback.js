import { useSnackbar } from '../components/common';
import { useHaptics } from '../components/theme/haptics';
import { describeRefusal } from '../utils/describeRefusal';

/** Returns functions that report the result of a user's action with a haptic and a snackbar. */
export function useFeedback() {
  const haptics = useHaptics();
  const { showSnackbar } = useSnackbar();

  function reportSuccess(message, snackbarAction) {
    haptics.playSuccess();
    showSnackbar(message, snackbarAction);
  }

  function reportRefusal(refusal) {
    haptics.playWarning();
    showSnackbar(describeRefusal(refusal));
  }

  /** Reports the `refusal` of a thunk's outcome, or `successMessage` if it has none. */
  function reportOutcome({ refusal }, successMessage) {
    if (refusal) reportRefusal(refusal);
    else reportSuccess(successMessage);
  }

  return { reportSuccess, reportRefusal, reportOutcome };
}
