import { sumBy } from '../sumBy';
import {
  calculateOwnBenefit,
  calculateSpousalBenefit,
  calculateSurvivorBenefit,
  createClaimant,
  getMonthAtAge,
} from './formulas';
import { sumBenefits } from './periods';
import { createTestedPeriods } from './schedule';

/** Returns a death in the month of reaching `deathAge`, which is the last month paid. */
export function createDeath(claimant, deathAge) {
  const deathMonth = getMonthAtAge(claimant, deathAge);
  return { deathMonth, firstPayableMonth: deathMonth + 1 };
}

function calculateSurvivorTotal(survivor, deceased, death) {
  const { monthly } = calculateSurvivorBenefit(survivor, deceased, death);
  return Math.max(calculateOwnBenefit(survivor), monthly);
}

/**
 * Returns the monthly benefits of one or two `people`, `{ birthDate, piaMonthly, claimAge,
 * deathAge }`, and the undiscounted household total in today's dollars. The earnings test applies
 * from `startYear` to people with a `salary` and a `retirementYear`. `lifetimeBenefits` holds each
 * person's sums before withholding.
 */
export function calculateSocialSecurity({ people, startYear = 0 }) {
  const claimants = people.map(createClaimant);
  const deaths = people.map(({ deathAge }, index) => createDeath(claimants[index], deathAge));
  const {
    periods,
    withheldByYear,
    claimants: testedClaimants,
  } = createTestedPeriods({ people, claimants, deaths, startYear });
  const lifetimeBenefits = periods.map((personPeriods) => sumBenefits(personPeriods, 0, Infinity));
  const grossTotal = sumBy(lifetimeBenefits, ({ total }) => total);
  const withheldTotal = sumBy([...withheldByYear.values()].flat(), (withheld) => withheld);
  const isCouple = people.length === 2;

  return {
    ownMonthly: claimants.map((claimant) => calculateOwnBenefit(claimant)),
    spousalMonthly: claimants.map((claimant, index) =>
      isCouple ? calculateSpousalBenefit(claimant, claimants[1 - index]) : 0,
    ),
    survivorMonthly: claimants.map((claimant, index) =>
      isCouple ? calculateSurvivorTotal(claimant, claimants[1 - index], deaths[1 - index]) : null,
    ),
    lifetimeHouseholdTotal: grossTotal - withheldTotal,
    lifetimeBenefits,
    withheldTotal,
    hasExcessEarnings: testedClaimants.map((claimant) => claimant.withheldOwnMonthCount > 0),
  };
}
