import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { useAppForm } from '../components/forms';
import { useFinishEditing } from './useFinishEditing';

/**
 * Returns the `form` of a record whose stored form values are `values`. Fields that the user has
 * not edited follow `values`, so a save never reverts an edit that arrived from another device.
 * `commitAndClose(thunk, message)` dispatches a record thunk; a refusal keeps the editor open.
 */
export function useRecordEditor({ values, createSchema }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const form = useAppForm({
    createSchema,
    values,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const finishEditing = useFinishEditing(form);
  // keepDirtyValues depends on `dirtyFields`, which the form tracks only once it has been read.
  const editedFields = Object.keys(form.formState.dirtyFields);

  function commitAndClose(thunk, message) {
    // A second press during the closing transition would create the record twice.
    if (navigation.isFocused()) finishEditing(dispatch(thunk), message);
  }

  return { form, editedFields, commitAndClose };
}
