import { selectIsOffline } from '../selectors/syncSelectors';
import { retryQueue } from '../slices/queueSlice';
import { readRefusal } from '../sync/sendEntry';
import { createRefusal, enqueue } from './enqueue';

/** Queues a callable. Repeating the last queued call retries it instead of adding another. */
export const enqueueCall =
  (name, payload = {}, label = null) =>
  (dispatch, getState) => {
    const { entries, sendStatus } = getState().queue;
    const lastEntry = entries.at(-1);
    const isRepeat =
      lastEntry?.name === name && JSON.stringify(lastEntry.payload) === JSON.stringify(payload);
    if (!isRepeat) return { callId: dispatch(enqueue({ type: 'call', name, payload, label })) };
    if (sendStatus !== 'sending') dispatch(retryQueue());
    return { callId: lastEntry.id };
  };

/** Calls a callable at once, outside the queue. Resolves with `{ result }` or `{ refusal }`. */
export const callDirectly = (name, payload) => async (dispatch, getState, services) => {
  if (!getState().environment.isConnected) return createRefusal('unreachable');
  try {
    return { result: await services.callables.call(name, payload) };
  } catch (error) {
    const refusal = readRefusal(error);
    if (refusal) return { refusal };
    return createRefusal(selectIsOffline(getState()) ? 'unreachable' : 'serverFault');
  }
};

export const createHousehold = (payload) => enqueueCall('createHousehold', payload);
export const addPartner = (payload) => enqueueCall('addPartner', payload);
export const removePartner = (payload) => enqueueCall('removePartner', payload);
export const createInvite = () => enqueueCall('createInvite');
export const acceptInvite = (payload) => enqueueCall('acceptInvite', payload);
export const revokeInvite = (payload) => enqueueCall('revokeInvite', payload);
export const getInvite = (payload) => callDirectly('getInvite', payload);
