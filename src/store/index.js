// The store's public interface. Selectors show the last server state with the queue applied, and
// return null or an empty list while there is no plan.
//
// A record thunk is synchronous, and returns `{ id }` or `{ refusal: { reason, details } }`.
// A call thunk is synchronous, and returns `{ callId }` (see selectCallState) or `{ refusal }`.
// Besides REFUSAL_REASONS, `reason` is one of: limitReached (details.limit), notOwner, recordGone,
// visibilityLowered, partnerChanged, denied, unreachable, serverFault.

/** `createAppStore(services, { timing })` returns `{ store, persistor, start }`. */
export { createAppStore } from './createAppStore';

export {
  /** 'starting' | 'signedOut' | 'loadingPlan' | 'planError' | 'needsOnboarding' | 'ready' */
  selectAppStatus,
  /** `{ uid, email }` or null. */
  selectUser,
  selectUid,
  /** The local date as `YYYY-MM-DD`, refreshed when the app resumes. */
  selectToday,
  /** The current year, which is the projection's first. */
  selectStartYear,
  /** 'auto' | 'light' | 'dark' */
  selectThemeMode,
  selectIsHapticsEnabled,
  /** 'today' | 'future' */
  selectDollarMode,
  /** The code of the last invitation link opened, until cleared or acceptInvite is dispatched. */
  selectPendingInviteCode,
  selectIsPartnerPreview,
  /** 'started' or 'ended' from a join or a separation until dismissSharingChange, or else null. */
  selectSharingChange,
} from './selectors/sessionSelectors';

export {
  selectHousehold,
  /** One or two people, the owner first. */
  selectPeople,
  selectCurrentPerson,
  /** The other person, a member or a placeholder, or null. */
  selectPartnerPerson,
  /** Whether a second user has joined. */
  selectIsSharing,
  selectIsPlanOwner,
  /** The latest invite, with `status` pending, expired, accepted or revoked, or null. */
  selectCurrentInvite,
} from './selectors/householdSelectors';

export {
  /** The user's accounts, by name. */
  selectOwnAccounts,
  /** `(state, id)`: an own account or a partner's full one, or null. */
  selectAccountById,
  /** `{ fullAccounts, totalOnlyAccounts, otherAssetsBalance, hasHiddenAssets }` of the partner. */
  selectPartnerAccounts,
  /** The user's accounts as the partner sees them, in the shape of selectPartnerAccounts. */
  selectOwnAccountsAsShared,
  /** Both members' cash flows, by name. */
  selectCashFlows,
  /** `(state, id)` */
  selectCashFlowById,
  /** `{ accounts, cashFlows, count }`: own records in the partner's name, not yet reviewed. */
  selectRecordsToReview,
  /** `{ accounts, cashFlows, count }`: own records whose holder has left. Not projected. */
  selectRecordsWithoutHolder,
  /** Newest first, with `isOwn` and `sharedSnapshot`; `scenarioSnapshot` is private if `hasPrivateSnapshot`. */
  selectDecisions,
  /** `(state, id)` */
  selectDecisionById,
} from './selectors/recordSelectors';

export {
  /** The baseline first, then oldest first; each with `isBaseline` and `isOwn`. */
  selectScenarios,
  /** `(state, id)` */
  selectScenarioById,
  selectBaselineScenario,
  /** The scenario chosen on this phone as saved, or else the baseline. */
  selectActiveScenario,
  /** Person id to slider position: the unsaved age, or the active scenario's, or the person's. */
  selectRetireAges,
  /** Person id to age, without the unsaved slider positions. */
  selectSavedRetireAges,
  /** The slider positions that differ from the saved ages. */
  selectDraftRetireAges,
  selectHasDraftRetireAges,
  /** `(state, scenario)`: the refusal that deleteScenario would return, or null. */
  selectScenarioDeleteRefusal,
} from './selectors/scenarioSelectors';

export {
  /** `{ startYear, household, people, accounts, cashFlows, hasHiddenAssets }` as this user may see them. */
  selectPlanInputs,
  /** The same, reduced to what both partners may see. */
  selectSharedPlanInputs,
  /** The engine's input for the active scenario with the unsaved slider positions. */
  selectActivePlan,
  selectActiveProjection,
  selectBaselineProjection,
  /** `(state, id)`: the engine's input for a scenario as saved. */
  selectScenarioPlan,
  /** `(state, id)`, cached per scenario. */
  selectScenarioProjection,
  /** These four are the counterparts on selectSharedPlanInputs. */
  selectSharedActivePlan,
  selectSharedActiveProjection,
  selectSharedScenarioPlan,
  selectSharedScenarioProjection,
} from './selectors/projectionSelectors';

