import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Button, Screen } from '../common';
import { DiscardPrompt } from './DiscardPrompt';
import { Form } from './Form';
import { FormScrollContext } from './useScrollOnFocus';

// Leaves room between the focused input and the keyboard for a hint or an error.
const KEYBOARD_OFFSET = 72;

/**
 * A `Screen` that edits `form`, a result of `useAppForm`, and keeps the focused field above the
 * keyboard. With `onSubmit(values)` it has a footer button, which is busy while that runs.
 * `shouldSubmitOnDone` also submits from the last field's return key. Other props go to `Screen`.
 */
export function FormScreen({
  form,
  onSubmit,
  submitLabel,
  isBusy = false,
  shouldSubmitOnDone = false,
  hasDiscardPrompt = Boolean(onSubmit),
  children,
  ...screenProps
}) {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const isSubmitting = form.formState.isSubmitting || isBusy;

  function submitForm() {
    if (!isSubmitting) form.handleSubmit(onSubmit)();
  }

  return (
    <Form form={form} onDone={shouldSubmitOnDone ? submitForm : undefined}>
      <FormScrollContext value={scrollRef}>
        <Screen
          ScrollComponent={KeyboardAwareScrollView}
          scrollProps={{
            ref: scrollRef,
            bottomOffset: KEYBOARD_OFFSET,
            keyboardDismissMode: 'interactive',
          }}
          footer={
            onSubmit && (
              <Button
                label={submitLabel ?? t('actions.save')}
                isBusy={isSubmitting}
                onPress={submitForm}
              />
            )
          }
          {...screenProps}
        >
          {children}
        </Screen>
      </FormScrollContext>
      {hasDiscardPrompt && <DiscardPrompt form={form} />}
    </Form>
  );
}
