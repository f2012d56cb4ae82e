import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { isHolderInPlan } from '../../../functions/shared/holders';
import { assumptionsSchema } from '../../../functions/shared/schemas';
import { calculateProjection } from '../../engine';
import { convertSummaryToAccounts } from '../plan/summaryAccounts';
import { createStableSelector } from './createStableSelector';
import { selectHousehold, selectPartnerId, selectPeople } from './householdSelectors';
import {
  selectCashFlows,
  selectOwnAccounts,
  selectOwnSummary,
  selectPartnerSummary,
  selectReadableAccounts,
} from './recordSelectors';
import {
  selectActiveScenario,
  selectBaselineScenario,
  selectDraftRetireAges,
  selectScenarioRecords,
} from './scenarioSelectors';
import { selectStartYear, selectUid } from './sessionSelectors';

const ASSUMPTION_FIELDS = Object.keys(assumptionsSchema.shape);

const selectAssumptions = createStableSelector(
  [selectHousehold],
  (household) =>
    household && Object.fromEntries(ASSUMPTION_FIELDS.map((field) => [field, household[field]])),
);

function createSummaryAccountsSelector(selectSummary, selectOwnerId) {
  return createSelector(
    [
      selectSummary,
      selectReadableAccounts,
      selectOwnerId,
      (state) => selectHousehold(state)?.defaultReturnPct,
    ],
    (summary, accounts, ownerId, defaultReturnPct) =>
      convertSummaryToAccounts({ summary, accounts, ownerId, defaultReturnPct }),
  );
}

const selectPartnerPlanAccounts = createSummaryAccountsSelector(
  selectPartnerSummary,
  selectPartnerId,
);

const selectHasHiddenPartnerAssets = (state) => selectPartnerSummary(state).hasHiddenAssets;

// Accounts are sorted by id, so that both phones give the engine the same order.
function createInputsSelector(selectOwnPlanAccounts, selectHasHiddenAssets) {
  return createStableSelector(
    [
      selectStartYear,
      selectAssumptions,
      selectPeople,
      selectOwnPlanAccounts,
      selectPartnerPlanAccounts,
      selectCashFlows,
      selectHasHiddenAssets,
    ],
    (startYear, household, people, ownAccounts, partnerAccounts, cashFlows, hasHiddenAssets) => {
      if (!household) return null;
      const filterHeld = (records) => records.filter((record) => isHolderInPlan(record, people));
      const accounts = filterHeld([...ownAccounts, ...partnerAccounts]).sort((left, right) =>
        left.id < right.id ? -1 : 1,
      );
      return {
        startYear,
        household,
        people,
        accounts,
        cashFlows: filterHeld(cashFlows),
        hasHiddenAssets,
      };
    },
  );
}

export const selectPlanInputs = createInputsSelector(
  selectOwnAccounts,
  selectHasHiddenPartnerAssets,
);
export const selectSharedPlanInputs = createInputsSelector(
  createSummaryAccountsSelector(selectOwnSummary, selectUid),
  (state) => selectHasHiddenPartnerAssets(state) || selectOwnSummary(state).hasHiddenAssets,
);

// Both caches are keyed by identity, so a plan is projected once whichever selector asks for it.
const getPlan = weakMapMemoize((inputs, scenario) =>
  inputs && scenario ? { ...inputs, scenario } : null,
);
const getProjection = weakMapMemoize((plan) => plan && calculateProjection(plan));

const selectScenarioRecord = (state, id) => selectScenarioRecords(state)[id];

const selectDraftScenario = createSelector(
  [(state) => selectScenarioRecord(state, selectActiveScenario(state)?.id), selectDraftRetireAges],
  (scenario, draftAges) =>
    Object.keys(draftAges).length > 0
      ? { ...scenario, retireAges: { ...scenario.retireAges, ...draftAges } }
      : scenario,
);

export const selectScenarioPlan = (state, id) =>
  getPlan(selectPlanInputs(state), selectScenarioRecord(state, id));
export const selectSharedScenarioPlan = (state, id) =>
  getPlan(selectSharedPlanInputs(state), selectScenarioRecord(state, id));
export const selectActivePlan = (state) =>
  getPlan(selectPlanInputs(state), selectDraftScenario(state));
export const selectSharedActivePlan = (state) =>
  getPlan(selectSharedPlanInputs(state), selectDraftScenario(state));

export const selectScenarioProjection = (state, id) => getProjection(selectScenarioPlan(state, id));
export const selectSharedScenarioProjection = (state, id) =>
  getProjection(selectSharedScenarioPlan(state, id));
export const selectActiveProjection = (state) => getProjection(selectActivePlan(state));
export const selectSharedActiveProjection = (state) => getProjection(selectSharedActivePlan(state));
export const selectBaselineProjection = (state) =>
  selectScenarioProjection(state, selectBaselineScenario(state)?.id);
