import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { REFUSAL_REASONS } from '../../../functions/shared/refusalReasons';
import { getInvite, selectSyncStatus } from '../../store';

const SLOW_LOOKUP_MS = 4000;

const REASON_BY_STATUS = {
  accepted: REFUSAL_REASONS.inviteUsed,
  revoked: REFUSAL_REASONS.inviteRevoked,
  expired: REFUSAL_REASONS.inviteExpired,
};

function readOutcome({ result, refusal }) {
  if (refusal) return { status: 'refused', ...refusal };
  if (result.status === 'pending') return { status: 'found', inviterName: result.inviterName };
  return { status: 'refused', reason: REASON_BY_STATUS[result.status] };
}

/**
 * Looks up the invite `code`, and again on `retryLookup()`. A lookup that found no server repeats when
 * the connection returns. `status` is idle (no code), loading, slow, found (with `inviterName`) or
 * refused (with `reason`).
 */
export function useInviteLookup(code) {
  const dispatch = useDispatch();
  const isOffline = useSelector((state) => selectSyncStatus(state).isOffline);
  const [retryCount, setRetryCount] = useState(0);
  const [outcome, setOutcome] = useState(null);
  const requestKey = `${code}/${retryCount}`;
  const currentOutcome = outcome?.requestKey === requestKey ? outcome : null;
  const retryLookup = () => setRetryCount((count) => count + 1);

  const [wasOffline, setWasOffline] = useState(isOffline);
  if (isOffline !== wasOffline) {
    setWasOffline(isOffline);
    if (!isOffline && currentOutcome?.reason === 'unreachable') retryLookup();
  }

  useEffect(() => {
    if (!code) return undefined;
    let isCurrent = true;
    const slowTimer = setTimeout(() => setOutcome({ requestKey, status: 'slow' }), SLOW_LOOKUP_MS);
    dispatch(getInvite({ inviteId: code })).then((response) => {
      clearTimeout(slowTimer);
      if (isCurrent) setOutcome({ requestKey, ...readOutcome(response) });
    });
    return () => {
      isCurrent = false;
      clearTimeout(slowTimer);
    };
  }, [code, requestKey, dispatch]);

  return { status: code ? 'loading' : 'idle', ...currentOutcome, retryLookup };
}
