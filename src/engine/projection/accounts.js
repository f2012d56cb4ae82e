// The simulation's own mutable copies of the plan's accounts.
import { isHolderInPlan } from '../../../functions/shared/holders.js';

function createAccount({ type, holder, returnRate, balance = 0, costBasis = 0 }) {
  return {
    type,
    holder,
    returnRate,
    balance,
    costBasis,
    isTraditional: type === 'k401' || type === 'tradIra',
    // In today's dollars, and paid in the years before `contributionEndYear`.
    annualContribution: 0,
    annualMatch: 0,
    contributionEndYear: -Infinity,
    conversionTarget: null,
    // The current year's required distribution, and the source that the account belongs to.
    rmd: 0,
    source: null,
  };
}

function getReturnRate(returnPct, { returnOverridePct, defaultReturnPct }) {
  return (returnOverridePct ?? returnPct ?? defaultReturnPct) / 100;
}

function copyAccount(record, { holders, timeline, assumptions }) {
  const namedHolder = holders.find(({ person }) => person.id === record.holderId);
  const holder = namedHolder ?? holders[0];
  const account = createAccount({
    type: record.type,
    holder,
    returnRate: getReturnRate(record.returnPct, assumptions),
    balance: record.balance,
    costBasis: record.costBasis ?? record.balance,
  });
  account.annualContribution = record.annualContribution ?? 0;
  account.contributionEndYear = namedHolder
    ? timeline.workEndYears[namedHolder.personIndex]
    : timeline.fullRetirementYear;
  if (record.type === 'k401') {
    const offeredMatch = (holder.person.salary * (record.matchPct ?? 0)) / 100;
    account.annualMatch = Math.min(offeredMatch, account.annualContribution);
  }
  if (record.type === 'rothIra') holder.rothBasis += record.contributionBasis ?? 0;
  return account;
}

/** Returns the largest of `candidates`, or else appends an empty account made from `fallback`. */
function selectDepositAccount(accounts, candidates, fallback) {
  if (candidates.length > 0) {
    return candidates.reduce((largest, next) => (next.balance > largest.balance ? next : largest));
  }
  const implicitAccount = createAccount(fallback);
  accounts.push(implicitAccount);
  return implicitAccount;
}

function assignConversionTargets(accounts) {
  const rothAccounts = accounts.filter(({ type }) => type === 'rothIra');
  for (const account of accounts.filter(({ isTraditional }) => isTraditional)) {
    const { holder, returnRate } = account;
    account.conversionTarget = selectDepositAccount(
      accounts,
      rothAccounts.filter((rothAccount) => rothAccount.holder === holder),
      { type: 'rothIra', holder, returnRate },
    );
  }
}

/** Returns `accounts`, implicit ones included, and the `surplusAccount` that takes a surplus. */
export function createAccounts(records, { holders, timeline, assumptions }) {
  const accounts = records
    .filter((record) => isHolderInPlan(record, timeline.people))
    .map((record) => copyAccount(record, { holders, timeline, assumptions }));
  if (assumptions.strategy === 'rothLadder') assignConversionTargets(accounts);
  const surplusAccount = selectDepositAccount(
    accounts,
    accounts.filter(({ type }) => type === 'taxable'),
    { type: 'taxable', holder: holders[0], returnRate: getReturnRate(null, assumptions) },
  );
  return { accounts, surplusAccount };
}

function addContribution(account, inflationFactor, totals) {
  const contribution = account.annualContribution * inflationFactor;
  const match = account.annualMatch * inflationFactor;
  const { holder } = account;
  account.balance += contribution + match;
  totals.ownContributions += contribution;
  totals.employerMatch += match;
  if (account.type === 'k401') holder.income.pretaxContribution += contribution;
  else if (account.type === 'tradIra') holder.income.iraContribution += contribution;
  else if (account.type === 'hsa') holder.income.hsaContribution += contribution;
  else if (account.type === 'rothIra') holder.rothBasis += contribution;
  else account.costBasis += contribution;
}

/**
 * Sets each account's RMD from its opening balance, then adds contributions, match and growth.
 * Returns the year's totals.
 */
export function growAccounts(accounts, year, inflationFactor) {
  const totals = { ownContributions: 0, employerMatch: 0, growth: 0 };
  let totalGrowth = 0;
  for (let index = 0; index < accounts.length; index += 1) {
    const account = accounts[index];
    if (account.isTraditional) account.rmd = account.balance / account.holder.rmdDivisor;
    if (year < account.contributionEndYear) addContribution(account, inflationFactor, totals);
    const { balance } = account;
    const growth = balance * account.returnRate;
    account.balance = balance + growth;
    totalGrowth += growth;
  }
  totals.growth = totalGrowth;
  return totals;
}
