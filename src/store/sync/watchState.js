/** Resolves with true once `isMet(state)`, or with false after `timeoutMs` or an abort of `signal`. */
export function waitForState(store, isMet, { signal, timeoutMs }) {
  if (signal.aborted) return Promise.resolve(false);
  if (isMet(store.getState())) return Promise.resolve(true);

  return new Promise((resolve) => {
    const stopWaiting = () => settle(false);
    const timer = timeoutMs === undefined ? undefined : setTimeout(stopWaiting, timeoutMs);
    const unsubscribe = store.subscribe(() => isMet(store.getState()) && settle(true));
    signal.addEventListener('abort', stopWaiting);

    function settle(result) {
      clearTimeout(timer);
      unsubscribe();
      signal.removeEventListener('abort', stopWaiting);
      resolve(result);
    }
  });
}

/**
 * Calls `run(key, runSignal)` now and whenever `selectKey(state)` changes. `runSignal` is aborted
 * when the key changes again or `signal` is aborted.
 */
export function runForEachKey(store, selectKey, run, signal) {
  let currentKey;
  let controller = null;

  function restartIfChanged() {
    const key = selectKey(store.getState());
    if (signal.aborted || (controller && key === currentKey)) return;
    controller?.abort();
    controller = new AbortController();
    currentKey = key;
    run(key, controller.signal);
  }

  const unsubscribe = store.subscribe(restartIfChanged);
  signal.addEventListener('abort', () => {
    unsubscribe();
    controller.abort();
  });
  restartIfChanged();
}

/** Returns `context` for work that ends with `signal`: after an abort, `dispatch` does nothing. */
export function bindToSignal(context, signal) {
  const dispatch = (action) => {
    if (!signal.aborted) context.store.dispatch(action);
  };
  return { ...context, signal, dispatch };
}
