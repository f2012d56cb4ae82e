import { calculateDeductions, calculateTaxableSocialSecurity } from './federalTax';
import { summarizeIncome } from './income';

const TARGET_BRACKET_INDEX = 1;
const TOLERANCE_DOLLARS = 0.001;
const MAX_ITERATION_COUNT = 40;

/** Returns the taxable income at the top of the 12% bracket of the federal `figures`. */
export function getTargetBracketTop(figures) {
  return figures.brackets[TARGET_BRACKET_INDEX].limit;
}

/** Returns ordinary taxable income, not floored at 0, less the top of the target bracket. */
function calculateExcess(figures, income, summary, extraIncome) {
  const baseIncome = summary.baseIncome + extraIncome;
  const adjustedGrossIncome =
    baseIncome + calculateTaxableSocialSecurity(figures, baseIncome, summary.socialSecurity);
  const deductions = calculateDeductions(figures, adjustedGrossIncome, summary.seniorCount, null);
  return adjustedGrossIncome - deductions - income.longTermGains - getTargetBracketTop(figures);
}

/**
 * Returns the extra ordinary income, in dollars, that brings ordinary taxable income to the top of
 * the 12% bracket, or 0 if it is already there. It counts the Social Security that the extra income
 * makes taxable and the senior deduction that it phases out.
 */
export function calculateBracketRoom(rules, income) {
  const figures = rules.federal;
  const summary = summarizeIncome(rules, income);
  let low = 0;
  let lowExcess = calculateExcess(figures, income, summary, low);
  if (lowExcess >= 0) return 0;

  // Regula falsi. The excess is piecewise linear with a slope of at least 1, which bounds the root.
  let high = -lowExcess;
  let highExcess = calculateExcess(figures, income, summary, high);
  let room = high;
  let excess = highExcess;
  for (let count = 0; count < MAX_ITERATION_COUNT; count += 1) {
    if (Math.abs(excess) < TOLERANCE_DOLLARS) break;
    room = low - (lowExcess * (high - low)) / (highExcess - lowExcess);
    excess = calculateExcess(figures, income, summary, room);
    if (excess < 0) {
      low = room;
      lowExcess = excess;
    } else {
      high = room;
      highExcess = excess;
    }
  }
  return room;
}
