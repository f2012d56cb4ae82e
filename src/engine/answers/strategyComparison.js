import { STRATEGIES } from '../../../functions/shared/limits.js';
import { sumDollars } from '../projection/dollars';
import { getKeyFigures } from '../projection/keyFigures';
import { applyScenarioPatch, runProjection } from './trials';

/** Returns the subsidy that `keeping` receives in the years in which `ignoring` is past the cliff. */
function getSubsidyAtStake(ignoring, keeping) {
  const rows = keeping.years.filter(
    ({ subsidy }, index) => subsidy > 0 && ignoring.years[index].isAboveSubsidyCliff,
  );
  if (rows.length === 0) return null;
  return { ...sumDollars(rows, ({ subsidy }) => subsidy), years: rows.map(({ year }) => year) };
}

function* runStrategy(plan, strategy) {
  const run = (keepsSubsidy) => runProjection(applyScenarioPatch(plan, { strategy, keepsSubsidy }));
  const ignoring = yield* run(false);
  const isAffected =
    strategy !== 'conventional' && ignoring.years.some((row) => row.isAboveSubsidyCliff);
  const keeping = isAffected || plan.scenario.keepsSubsidy ? yield* run(true) : ignoring;
  const projection = plan.scenario.keepsSubsidy ? keeping : ignoring;
  const subsidyAtStake = getSubsidyAtStake(ignoring, keeping);
  return {
    strategy,
    patch: { strategy },
    projection,
    figures: getKeyFigures(plan, projection),
    subsidyAtStake: subsidyAtStake && { ...subsidyAtStake, patch: { keepsSubsidy: true } },
  };
}

/**
 * Projects each strategy under the scenario's other settings. Returns one `{ strategy, patch,
 * projection, figures, subsidyAtStake }` per strategy. `subsidyAtStake` is `{ today, future, years,
 * patch }`, the subsidy that depends on `keepsSubsidy` whether or not that is on, or null.
 */
export function* compareStrategies(plan) {
  const results = [];
  for (const strategy of STRATEGIES) results.push(yield* runStrategy(plan, strategy));
  return results;
}
