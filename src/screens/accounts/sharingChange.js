import { listSummableAccounts, redactAccounts } from '../../../functions/shared/redactAccounts';

function getOtherAssets(accounts, people) {
  const balance = redactAccounts(accounts, people).otherAssetsBalance;
  const summedAccounts = balance === null ? [] : listSummableAccounts(accounts, people);
  return { balance, summedAccounts };
}

const getIdKey = (accounts) =>
  accounts
    .map((account) => account.id)
    .sort()
    .join();

const removeAccount = (accounts, accountId) => accounts.filter(({ id }) => id !== accountId);

/**
 * `type` is `starts`, `changes` or `ends` if the set of summed accounts differs, and otherwise null.
 * `revealedAccount` is the summed account whose balance equals the new sum, or null.
 */
function compareOtherAssets(previousAccounts, nextAccounts, people) {
  const previous = getOtherAssets(previousAccounts, people);
  const { balance, summedAccounts } = getOtherAssets(nextAccounts, people);
  let type = 'changes';
  if (getIdKey(previous.summedAccounts) === getIdKey(summedAccounts)) type = null;
  else if (previous.balance === null) type = 'starts';
  else if (balance === null) type = 'ends';

  return {
    type,
    balance,
    previousBalance: previous.balance,
    revealedAccount: summedAccounts.find((account) => account.balance === balance) ?? null,
  };
}

/** Returns the "Other assets" change of deleting `accountId` from the user's `accounts`. */
export function previewDelete(accounts, accountId, people) {
  return compareOtherAssets(accounts, removeAccount(accounts, accountId), people);
}

/**
 * Returns the effect of saving `draft` among the user's `accounts`: the `otherAssets` change, and
 * `sharedAccounts`, which holds only the rows of the partner's view that `draft` affects.
 */
export function previewSave(accounts, draft, people) {
  const nextAccounts = [...removeAccount(accounts, draft.id), draft];
  const summary = redactAccounts(nextAccounts, people);
  const otherAssets = compareOtherAssets(accounts, nextAccounts, people);
  const isSumAffected = draft.visibility === 'private' || otherAssets.type !== null;

  return {
    otherAssets,
    sharedAccounts: {
      fullAccounts: summary.fullAccountIds.includes(draft.id) ? [draft] : [],
      totalOnlyAccounts: summary.totalOnlyAccounts.filter(({ id }) => id === draft.id),
      otherAssetsBalance: isSumAffected ? summary.otherAssetsBalance : null,
      hasHiddenAssets: summary.hasHiddenAssets,
    },
  };
}
