import { SCENARIO_DEFAULTS } from '../../../functions/shared/limits';
import { REFUSAL_REASONS } from '../../../functions/shared/refusalReasons';
import { scenarioSchema } from '../../../functions/shared/schemas';
import { selectPeopleById } from '../selectors/householdSelectors';
import {
  selectActiveScenario,
  selectDraftRetireAges,
  selectScenarioById,
  selectScenarioDeleteRefusal,
} from '../selectors/scenarioSelectors';
import { activeScenarioCopied, resetDraftRetireAges } from '../slices/preferencesSlice';
import { enqueueCall } from './callThunks';
import { createRecord, createRefusal, updateRecord } from './enqueue';

/** Returns `scenario` with `patch` applied. The age maps are merged, less people who have left. */
function mergeScenario(state, scenario, patch) {
  const people = selectPeopleById(state);
  const mergeAges = (field) =>
    Object.fromEntries(
      Object.entries({ ...scenario[field], ...patch[field] }).filter(([id]) => id in people),
    );
  return {
    ...patch,
    retireAges: mergeAges('retireAges'),
    claimAges: mergeAges('claimAges'),
  };
}

const createScenarioFrom = (source, patch) => (dispatch, getState, services) =>
  dispatch(
    createRecord({
      collectionName: 'scenarios',
      schema: scenarioSchema,
      defaults: source,
      values: mergeScenario(getState(), source, patch),
      extraFields: { createdAt: services.clock.getNow() },
    }),
  );

const withScenario = (id, createAction) => (dispatch, getState) => {
  const scenario = selectScenarioById(getState(), id);
  if (!scenario) return createRefusal(REFUSAL_REASONS.scenarioUnknown);
  return dispatch(createAction(scenario));
};

export const createScenario = (values) => createScenarioFrom(SCENARIO_DEFAULTS, values);

export const duplicateScenario = ({ id, ...patch }) =>
  withScenario(id, (scenario) => createScenarioFrom(scenario, patch));

export const updateScenario = ({ id, ...patch }) =>
  withScenario(
    id,
    (scenario) => (dispatch, getState) =>
      dispatch(
        updateRecord({
          collectionName: 'scenarios',
          recordId: id,
          schema: scenarioSchema,
          values: mergeScenario(getState(), scenario, patch),
        }),
      ),
  );

export const updateActiveScenario =
  (patch, { copyName } = {}) =>
  (dispatch, getState) => {
    const { id, isOwn } = selectActiveScenario(getState());
    if (isOwn) return { ...dispatch(updateScenario({ ...patch, id })), isCopy: false };

    const outcome = dispatch(duplicateScenario({ name: copyName, ...patch, id }));
    if (outcome.id) dispatch(activeScenarioCopied(outcome.id));
    return { ...outcome, isCopy: !outcome.refusal };
  };

export const saveDraftRetireAges = (options) => (dispatch, getState) => {
  const retireAges = selectDraftRetireAges(getState());
  const outcome = dispatch(updateActiveScenario({ retireAges }, options));
  if (!outcome.refusal) dispatch(resetDraftRetireAges());
  return outcome;
};

export const setBaselineScenario = (scenarioId) =>
  withScenario(scenarioId, () => enqueueCall('setBaselineScenario', { scenarioId }));

export const deleteScenario = (scenarioId) =>
  withScenario(scenarioId, (scenario) => (dispatch, getState) => {
    const refusal = selectScenarioDeleteRefusal(getState(), scenario);
    if (refusal) return { refusal };
    return dispatch(enqueueCall('deleteScenario', { scenarioId }, scenario.name));
  });
