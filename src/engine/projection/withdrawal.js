import { calculateTaxes } from '../tax';
import { getAvailableBalance, updateWithdrawalIncome } from './funds';
import { calculateProjectedSubsidy } from './healthCosts';
import { solveWithdrawal } from './solver';
import { allocateConversion, allocateWithdrawal } from './strategies';

export const EARLY_WITHDRAWAL_PENALTY_RATE = 0.1;

/** While nobody is retired, pay is assumed to cover the living costs. */
function getLivingCosts({ spending, hasRetiree, pay }, healthCost) {
  return hasRetiree ? spending + healthCost : Math.min(spending + healthCost, pay.takeHomePay);
}

function getUncoveredCosts({ cashFlows, pay }, livingCosts) {
  return Math.max(0, livingCosts + cashFlows.expense - pay.takeHomePay);
}

/**
 * Returns the outcome of withdrawing `amount` beyond the RMDs. It overwrites the shares in
 * `context.funds` and the withdrawal fields of `context.income`.
 */
export function evaluateWithdrawal(context, amount) {
  const { funds, holders, income, rules, coverage } = context;
  allocateWithdrawal(context, amount);
  updateWithdrawalIncome(funds, holders, income);
  const conversion = context.isConverting ? allocateConversion(context) : null;

  const taxes = calculateTaxes(rules.tax, income);
  const magi = taxes.baseIncome + context.ssIncome;
  const subsidy = coverage === null ? 0 : calculateProjectedSubsidy(rules.health, coverage, magi);
  const marketplaceCost = coverage === null ? 0 : Math.max(0, coverage.premium - subsidy);
  const livingCosts = getLivingCosts(context, marketplaceCost + context.medicareCost);
  const uncoveredCosts = getUncoveredCosts(context, livingCosts);
  const extraTax = taxes.federalTax + (taxes.stateTax ?? 0) - context.pay.wageTax;
  const penalty = funds.penalizedAmount * EARLY_WITHDRAWAL_PENALTY_RATE;
  const need = uncoveredCosts + extraTax + penalty - context.incomeBesidesPay;
  return {
    amount,
    deficit: need - funds.rmd - amount,
    need,
    livingCosts,
    uncoveredCosts,
    extraTax,
    penalty,
    taxes,
    magi,
    subsidy,
    marketplaceCost,
    conversion,
  };
}

/** Returns the outcome of the smallest withdrawal that meets the year's need. */
export function findWithdrawal(context) {
  const { funds, medicareCost, incomeBesidesPay } = context;
  const fixedCosts = getUncoveredCosts(context, getLivingCosts(context, medicareCost));
  return solveWithdrawal(
    (amount) => evaluateWithdrawal(context, amount),
    Math.max(0, fixedCosts - incomeBesidesPay - funds.rmd),
    getAvailableBalance(funds),
  );
}
