import { useEffect, useEffectEvent } from 'react';
import { FormProvider, get } from 'react-hook-form';

import { useHaptics } from '../theme/haptics';
import { FieldOrderContext, useFieldOrder } from './fieldOrder';

/**
 * Connects the fields in `children` to `form`, a result of `useAppForm`. The return key of the last
 * text input calls `onDone`, if given. An invalid submit focuses the first field with an error.
 */
export function Form({ form, onDone, children }) {
  const fieldOrder = useFieldOrder();
  const haptics = useHaptics();
  const { errors, submitCount } = form.formState;

  const focusFirstError = useEffectEvent(() => {
    const invalidField = fieldOrder.fields.find(({ name }) => get(errors, name));
    if (!invalidField) return;
    haptics.playWarning();
    form.setFocus(invalidField.name);
  });

  useEffect(() => {
    if (submitCount > 0) focusFirstError();
  }, [submitCount]);

  return (
    <FormProvider {...form}>
      <FieldOrderContext value={{ ...fieldOrder, onDone }}>{children}</FieldOrderContext>
    </FormProvider>
  );
}
