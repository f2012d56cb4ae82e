import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { shallowEqual } from 'react-redux';

import { applyScenarioPatch, createAgeAxes, createAgeMap } from '../../engine';
import { canExtendMap, isOnMap } from './ageMapCells';
import { useSlicedResult } from './useSlicedResult';

// Below this window width, seven columns would make a cell narrower than a 44 pt touch target.
const MIN_FULL_MAP_WIDTH = 386;
const NARROW_COLUMN_COUNT = 5;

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
  const isNarrow = useWindowDimensions().width < MIN_FULL_MAP_WIDTH;
  const columnCount = isNarrow ? NARROW_COLUMN_COUNT : undefined;
  const axes = createAgeAxes(plan, columnCount);
  if (!isOnMap(axes, ages) && !shallowEqual(ages, centerAges)) setCenterAges(ages);
  const centeredAxes = createAgeAxes(
    applyScenarioPatch(savedPlan, { retireAges: ages }),
    columnCount,
  );

  return {
    axes,
    map: useSlicedResult(createAgeMap, plan),
    recenterMap: canExtendMap(axes, centeredAxes, ages) ? () => setCenterAges(ages) : null,
  };
}
