import { parseInviteCode } from '../../../functions/shared/inviteCode';
import { selectUid } from '../selectors/sessionSelectors';
import { setPendingInviteCode } from '../slices/deviceSlice';
import { clockRead } from '../slices/environmentSlice';
import { connectionChanged, userChanged, userDataRestored } from '../slices/events';
import { queueReadFailed, storageWriteFailed, unreadableDataFound } from '../slices/noticesSlice';
import { startStorageWriter } from '../storage/storageWriter';
import { clearCachedPlan, readUserData } from '../storage/userStorage';
import { startPlanSubscription } from './planSubscription';
import { startQueueRunner } from './queueRunner';
import { bindToSignal, runForEachKey, waitForState } from './watchState';

const UNAVAILABLE_STORAGE = {
  data: { entries: [] },
  unreadableNames: [],
  orphanedNames: [],
  isQueueUnavailable: true,
};

async function runUserSession(context) {
  const { dispatch, services, uid, signal } = context;
  const { data, unreadableNames, orphanedNames, lostChangeCount, isQueueUnavailable } =
    await readUserData(services.storage, uid).catch(() => UNAVAILABLE_STORAGE);
  dispatch(userDataRestored(data));
  if (signal.aborted) return;

  const flushStorage = startStorageWriter(context, [...unreadableNames, ...orphanedNames]);
  if (unreadableNames.length > 0) dispatch(unreadableDataFound(lostChangeCount));
  if (isQueueUnavailable) dispatch(queueReadFailed());
  startPlanSubscription(context);
  startQueueRunner({ ...context, flushStorage });
}

function subscribeToAuth({ store, dispatch, services }) {
  // Auth's first state waits for a network request, so the last user's plan opens without it.
  const { lastUser } = store.getState().device;
  if (lastUser) dispatch(userChanged({ user: lastUser, isAuthenticated: false }));

  return services.auth.subscribe((user) => {
    const previousUid = selectUid(store.getState());
    dispatch(userChanged({ user, isAuthenticated: user !== null }));
    if (previousUid && previousUid !== user?.uid) {
      clearCachedPlan(services.storage, previousUid).catch(() => dispatch(storageWriteFailed()));
    }
  });
}

function subscribeToNetwork({ dispatch, services }) {
  return services.network.subscribe((isConnected) => {
    dispatch(connectionChanged({ isConnected, now: services.clock.getNow() }));
  });
}

function subscribeToLinks({ dispatch, services }) {
  function handleUrl(url) {
    const code = parseInviteCode(url);
    if (code) dispatch(setPendingInviteCode(code));
  }
  services.links.getInitialUrl().then(handleUrl);
  return services.links.subscribe(handleUrl);
}

function subscribeToResume({ dispatch, services }) {
  return services.appState.subscribeToResume(() => dispatch(clockRead(services.clock.getNow())));
}

// An exported file stays in the app's cache for its recipient, and can hold both members' data.
function deleteExportsOnMemberChange({ store, dispatch, services, signal }) {
  runForEachKey(
    store,
    (state) => [selectUid(state), state.server.plan?.household.memberIds].join(),
    () => services.share.deleteFiles().catch(() => dispatch(storageWriteFailed())),
    signal,
  );
}

async function connectServices(context) {
  const { store, signal } = context;
  await waitForState(store, (state) => state.device._persist.rehydrated, { signal });
  if (signal.aborted) return;

  for (const subscribe of [
    subscribeToNetwork,
    subscribeToAuth,
    subscribeToLinks,
    subscribeToResume,
  ]) {
    const unsubscribe = subscribe(context);
    signal.addEventListener('abort', () => unsubscribe());
  }
  deleteExportsOnMemberChange(context);
  runForEachKey(
    store,
    selectUid,
    (uid, userSignal) => uid && runUserSession({ ...bindToSignal(context, userSignal), uid }),
    signal,
  );
}

/** Connects the store to the services, and returns a function that disconnects it. */
export function startSync(context) {
  const controller = new AbortController();
  connectServices(bindToSignal(context, controller.signal));
  return () => controller.abort();
}
