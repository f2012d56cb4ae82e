import { useNavigation } from '@react-navigation/native';

import { useFeedback } from './useFeedback';

/**
 * Returns `finishEditing(outcome, message)` for the outcome of a thunk. A refusal is shown and
 * keeps `form` open; otherwise the screen closes with `message`.
 */
export function useFinishEditing(form) {
  const navigation = useNavigation();
  const { reportOutcome } = useFeedback();

  return function finishEditing(outcome, message) {
    reportOutcome(outcome, message);
    if (outcome.refusal) return;
    form.markSaved();
    navigation.goBack();
  };
}
