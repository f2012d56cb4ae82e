import { getBirthYear, MONTHS_PER_YEAR } from '../dates';
import { applyEarningsTest } from './earningsTest';
import { createClaimant, getMonthAtAge } from './formulas';
import { createBenefitPeriods, sumBenefits } from './periods';

/** Returns the result of `applyEarningsTest` with the `periods` that follow from it. */
export function createTestedPeriods({ people, claimants, deaths, startYear }) {
  const periods = createBenefitPeriods(claimants, deaths);
  const result = applyEarningsTest({ people, claimants, periods, startYear });
  return {
    claimants: result.claimants,
    withheldByYear: result.withheldByYear,
    periods:
      result.withheldByYear.size > 0 ? createBenefitPeriods(result.claimants, deaths) : periods,
  };
}

/**
 * Returns one entry per year, `{ year, total, people }`, in today's dollars. A person's entry has
 * `own`, `spousal`, `survivor` (the last two are additions to `own`), `withheld`, their net
 * `total`, and `monthCount`. `salary` counts in the years before `retirementYear`. The deceased is
 * paid through `firstDeath.year`, and the survivor rule applies from the next January.
 */
export function createBenefitSchedule({ people, firstDeath, startYear, endYear }) {
  const claimants = people.map(createClaimant);
  const deaths = people.map(({ birthDate }, index) =>
    firstDeath?.personIndex === index
      ? {
          deathMonth: getMonthAtAge(claimants[index], firstDeath.year - getBirthYear(birthDate)),
          firstPayableMonth: (firstDeath.year + 1) * MONTHS_PER_YEAR,
        }
      : null,
  );
  const { periods, withheldByYear } = createTestedPeriods({ people, claimants, deaths, startYear });

  const schedule = [];
  for (let year = startYear; year <= endYear; year += 1) {
    const fromMonth = year * MONTHS_PER_YEAR;
    const withheld = withheldByYear.get(year);
    const benefitsByPerson = [];
    let total = 0;
    for (let index = 0; index < periods.length; index += 1) {
      const benefits = sumBenefits(periods[index], fromMonth, fromMonth + MONTHS_PER_YEAR);
      if (withheld) {
        benefits.withheld = withheld[index];
        benefits.total -= withheld[index];
      }
      total += benefits.total;
      benefitsByPerson.push(benefits);
    }
    schedule.push({ year, total, people: benefitsByPerson });
  }
  return schedule;
}
