import { countMonthsBefore, MONTHS_PER_YEAR } from '../dates';
import { calculateMedicarePremium, getDefaultMonthlyPremium } from '../health/premiums';
import { createCoverage } from '../health/subsidy';

const IRMAA_LOOKBACK_YEAR_COUNT = 2;

/** Returns the year's marketplace coverage with its `enrollees`, or null when nobody buys any. */
export function createMarketplaceCoverage(
  { holders, assumptions, timeline },
  healthRules,
  year,
  inflationFactor,
) {
  const { benchmarkPremiumMonthly, hasPartnerHealthCoverage } = assumptions;
  if (hasPartnerHealthCoverage && year < timeline.fullRetirementYear) return null;
  const enrollees = [];
  for (let index = 0; index < holders.length; index += 1) {
    const holder = holders[index];
    if (year > holder.medicareStartYear || year < holder.person.retirementYear) continue;
    const monthCount = countMonthsBefore(holder.medicareStartMonth, year);
    if (monthCount === 0) continue;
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

export function countMedicareMonths(holder, year) {
  if (year < holder.medicareStartYear || year < holder.person.retirementYear) return 0;
  if (year > holder.medicareStartYear) return MONTHS_PER_YEAR;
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
