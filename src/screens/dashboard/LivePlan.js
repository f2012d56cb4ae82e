import { weakMapMemoize } from '@reduxjs/toolkit';
import { createContext, useContext, useMemo, useState, useSyncExternalStore } from 'react';
import { useDispatch } from 'react-redux';

import { applyScenarioPatch, calculateProjection } from '../../engine';
import { setDraftRetireAges } from '../../store';
import { createFrameStore } from './createFrameStore';

const LivePlanContext = createContext(null);

const projectWithAges = weakMapMemoize((plan, ages) => {
  const retireAges = { ...plan.scenario.retireAges, ...ages };
  const draggedPlan = applyScenarioPatch(plan, { retireAges });
  return { plan: draggedPlan, projection: calculateProjection(draggedPlan) };
});

function createDrag(dispatch) {
  const agesStore = createFrameStore(null);
  return {
    agesStore,
    previewAge: (personId, age) => agesStore.scheduleValue({ [personId]: age }),
    commitAge(personId, age) {
      dispatch(setDraftRetireAges({ [personId]: age }));
      agesStore.setValue(null);
    },
  };
}

/**
 * Provides `plan` and `projection` with the age of a slider that is being dragged. That age reaches
 * the Redux store only on release, so a slider step renders only the users of `useLivePlan`.
 */
export function LivePlanProvider({ plan, projection, children }) {
  const dispatch = useDispatch();
  const [drag] = useState(() => createDrag(dispatch));
  const value = useMemo(() => ({ plan, projection, ...drag }), [plan, projection, drag]);

  return <LivePlanContext value={value}>{children}</LivePlanContext>;
}

/** Returns `{ plan, projection, isDragging, previewAge(personId, age), commitAge(personId, age) }`. */
export function useLivePlan() {
  const { agesStore, ...settled } = useContext(LivePlanContext);
  const draggedAges = useSyncExternalStore(agesStore.subscribe, agesStore.getValue);
  if (draggedAges === null) return { ...settled, isDragging: false };
  return { ...settled, ...projectWithAges(settled.plan, draggedAges), isDragging: true };
}
