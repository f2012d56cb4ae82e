// A simulation is the mutable state of one projection, advanced a year at a time.
import { createBenefitSchedule } from '../socialSecurity/schedule';
import { assignHolder, createAccounts } from './accounts';
import { resolveAssumptions } from './assumptions';
import { createCashFlows } from './cashFlows';
import { createFunds } from './funds';
import { createHolder, inheritRothHistory } from './holders';
import { closeYear, getShortfall, settleYear, summarizeAccounts } from './settlement';
import { createTimeline } from './timeline';
import { findWithdrawal } from './withdrawal';
import { openYear } from './yearContext';
import { getRulesReader } from './yearRules';

/** How many years past the plan's end are projected for the signal. */
const SIGNAL_EXTRA_YEAR_COUNT = 5;

export function createSimulation(plan) {
  const assumptions = resolveAssumptions(plan);
  const timeline = createTimeline(plan);
  const { people, firstDeath, startYear, endYear } = timeline;
  const holders = people.map(createHolder);
  const funds = createFunds();
  const { accounts, surplusAccount } = createAccounts(plan.accounts ?? [], {
    holders,
    funds,
    timeline,
    assumptions,
  });
  return {
    assumptions,
    timeline,
    holders,
    // The earliest retirement and the latest Medicare start among the living holders.
    firstRetirementYear: Math.min(...people.map((person) => person.retirementYear)),
    lastMedicareStartYear: Math.max(...holders.map((holder) => holder.medicareStartYear)),
    accounts,
    surplusAccount,
    funds,
    netWorth: summarizeAccounts(accounts).netWorth,
    cashFlows: createCashFlows(plan.cashFlows ?? [], timeline),
    benefits: createBenefitSchedule({
      people,
      firstDeath,
      startYear,
      endYear: endYear + SIGNAL_EXTRA_YEAR_COUNT,
    }),
    benefitCut: plan.socialSecurityCut ?? null,
    getRules: getRulesReader(assumptions, assumptions.filingStatus, people.length),
    spendingShare: 1,
    // The first year's income before withdrawals, and each closed year's; both set IRMAA.
    openingReturn: null,
    taxReturns: [],
  };
}

function transferToSurvivor(simulation) {
  const { assumptions, holders, timeline } = simulation;
  const survivor = holders[1 - timeline.firstDeath.personIndex];
  inheritRothHistory(survivor, holders[timeline.firstDeath.personIndex]);
  for (const account of simulation.accounts) assignHolder(account, survivor, simulation.funds);
  simulation.holders = [survivor];
  simulation.firstRetirementYear = survivor.person.retirementYear;
  simulation.lastMedicareStartYear = survivor.medicareStartYear;
  simulation.spendingShare = assumptions.survivorSpendingPct / 100;
  simulation.getRules = getRulesReader(assumptions, 'single', 1);
}

/** Projects `year`, which must follow the last projected one, and returns its row. */
export function simulateYear(simulation, year) {
  const context = openYear(simulation, year);
  const row = closeYear(simulation, context, findWithdrawal(context));
  if (year === simulation.timeline.firstDeath?.year) transferToSurvivor(simulation);
  return row;
}

/** Projects the extra years after the plan's last row, and returns the first with a shortfall. */
export function findDepletionAfterEnd(simulation) {
  const { endYear, firstDeath } = simulation.timeline;
  for (let year = endYear + 1; year <= endYear + SIGNAL_EXTRA_YEAR_COUNT; year += 1) {
    const context = openYear(simulation, year);
    const outcome = findWithdrawal(context);
    if (getShortfall(outcome) > 0) return year;
    settleYear(simulation, context, outcome);
    if (year === firstDeath?.year) transferToSurvivor(simulation);
  }
  return null;
}

/** Returns a simulation of `plan` in which `year` is the next one to project. */
export function simulateUntil(plan, year) {
  const simulation = createSimulation(plan);
  for (let pastYear = plan.startYear; pastYear < year; pastYear += 1) {
    simulateYear(simulation, pastYear);
  }
  return simulation;
}
