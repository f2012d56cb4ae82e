// Applies a year's solved withdrawal to the accounts, and reports the year as a row.
import { applyRothWithdrawals } from './funds';
import { DEFICIT_TOLERANCE } from './solver';

function createAmountsByType() {
  return { k401: 0, tradIra: 0, rothIra: 0, taxable: 0, hsa: 0, other: 0 };
}

function applyWithdrawals(accounts) {
  const withdrawals = createAmountsByType();
  const accountCount = accounts.length;
  for (let index = 0; index < accountCount; index += 1) {
    const account = accounts[index];
    const {
      rmd,
      source: { drawnShare },
    } = account;
    if (drawnShare === 0 && rmd === 0) continue;
    const { balance } = account;
    const remainder = (balance - rmd) * (1 - drawnShare);
    withdrawals[account.type] += balance - remainder;
    account.balance = remainder;
    if (!account.isTraditional) account.costBasis *= 1 - drawnShare;
  }
  return withdrawals;
}

function applyConversions(accounts, { funds, holders, year }) {
  for (const account of accounts) {
    if (!account.isTraditional || year >= account.holder.rmdStartYear) continue;
    const amount = account.balance * funds.convertedShare;
    account.balance -= amount;
    account.conversionTarget.balance += amount;
  }
  for (const { income, conversions } of holders) {
    conversions.push({ year, amount: income.rothConversion });
  }
}

/** Returns the `balances` by account type, their sum, and the taxable accounts' gains. */
export function summarizeAccounts(accounts) {
  const balances = createAmountsByType();
  let netWorth = 0;
  let unrealizedGains = 0;
  const accountCount = accounts.length;
  for (let index = 0; index < accountCount; index += 1) {
    const account = accounts[index];
    const { type, balance } = account;
    if (balance === 0) continue;
    balances[type] += balance;
    netWorth += balance;
    if (type === 'taxable' && balance > account.costBasis) {
      unrealizedGains += balance - account.costBasis;
    }
  }
  return { balances, netWorth, unrealizedGains };
}

function listAges(people, year) {
  const firstAge = year - people[0].birthYear;
  return people.length === 1 ? [firstAge] : [firstAge, year - people[1].birthYear];
}

function getSurplus({ deficit }) {
  return deficit < -DEFICIT_TOLERANCE ? -deficit : 0;
}

export function getShortfall({ deficit }) {
  return deficit > DEFICIT_TOLERANCE ? deficit : 0;
}

/** Applies `outcome` to the accounts, and returns the withdrawals by account type. */
export function settleYear(simulation, context, outcome) {
  const { accounts, surplusAccount, funds, holders, getRules } = simulation;
  applyRothWithdrawals(funds, holders);
  const withdrawals = applyWithdrawals(accounts);
  if (funds.convertedShare > 0) applyConversions(accounts, context);
  const surplus = getSurplus(outcome);
  surplusAccount.balance += surplus;
  surplusAccount.costBasis += surplus;
  simulation.taxReturns.push({
    year: context.year,
    magi: outcome.taxes.adjustedGrossIncome,
    getRules,
  });
  return withdrawals;
}

/** Settles the year and returns its row, whose fields docs/calculations.md describes. */
export function closeYear(simulation, context, outcome) {
  const { year, funds, pay, deposits, cashFlows } = context;
  const { taxes } = outcome;
  const withdrawals = settleYear(simulation, context, outcome);
  const { balances, netWorth, unrealizedGains } = summarizeAccounts(simulation.accounts);
  const marketplacePremium = context.coverage?.premium ?? 0;
  const openingNetWorth = simulation.netWorth;
  simulation.netWorth = netWorth;

  return {
    year,
    ages: listAges(simulation.timeline.people, year),
    inflationFactor: context.inflationFactor,
    openingNetWorth,
    contributions: deposits.ownContributions + deposits.employerMatch,
    ownContributions: deposits.ownContributions,
    employerMatch: deposits.employerMatch,
    growth: deposits.growth,
    withdrawals,
    totalWithdrawal: funds.rmd + outcome.amount,
    rmd: funds.rmd,
    rothConversion: outcome.conversion?.amount ?? 0,
    reinvested: getSurplus(outcome),
    balances,
    netWorth,
    unrealizedGains,
    wages: pay.wages,
    payrollTax: pay.payrollTax,
    wageTax: pay.wageTax,
    takeHomePay: pay.takeHomePay,
    ssIncome: context.ssIncome,
    pensionIncome: cashFlows.pension,
    otherIncome: cashFlows.taxableIncome + cashFlows.taxFreeIncome,
    spending: context.spending,
    expenses: cashFlows.expense,
    healthCost: outcome.marketplaceCost + context.medicareCost,
    livingCosts: outcome.livingCosts,
    uncoveredCosts: outcome.uncoveredCosts,
    fedTax: taxes.federalTax,
    stateTax: taxes.stateTax,
    extraTax: outcome.extraTax,
    penalty: outcome.penalty,
    need: outcome.need,
    shortfall: getShortfall(outcome),
    magi: outcome.magi,
    marketplacePremium,
    subsidy: marketplacePremium - outcome.marketplaceCost,
    medicareCost: context.medicareCost,
    isAboveSubsidyCliff:
      context.coverage !== null && outcome.magi > context.rules.health.subsidyCliff,
  };
}
