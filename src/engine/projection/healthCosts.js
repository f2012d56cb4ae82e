import { countMonthsBefore, MONTHS_PER_YEAR } from '../dates';
import { calculateMedicarePremium, getDefaultMonthlyPremium } from '../health/premiums';
import { calculateCoverageSubsidy, createCoverage } from '../health/subsidy';

const IRMAA_LOOKBACK_YEAR_COUNT = 2;

function isWorking(holder, year) {
  return year < holder.person.retirementYear;
}

export function countRetirees(holders, year) {
  let count = 0;
  for (let index = 0; index < holders.length; index += 1) {
    if (!isWorking(holders[index], year)) count += 1;
  }
  return count;
}

/** Returns the year's marketplace coverage with its `enrollees`, or null when nobody buys any. */
export function createMarketplaceCoverage(
  { holders, assumptions },
  healthRules,
  year,
  inflationFactor,
) {
  const { benchmarkPremiumMonthly, hasPartnerHealthCoverage } = assumptions;
  if (hasPartnerHealthCoverage && countRetirees(holders, year) < holders.length) return null;
  const enrollees = [];
  for (let index = 0; index < holders.length; index += 1) {
    const holder = holders[index];
    const monthCount = countMonthsBefore(holder.medicareStartMonth, year);
    if (monthCount === 0 || isWorking(holder, year)) continue;
    const monthlyPremium =
      benchmarkPremiumMonthly === null
        ? getDefaultMonthlyPremium(healthRules, holder.income.age)
        : benchmarkPremiumMonthly * inflationFactor;
    enrollees.push({ personId: holder.person.id, monthCount, monthlyPremium });
  }
  if (enrollees.length === 0) return null;
  const { premium, periods } = createCoverage(enrollees);
  return { premium, periods, enrollees };
}

/** Returns the subsidy at `magi`. A MAGI under the subsidy's floor is priced as if at the floor. */
export function calculateProjectedSubsidy(healthRules, coverage, magi) {
  return calculateCoverageSubsidy(healthRules, coverage, Math.max(magi, healthRules.subsidyFloor));
}

export function countMedicareMonths(holder, year) {
  if (isWorking(holder, year)) return 0;
  return MONTHS_PER_YEAR - countMonthsBefore(holder.medicareStartMonth, year);
}

/** Returns the tax return that sets the IRMAA of `year`, as `{ year, magi, getRules }`. */
export function getIrmaaReturn({ taxReturns, openingReturn }, year) {
  const index = year - IRMAA_LOOKBACK_YEAR_COUNT - openingReturn.year;
  return index < 0 ? openingReturn : taxReturns[index];
}

/** Returns one person's monthly Part B premium, by the filing status of the IRMAA return. */
export function getMonthlyMedicarePremium(simulation, year) {
  const { magi, getRules } = getIrmaaReturn(simulation, year);
  return calculateMedicarePremium(getRules(year).health, magi);
}

export function calculateMedicareCost(simulation, year) {
  const { holders } = simulation;
  let monthCount = 0;
  for (let index = 0; index < holders.length; index += 1) {
    monthCount += countMedicareMonths(holders[index], year);
  }
  return monthCount === 0 ? 0 : monthCount * getMonthlyMedicarePremium(simulation, year);
}
