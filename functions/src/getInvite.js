import { z } from 'zod';
import { REFUSAL_REASONS } from '../shared/refusalReasons.js';
import { firestore } from './lib/admin.js';
import { defineCallable } from './lib/defineCallable.js';
import { getHouseholdCollection, readRecords } from './lib/documents.js';
import { getInviteStatus, requireInvite, requireJoinableHouseholds } from './lib/invites.js';
import { createRefusal } from './lib/refusal.js';
import { findPersonByRole } from './plan/people.js';

async function readInviterName(transaction, invite) {
  const peopleRef = getHouseholdCollection(invite.householdId, 'people');
  return findPersonByRole(await readRecords(transaction, peopleRef), 'owner').displayLabel;
}

export const getInvite = defineCallable({ inviteId: z.string() }, ({ inviteId }, { uid }) =>
  firestore.runTransaction(
    async (transaction) => {
      const invite = await requireInvite(transaction, inviteId);
      if (invite.createdBy === uid) throw createRefusal(REFUSAL_REASONS.inviteOwn);

      const status = getInviteStatus(invite);
      if (status === 'pending') await requireJoinableHouseholds(transaction, invite, uid);

      // A code that was revoked, or used by someone else, reveals nothing about the plan.
      const isNameVisible =
        status === 'accepted' ? invite.acceptedBy === uid : status !== 'revoked';
      const inviterName = isNameVisible ? await readInviterName(transaction, invite) : null;
      return { inviterName, status };
    },
    { readOnly: true },
  ),
);
