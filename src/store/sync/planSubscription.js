import {
  derivePersonIdMap,
  findCurrentPerson,
  getMembershipKey,
  getPartnerId,
} from '../plan/membership';
import { partnerLeft, planReceived, serverTimedOut, sharingStarted } from '../slices/events';
import { privateSnapshotReceived } from '../slices/serverSlice';
import { bindToSignal, runForEachKey } from './watchState';

/** While a join or a separation moves records, a listener can report a plan that is partly gone. */
function isComplete(records, uid) {
  return (
    findCurrentPerson(records.people, uid) !== null && Object.keys(records.scenarios).length > 0
  );
}

const hasPartner = (plan) => plan?.household.memberIds.length > 1;

/** A decision never changes, so its private snapshot is read once and needs no listener. */
function createPrivateSnapshotLoader({ store, dispatch, services, uid }) {
  const requestedIds = new Set();
  return ({ id: decisionId, householdId, loggedBy }) => {
    const isLoaded = decisionId in store.getState().server.privateSnapshots;
    if (loggedBy !== uid || isLoaded || requestedIds.has(decisionId)) return;
    requestedIds.add(decisionId);
    services.plan.fetchPrivateSnapshot({ householdId, decisionId, uid }).then(
      (snapshot) => dispatch(privateSnapshotReceived({ decisionId, snapshot })),
      // The next plan snapshot requests it again.
      () => requestedIds.delete(decisionId),
    );
  };
}

function listenToPlan(context) {
  const { store, dispatch, services, uid, signal, timing } = context;
  const getStoredPlan = () => store.getState().server.plan;
  const loadPrivateSnapshot = createPrivateSnapshotLoader(context);
  let household = null;
  let records = null;
  let isHouseholdCurrent = false;
  let unsubscribeFromHousehold = null;
  let unsubscribeFromRecords = null;
  let timeoutTimer = null;
  let resubscribeTimer = null;

  function startTimeout() {
    timeoutTimer ??= setTimeout(handleTimeout, timing.listenerTimeoutMs);
  }

  function handleTimeout() {
    dispatch(serverTimedOut());
    services.plan.resetConnection();
  }

  function publishPlan(plan) {
    clearTimeout(timeoutTimer);
    timeoutTimer = null;
    const personIdMap = derivePersonIdMap(getStoredPlan(), plan, uid);
    const wasAlone = store.getState().server.isLoaded && !hasPartner(getStoredPlan());
    if (wasAlone && hasPartner(plan)) dispatch(sharingStarted());
    dispatch(planReceived({ plan, personIdMap, now: services.clock.getNow() }));
  }

  function publishIfCurrent() {
    if (!isHouseholdCurrent || !records || !isComplete(records, uid)) return;
    publishPlan({ household, ...records });
    Object.values(records.decisions).forEach(loadPrivateSnapshot);
  }

  function handleRecords(currentRecords) {
    records = currentRecords;
    startTimeout();
    publishIfCurrent();
  }

  // Between two households the query can be empty for a moment, so a second read confirms it.
  async function confirmNoHousehold() {
    const isConfirmed = !getStoredPlan() || !(await services.plan.fetchHousehold(uid));
    if (isConfirmed && !household) publishPlan(null);
  }

  function removeFormerPartner() {
    const storedPlan = getStoredPlan();
    const partnerId = storedPlan && getPartnerId(storedPlan.household, uid);
    if (partnerId && !household?.memberIds.includes(partnerId)) dispatch(partnerLeft(uid));
  }

  function subscribeToRecords() {
    unsubscribeFromRecords?.();
    records = null;
    unsubscribeFromRecords =
      household &&
      services.plan.subscribeToRecords(
        { householdId: household.id, uid, partnerId: getPartnerId(household, uid) },
        { onData: handleRecords, onStale: () => handleRecords(null), onError: handleError },
      );
  }

  function handleHousehold(currentHousehold) {
    const hasMembershipChanged = getMembershipKey(currentHousehold) !== getMembershipKey(household);
    household = currentHousehold;
    isHouseholdCurrent = true;
    startTimeout();
    if (hasMembershipChanged) subscribeToRecords();
    removeFormerPartner();
    if (household) publishIfCurrent();
    else confirmNoHousehold().catch(handleError);
  }

  function handleStaleHousehold() {
    isHouseholdCurrent = false;
    startTimeout();
  }

  // A listener that fails has ended, so all of them are replaced.
  function handleError() {
    if (signal.aborted) return;
    records = null;
    startTimeout();
    resubscribeTimer ??= setTimeout(subscribe, timing.resubscribeDelayMs);
  }

  function unsubscribe() {
    clearTimeout(resubscribeTimer);
    unsubscribeFromHousehold?.();
    unsubscribeFromRecords?.();
    resubscribeTimer = null;
    unsubscribeFromRecords = null;
    household = null;
    records = null;
  }

  function subscribe() {
    unsubscribe();
    handleStaleHousehold();
    unsubscribeFromHousehold = services.plan.subscribeToHousehold(uid, {
      onData: handleHousehold,
      onStale: handleStaleHousehold,
      onError: handleError,
    });
  }

  signal.addEventListener('abort', () => {
    unsubscribe();
    clearTimeout(timeoutTimer);
  });
  services.plan.resetConnection();
  subscribe();
}

// Listeners are off while the user is being deleted, so that the screen does not empty out first.
function selectSubscriptionKey({ environment, session, server }) {
  return environment.isConnected && !session.isDeletingUser ? server.resubscribeCount : null;
}

/** Keeps `state.server` equal to the user's plan on the server, across joins and separations. */
export function startPlanSubscription(context) {
  runForEachKey(
    context.store,
    selectSubscriptionKey,
    (key, signal) => key !== null && listenToPlan(bindToSignal(context, signal)),
    context.signal,
  );
}
