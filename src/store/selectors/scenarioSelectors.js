import { createSelector } from '@reduxjs/toolkit';

import { REFUSAL_REASONS } from '../../../functions/shared/refusalReasons';
import { createStableSelector } from './createStableSelector';
import { selectHousehold, selectLocalPlan, selectPeople } from './householdSelectors';
import { selectDecisions } from './recordSelectors';
import { selectUid } from './sessionSelectors';

export const selectScenarioRecords = (state) => selectLocalPlan(state).scenarios;

function sortByCreation(scenariosById) {
  return Object.values(scenariosById).sort(
    (left, right) => left.createdAt - right.createdAt || left.id.localeCompare(right.id),
  );
}

// The household and the scenarios have separate listeners, so the id can name none for a moment.
const selectBaselineId = createSelector(
  [selectScenarioRecords, (state) => selectHousehold(state)?.baselineScenarioId],
  (scenarios, id) => (scenarios[id] ?? sortByCreation(scenarios)[0])?.id,
);

const selectScenariosById = createStableSelector(
  [selectScenarioRecords, selectBaselineId, selectUid],
  (scenarios, baselineId, uid) =>
    Object.fromEntries(
      Object.entries(scenarios).map(([id, scenario]) => [
        id,
        { ...scenario, isBaseline: id === baselineId, isOwn: scenario.createdBy === uid },
      ]),
    ),
);

export const selectScenarios = createSelector([selectScenariosById], (scenarios) =>
  sortByCreation(scenarios).sort((left, right) => right.isBaseline - left.isBaseline),
);

export const selectScenarioById = (state, id) => selectScenariosById(state)[id] ?? null;
export const selectBaselineScenario = (state) => selectScenarioById(state, selectBaselineId(state));
export const selectActiveScenario = (state) =>
  selectScenarioById(state, state.preferences.activeScenarioId) ?? selectBaselineScenario(state);

export const selectSavedRetireAges = createStableSelector(
  [selectPeople, selectActiveScenario],
  (people, scenario) =>
    Object.fromEntries(
      people.map(({ id, retireAge }) => [id, scenario.retireAges[id] ?? retireAge]),
    ),
);

/** The slider positions that differ from the saved ages. */
export const selectDraftRetireAges = createStableSelector(
  [selectSavedRetireAges, (state) => state.preferences.draftRetireAges],
  (savedAges, draftAges) =>
    Object.fromEntries(
      Object.entries(draftAges).filter(([id, age]) => id in savedAges && age !== savedAges[id]),
    ),
);

export const selectHasDraftRetireAges = (state) =>
  Object.keys(selectDraftRetireAges(state)).length > 0;

export const selectRetireAges = createSelector(
  [selectSavedRetireAges, selectDraftRetireAges],
  (savedAges, draftAges) => ({ ...savedAges, ...draftAges }),
);

export const selectScenarioDeleteRefusal = createSelector(
  [selectDecisions, (state, scenario) => scenario],
  (decisions, { id, isOwn, isBaseline }) => {
    if (!isOwn) return { reason: REFUSAL_REASONS.notScenarioCreator, details: {} };
    if (isBaseline) return { reason: REFUSAL_REASONS.scenarioIsBaseline, details: {} };
    const decision = decisions.find(({ scenarioId }) => scenarioId === id);
    if (!decision) return null;
    return {
      reason: REFUSAL_REASONS.scenarioHasDecision,
      details: { decisionTitle: decision.title },
    };
  },
);
