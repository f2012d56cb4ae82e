import { z } from 'zod';
import { REFUSAL_REASONS } from '../shared/refusalReasons.js';
import { personSchema } from '../shared/schemas.js';
import { firestore } from './lib/admin.js';
import { defineCallable } from './lib/defineCallable.js';
import { invitesRef } from './lib/documents.js';
import {
  getInviteStatus,
  markInviteRevoked,
  readInvites,
  requireInvite,
  requireJoinableHouseholds,
} from './lib/invites.js';
import { createRefusal } from './lib/refusal.js';
import { mergePlans } from './plan/mergePlans.js';
import { createPerson } from './plan/people.js';
import { readPlan, replacePlans } from './plan/planStore.js';

const REFUSAL_BY_STATUS = {
  accepted: REFUSAL_REASONS.inviteUsed,
  revoked: REFUSAL_REASONS.inviteRevoked,
  expired: REFUSAL_REASONS.inviteExpired,
};

const inputShape = { inviteId: z.string(), person: personSchema.nullish() };

/** Returns the guest's `personIdMap`, which is empty for a guest without a plan. */
async function joinHousehold(transaction, invite, uid, person) {
  const { hostHousehold, guestHousehold } = await requireJoinableHouseholds(
    transaction,
    invite,
    uid,
  );
  if (!guestHousehold && !person) {
    throw createRefusal(REFUSAL_REASONS.invalidInput, { fields: ['person'] });
  }
  const hostPlan = await readPlan(transaction, hostHousehold);

  if (!guestHousehold) {
    const people = [createPerson(person, uid, 'owner')];
    const guestPlan = { people, accounts: [], scenarios: [], cashFlows: [], decisions: [] };
    replacePlans(transaction, [hostPlan], [mergePlans(hostPlan, guestPlan).plan]);
    return {};
  }

  const guestPlan = await readPlan(transaction, guestHousehold);
  const guestInvites = await readInvites(transaction, 'createdBy', uid);
  const { plan, personIdMap } = mergePlans(hostPlan, guestPlan);
  replacePlans(transaction, [hostPlan, guestPlan], [plan]);
  for (const guestInvite of guestInvites) {
    if (guestInvite.status === 'pending') markInviteRevoked(transaction, guestInvite);
  }
  return personIdMap;
}

export const acceptInvite = defineCallable(inputShape, ({ inviteId, person }, { uid }) =>
  firestore.runTransaction(async (transaction) => {
    const invite = await requireInvite(transaction, inviteId);
    const { householdId } = invite;
    if (invite.createdBy === uid) throw createRefusal(REFUSAL_REASONS.inviteOwn);

    const status = getInviteStatus(invite);
    if (status === 'accepted' && invite.acceptedBy === uid) {
      return { householdId, personIdMap: invite.personIdMap };
    }
    if (status !== 'pending') throw createRefusal(REFUSAL_BY_STATUS[status]);

    const personIdMap = await joinHousehold(transaction, invite, uid, person);
    // The invite stores personIdMap so that a repeated call returns the same result.
    transaction.update(invitesRef.doc(invite.id), {
      status: 'accepted',
      acceptedBy: uid,
      personIdMap,
    });
    return { householdId, personIdMap };
  }),
);
