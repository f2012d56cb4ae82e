import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { applyScenarioPatch, createAgeAxes, createAgeMap } from '../../engine';
import { canExtendMap, isOnMap } from './ageMapCells';
import { useSlicedResult } from './useSlicedResult';

/**
 * Returns the `axes`, the `map` (null while it is calculated) and `recenterMap` (null unless it would
 * show more ages). The map keeps its center while `ages` move within it, so a tap recalculates
 * nothing and no cell moves under the finger.
 */
export function useAgeMap(savedPlan, ages) {
  const [centerAges, setCenterAges] = useState(ages);
  const plan = useMemo(
    () => applyScenarioPatch(savedPlan, { retireAges: centerAges }),
    [savedPlan, centerAges],
  );
  const axes = createAgeAxes(plan);
  if (!isOnMap(axes, ages) && !shallowEqual(ages, centerAges)) setCenterAges(ages);
  const centeredAxes = createAgeAxes(applyScenarioPatch(savedPlan, { retireAges: ages }));

  return {
    axes,
    map: useSlicedResult(createAgeMap, plan),
    recenterMap: canExtendMap(axes, centeredAxes, ages) ? () => setCenterAges(ages) : null,
  };
}
