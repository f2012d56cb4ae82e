import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { useSnackbar } from '../components/common';
import { useAppForm } from '../components/forms';
import { useHaptics } from '../components/theme/haptics';
import { describeRefusal } from '../utils/describeRefusal';

/**
 * Returns the `form` of a record whose stored form values are `values`. Fields that the user has
 * not edited follow `values`, so a save never reverts an edit that arrived from another device.
 * `commitAndClose(thunk, message)` dispatches a record thunk; a refusal keeps the editor open.
 */
export function useRecordEditor({ values, createSchema }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const haptics = useHaptics();
  const { showSnackbar } = useSnackbar();
  const form = useAppForm({
    createSchema,
    values,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  // keepDirtyValues depends on `dirtyFields`, which the form tracks only once it has been read.
  const editedFields = Object.keys(form.formState.dirtyFields);

  function commitAndClose(thunk, message) {
    // A second press during the closing transition would create the record twice.
    if (!navigation.isFocused()) return;
    const { refusal } = dispatch(thunk);
    if (refusal) {
      haptics.playWarning();
      showSnackbar(describeRefusal(refusal));
      return;
    }
    form.markSaved();
    navigation.goBack();
    haptics.playSuccess();
    showSnackbar(message);
  }

  return { form, editedFields, commitAndClose };
}
