import { useContext } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { FieldOrderContext, useFieldRegistration } from './fieldOrder';
import { useScrollOnFocus } from './useScrollOnFocus';

function useRegisteredField(name, isTextInput) {
  const { field, fieldState } = useController({ name });
  const nextName = useFieldRegistration(name, isTextInput);
  return { ...field, error: fieldState.error?.message, nextName };
}

/**
 * Binds a control that is not a text input. Returns `{ value, onChange, error, viewRef }`; an
 * invalid submit scrolls to the view that has `viewRef`.
 */
export function useField(name) {
  const { ref, value, onChange, error } = useRegisteredField(name, false);
  return { value, onChange, error, viewRef: useScrollOnFocus(ref) };
}

/** Binds a text input. Returns the controller's `field`, `error` and the return key's props. */
export function useTextInputField(name) {
  const { setFocus } = useFormContext();
  const { onDone } = useContext(FieldOrderContext);
  const { nextName, ...field } = useRegisteredField(name, true);

  const returnKeyProps = nextName
    ? { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(nextName) }
    : { returnKeyType: 'done', onSubmitEditing: () => onDone?.() };

  return { ...field, returnKeyProps };
}
