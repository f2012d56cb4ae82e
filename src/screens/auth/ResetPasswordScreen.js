import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { EmptyState, Screen } from '../../components/common';
import { useAppForm } from '../../components/forms';
import { resetPassword } from '../../store';
import { AuthForm } from './AuthForm';
import { resetPasswordSchema } from './authSchemas';

export function ResetPasswordScreen({ navigation, route }) {
  const { t } = useTranslation('auth', { keyPrefix: 'resetPassword' });
  const dispatch = useDispatch();
  const [recipient, setRecipient] = useState(null);
  const form = useAppForm({
    schema: resetPasswordSchema,
    defaultValues: { email: route.params?.email ?? '' },
  });

  async function sendResetLink({ email }) {
    try {
      await dispatch(resetPassword({ email }));
    } catch (error) {
      // The result must not reveal which addresses have an account.
      if (error.code !== 'auth/user-not-found') throw error;
    }
    setRecipient(email);
  }

  if (recipient) {
    return (
      <Screen title={t('title')} onBack={navigation.goBack}>
        <EmptyState
          icon="email-check-outline"
          title={t('sentTitle')}
          message={t('sentMessage', { email: recipient })}
          action={{ label: t('backToSignIn'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  return (
    <AuthForm
      form={form}
      title={t('title')}
      subtitle={t('subtitle')}
      emailHint={t('emailHint')}
      submitLabel={t('submit')}
      onSubmit={sendResetLink}
    />
  );
}
