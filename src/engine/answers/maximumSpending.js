import { RANGES } from '../../../functions/shared/limits.js';
import { tryPatch } from './trials';

const SPENDING_STEP = 500;
const MAX_STEP_COUNT = RANGES.amount.max / SPENDING_STEP;

/**
 * Finds the highest annual spending, a multiple of $500 in today's dollars, with a green signal.
 * Returns the trial with its `annualSpending` and the trial of $500 more (`nextTrial`, null at the
 * largest amount allowed), or null if not even $500 is green.
 */
export function* findMaximumSpending(plan) {
  // Counts of steps. `low` is green or 0; `high` is not green or past the limit.
  let low = 0;
  let high = MAX_STEP_COUNT + 1;
  let greenTrial = null;
  let nextTrial = null;
  let stepCount = Math.max(1, Math.round(plan.scenario.annualSpending / SPENDING_STEP));
  while (high - low > 1) {
    const trial = yield* tryPatch(plan, { annualSpending: stepCount * SPENDING_STEP });
    if (trial.signal === 'green') {
      low = stepCount;
      greenTrial = trial;
    } else {
      high = stepCount;
      nextTrial = trial;
    }
    const middle = Math.floor((low + high) / 2);
    stepCount = nextTrial === null ? Math.min(2 * low, MAX_STEP_COUNT) : middle;
  }
  return greenTrial && { ...greenTrial, annualSpending: low * SPENDING_STEP, nextTrial };
}
