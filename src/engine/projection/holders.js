// A holder is a living person, with the state that the tax rules track per person.
import { getMedicareStartMonth, getPenaltyFreeYear } from '../dates';
import { getRmdStartAge } from '../lifeTables';

const RULE_OF_55_AGE = 55;
const CONVERSION_CLOCK_YEAR_COUNT = 5;

export function createHolder(person, personIndex) {
  const penaltyFreeYear = getPenaltyFreeYear(person.birthDate);
  return {
    person,
    personIndex,
    penaltyFreeYear,
    k401PenaltyFreeYear:
      person.retireAge >= RULE_OF_55_AGE
        ? Math.min(penaltyFreeYear, person.retirementYear)
        : penaltyFreeYear,
    rmdStartYear: person.birthYear + getRmdStartAge(person.birthDate),
    medicareStartMonth: getMedicareStartMonth(person.birthDate),
    // Roth contributions, and conversions whose five years have passed.
    rothBasis: 0,
    // Conversions inside their five years, oldest first, as `{ year, amount }`.
    recentConversions: [],
    // The current year's `income` and `funds`; see income.js and funds.js.
    income: null,
    funds: null,
  };
}

/** Moves each conversion whose five years have passed by `year` into `holder.rothBasis`. */
export function releaseConversions(holder, year) {
  const conversions = holder.recentConversions;
  while (conversions.length > 0 && conversions[0].year + CONVERSION_CLOCK_YEAR_COUNT <= year) {
    holder.rothBasis += conversions.shift().amount;
  }
}

/** Takes a Roth withdrawal from the basis first, then from the oldest conversion on. */
export function recordRothWithdrawal(holder, amount) {
  let remainder = Math.max(0, amount - holder.rothBasis);
  holder.rothBasis = Math.max(0, holder.rothBasis - amount);
  for (const conversion of holder.recentConversions) {
    const drawn = Math.min(remainder, conversion.amount);
    conversion.amount -= drawn;
    remainder -= drawn;
  }
}

export function inheritRothHistory(survivor, deceased) {
  survivor.rothBasis += deceased.rothBasis;
  survivor.recentConversions = [...survivor.recentConversions, ...deceased.recentConversions].sort(
    (first, second) => first.year - second.year,
  );
}
