import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from '../common';

/** Asks before the screen is removed with unsaved changes in `form`, by button, key or swipe. */
export function DiscardPrompt({ form }) {
  const { t } = useTranslation('forms');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(form.formState.isDirty, ({ data }) => {
    if (form.hasUnsavedChanges()) {
      Keyboard.dismiss();
      setBlockedAction(data.action);
    } else {
      navigation.dispatch(data.action);
    }
  });

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isDestructive
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
