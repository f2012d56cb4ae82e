import { useContext } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { FieldOrderContext, useFieldRegistration } from './fieldOrder';

/** Returns the controller's `field` properties, `error` text and the props of the return key. */
export function useField(name, { isTextInput = false } = {}) {
  const { setFocus } = useFormContext();
  const { onDone } = useContext(FieldOrderContext);
  const { field, fieldState } = useController({ name });
  const nextName = useFieldRegistration(name, isTextInput);

  const returnKeyProps = nextName
    ? { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(nextName) }
    : { returnKeyType: 'done', onSubmitEditing: () => onDone?.() };

  return { ...field, error: fieldState.error?.message, returnKeyProps };
}
