import { MONTHS_PER_YEAR } from '../dates';
import { getBeneficiaries } from './beneficiaries';
import {
  createClaimant,
  getAgeInMonth,
  getMonthAtAge,
  LATEST_CLAIM_AGE,
  MATRIX_CLAIM_AGES,
} from './formulas';
import { createDeath } from './lifetime';
import { createBenefitPeriods, sumBenefits } from './periods';

const LAST_AGE = 100;

/**
 * Returns a function from a month index to the benefits paid before it. The partner's own benefit
 * does not depend on `claimAge`, so it is left out.
 */
function createCumulativeTotal(person, partner, claimAge) {
  const claimants = [createClaimant({ ...person, claimAge })];
  const deaths = [null];
  if (partner) {
    claimants.push(createClaimant(partner));
    deaths.push(createDeath(claimants[1], partner.deathAge));
  }
  const [periods, partnerPeriods = []] = createBenefitPeriods(claimants, deaths);
  return (month) =>
    sumBenefits(periods, 0, month).total + sumBenefits(partnerPeriods, 0, month).spousal;
}

function findBreakEven(claimant, getEarlyTotal, getLateTotal) {
  for (let month = claimant.claimMonth; month <= getMonthAtAge(claimant, LAST_AGE); month += 1) {
    const total = getEarlyTotal(month);
    if (total > 0 && getLateTotal(month) >= total) {
      const { years, months } = getAgeInMonth(claimant, month);
      return { years, months, age: years + months / MONTHS_PER_YEAR, total };
    }
  }
  return null;
}

/**
 * Compares two claim ages of one person, in today's dollars and without the earnings test.
 * `earlyAge` defaults to the earliest age still open. Returns null when there is no choice left;
 * `breakEven` is null when the later claim does not catch up by age 100.
 */
export function calculateBreakEven(plan, { personId, earlyAge, lateAge = LATEST_CLAIM_AGE }) {
  const people = getBeneficiaries(plan);
  const person = people.find(({ id }) => id === personId);
  const partner = people.find(({ id }) => id !== personId);
  const firstAge = Math.max(earlyAge ?? 0, person.earliestClaimAge);
  if (person.isClaimFixed || firstAge >= lateAge) return null;

  const claimant = createClaimant({ ...person, claimAge: lateAge });
  const getEarlyTotal = createCumulativeTotal(person, partner, firstAge);
  const getLateTotal = createCumulativeTotal(person, partner, lateAge);
  const series = Array.from({ length: LAST_AGE - firstAge + 1 }, (_, index) => {
    const age = firstAge + index;
    const month = getMonthAtAge(claimant, age);
    return { age, earlyTotal: getEarlyTotal(month), lateTotal: getLateTotal(month) };
  });
  return {
    earlyAge: firstAge,
    lateAge,
    series,
    breakEven: findBreakEven(claimant, getEarlyTotal, getLateTotal),
  };
}

/**
 * Returns `{ personId, agePairs }` for each person who can still choose between two claim ages and
 * has a benefit of their own. `agePairs` are `{ earlyAge, lateAge }`, the widest first.
 */
export function listBreakEvenOptions(plan) {
  return getBeneficiaries(plan)
    .filter((person) => !person.isClaimFixed && person.piaMonthly > 0)
    .map(({ id, earliestClaimAge }) => {
      const ages = [earliestClaimAge, ...MATRIX_CLAIM_AGES.filter((age) => age > earliestClaimAge)];
      const agePairs = ages.flatMap((earlyAge) =>
        ages
          .filter((age) => age > earlyAge)
          .reverse()
          .map((lateAge) => ({ earlyAge, lateAge })),
      );
      return { personId: id, agePairs };
    })
    .filter(({ agePairs }) => agePairs.length > 0);
}
