import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button, Notice } from '../../components/common';
import { PasswordField, useAppForm } from '../../components/forms';
import { createUserAccount } from '../../store';
import { AuthForm } from './AuthForm';
import { createAccountSchema, MIN_PASSWORD_LENGTH } from './authSchemas';

export function CreateAccountScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const form = useAppForm({
    schema: createAccountSchema,
    defaultValues: { email: route.params?.email ?? '', password: '' },
  });

  return (
    <AuthForm
      form={form}
      title={t('createAccount.title')}
      subtitle={t('createAccount.subtitle')}
      emailHint={t('createAccount.emailHint')}
      submitLabel={t('createAccount.title')}
      onSubmit={(credentials) => dispatch(createUserAccount(credentials))}
      links={
        <>
          <Notice icon="lock-outline" message={t('createAccount.ownAccount')} />
          <Button
            variant="text"
            label={t('createAccount.signInInstead')}
            onPress={() => navigation.replace('SignIn', { email: form.getValues('email') })}
          />
        </>
      }
    >
      <PasswordField
        name="password"
        label={t('password')}
        hint={t('createAccount.passwordHint', { min: MIN_PASSWORD_LENGTH })}
        isNew
      />
    </AuthForm>
  );
}
