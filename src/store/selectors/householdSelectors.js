import { createSelector } from '@reduxjs/toolkit';

import { applyEntries } from '../plan/entries';
import { findCurrentPerson, findPartnerPerson, getPartnerId } from '../plan/membership';
import { createStableSelector } from './createStableSelector';
import { selectNow, selectUid } from './sessionSelectors';

const EMPTY_PLAN = {
  household: null,
  people: {},
  accounts: {},
  cashFlows: {},
  scenarios: {},
  decisions: {},
  invites: {},
  partnerSummary: null,
};

/** The last server state with the queue applied, each collection keyed by id. */
export const selectLocalPlan = createStableSelector(
  [(state) => state.server.plan, (state) => state.queue.entries, selectUid],
  (plan, entries, uid) => applyEntries(plan, entries, uid) ?? EMPTY_PLAN,
);

export const selectHousehold = (state) => selectLocalPlan(state).household;
export const selectPeopleById = (state) => selectLocalPlan(state).people;

export const selectPeople = createSelector([selectPeopleById], (people) =>
  Object.values(people).sort((left, right) => left.role.localeCompare(right.role)),
);

export const selectCurrentPerson = (state) =>
  findCurrentPerson(selectPeopleById(state), selectUid(state));

export const selectPartnerPerson = (state) =>
  findPartnerPerson(selectPeopleById(state), selectUid(state));

export function selectPartnerId(state) {
  const household = selectHousehold(state);
  return household && getPartnerId(household, selectUid(state));
}

export const selectIsSharing = (state) => selectPartnerId(state) !== null;
export const selectIsPlanOwner = (state) => selectHousehold(state)?.ownerId === selectUid(state);

export const selectCurrentInvite = createStableSelector(
  [(state) => selectLocalPlan(state).invites, selectHousehold, selectIsSharing, selectNow],
  (invites, household, isSharing, now) => {
    const [invite] = Object.values(invites)
      .filter(({ householdId }) => householdId === household.id)
      .filter(({ status }) => (status === 'accepted') === isSharing)
      .sort((left, right) => right.createdAt - left.createdAt);
    if (!invite) return null;
    const isExpired = invite.status === 'pending' && invite.expiresAt <= now;
    return isExpired ? { ...invite, status: 'expired' } : invite;
  },
);
