import { selectUid } from '../selectors/sessionSelectors';
import { userChanged } from '../slices/events';
import { setDeletingUser } from '../slices/sessionSlice';
import { clearUserData } from '../storage/userStorage';
import { callDirectly } from './callThunks';

const createAuthThunk = (methodName) => (credentials) => (dispatch, getState, services) =>
  services.auth[methodName](credentials);

export const createUserAccount = createAuthThunk('createAccount');
export const signIn = createAuthThunk('signIn');
export const resetPassword = createAuthThunk('resetPassword');
export const reauthenticate = createAuthThunk('reauthenticate');

export const signOut = () => async (dispatch, getState, services) => {
  const uid = selectUid(getState());
  // Ends the listeners, the queue and the storage writer before the stored data is removed.
  dispatch(userChanged({ user: null, isAuthenticated: false }));
  await Promise.all([clearUserData(services.storage, uid), services.auth.signOut()]);
};

export const deleteUserData = () => async (dispatch) => {
  dispatch(setDeletingUser(true));
  const outcome = await dispatch(callDirectly('deleteUserData'));
  await dispatch(outcome.refusal ? setDeletingUser(false) : signOut());
  return outcome;
};
