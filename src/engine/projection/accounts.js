// The simulation's own mutable copies of the plan's accounts.
import { isHolderInPlan } from '../../../functions/shared/holders.js';
import { clearFunds, completeFunds } from './funds';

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
    // The first year of penalty-free withdrawals from a traditional account.
    penaltyFreeYear: 0,
    // The current year's required distribution, and the source that the account belongs to.
    rmd: 0,
    source: null,
  };
}

/** Sets what follows from the account's `holder`. A traditional account's source is set yearly. */
export function assignHolder(account, holder, funds) {
  const { type } = account;
  account.holder = holder;
  account.penaltyFreeYear = type === 'k401' ? holder.k401PenaltyFreeYear : holder.penaltyFreeYear;
  if (!account.isTraditional)
    account.source = type === 'rothIra' ? holder.rothAccounts : funds[type];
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
export function createAccounts(records, { holders, funds, timeline, assumptions }) {
  const accounts = records
    .filter((record) => isHolderInPlan(record, timeline.people))
    .map((record) => copyAccount(record, { holders, timeline, assumptions }));
  if (assumptions.strategy === 'rothLadder') assignConversionTargets(accounts);
  const surplusAccount = selectDepositAccount(
    accounts,
    accounts.filter(({ type }) => type === 'taxable'),
    { type: 'taxable', holder: holders[0], returnRate: getReturnRate(null, assumptions) },
  );
  for (const account of accounts) assignHolder(account, account.holder, funds);
  return { accounts, surplusAccount };
}

/** Records the year's contribution and match, and returns their sum. */
function addContribution(account, inflationFactor, totals) {
  const contribution = account.annualContribution * inflationFactor;
  const match = account.annualMatch * inflationFactor;
  const { holder } = account;
  totals.ownContributions += contribution;
  totals.employerMatch += match;
  if (account.type === 'k401') holder.income.pretaxContribution += contribution;
  else if (account.type === 'tradIra') holder.income.iraContribution += contribution;
  else if (account.type === 'hsa') holder.income.hsaContribution += contribution;
  else if (account.type === 'rothIra') holder.rothBasis += contribution;
  else account.costBasis += contribution;
  return contribution + match;
}

/**
 * Sets each account's RMD from its opening balance, adds contributions, match and growth, and groups
 * the result into `funds`. Returns the year's totals.
 */
export function growAccounts({ accounts, holders, funds }, year, inflationFactor) {
  const totals = { ownContributions: 0, employerMatch: 0, growth: 0 };
  let totalGrowth = 0;
  let totalBalance = 0;
  clearFunds(funds, holders);
  const accountCount = accounts.length;
  for (let index = 0; index < accountCount; index += 1) {
    const account = accounts[index];
    const openingBalance = account.balance;
    let balance = openingBalance;
    if (year < account.contributionEndYear) {
      balance += addContribution(account, inflationFactor, totals);
    }
    const growth = balance * account.returnRate;
    balance += growth;
    account.balance = balance;
    totalGrowth += growth;
    totalBalance += balance;

    if (account.isTraditional) {
      const { holder } = account;
      const rmd = openingBalance / holder.rmdDivisor;
      account.rmd = rmd;
      holder.rmd += rmd;
      if (year >= account.penaltyFreeYear) {
        holder.traditional += balance - rmd;
        account.source = funds.traditional;
      } else {
        holder.penalizedTraditional += balance;
        account.source = funds.penalizedTraditional;
      }
    } else {
      account.source.balance += balance;
      if (account.type === 'taxable' && balance > account.costBasis) {
        funds.unrealizedGains += balance - account.costBasis;
      }
    }
  }
  totals.growth = totalGrowth;
  completeFunds(funds, holders, year, totalBalance);
  return totals;
}
