/** A deficit within this many dollars of 0 counts as met. */
export const DEFICIT_TOLERANCE = 0.005;
const MAX_ITERATION_COUNT = 40;
const MAX_BISECTION_COUNT = 60;

/** Returns a sufficient outcome between the insufficient amount `low` and the amount `high`. */
function bisect(evaluate, low, high) {
  const bounds = { low, high };
  for (let count = 0; count < MAX_BISECTION_COUNT; count += 1) {
    if (bounds.high - bounds.low <= DEFICIT_TOLERANCE) break;
    const middle = (bounds.low + bounds.high) / 2;
    if (evaluate(middle).deficit > 0) bounds.low = middle;
    else bounds.high = middle;
  }
  return evaluate(bounds.high);
}

/**
 * Finds the smallest amount from `minimum` to `maximum` whose deficit is at most 0.
 *
 * `evaluate(amount)` returns `{ amount, deficit }`, where the deficit is the need less the amount.
 * The need rises with the amount and jumps at cliffs, so the deficit can have several roots. Adding
 * the deficit to an amount never passes the smallest one. `extrapolate(lower, next)` estimates the
 * root from two such outcomes, assuming linear taxes. The estimate is accepted only if it is exact,
 * which shows that no tax cliff lies in between.
 *
 * Returns the outcome of the last call of `evaluate`: that of `maximum` if no amount is sufficient.
 */
export function solveWithdrawal({ evaluate, extrapolate }, minimum, maximum) {
  let lower = evaluate(Math.min(minimum, maximum));
  if (lower.deficit <= DEFICIT_TOLERANCE || lower.amount === maximum) return lower;

  for (let count = 0; count < MAX_ITERATION_COUNT; count += 1) {
    const next = evaluate(Math.min(lower.amount + lower.deficit, maximum));
    const isInsufficient = next.deficit > DEFICIT_TOLERANCE;
    if (isInsufficient ? next.amount === maximum : next.deficit >= -DEFICIT_TOLERANCE) return next;

    const estimate = extrapolate(lower, next);
    if (estimate > lower.amount && estimate < maximum) {
      const candidate = evaluate(estimate);
      if (Math.abs(candidate.deficit) <= DEFICIT_TOLERANCE) return candidate;
    }
    // The need falls only where a withdrawal displaces a conversion or a bracket fill.
    if (!isInsufficient) return bisect(evaluate, lower.amount, next.amount);
    lower = next;
  }
  return bisect(evaluate, lower.amount, maximum);
}
