import { calculateTaxes } from '../tax';
import { growAccounts } from './accounts';
import { addCashFlows } from './cashFlows';
import { updateWithdrawalIncome } from './funds';
import { calculateMedicareCost, createMarketplaceCoverage } from './healthCosts';
import { addSocialSecurity, calculatePay, createIncome, NO_PAY } from './income';
import { allocateConventional, calculateRooms } from './strategies';

/**
 * Grows the accounts through `year`, and returns everything about that year that does not depend on
 * the withdrawal. Amounts are in that year's dollars.
 */
export function openYear(simulation, year) {
  const { assumptions, holders, funds, timeline, getRules } = simulation;
  const rules = getRules(year);
  const inflationFactor = (1 + assumptions.inflationPct / 100) ** (year - timeline.startYear);

  const income = createIncome(holders, year, inflationFactor);
  const deposits = growAccounts(simulation, year, inflationFactor);
  const pay =
    year < timeline.fullRetirementYear
      ? calculatePay(rules.tax, income, deposits.ownContributions)
      : NO_PAY;
  const ssIncome = addSocialSecurity(simulation, year, inflationFactor);
  const cashFlows = addCashFlows(simulation, year, inflationFactor);
  if (year === timeline.startYear) {
    const magi = calculateTaxes(rules.tax, income).adjustedGrossIncome;
    simulation.openingReturn = { year, magi, getRules };
  }

  const hasRetiree = year >= simulation.firstRetirementYear;
  const mayBuyCoverage = hasRetiree && year <= simulation.lastMedicareStartYear;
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
    payAfterExpenses: pay.takeHomePay - cashFlows.expense,
    spending: assumptions.annualSpending * simulation.spendingShare * inflationFactor,
    hasRetiree,
    coverage: mayBuyCoverage
      ? createMarketplaceCoverage(simulation, rules.health, year, inflationFactor)
      : null,
    medicareCost: calculateMedicareCost(simulation, year),
    isConverting: assumptions.strategy === 'rothLadder' && year >= timeline.firstRetirementYear,
    isFilling: assumptions.strategy === 'bracketFill',
    // The result of `calculateRooms` with only the RMDs withdrawn, where the strategy needs it.
    openingRooms: null,
  };
  if (context.isFilling || (context.isConverting && assumptions.keepsSubsidy)) {
    allocateConventional(funds, 0);
    updateWithdrawalIncome(funds, holders, income);
    context.openingRooms = calculateRooms(context);
  }
  return context;
}
