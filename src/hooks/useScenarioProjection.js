import { useSelector } from 'react-redux';

import {
  selectScenarioPlan,
  selectScenarioProjection,
  selectSharedScenarioPlan,
  selectSharedScenarioProjection,
} from '../store';

/**
 * Returns the `plan` and `projection` of a saved scenario, both null if it does not exist.
 * `isShared` limits the plan to what both partners may see.
 */
export function useScenarioProjection(scenarioId, { isShared = false } = {}) {
  const selectPlan = isShared ? selectSharedScenarioPlan : selectScenarioPlan;
  const selectProjection = isShared ? selectSharedScenarioProjection : selectScenarioProjection;
  return {
    plan: useSelector((state) => selectPlan(state, scenarioId)),
    projection: useSelector((state) => selectProjection(state, scenarioId)),
  };
}
