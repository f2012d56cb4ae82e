// Each action waits for its control, and then for the validation or save that it starts.
import { act, fireEvent, screen } from '@testing-library/react-native';

export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Types into each field of `textByLabel` and leaves it. */
export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    const input = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(input, text));
    await act(async () => fireEvent(input, 'blur'));
  }
}

export async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
