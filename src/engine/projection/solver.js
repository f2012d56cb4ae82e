/** A deficit within this many dollars of 0 counts as met. */
export const DEFICIT_TOLERANCE = 0.005;
const MAX_ITERATION_COUNT = 40;
const MAX_BISECTION_COUNT = 120;

/**
 * Returns a sufficient outcome between the outcomes `insufficient` and `sufficient`. Every second
 * step halves the interval, which bounds the steps; the others interpolate, which is usually exact.
 */
function bisect({ evaluate, extrapolate }, context, insufficient, sufficient) {
  let low = insufficient;
  let high = sufficient;
  for (let count = 0; count < MAX_BISECTION_COUNT; count += 1) {
    if (high.amount - low.amount <= DEFICIT_TOLERANCE) break;
    const middle = (low.amount + high.amount) / 2;
    const estimate = count % 2 === 0 ? middle : extrapolate(context, low, high);
    const outcome = evaluate(
      context,
      estimate > low.amount && estimate < high.amount ? estimate : middle,
    );
    if (Math.abs(outcome.deficit) <= DEFICIT_TOLERANCE) return outcome;
    if (outcome.deficit > 0) low = outcome;
    else high = outcome;
  }
  return evaluate(context, high.amount);
}

/**
 * Finds the smallest amount from `minimum` to `maximum` whose deficit is at most 0.
 *
 * `problem.evaluate(context, amount)` returns an outcome `{ amount, deficit }`, where the deficit is
 * the need less the amount. The need rises with the amount and jumps at cliffs, so the deficit can
 * have several roots. Adding the deficit to an amount never passes the smallest one.
 * `problem.extrapolate(context, lower, next)` estimates the root from two such outcomes, assuming
 * linear taxes. The estimate is accepted only if it is exact, which shows that no tax cliff lies in
 * between.
 *
 * Returns the last outcome evaluated, which is that of `maximum` if no amount is sufficient.
 */
export function solveWithdrawal(problem, context, minimum, maximum) {
  const { evaluate, extrapolate } = problem;
  let lower = evaluate(context, Math.min(minimum, maximum));
  if (lower.deficit <= DEFICIT_TOLERANCE || lower.amount === maximum) return lower;

  for (let count = 0; count < MAX_ITERATION_COUNT; count += 1) {
    const next = evaluate(context, Math.min(lower.amount + lower.deficit, maximum));
    const isInsufficient = next.deficit > DEFICIT_TOLERANCE;
    if (isInsufficient ? next.amount === maximum : next.deficit >= -DEFICIT_TOLERANCE) return next;

    const estimate = extrapolate(context, lower, next);
    if (estimate > lower.amount && estimate < maximum) {
      const candidate = evaluate(context, estimate);
      if (Math.abs(candidate.deficit) <= DEFICIT_TOLERANCE) return candidate;
    }
    // The need falls only where a withdrawal displaces a conversion or a bracket fill.
    if (!isInsufficient) return bisect(problem, context, lower, next);
    lower = next;
  }
  const last = evaluate(context, maximum);
  return last.deficit > 0 ? last : bisect(problem, context, lower, last);
}
