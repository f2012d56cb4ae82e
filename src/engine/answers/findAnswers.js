import { findEarliestRetirement } from './earliestRetirement';
import { findMaximumSpending } from './maximumSpending';
import { findWorkExtension, getSpendingReduction } from './smallestChange';
import { runTrial } from './trials';
import { runWhatIfs } from './whatIfs';

/**
 * Finds all of the Dashboard's answers. `smallestChange` is null when the plan is green, and
 * otherwise `{ workLonger, spendLess }`. An answer that does not exist is null.
 */
export function* findAnswers(plan) {
  const current = yield* runTrial(plan);
  const earliestRetirement = yield* findEarliestRetirement(plan);
  const maximumSpending = yield* findMaximumSpending(plan);
  const smallestChange =
    current.signal === 'green'
      ? null
      : {
          workLonger: yield* findWorkExtension(plan),
          spendLess: getSpendingReduction(plan, maximumSpending),
        };
  const whatIfs = yield* runWhatIfs(plan);
  return { current, earliestRetirement, maximumSpending, smallestChange, whatIfs };
}