export {
  /** `{ isOffline, pendingCount, isBannerVisible, lastSyncedAt }` */
  selectSyncStatus,
  /** The ids of records to mark "Waiting". Empty during an ordinary online save. */
  selectPendingRecordIds,
  /**
   * `{ id, type }` objects. `refused` and `faulted` add `action` (create, update, delete,
   * raiseVisibility, logDecision or a callable's name), `collectionName` and `label`; `refused`
   * adds `reason` and `details`. `dataRebuilt` adds `lostChangeCount`. `storageFailed` and
   * `queueUnavailable` add nothing.
   */
  selectNotices,
  /**
   * `(state, callId)`: `{ status }`, which is idle (unknown id), sending, slow, queued, faulted,
   * discarded, refused (with `reason`, `details` and a notice of the same id) or done (with `result`).
   */
  selectCallState,
  /** `(state, name)`: the id of an unsent call of that callable, for a reopened screen, or null. */
  selectQueuedCallId,
  /** The code of an unsent acceptInvite call, or null. */
  selectQueuedInviteCode,
} from './selectors/syncSelectors';

export {
  setThemeMode,
  setHapticsEnabled,
  setDollarMode,
  setPendingInviteCode,
  clearPendingInviteCode,
} from './slices/deviceSlice';

export {
  /** `(scenarioId)`. Drops the unsaved slider positions. */
  setActiveScenario,
  /** `({ [personId]: age })`, merged into the unsaved slider positions. */
  setDraftRetireAges,
  resetDraftRetireAges,
  /** `(recordIds)` */
  markRecordsReviewed,
  dismissSharingChange,
  /** `(isEnabled)` */
  setPartnerPreview,
} from './slices/preferencesSlice';

/** `(now)` in epoch milliseconds. Updates what depends on the time, such as an invite's expiry. */
export { clockRead } from './slices/environmentSlice';

/** Restarts the listeners, for the status 'planError'. */
export { retryPlanLoad } from './slices/serverSlice';

export {
  /** Sends the first entry again now, whether it is slow, queued or faulted. */
  retryQueue,
  /** `(id)` of a faulted notice or a call. Drops the entry. */
  discardEntry,
} from './slices/queueSlice';

/** `(id)` of any notice but a faulted one. */
export { dismissNotice } from './slices/noticesSlice';

export {
  /** `({ email, password })`. This and the next three reject with the Auth error (`error.code`). */
  createUserAccount,
  /** `({ email, password })` */
  signIn,
  /** `({ email })` */
  resetPassword,
  /** `({ password })` */
  reauthenticate,
  /** Clears the user's stored data, unsent changes included. */
  signOut,
  /** Never queued. Resolves with `{ refusal }`, or signs out. */
  deleteUserData,
} from './thunks/sessionThunks';

export {
  /** `({ id?, ...fields })`. Creates without `id`. A higher `visibility` is queued as a raise. */
  saveAccount,
  /** `(id)` */
  deleteAccount,
  /** `({ id, visibility })`. Refuses a lower level with `visibilityLowered`. */
  raiseVisibility,
  /** `({ id?, ...fields })` */
  saveCashFlow,
  /** `(id)` */
  deleteCashFlow,
  /** `({ id, ...changedFields })` */
  savePerson,
  /** `(changedFields)` of the household. */
  saveAssumptions,
} from './thunks/recordThunks';

export {
  /** `({ name, annualSpending, ...optionalFields })` */
  createScenario,
  /** `({ id, ...patch })`. `retireAges` and `claimAges` are merged, here and in the next two. */
  updateScenario,
  /** `({ id, ...patch })` */
  duplicateScenario,
  /** `(patch, { copyName })`. Adds `isCopy`: a partner's scenario is saved as an own, active copy. */
  updateActiveScenario,
  /** `({ copyName })`. Saves the slider positions through updateActiveScenario. */
  saveDraftRetireAges,
  /** `(scenarioId)`. A call thunk whose effect shows at once. */
  setBaselineScenario,
  /** `(scenarioId)`. A call thunk whose effect shows at once. */
  deleteScenario,
} from './thunks/scenarioThunks';

/** `({ scenarioId, title, reason })`. Freezes the scenario as saved. */
export { logDecision } from './thunks/decisionThunks';

export {
  /** `({ household, person, partner, scenario })`. This and the next five are call thunks. */
  createHousehold,
  /** `({ person })` */
  addPartner,
  /** `({ personId })` */
  removePartner,
  createInvite,
  /** `({ inviteId, person })`; no `person` if the user has a plan. */
  acceptInvite,
  /** `({ inviteId })` */
  revokeInvite,
  /** `({ inviteId })`. Never queued. Resolves with `{ result: { inviterName, status } }` or `{ refusal }`. */
  getInvite,
} from './thunks/callThunks';
