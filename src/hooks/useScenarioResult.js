import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { getKeyFigures } from '../engine';
import {
  selectScenarioPlan,
  selectScenarioProjection,
  selectSharedScenarioPlan,
  selectSharedScenarioProjection,
} from '../store';

/**
 * Returns `{ plan, projection, figures }` of a saved scenario, or null if it does not exist.
 * `isShared` limits the plan to what both partners may see.
 */
export function useScenarioResult(scenarioId, { isShared = false } = {}) {
  const selectPlan = isShared ? selectSharedScenarioPlan : selectScenarioPlan;
  const selectProjection = isShared ? selectSharedScenarioProjection : selectScenarioProjection;
  const plan = useSelector((state) => selectPlan(state, scenarioId));
  const projection = useSelector((state) => selectProjection(state, scenarioId));

  return useMemo(
    () => plan && { plan, projection, figures: getKeyFigures(plan, projection) },
    [plan, projection],
  );
}
