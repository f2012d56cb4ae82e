import { REFUSAL_REASONS } from '../../../functions/shared/refusalReasons';
import { decisionSchema } from '../../../functions/shared/schemas';
import { getKeyFigures, getTaxYears } from '../../engine';
import { selectPartnerId } from '../selectors/householdSelectors';
import {
  selectScenarioPlan,
  selectScenarioProjection,
  selectSharedScenarioPlan,
  selectSharedScenarioProjection,
} from '../selectors/projectionSelectors';
import { createRefusal, enqueue, parseFields } from './enqueue';

function createSnapshot(plan, projection) {
  return {
    ...plan,
    taxYear: getTaxYears(plan.household.stateCode).federal,
    figures: getKeyFigures(plan, projection),
  };
}

export const logDecision =
  ({ scenarioId, ...values }) =>
  (dispatch, getState, services) => {
    const state = getState();
    const plan = selectScenarioPlan(state, scenarioId);
    if (!plan) return createRefusal(REFUSAL_REASONS.scenarioUnknown);
    const { fields, refusal } = parseFields(decisionSchema, values);
    if (refusal) return { refusal };

    const privateSnapshot = createSnapshot(plan, selectScenarioProjection(state, scenarioId));
    const scenarioSnapshot = createSnapshot(
      selectSharedScenarioPlan(state, scenarioId),
      selectSharedScenarioProjection(state, scenarioId),
    );

    const recordId = services.ids.createId();
    const now = services.clock.getNow();
    dispatch(
      enqueue({
        type: 'logDecision',
        collectionName: 'decisions',
        recordId,
        label: fields.title,
        fields: { ...fields, scenarioId, scenarioSnapshot, loggedAt: now, updatedAt: now },
        privateSnapshot,
        partnerId: selectPartnerId(state),
      }),
    );
    return { id: recordId };
  };
