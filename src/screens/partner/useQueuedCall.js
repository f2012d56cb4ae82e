import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { dismissNotice, selectCallState, selectQueuedCallId } from '../../store';

const UNSENT_STATUSES = ['sending', 'slow', 'queued', 'faulted'];

/**
 * Follows the latest queued call of the callable `name`, including one from before a restart.
 * Returns its `selectCallState` with `callId`, `isUnsent` and `reset()`. The focused screen shows a
 * refusal itself, so the header's notice for it is dismissed.
 */
export function useQueuedCall(name) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const queuedCallId = useSelector((state) => selectQueuedCallId(state, name));
  const [callId, setCallId] = useState(null);
  if (queuedCallId && queuedCallId !== callId) setCallId(queuedCallId);
  const callState = useSelector((state) => selectCallState(state, callId));
  const isRefused = callState.status === 'refused';

  useEffect(() => {
    if (isRefused && isFocused) dispatch(dismissNotice(callId));
  }, [isRefused, isFocused, callId, dispatch]);

  return {
    ...callState,
    callId,
    isUnsent: UNSENT_STATUSES.includes(callState.status),
    reset: () => setCallId(null),
  };
}
