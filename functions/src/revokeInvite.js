import { z } from 'zod';
import { REFUSAL_REASONS } from '../shared/refusalReasons.js';
import { firestore } from './lib/admin.js';
import { defineCallable } from './lib/defineCallable.js';
import { requireHousehold } from './lib/households.js';
import { markInviteRevoked, requireInvite } from './lib/invites.js';
import { createRefusal } from './lib/refusal.js';
import { extractSoloPlan } from './plan/extractSoloPlan.js';
import { readPlan, replacePlans } from './plan/planStore.js';

export const revokeInvite = defineCallable({ inviteId: z.string() }, ({ inviteId }, { uid }) =>
  firestore.runTransaction(async (transaction) => {
    const invite = await requireInvite(transaction, inviteId);
    if (invite.createdBy !== uid && invite.acceptedBy !== uid) {
      throw createRefusal(REFUSAL_REASONS.inviteUnknown);
    }

    if (invite.status === 'accepted') {
      const household = await requireHousehold(transaction, uid);
      const plan = await readPlan(transaction, household);
      const soloPlans = household.memberIds.map((memberId) => extractSoloPlan(plan, memberId));
      replacePlans(transaction, [plan], soloPlans);
    }
    markInviteRevoked(transaction, invite);
  }),
);
