import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { deviceSlice } from './slices/deviceSlice';
import { clockRead, environmentSlice } from './slices/environmentSlice';
import { userChanged } from './slices/events';
import { noticesSlice, storageWriteFailed } from './slices/noticesSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { queueSlice } from './slices/queueSlice';
import { serverSlice } from './slices/serverSlice';
import { sessionSlice } from './slices/sessionSlice';
import { KEY_PREFIX, STORAGE_VERSION } from './storage/storedFormat';
import { startSync } from './sync/startSync';

const DEFAULT_TIMING = {
  // An attempt that has taken this long is shown as slow.
  slowSendMs: 4000,
  sendTimeoutMs: 30_000,
  minBackoffMs: 500,
  maxBackoffMs: 30_000,
  // How long a sent entry waits for the listeners to deliver its effect.
  reflectionTimeoutMs: 5000,
  // How long the listeners may lack a server snapshot before the app counts as offline.
  listenerTimeoutMs: 10_000,
  resubscribeDelayMs: 2000,
};

function createRootReducer(persistConfig) {
  const reduceSlices = combineSlices(
    { device: persistReducer(persistConfig, deviceSlice.reducer) },
    environmentSlice,
    sessionSlice,
    serverSlice,
    queueSlice,
    preferencesSlice,
    noticesSlice,
  );
  return (state, action) => {
    const isOtherUser =
      userChanged.match(action) && action.payload.user?.uid !== state.session.user?.uid;
    const keptState = isOtherUser
      ? { device: state.device, environment: state.environment }
      : state;
    return reduceSlices(keptState, action);
  };
}

/**
 * Creates the store. `start()` connects it to `services` and returns a function that disconnects
 * it. `timing` overrides entries of DEFAULT_TIMING.
 */
export function createAppStore(services, { timing } = {}) {
  const store = configureStore({
    reducer: createRootReducer({
      key: 'device',
      keyPrefix: KEY_PREFIX,
      version: STORAGE_VERSION,
      storage: services.storage,
      // The default timeout would overwrite the stored state with defaults after a slow read.
      timeout: 0,
      writeFailHandler: () => store.dispatch(storageWriteFailed()),
    }),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks traverse the whole plan on every slider step.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store.dispatch(clockRead(services.clock.getNow()));

  return {
    store,
    persistor: persistStore(store),
    start: () => startSync({ store, services, timing: { ...DEFAULT_TIMING, ...timing } }),
  };
}
