import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button, ButtonRow, Notice } from '../../components/common';
import { discardEntry, retryQueue } from '../../store';
import { describeRefusal } from '../../utils/describeRefusal';

const ICON_BY_STATUS = {
  slow: 'timer-sand',
  queued: 'cloud-off-outline',
  faulted: 'alert-outline',
};

/** Whether `CallStatus` replaces the button that started `call`, a result of `useQueuedCall`. */
export const isCallDelayed = (call) => call.status in ICON_BY_STATUS;

/** The refusal or delay of `call`. `action` is the key of its titles under `call` in partner.json. */
export function CallStatus({ call, action }) {
  const { t } = useTranslation('partner');
  const dispatch = useDispatch();
  const { status, callId } = call;
  if (status === 'refused') return <Notice tone="error" message={describeRefusal(call)} />;
  if (!isCallDelayed(call)) return null;

  return (
    <>
      <Notice
        tone="warning"
        icon={ICON_BY_STATUS[status]}
        title={t(`call.${action}.${status}`)}
        message={t(`call.message.${status}`)}
      />
      {status !== 'faulted' && (
        <ButtonRow>
          {/* A slow call has already been sent, so discarding it would not stop it. */}
          {status === 'queued' && (
            <Button
              isCompact
              variant="outlined"
              label={t('call.discard')}
              onPress={() => dispatch(discardEntry(callId))}
            />
          )}
          <Button
            isCompact
            variant="tonal"
            label={t('common:actions.retry')}
            onPress={() => dispatch(retryQueue())}
          />
        </ButtonRow>
      )}
    </>
  );
}
