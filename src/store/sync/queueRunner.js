import { isEntryReflected } from '../plan/entries';
import { getMembershipKey } from '../plan/membership';
import { entryRefused, entrySucceeded } from '../slices/events';
import { sendStatusChanged } from '../slices/queueSlice';
import { retryPlanLoad } from '../slices/serverSlice';
import { sendEntry } from './sendEntry';
import { bindToSignal, runForEachKey, waitForState } from './watchState';

const MAX_FAULT_COUNT = 4;
// A write that races with another device's can be denied once, and is then skipped or accepted.
const MAX_DENIAL_COUNT = 2;

/** Returns the delay after `failureCount` failures: exponential, capped, with up to 50% jitter. */
export function calculateBackoffMs(failureCount, { minBackoffMs, maxBackoffMs }) {
  const delayMs = Math.min(maxBackoffMs, minBackoffMs * 2 ** (failureCount - 1));
  return delayMs * (1 - Math.random() / 2);
}

async function attemptEntry(context, entry) {
  const { store, dispatch, signal, timing } = context;
  const controller = new AbortController();
  const slowTimer = setTimeout(
    () => dispatch(sendStatusChanged({ entryId: entry.id, status: 'slow' })),
    timing.slowSendMs,
  );
  const abortAttempt = () => controller.abort();
  signal.addEventListener('abort', abortAttempt);
  const timeout = waitForState(store, () => false, {
    signal: controller.signal,
    timeoutMs: timing.sendTimeoutMs,
  });

  const outcome = await Promise.race([
    sendEntry({ ...context, signal: controller.signal }, entry),
    timeout.then(() => ({ type: 'unreachable' })),
  ]);
  clearTimeout(slowTimer);
  signal.removeEventListener('abort', abortAttempt);
  abortAttempt();
  return outcome;
}

// Removing the entry before the listeners deliver its effect would undo it on screen for a moment.
async function completeEntry(context, entry, result) {
  const { store, dispatch, dispatchInSession, uid, signal, timing } = context;
  const isReflected = await waitForState(
    store,
    (state) => isEntryReflected(state.server.plan, { entry, result, uid }),
    { signal, timeoutMs: timing.reflectionTimeoutMs },
  );
  if (!isReflected) dispatch(retryPlanLoad());
  // The entry has landed, so it leaves the queue even if a lost connection ended the wait.
  dispatchInSession(entrySucceeded({ entry, result, uid }));
}

// A backoff ends early when the listeners recover, the membership changes or the app resumes.
function waitForRetry({ store, signal, timing }, failureCount) {
  const selectRetryKey = ({ server, environment }) =>
    [
      server.listenerStatus === 'live',
      getMembershipKey(server.plan?.household),
      environment.now,
    ].join();
  const retryKey = selectRetryKey(store.getState());
  return waitForState(store, (state) => selectRetryKey(state) !== retryKey, {
    signal,
    timeoutMs: calculateBackoffMs(failureCount, timing),
  });
}

/** Sends the first entry until it succeeds, is refused or has faulted, or `signal` is aborted. */
async function sendFirstEntry(context) {
  const { store, dispatch, signal, flushStorage } = context;
  const outcomeCounts = { fault: 0, denied: 0 };

  for (let attemptCount = 1; ; attemptCount += 1) {
    await flushStorage();
    if (signal.aborted) return;
    const [entry] = store.getState().queue.entries;
    const setStatus = (status) => dispatch(sendStatusChanged({ entryId: entry.id, status }));
    const { type, result, reason, details } = await attemptEntry(context, entry);
    if (type in outcomeCounts) outcomeCounts[type] += 1;

    if (type === 'succeeded') return completeEntry(context, entry, result);
    if (type === 'refused') return dispatch(entryRefused({ entry, reason, details }));
    if (outcomeCounts.denied === MAX_DENIAL_COUNT) {
      return dispatch(entryRefused({ entry, reason: 'denied', details: {} }));
    }
    if (outcomeCounts.fault === MAX_FAULT_COUNT) return setStatus('faulted');
    if (type === 'unreachable') setStatus('unreachable');
    if (type === 'membershipChanged') dispatch(retryPlanLoad());
    await waitForRetry(context, attemptCount);
  }
}

/** Identifies the entry to send and the user's last Retry; null while nothing can be sent. */
function selectSendKey({ queue, session, server, environment }) {
  const [entry] = queue.entries;
  const canSend =
    entry !== undefined &&
    queue.sendStatus !== 'faulted' &&
    environment.isConnected &&
    session.isAuthenticated &&
    !session.isDeletingUser &&
    server.isLoaded &&
    // The listeners' first snapshot brings the membership and the person ids up to date.
    server.listenerStatus !== 'connecting';
  return canSend ? `${entry.id}/${queue.retryCount}` : null;
}

/** Sends the queue in order, one entry at a time, each only after it has been stored. */
export function startQueueRunner(context) {
  runForEachKey(
    context.store,
    selectSendKey,
    (key, signal) =>
      key &&
      sendFirstEntry({ ...bindToSignal(context, signal), dispatchInSession: context.dispatch }),
    context.signal,
  );
}
