import { fireEvent, render, screen } from '@testing-library/react-native';
import { act } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import '../../../i18n';
import { Button } from '../../common';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { DatePickerProvider, Form, useAppForm } from '..';

function PickerStandIn({ isVisible, value, onConfirm }) {
  return isVisible && <Button label={`Pick ${value}`} onPress={() => onConfirm(value)} />;
}

export function Providers({ children }) {
  return (
    <SafeAreaProvider>
      <ThemeProvider>
        <DatePickerProvider value={PickerStandIn}>{children}</DatePickerProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

function TestForm({ formOptions, onSubmit, onDone, children }) {
  const form = useAppForm(formOptions);
  return (
    <Form form={form} onDone={onDone}>
      {children}
      <Button label="Save" onPress={form.handleSubmit((values) => onSubmit(values))} />
    </Form>
  );
}

/** Renders `fields` in a form with a Save button, and returns the mocks of its callbacks. */
export async function renderForm(fields, formOptions) {
  const callbacks = { onSubmit: jest.fn(), onDone: jest.fn() };
  render(
    <TestForm formOptions={formOptions} {...callbacks}>
      {fields}
    </TestForm>,
    { wrapper: Providers },
  );
  await act(async () => {});
  return callbacks;
}

export async function fireFieldEvent(label, eventName, ...eventData) {
  await act(async () => fireEvent(screen.getByLabelText(label), eventName, ...eventData));
}

export async function enterText(label, text) {
  await fireFieldEvent(label, 'changeText', text);
  await fireFieldEvent(label, 'blur');
}

export async function pressText(text) {
  await act(async () => fireEvent.press(screen.getByText(text)));
}
