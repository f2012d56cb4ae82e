// An answer is a generator that yields after each projection and returns its result, so a caller
// can run it in time slices and abandon it. A patch holds the scenario fields that an answer sets.
import { calculateProjection } from '../projection/calculateProjection';
import { createDollarPair } from '../projection/dollars';

/** Runs an answer's generator without pausing, and returns its result. */
export function runToCompletion(generator) {
  let step = generator.next();
  while (!step.done) step = generator.next();
  return step.value;
}

export function applyScenarioPatch(plan, patch) {
  return { ...plan, scenario: { ...plan.scenario, ...patch } };
}

export function* runProjection(plan) {
  const projection = calculateProjection(plan);
  yield;
  return projection;
}

/** Projects `plan` and returns `{ signal, signalReason, depletionYear, endingBalance }`. */
export function* runTrial(plan) {
  const { signal, signalReason, depletionYear } = yield* runProjection(plan);
  const endingBalance = createDollarPair(signalReason.endingBalance, signalReason.inflationFactor);
  return { signal, signalReason, depletionYear, endingBalance };
}

/** Returns the result of `runTrial` for `plan` under `patch`, together with that `patch`. */
export function* tryPatch(plan, patch) {
  const outcome = yield* runTrial(applyScenarioPatch(plan, patch));
  return { ...outcome, patch };
}
