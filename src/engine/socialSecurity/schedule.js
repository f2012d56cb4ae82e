import { getBirthYear, getYearOfMonth, MONTHS_PER_YEAR } from '../dates';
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

/** Returns the years whose benefits can differ from those of the year before. */
function findChangeYears(periods, withheldByYear) {
  const eventYears = [...withheldByYear.keys()];
  for (const personPeriods of periods) {
    for (const { startMonth, endMonth } of personPeriods) {
      eventYears.push(getYearOfMonth(startMonth), getYearOfMonth(endMonth));
    }
  }
  const changeYears = new Set(eventYears);
  for (const year of eventYears) changeYears.add(year + 1);
  return changeYears;
}

function sumYearBenefits(periods, year, withheld) {
  const fromMonth = year * MONTHS_PER_YEAR;
  return periods.map((personPeriods, index) => {
    const benefits = sumBenefits(personPeriods, fromMonth, fromMonth + MONTHS_PER_YEAR);
    if (withheld) {
      benefits.withheld = withheld[index];
      benefits.total -= withheld[index];
    }
    return benefits;
  });
}

/**
 * Returns, for each year, an array with an entry per person in today's dollars. An entry has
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

  const changeYears = findChangeYears(periods, withheldByYear);
  const schedule = [];
  let benefits = null;
  for (let year = startYear; year <= endYear; year += 1) {
    if (benefits === null || changeYears.has(year)) {
      benefits = sumYearBenefits(periods, year, withheldByYear.get(year));
    }
    schedule.push(benefits);
  }
  return schedule;
}
