import { useState } from 'react';
import { Platform } from 'react-native';

import { parseFormValue } from '../../utils/valueTypes';
import { OutlinedInput } from './OutlinedInput';
import { useTextInputField } from './useField';

/** A keypad with digits, a period and a minus. The number pads of iOS have no minus. */
export const SIGNED_KEYPAD = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});

function formatFormValue(valueType, formValue) {
  const { value, error } = parseFormValue(valueType, formValue);
  if (error) return formValue;
  return value === null ? '' : valueType.format(value);
}

/**
 * A text input for an entry of `VALUE_TYPES`. The form holds the parsed value, null for a blank
 * field, or the text itself while it does not parse. Typed text is formatted only on blur.
 */
export function ParsedField({ name, valueType, ...inputProps }) {
  const { ref, value, onChange, onBlur, error, returnKeyProps } = useTextInputField(name);
  const [draft, setDraft] = useState(null);
  // `setValue` or `reset` on the focused field replaces the draft.
  const isDraftCurrent = draft !== null && draft.formValue === value;

  function handleChangeText(text) {
    const result = parseFormValue(valueType, text);
    const formValue = result.error ? text : result.value;
    setDraft({ text, formValue });
    onChange(formValue);
  }

  function handleBlur() {
    setDraft(null);
    onBlur();
  }

  return (
    <OutlinedInput
      ref={ref}
      value={isDraftCurrent ? draft.text : formatFormValue(valueType, value)}
      onChangeText={handleChangeText}
      onBlur={handleBlur}
      error={error}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      selectTextOnFocus
      {...returnKeyProps}
      {...inputProps}
    />
  );
}
