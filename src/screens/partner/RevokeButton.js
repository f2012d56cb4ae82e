import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button, ConfirmDialog } from '../../components/common';
import { revokeInvite } from '../../store';
import { CallStatus, isCallDelayed } from './CallStatus';

/**
 * Revokes `inviteId` after a confirmation, whose text is under `keyPrefix` in partner.json and may
 * use `name`. `call` is `useQueuedCall('revokeInvite')`. Children join the dialog.
 */
export function RevokeButton({ inviteId, call, keyPrefix, name, children }) {
  const { t } = useTranslation('partner', { keyPrefix });
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const callStatus = <CallStatus call={call} action={keyPrefix} />;
  if (isCallDelayed(call)) return callStatus;

  function confirmRevoke() {
    setIsConfirming(false);
    dispatch(revokeInvite({ inviteId }));
  }

  return (
    <>
      {callStatus}
      <Button
        variant="destructive"
        label={t('action')}
        isBusy={call.isUnsent}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={t('title', { name })}
        confirmLabel={t('confirm')}
        cancelLabel={t('cancel')}
        onConfirm={confirmRevoke}
        onCancel={() => setIsConfirming(false)}
      >
        {children}
      </ConfirmDialog>
    </>
  );
}
