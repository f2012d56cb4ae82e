import { RECENT_SIGN_IN_MINUTES } from '../shared/limits.js';
import { REFUSAL_REASONS } from '../shared/refusalReasons.js';
import { auth, firestore } from './lib/admin.js';
import { defineCallable } from './lib/defineCallable.js';
import { invitesRef } from './lib/documents.js';
import { findHousehold } from './lib/households.js';
import { readInvites } from './lib/invites.js';
import { createRefusal } from './lib/refusal.js';
import { extractSoloPlan } from './plan/extractSoloPlan.js';
import { readPlan, replacePlans } from './plan/planStore.js';

async function deleteRecords(transaction, uid) {
  const household = await findHousehold(transaction, uid);
  const createdInvites = await readInvites(transaction, 'createdBy', uid);
  const acceptedInvites = await readInvites(transaction, 'acceptedBy', uid);

  if (household) {
    const plan = await readPlan(transaction, household);
    const remainingPlans = household.memberIds
      .filter((memberId) => memberId !== uid)
      .map((memberId) => extractSoloPlan(plan, memberId));
    replacePlans(transaction, [plan], remainingPlans);
  }
  for (const invite of createdInvites) transaction.delete(invitesRef.doc(invite.id));
  for (const invite of acceptedInvites) {
    transaction.update(invitesRef.doc(invite.id), { status: 'revoked', acceptedBy: null });
  }
}

async function deleteSignIn(uid) {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

export const deleteUserData = defineCallable({}, async (_input, { uid, token }) => {
  const secondsSinceSignIn = Date.now() / 1000 - token.auth_time;
  if (secondsSinceSignIn > RECENT_SIGN_IN_MINUTES * 60) {
    throw createRefusal(REFUSAL_REASONS.recentSignInRequired);
  }
  await firestore.runTransaction((transaction) => deleteRecords(transaction, uid));
  // The sign-in is deleted last, so that the user can repeat a call that failed.
  await deleteSignIn(uid);
});
