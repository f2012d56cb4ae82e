import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';

/**
 * `useForm` validated by the zod `schema`, or by `createSchema(values)` when fields or limits depend
 * on other fields. The result also has `markSaved()`, which a screen calls after a save or delete
 * and before it navigates, so that no discard prompt appears.
 */
export function useAppForm({ schema, createSchema = () => schema, ...options }) {
  const form = useForm({
    resolver: (values, ...rest) => zodResolver(createSchema(values))(values, ...rest),
    mode: 'onTouched',
    // `Form` focuses the first error in layout order; the library would use registration order.
    shouldFocusError: false,
    ...options,
  });
  const { isDirty } = form.formState;
  // `isDirty` updates on the next render, which is after a navigation in the same handler.
  const isSavedRef = useRef(false);

  useEffect(() => {
    isSavedRef.current = false;
  }, [isDirty]);

  return {
    ...form,
    hasUnsavedChanges: () => isDirty && !isSavedRef.current,
    markSaved() {
      isSavedRef.current = true;
      form.reset(form.getValues());
    },
  };
}
