import { REFUSAL_REASONS } from '../../../functions/shared/refusalReasons';
import { resolveWrite } from '../plan/entries';
import { getMembershipKey } from '../plan/membership';

const createRefusal = (reason, details = {}) => ({ type: 'refused', reason, details });

/** Returns `{ reason, details }` if `error` is a callable's refusal, or else null. */
export function readRefusal(error) {
  if (!error.details?.reason) return null;
  const { reason, ...details } = error.details;
  return { reason, details };
}

async function sendRecord({ services, uid, signal }, entry, household) {
  if (!household) return createRefusal(REFUSAL_REASONS.noHousehold);
  const write = await services.plan.commitRecord({
    householdId: household.id,
    collectionName: entry.collectionName,
    recordId: entry.recordId,
    resolveWrite: (serverState) => resolveWrite(entry, { ...serverState, uid }),
    signal,
  });
  return write.type === 'refuse' ? createRefusal(write.reason) : { type: 'succeeded' };
}

async function sendCall({ services }, { name, payload }) {
  return { type: 'succeeded', result: await services.callables.call(name, payload) };
}

async function classifyError({ services, uid }, error, household) {
  const refusal = readRefusal(error);
  if (refusal) return { type: 'refused', ...refusal };
  if (error.code === 'invalid-argument') return createRefusal(REFUSAL_REASONS.invalidInput);
  if (['unavailable', 'deadline-exceeded', 'functions/deadline-exceeded'].includes(error.code)) {
    return { type: 'unreachable' };
  }
  if (['unauthenticated', 'functions/unauthenticated'].includes(error.code)) {
    await services.auth.refreshToken();
    return { type: 'fault' };
  }

  // A callable reports a lost connection and a server crash with the same code. This read
  // distinguishes them by rejecting without a connection.
  const serverHousehold = await services.plan.fetchHousehold(uid);
  if (error.code !== 'permission-denied') return { type: 'fault' };
  const isSameMembership = getMembershipKey(serverHousehold) === getMembershipKey(household);
  return { type: isSameMembership ? 'denied' : 'membershipChanged' };
}

/**
 * Makes one attempt at `entry`, and never rejects. The outcome's `type` is `succeeded` (with a
 * callable's `result`), `refused` (with `reason` and `details`), `denied`, `membershipChanged`,
 * `fault` or `unreachable`.
 */
export async function sendEntry(context, entry) {
  const household = context.store.getState().server.plan?.household;
  try {
    return await (entry.type === 'call'
      ? sendCall(context, entry)
      : sendRecord(context, entry, household));
  } catch (error) {
    if (context.signal.aborted) return { type: 'unreachable' };
    return classifyError(context, error, household).catch(() => ({ type: 'unreachable' }));
  }
}
