import { useMemo } from 'react';

import { getKeyFigures } from '../engine';
import { useScenarioProjection } from './useScenarioProjection';

/** Returns the result of `useScenarioProjection` with its key `figures`, or null without a plan. */
export function useScenarioResult(scenarioId, options) {
  const { plan, projection } = useScenarioProjection(scenarioId, options);

  return useMemo(
    () => plan && { plan, projection, figures: getKeyFigures(plan, projection) },
    [plan, projection],
  );
}
