import { createContext, useCallback, useContext, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';

import { applyScenarioPatch, calculateProjection } from '../../engine';
import { setDraftRetireAges } from '../../store';

const LivePlanContext = createContext(null);

function projectWithAges(plan, ages) {
  const retireAges = { ...plan.scenario.retireAges, ...ages };
  const draggedPlan = applyScenarioPatch(plan, { retireAges });
  return { plan: draggedPlan, projection: calculateProjection(draggedPlan) };
}

/**
 * Provides `plan` and `projection` with the age of a slider that is being dragged. That age reaches
 * the store only on release, so a slider step renders only the users of `useLivePlan`.
 */
export function LivePlanProvider({ plan, projection, children }) {
  const dispatch = useDispatch();
  const [draggedAges, setDraggedAges] = useState(null);

  const previewAge = useCallback((personId, age) => setDraggedAges({ [personId]: age }), []);
  const commitAge = useCallback(
    (personId, age) => {
      dispatch(setDraftRetireAges({ [personId]: age }));
      setDraggedAges(null);
    },
    [dispatch],
  );

  const value = useMemo(
    () => ({
      ...(draggedAges ? projectWithAges(plan, draggedAges) : { plan, projection }),
      isDragging: draggedAges !== null,
      previewAge,
      commitAge,
    }),
    [plan, projection, draggedAges, previewAge, commitAge],
  );

  return <LivePlanContext value={value}>{children}</LivePlanContext>;
}

/** Returns `{ plan, projection, isDragging, previewAge(personId, age), commitAge(personId, age) }`. */
export function useLivePlan() {
  return useContext(LivePlanContext);
}
