// The delay lets the frame that changed the inputs render first, and absorbs rapid changes.
const START_DELAY_MS = 120;
const SLICE_DURATION_MS = 8;

/**
 * Advances `generator` in time slices, and calls `onResult` with its return value. A slice ends at
 * the first yield after `SLICE_DURATION_MS`. Returns a function that cancels the run.
 */
export function runInSlices(generator, onResult) {
  let timeoutId = setTimeout(runSlice, START_DELAY_MS);

  function runSlice() {
    const deadline = performance.now() + SLICE_DURATION_MS;
    let step = generator.next();
    while (!step.done && performance.now() < deadline) step = generator.next();
    if (step.done) onResult(step.value);
    else timeoutId = setTimeout(runSlice, 0);
  }

  return () => clearTimeout(timeoutId);
}
