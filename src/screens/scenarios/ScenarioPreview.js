import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { applyScenarioPatch, calculateProjection, getKeyFigures } from '../../engine';
import { createAssumptionsSchema } from './scenarioForm';
import { ScenarioSummary } from './ScenarioSummary';

/** Summarizes `plan` with the enclosing form's last valid assumptions. */
export function ScenarioPreview({ plan, people }) {
  const { data } = createAssumptionsSchema(people).safeParse(useWatch());
  const [patch, setPatch] = useState(data ?? {});
  if (data && JSON.stringify(data) !== JSON.stringify(patch)) setPatch(data);

  const result = useMemo(() => {
    const draftPlan = applyScenarioPatch(plan, patch);
    const projection = calculateProjection(draftPlan);
    return { plan: draftPlan, projection, figures: getKeyFigures(draftPlan, projection) };
  }, [plan, patch]);

  return <ScenarioSummary {...result} />;
}
