import { useTranslation } from 'react-i18next';

import { OutlinedInput } from './OutlinedInput';
import { useTextInputField } from './useField';

/** Free text. `counterMax` shows a character counter; longer text is an error, never truncated. */
export function TextField({ name, counterMax, ...inputProps }) {
  const { t } = useTranslation('forms');
  const { ref, value, onChange, onBlur, error, returnKeyProps } = useTextInputField(name);
  const text = value ?? '';

  return (
    <OutlinedInput
      ref={ref}
      value={text}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      counter={counterMax && t('characterCount', { length: text.length, max: counterMax })}
      {...(!inputProps.multiline && returnKeyProps)}
      {...inputProps}
    />
  );
}
