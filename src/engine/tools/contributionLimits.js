import contributionLimits from '../data/contributionLimits.json';
import { resolveFigures } from '../indexing';
import { resolveAssumptions } from '../projection/assumptions';

/** Returns the `k401` and `qcd` limits of the plan's first year. */
export function getContributionLimits(plan) {
  const { inflationPct } = resolveAssumptions(plan);
  return resolveFigures(contributionLimits, { year: plan.startYear, inflationPct });
}
