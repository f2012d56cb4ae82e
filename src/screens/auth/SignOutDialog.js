import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ConfirmDialog } from '../../components/common';
import { selectHousehold, selectSyncStatus, signOut } from '../../store';

/** Confirms signing out, with a warning when the queue holds changes that would be lost. */
export function SignOutDialog({ isVisible, onCancel }) {
  const { t } = useTranslation('auth', { keyPrefix: 'signOut' });
  const dispatch = useDispatch();
  const { pendingCount } = useSelector(selectSyncStatus);
  const hasPlan = Boolean(useSelector(selectHousehold));
  const hasUnsentChanges = pendingCount > 0;
  const syncedMessage = t(hasPlan ? 'message' : 'messageWithoutPlan');

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t(hasUnsentChanges ? 'unsentTitle' : 'title')}
      message={hasUnsentChanges ? t('unsentMessage', { count: pendingCount }) : syncedMessage}
      confirmLabel={t(hasUnsentChanges ? 'unsentAction' : 'action')}
      isDestructive={hasUnsentChanges}
      onConfirm={() => dispatch(signOut())}
      onCancel={onCancel}
    />
  );
}
