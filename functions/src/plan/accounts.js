import { redactAccounts } from '../../shared/redactAccounts.js';

/** Builds the `shared/{uid}` record from those of `accounts` that `uid` owns. */
export function buildSummary(householdId, uid, { accounts, people }) {
  const ownAccounts = accounts.filter((account) => account.ownerId === uid);
  return { id: uid, householdId, ...redactAccounts(ownAccounts, people) };
}

/** Consent to see an account applies to one partner, so it ends when the partner changes. */
export function resetVisibility(account) {
  return { ...account, visibility: 'private' };
}
