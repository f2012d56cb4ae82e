import { calculateTaxes } from '../tax';
import { growAccounts } from './accounts';
import { addCashFlows } from './cashFlows';
import { createFunds, updateWithdrawalIncome } from './funds';
import { calculateMedicareCost, countRetirees, createMarketplaceCoverage } from './healthCosts';
import { addSocialSecurity, calculatePay, createIncome } from './income';
import { calculateRooms } from './strategies';

/**
 * Grows the accounts through `year`, and returns everything about that year that does not depend on
 * the withdrawal. Amounts are in that year's dollars.
 */
export function openYear(simulation, year) {
  const { assumptions, holders, timeline, getRules } = simulation;
  const rules = getRules(year);
  const inflationFactor = (1 + assumptions.inflationPct / 100) ** (year - timeline.startYear);

  const income = createIncome(holders, year, inflationFactor);
  const deposits = growAccounts(simulation.accounts, year, inflationFactor);
  const pay = calculatePay(rules.tax, income, deposits.ownContributions);
  const ssIncome = addSocialSecurity(simulation, year, inflationFactor);
  const cashFlows = addCashFlows(simulation, year, inflationFactor);
  if (year === timeline.startYear) {
    const magi = calculateTaxes(rules.tax, income).adjustedGrossIncome;
    simulation.openingReturn = { year, magi, getRules };
  }

  const funds = createFunds(simulation, year);
  const context = {
    year,
    inflationFactor,
    assumptions,
    rules,
    holders,
    income,
    funds,
    deposits,
    pay,
    cashFlows,
    ssIncome,
    incomeBesidesPay:
      ssIncome + cashFlows.pension + cashFlows.taxableIncome + cashFlows.taxFreeIncome,
    spending: assumptions.annualSpending * simulation.spendingShare * inflationFactor,
    hasRetiree: countRetirees(holders, year) > 0,
    coverage: createMarketplaceCoverage(simulation, rules.health, year, inflationFactor),
    medicareCost: calculateMedicareCost(simulation, year),
    isConverting: assumptions.strategy === 'rothLadder' && year >= timeline.firstRetirementYear,
    fillRooms: null,
  };
  if (assumptions.strategy === 'bracketFill') {
    updateWithdrawalIncome(funds, holders, income);
    context.fillRooms = calculateRooms(context);
  }
  return context;
}
