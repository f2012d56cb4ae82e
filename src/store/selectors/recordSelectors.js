import { createSelector } from '@reduxjs/toolkit';

import { isHolderInPlan } from '../../../functions/shared/holders';
import { redactAccounts } from '../../../functions/shared/redactAccounts';
import { compareText } from '../../utils/compareText';
import { createStableSelector } from './createStableSelector';
import {
  selectIsSharing,
  selectLocalPlan,
  selectPartnerId,
  selectPartnerPerson,
  selectPeople,
} from './householdSelectors';
import { selectUid } from './sessionSelectors';

const EMPTY_SUMMARY = redactAccounts([], []);

function sortByName(recordsById) {
  return Object.values(recordsById).sort(
    (left, right) => compareText(left.name, right.name) || compareText(left.id, right.id),
  );
}

function filterByOwner(records, ownerId) {
  return records.filter((record) => record.ownerId === ownerId);
}

export const selectReadableAccounts = createSelector(
  [(state) => selectLocalPlan(state).accounts],
  sortByName,
);
export const selectOwnAccounts = createStableSelector(
  [selectReadableAccounts, selectUid],
  filterByOwner,
);
export const selectAccountById = (state, id) => selectLocalPlan(state).accounts[id] ?? null;

export const selectOwnSummary = createStableSelector(
  [selectOwnAccounts, selectPeople],
  redactAccounts,
);
export const selectPartnerSummary = (state) =>
  selectLocalPlan(state).partnerSummary ?? EMPTY_SUMMARY;

function createAccountView(summary, accounts) {
  const { fullAccountIds, totalOnlyAccounts, otherAssetsBalance, hasHiddenAssets } = summary;
  const fullAccounts = accounts.filter((account) => fullAccountIds.includes(account.id));
  return { fullAccounts, totalOnlyAccounts, otherAssetsBalance, hasHiddenAssets };
}

export const selectPartnerAccounts = createStableSelector(
  [selectPartnerSummary, selectReadableAccounts, selectPartnerId],
  (summary, accounts, partnerId) => createAccountView(summary, filterByOwner(accounts, partnerId)),
);
export const selectOwnAccountsAsShared = createStableSelector(
  [selectOwnSummary, selectOwnAccounts],
  createAccountView,
);

export const selectCashFlows = createSelector(
  [(state) => selectLocalPlan(state).cashFlows],
  sortByName,
);
export const selectCashFlowById = (state, id) => selectLocalPlan(state).cashFlows[id] ?? null;
const selectOwnCashFlows = createStableSelector([selectCashFlows, selectUid], filterByOwner);

function filterRecords(accounts, cashFlows, isIncluded) {
  const records = {
    accounts: accounts.filter(isIncluded),
    cashFlows: cashFlows.filter(isIncluded),
  };
  return { ...records, count: records.accounts.length + records.cashFlows.length };
}

export const selectRecordsToReview = createStableSelector(
  [
    selectOwnAccounts,
    selectOwnCashFlows,
    selectIsSharing,
    selectPartnerPerson,
    (state) => state.preferences.reviewedRecordIds,
  ],
  (accounts, cashFlows, isSharing, partnerPerson, reviewedIds) =>
    filterRecords(
      accounts,
      cashFlows,
      ({ id, holderId }) =>
        isSharing && holderId === partnerPerson?.id && !reviewedIds.includes(id),
    ),
);

export const selectRecordsWithoutHolder = createStableSelector(
  [selectOwnAccounts, selectOwnCashFlows, selectPeople],
  (accounts, cashFlows, people) =>
    filterRecords(accounts, cashFlows, (record) => !isHolderInPlan(record, people)),
);

const selectPrivateSnapshots = createStableSelector(
  [(state) => state.server.privateSnapshots, (state) => state.queue.entries],
  (privateSnapshots, entries) => {
    const queuedSnapshots = entries
      .filter((entry) => entry.type === 'logDecision')
      .map((entry) => [entry.recordId, entry.privateSnapshot]);
    return { ...privateSnapshots, ...Object.fromEntries(queuedSnapshots) };
  },
);

export const selectDecisions = createStableSelector(
  [(state) => selectLocalPlan(state).decisions, selectPrivateSnapshots, selectUid],
  (decisions, privateSnapshots, uid) =>
    Object.values(decisions)
      .sort((left, right) => right.loggedAt - left.loggedAt)
      .map((decision) => ({
        ...decision,
        isOwn: decision.loggedBy === uid,
        hasPrivateSnapshot: Boolean(privateSnapshots[decision.id]),
        scenarioSnapshot: privateSnapshots[decision.id] ?? decision.scenarioSnapshot,
        sharedSnapshot: decision.scenarioSnapshot,
      })),
);

export const selectDecisionById = (state, id) =>
  selectDecisions(state).find((decision) => decision.id === id) ?? null;
