import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/common';
import { PasswordField, useAppForm } from '../../components/forms';
import { signIn } from '../../store';
import { AuthForm } from './AuthForm';
import { signInSchema } from './authSchemas';

export function SignInScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const form = useAppForm({
    schema: signInSchema,
    defaultValues: { email: route.params?.email ?? '', password: '' },
  });
  const getEmailParams = () => ({ email: form.getValues('email') });

  return (
    <AuthForm
      form={form}
      title={t('signIn.title')}
      subtitle={t('signIn.subtitle')}
      submitLabel={t('signIn.title')}
      onSubmit={(credentials) => dispatch(signIn(credentials))}
      links={
        <View>
          <Button
            variant="text"
            label={t('signIn.forgotPassword')}
            onPress={() => navigation.navigate('ResetPassword', getEmailParams())}
          />
          <Button
            variant="text"
            label={t('signIn.createInstead')}
            onPress={() => navigation.replace('CreateAccount', getEmailParams())}
          />
        </View>
      }
    >
      <PasswordField name="password" label={t('password')} />
    </AuthForm>
  );
}
