import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from './TextField';

/** `isNew` lets the system's password manager suggest a password instead of filling one in. */
export function PasswordField({ isNew = false, ...fieldProps }) {
  const { t } = useTranslation('forms');
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      action={{
        icon: isRevealed ? 'eye-off-outline' : 'eye-outline',
        label: t(isRevealed ? 'hidePassword' : 'showPassword'),
        onPress: () => setIsRevealed(!isRevealed),
      }}
      {...fieldProps}
    />
  );
}
