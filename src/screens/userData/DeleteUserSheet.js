import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { BottomSheet, Button, Hint, Notice, useSnackbar } from '../../components/common';
import { Form, PasswordField, useAppForm } from '../../components/forms';
import { useHaptics } from '../../components/theme/haptics';
import { spacing } from '../../constants/theme';
import {
  deleteUserData,
  reauthenticate,
  selectHousehold,
  selectIsSharing,
  selectPartnerPerson,
  selectSyncStatus,
  selectUser,
} from '../../store';
import { getAuthErrorMessage, isWrongCredentialError } from '../../utils/authErrors';
import { describeRefusal } from '../../utils/describeRefusal';
import { signInSchema } from '../auth/authSchemas';

const passwordSchema = signInSchema.pick({ password: true });

/** Deletes the user's data and sign-in after a password check. It cannot close while that runs. */
export function DeleteUserSheet({ onClose }) {
  const { t } = useTranslation('userData');
  const dispatch = useDispatch();
  const haptics = useHaptics();
  const { showSnackbar } = useSnackbar();
  const email = useSelector(selectUser)?.email;
  const partner = useSelector((state) => selectIsSharing(state) && selectPartnerPerson(state));
  const hasPlan = Boolean(useSelector(selectHousehold));
  const { isOffline } = useSelector(selectSyncStatus);
  const form = useAppForm({ schema: passwordSchema, defaultValues: { password: '' } });
  const { errors, isSubmitting } = form.formState;

  function showError(name, message) {
    haptics.playWarning();
    form.setError(name, { message });
  }

  async function deleteUser({ password }) {
    try {
      await dispatch(reauthenticate({ password }));
    } catch (error) {
      if (isWrongCredentialError(error)) showError('password', t('delete.wrongPassword'));
      else showError('root', getAuthErrorMessage(error));
      return;
    }
    const { refusal } = await dispatch(deleteUserData());
    if (refusal) showError('root', describeRefusal(refusal));
    else showSnackbar(t('delete.done'));
  }

  // The field is in the fixed footer, so that the keyboard cannot scroll it out of view.
  const footer = (
    <View style={styles.footer}>
      <Form form={form}>
        <PasswordField
          name="password"
          label={t('delete.password')}
          hint={t('delete.passwordHint', { email })}
        />
      </Form>
      <Button
        variant="destructiveFilled"
        label={t('delete.confirm')}
        isBusy={isSubmitting}
        isDisabled={isOffline}
        onPress={form.handleSubmit(deleteUser)}
      />
    </View>
  );

  return (
    <BottomSheet
      isVisible
      title={t('delete.title')}
      footer={footer}
      onClose={() => !isSubmitting && onClose()}
    >
      {isOffline && (
        <Notice tone="warning" icon="cloud-off-outline" message={t('delete.offline')} />
      )}
      {errors.root && <Notice tone="error" message={errors.root.message} />}
      <Hint icon="delete-outline" iconColor="signalRed">
        {t('delete.own')}
      </Hint>
      {partner && (
        <Hint icon="account-heart-outline">
          {t('delete.partner', { name: partner.displayLabel })}
        </Hint>
      )}
      {hasPlan && <Hint icon="tray-arrow-down">{t('delete.export')}</Hint>}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md },
});
