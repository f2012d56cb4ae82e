import { parseInviteCode } from '../../shared/inviteCode.js';
import { REFUSAL_REASONS } from '../../shared/refusalReasons.js';
import { householdsRef, invitesRef, readRecord, readRecords } from './documents.js';
import { findHousehold, isShared } from './households.js';
import { createRefusal } from './refusal.js';

/** Reads the invite that `text` names in any form that parseInviteCode accepts. */
export async function requireInvite(transaction, text) {
  const code = parseInviteCode(text);
  const invite = code && (await readRecord(transaction, invitesRef.doc(code)));
  if (!invite) throw createRefusal(REFUSAL_REASONS.inviteUnknown);
  return invite;
}

/** Reads the invites whose `field` (`createdBy` or `acceptedBy`) equals `uid`. */
export function readInvites(transaction, field, uid) {
  return readRecords(transaction, invitesRef.where(field, '==', uid));
}

/** Returns the stored status, or `expired` for a pending invite past `expiresAt`. */
export function getInviteStatus(invite) {
  return invite.status === 'pending' && invite.expiresAt <= Date.now() ? 'expired' : invite.status;
}

export function markInviteRevoked(transaction, invite) {
  transaction.update(invitesRef.doc(invite.id), { status: 'revoked' });
}

/**
 * Reads the two households that a pending invite would merge, and refuses if either has a second
 * member. `guestHousehold` is undefined if the caller has no plan.
 */
export async function requireJoinableHouseholds(transaction, invite, uid) {
  const guestHousehold = await findHousehold(transaction, uid);
  if (guestHousehold && isShared(guestHousehold)) {
    throw createRefusal(REFUSAL_REASONS.alreadySharing);
  }
  const hostHousehold = await readRecord(transaction, householdsRef.doc(invite.householdId));
  if (isShared(hostHousehold)) throw createRefusal(REFUSAL_REASONS.householdFull);
  return { hostHousehold, guestHousehold };
}
