import { useNavigation } from '@react-navigation/native';

import { useSnackbar } from '../components/common';
import { useHaptics } from '../components/theme/haptics';
import { describeRefusal } from '../utils/describeRefusal';

/**
 * Returns `finishEditing(outcome, message)` for the outcome of a thunk. A refusal is shown and
 * keeps `form` open; otherwise the screen closes with `message`.
 */
export function useFinishEditing(form) {
  const navigation = useNavigation();
  const haptics = useHaptics();
  const { showSnackbar } = useSnackbar();

  return function finishEditing({ refusal }, message) {
    if (refusal) {
      haptics.playWarning();
      showSnackbar(describeRefusal(refusal));
      return;
    }
    haptics.playSuccess();
    showSnackbar(message);
    form.markSaved();
    navigation.goBack();
  };
}
