import { isHolderInPlan } from './holders.js';

/**
 * Returns the accounts that "Other assets" can sum. An account whose holder is not one of `people`
 * is left out of the projection, and the sum has no holder by which to leave it out later.
 */
export function listSummableAccounts(accounts, people) {
  return accounts.filter(
    (account) => account.visibility === 'private' && isHolderInPlan(account, people),
  );
}

/**
 * Reduces one user's accounts to what the partner may see. The result does not depend on the
 * order of `accounts`.
 *
 * Private accounts contribute to `otherAssetsBalance` only if at least one account is `total` or
 * `full`. Otherwise that balance is null and `hasHiddenAssets` reports that they exist.
 */
export function redactAccounts(accounts, people) {
  const sortedAccounts = [...accounts].sort((left, right) => (left.id < right.id ? -1 : 1));
  const filterByVisibility = (level) =>
    sortedAccounts.filter((account) => account.visibility === level);

  const privateAccounts = listSummableAccounts(accounts, people);
  const hasPrivateAccount = privateAccounts.length > 0;
  const hasOpenAccount = accounts.some((account) => account.visibility !== 'private');

  return {
    fullAccountIds: filterByVisibility('full').map((account) => account.id),
    totalOnlyAccounts: filterByVisibility('total').map(({ id, type, balance, holderId }) => ({
      id,
      type,
      balance,
      holderId,
    })),
    otherAssetsBalance: hasPrivateAccount && hasOpenAccount ? sumBalances(privateAccounts) : null,
    hasHiddenAssets: hasPrivateAccount && !hasOpenAccount,
  };
}

// Sums whole cents, because floating-point residue would reveal information about the addends.
function sumBalances(accounts) {
  return accounts.reduce((cents, account) => cents + Math.round(account.balance * 100), 0) / 100;
}
