import { randomInt } from 'node:crypto';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '../shared/inviteCode.js';
import { INVITE_VALIDITY_DAYS } from '../shared/limits.js';
import { REFUSAL_REASONS } from '../shared/refusalReasons.js';
import { firestore } from './lib/admin.js';
import { defineCallable } from './lib/defineCallable.js';
import { invitesRef } from './lib/documents.js';
import { isShared, requireOwnedHousehold } from './lib/households.js';
import { getInviteStatus, readInvites } from './lib/invites.js';
import { createRefusal } from './lib/refusal.js';

const VALIDITY_MS = INVITE_VALIDITY_DAYS * 24 * 60 * 60 * 1000;

function generateInviteCode() {
  const pickCharacter = () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)];
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
}

export const createInvite = defineCallable({}, (_input, { uid }) =>
  firestore.runTransaction(async (transaction) => {
    const household = await requireOwnedHousehold(transaction, uid);
    if (isShared(household)) throw createRefusal(REFUSAL_REASONS.householdFull);

    const invites = await readInvites(transaction, 'createdBy', uid);
    const pendingInvite = invites.find((invite) => getInviteStatus(invite) === 'pending');
    if (pendingInvite) return { inviteId: pendingInvite.id };

    const inviteId = generateInviteCode();
    const now = Date.now();
    transaction.create(invitesRef.doc(inviteId), {
      id: inviteId,
      householdId: household.id,
      status: 'pending',
      createdAt: now,
      createdBy: uid,
      expiresAt: now + VALIDITY_MS,
      acceptedBy: null,
    });
    return { inviteId };
  }),
);
