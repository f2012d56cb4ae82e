// Actions that several slices handle.
import { createAction } from '@reduxjs/toolkit';

/** `{ user: { uid, email } | null, isAuthenticated }`; the latter once Auth has confirmed `user`. */
export const userChanged = createAction('userChanged');
/** The result of readUserData. */
export const userDataRestored = createAction('userDataRestored');
/** `{ plan, personIdMap, now }`; `plan` is null if the user has no household. */
export const planReceived = createAction('planReceived');
/** The user's household gained a second member, or the user joined one. */
export const sharingStarted = createAction('sharingStarted');
/** The uid of the user who remains. */
export const partnerLeft = createAction('partnerLeft');
/** `{ isConnected, now }` */
export const connectionChanged = createAction('connectionChanged');
export const serverTimedOut = createAction('serverTimedOut');
/** `{ entry, isOffline }` */
export const entryQueued = createAction('entryQueued');
/** `{ entry, result, uid }` */
export const entrySucceeded = createAction('entrySucceeded');
/** `{ entry, reason, details }` */
export const entryRefused = createAction('entryRefused');
