function createRedactedAccount(fields, { ownerId, defaultReturnPct }) {
  return {
    name: null,
    ownerId,
    annualContribution: 0,
    matchPct: 0,
    returnPct: defaultReturnPct,
    costBasis: fields.balance,
    contributionBasis: fields.type === 'rothIra' ? fields.balance : 0,
    isRedacted: true,
    ...fields,
  };
}

/**
 * Converts the `redactAccounts` summary of `ownerId` to projection accounts. Of `accounts`, only
 * those that the summary lists count, so none is counted twice while the summary catches up.
 * A total-only account and "Other assets" (`isOtherAssets`, held jointly) have no contributions,
 * a basis equal to the balance, and `defaultReturnPct`.
 */
export function convertSummaryToAccounts({ summary, accounts, ...terms }) {
  const fullAccounts = accounts.filter((account) => summary.fullAccountIds.includes(account.id));
  const redactedFields = summary.totalOnlyAccounts.map((account) => ({
    ...account,
    visibility: 'total',
  }));
  if (summary.otherAssetsBalance !== null) {
    redactedFields.push({
      id: `otherAssets-${terms.ownerId}`,
      type: 'other',
      balance: summary.otherAssetsBalance,
      holderId: null,
      visibility: 'private',
      isOtherAssets: true,
    });
  }
  return [...fullAccounts, ...redactedFields.map((fields) => createRedactedAccount(fields, terms))];
}
