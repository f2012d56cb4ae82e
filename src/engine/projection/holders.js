// A holder is a living person, with the state that the tax rules track per person.
import { getMedicareStartMonth, getPenaltyFreeYear, getYearOfMonth } from '../dates';
import { getRmdStartAge } from '../lifeTables';

const RULE_OF_55_AGE = 55;
const CONVERSION_CLOCK_YEAR_COUNT = 5;

export function createHolder(person, personIndex) {
  const penaltyFreeYear = getPenaltyFreeYear(person.birthDate);
  const medicareStartMonth = getMedicareStartMonth(person.birthDate);
  return {
    person,
    personIndex,
    penaltyFreeYear,
    k401PenaltyFreeYear:
      person.retireAge >= RULE_OF_55_AGE
        ? Math.min(penaltyFreeYear, person.retirementYear)
        : penaltyFreeYear,
    rmdStartYear: person.birthYear + getRmdStartAge(person.birthDate),
    medicareStartMonth,
    medicareStartYear: getYearOfMonth(medicareStartMonth),
    // Roth contributions, and conversions whose five years have passed.
    rothBasis: 0,
    // Conversions inside their five years, oldest first, as `{ year, amount }`.
    conversions: [],
    // The current year's values. The divisor is Infinity while no RMD is due.
    rmdDivisor: Infinity,
    income: null,
    rmd: 0,
    rothAccounts: { balance: 0, drawnShare: 0 },
    // The holder's part of the sources of the same names in funds.js.
    traditional: 0,
    penalizedTraditional: 0,
    roth: 0,
    recentConversions: 0,
    rothEarnings: 0,
  };
}

/**
 * Moves each conversion whose five years have passed by `year` into `holder.rothBasis`, and returns
 * the sum of the others.
 */
export function releaseConversions(holder, year) {
  const { conversions } = holder;
  while (conversions.length > 0 && conversions[0].year + CONVERSION_CLOCK_YEAR_COUNT <= year) {
    holder.rothBasis += conversions.shift().amount;
  }
  return conversions.reduce((sum, { amount }) => sum + amount, 0);
}

/** Takes a Roth withdrawal from the basis first, then from the oldest conversion on. */
export function recordRothWithdrawal(holder, amount) {
  let remainder = Math.max(0, amount - holder.rothBasis);
  holder.rothBasis = Math.max(0, holder.rothBasis - amount);
  for (const conversion of holder.conversions) {
    const drawn = Math.min(remainder, conversion.amount);
    conversion.amount -= drawn;
    remainder -= drawn;
  }
}

export function inheritRothHistory(survivor, deceased) {
  survivor.rothBasis += deceased.rothBasis;
  survivor.conversions = [...survivor.conversions, ...deceased.conversions].sort(
    (first, second) => first.year - second.year,
  );
}
