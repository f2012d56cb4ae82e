import socialSecurity from '../data/socialSecurity.json';
import { countMonthsBefore, getYearOfMonth, MONTHS_PER_YEAR } from '../dates';
import { sumBenefits } from './periods';

const { beforeFullRetirementYear, inFullRetirementYear } = socialSecurity.earningsTest;

function calculateExcessEarnings(claimant, salary, year) {
  const { limit, excessPerDollarWithheld } =
    year < getYearOfMonth(claimant.fullRetirementMonth)
      ? beforeFullRetirementYear
      : inFullRetirementYear;
  const wages = (salary * countMonthsBefore(claimant.fullRetirementMonth, year)) / MONTHS_PER_YEAR;
  return Math.max(0, wages - limit) / excessPerDollarWithheld;
}

/**
 * Applies the earnings test from `startYear`. Returns `withheldByYear`, a map of year to each
 * person's withheld dollars, and the `claimants` with their withheld month counts.
 */
export function applyEarningsTest({ people, claimants, periods, startYear }) {
  const withheldByYear = new Map();
  const creditedClaimants = claimants.map((claimant) => ({ ...claimant }));
  // The higher PIA goes first, because that worker's excess also withholds the spousal benefit.
  const indexes = [...claimants.keys()].sort(
    (first, second) => claimants[second].piaMonthly - claimants[first].piaMonthly,
  );

  for (const index of indexes) {
    const { salary = 0, retirementYear = startYear } = people[index];
    const claimant = creditedClaimants[index];
    const firstYear = Math.max(startYear, getYearOfMonth(claimant.claimMonth));
    const lastYear = Math.min(retirementYear - 1, getYearOfMonth(claimant.fullRetirementMonth));

    for (let year = firstYear; year <= lastYear; year += 1) {
      const fromMonth = year * MONTHS_PER_YEAR;
      const toMonth = fromMonth + countMonthsBefore(claimant.fullRetirementMonth, year);
      const withheld = withheldByYear.get(year) ?? [0, 0];
      const benefits = sumBenefits(periods[index], fromMonth, toMonth);
      const ownPayable = Math.max(0, benefits.total - withheld[index]);
      const partnerPayable = sumBenefits(periods[1 - index] ?? [], fromMonth, toMonth).spousal;
      const payable = ownPayable + partnerPayable;
      const charged = Math.min(payable, calculateExcessEarnings(claimant, salary, year));
      if (charged === 0) continue;

      withheld[index] += (charged * ownPayable) / payable;
      withheld[1 - index] += (charged * partnerPayable) / payable;
      withheldByYear.set(year, withheld);
      // A partly withheld month is credited in full.
      claimant.withheldOwnMonthCount += Math.ceil((charged / payable) * benefits.monthCount);
      claimant.withheldSpousalMonthCount += Math.ceil(
        (charged / payable) * benefits.spousalMonthCount,
      );
    }
  }
  return { withheldByYear, claimants: creditedClaimants };
}
