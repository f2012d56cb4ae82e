import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Card, Notice } from '../../components/common';
import { FormScreen, TextField } from '../../components/forms';
import { useHaptics } from '../../components/theme/haptics';
import { getAuthErrorMessage } from '../../utils/authErrors';

/**
 * A screen with an email field, the fields in `children` and a submit button, followed by `links`.
 * It shows the Auth error with which `onSubmit(values)` rejects.
 */
export function AuthForm({ form, emailHint, submitLabel, onSubmit, links, children, ...header }) {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const haptics = useHaptics();
  const { errors, isSubmitting } = form.formState;

  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      haptics.playWarning();
      form.setError('root', { message: getAuthErrorMessage(error) });
    }
  }

  return (
    <FormScreen
      {...header}
      form={form}
      onBack={navigation.goBack}
      onSubmit={submitValues}
      shouldSubmitOnDone
      hasDiscardPrompt={false}
      footer={null}
    >
      <Card>
        <TextField
          name="email"
          label={t('email')}
          hint={emailHint}
          keyboardType="email-address"
          autoCapitalize="none"
          autoComplete="email"
          textContentType="username"
          autoCorrect={false}
        />
        {children}
        {errors.root && <Notice tone="error" message={errors.root.message} />}
        <Button
          label={submitLabel}
          isBusy={isSubmitting}
          onPress={form.handleSubmit(submitValues)}
        />
      </Card>
      {links}
    </FormScreen>
  );
}
