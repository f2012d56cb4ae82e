import { weakMapMemoize } from '@reduxjs/toolkit';

import { applyScenarioPatch, compareStrategies, runToCompletion } from '../../engine';
import { useFocusedPlan } from '../../hooks/useFocusedPlan';

const getComparison = weakMapMemoize((plan) => {
  if (plan === null || plan.accounts.length === 0) return null;
  const results = runToCompletion(compareStrategies(plan)).map((result) => ({
    ...result,
    plan: applyScenarioPatch(plan, result.patch),
  }));
  return { results, active: results.find(({ strategy }) => strategy === plan.scenario.strategy) };
});

/**
 * Returns the active plan's `results` of `compareStrategies`, each with its own `plan`, and the
 * `active` one among them. It is null while the plan has no account.
 */
export function useStrategyComparison() {
  return getComparison(useFocusedPlan());
}
