import { calculateCoverageSubsidy } from '../health/subsidy';
import { calculateTaxes } from '../tax';
import { updateWithdrawalIncome } from './funds';
import { DEFICIT_TOLERANCE, solveWithdrawal } from './solver';
import {
  allocateBracketFill,
  allocateConventional,
  allocateConversion,
  getSubsidizedMaximum,
} from './strategies';

export const EARLY_WITHDRAWAL_PENALTY_RATE = 0.1;
const MAX_EXTRAPOLATION_COUNT = 20;

/** A MAGI under the subsidy's floor is priced as if at the floor. */
function getMarketplaceCost({ coverage, rules: { health } }, magi) {
  const subsidy = calculateCoverageSubsidy(health, coverage, Math.max(magi, health.subsidyFloor));
  return subsidy < coverage.premium ? coverage.premium - subsidy : 0;
}

/** While nobody is retired, pay is assumed to cover the living costs. */
function getLivingCosts(context, marketplaceCost) {
  const livingCosts = context.spending + context.medicareCost + marketplaceCost;
  return context.hasRetiree ? livingCosts : Math.min(livingCosts, context.pay.takeHomePay);
}

function getUncoveredCosts(context, livingCosts) {
  return livingCosts > context.payAfterExpenses ? livingCosts - context.payAfterExpenses : 0;
}

/**
 * Returns the outcome of withdrawing `amount` beyond the RMDs. It overwrites the shares in
 * `context.funds` and the withdrawal fields of `context.income`.
 */
export function evaluateWithdrawal(context, amount) {
  const { funds, holders, income, rules } = context;
  if (context.isFilling) allocateBracketFill(funds, amount, context.openingRooms);
  else allocateConventional(funds, amount);
  updateWithdrawalIncome(funds, holders, income);
  const conversion = context.isConverting ? allocateConversion(context) : null;

  const taxes = calculateTaxes(rules.tax, income);
  const magi = taxes.baseIncome + context.ssIncome;
  const marketplaceCost = context.coverage === null ? 0 : getMarketplaceCost(context, magi);
  const livingCosts = getLivingCosts(context, marketplaceCost);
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
    marketplaceCost,
    conversion,
  };
}

/**
 * Returns the amount that meets the need if taxes and MAGI stay linear beyond the outcomes `lower`
 * and `next`. The subsidy falls in small steps, so it is recalculated and not extrapolated.
 */
function extrapolateWithdrawal(context, lower, next) {
  const span = next.amount - lower.amount;
  const netCashRate =
    (lower.deficit - next.deficit + next.uncoveredCosts - lower.uncoveredCosts) / span;
  const magiRate = (next.magi - lower.magi) / span;
  let extraAmount = next.deficit / netCashRate;
  if (context.coverage === null || !(netCashRate > 0)) return next.amount + extraAmount;

  for (let count = 0; count < MAX_EXTRAPOLATION_COUNT; count += 1) {
    const marketplaceCost = getMarketplaceCost(context, next.magi + magiRate * extraAmount);
    const costs = getUncoveredCosts(context, getLivingCosts(context, marketplaceCost));
    const previousAmount = extraAmount;
    extraAmount = (next.deficit + costs - next.uncoveredCosts) / netCashRate;
    if (Math.abs(extraAmount - previousAmount) < DEFICIT_TOLERANCE) break;
  }
  return next.amount + extraAmount;
}

const PROBLEM = { evaluate: evaluateWithdrawal, extrapolate: extrapolateWithdrawal };

/** Returns the outcome of the smallest withdrawal that meets the year's need. */
export function findWithdrawal(context) {
  const { funds, openingRooms } = context;
  const fixedCosts = getUncoveredCosts(context, getLivingCosts(context, 0));
  const minimum = Math.max(0, fixedCosts - context.incomeBesidesPay - funds.rmd);
  const maximum = funds.balance;

  // Below a subsidy cap the need can fall, so a step could skip the root and cross the cliff.
  const subsidizedMaximum = openingRooms ? getSubsidizedMaximum(funds, openingRooms) : Infinity;
  if (subsidizedMaximum <= minimum || subsidizedMaximum >= maximum) {
    return solveWithdrawal(PROBLEM, context, minimum, maximum);
  }
  const outcome = solveWithdrawal(PROBLEM, context, minimum, subsidizedMaximum);
  if (outcome.deficit <= DEFICIT_TOLERANCE) return outcome;
  return solveWithdrawal(PROBLEM, context, subsidizedMaximum, maximum);
}
