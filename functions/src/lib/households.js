import { REFUSAL_REASONS } from '../../shared/refusalReasons.js';
import { householdsRef, readRecords } from './documents.js';
import { createRefusal } from './refusal.js';

/** Returns the household of which `uid` is a member, or undefined. */
export async function findHousehold(transaction, uid) {
  const query = householdsRef.where('memberIds', 'array-contains', uid);
  const [household] = await readRecords(transaction, query);
  return household;
}

export async function requireHousehold(transaction, uid) {
  const household = await findHousehold(transaction, uid);
  if (!household) throw createRefusal(REFUSAL_REASONS.noHousehold);
  return household;
}

export async function requireOwnedHousehold(transaction, uid) {
  const household = await requireHousehold(transaction, uid);
  if (household.ownerId !== uid) throw createRefusal(REFUSAL_REASONS.notPlanOwner);
  return household;
}

export function isShared(household) {
  return household.memberIds.length > 1;
}
