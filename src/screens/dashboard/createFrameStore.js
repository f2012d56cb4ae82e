/**
 * Holds a value that follows a gesture, for `useSyncExternalStore`. `scheduleValue` keeps the last
 * value before the next animation frame, so that frame renders it once. `setValue` applies at once
 * and cancels a scheduled value.
 */
export function createFrameStore(initialValue) {
  let value = initialValue;
  let frameId = null;
  const listeners = new Set();

  function setValue(nextValue) {
    cancelAnimationFrame(frameId);
    value = nextValue;
    listeners.forEach((listener) => listener());
  }

  return {
    getValue: () => value,
    setValue,
    scheduleValue(nextValue) {
      cancelAnimationFrame(frameId);
      frameId = requestAnimationFrame(() => setValue(nextValue));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
