import { HOUSEHOLD_DEFAULTS, PERSON_DEFAULTS } from '../../../functions/shared/limits.js';
import { getBirthYear } from '../dates';

/**
 * Applies the scenario's ages to one person. A retirement or a claim that has already happened
 * takes no override. `retirementYear` is the first year without wages, and may precede `startYear`.
 */
export function resolvePerson(person, { scenario, startYear }) {
  const birthYear = getBirthYear(person.birthDate);
  const currentAge = startYear - birthYear;
  const hasRetired = Boolean(person.isRetired) || person.retireAge < currentAge;
  const retireAge = hasRetired
    ? Math.min(person.retireAge ?? currentAge, currentAge)
    : (scenario.retireAges?.[person.id] ?? person.retireAge);
  const hasClaimed = Boolean(person.hasClaimedSocialSecurity);
  const ownClaimAge = person.ssClaimAge ?? PERSON_DEFAULTS.ssClaimAge;
  return {
    id: person.id,
    birthDate: person.birthDate,
    birthYear,
    currentAge,
    hasRetired,
    retireAge,
    retirementYear: birthYear + retireAge,
    hasClaimed,
    claimAge: hasClaimed ? ownClaimAge : (scenario.claimAges?.[person.id] ?? ownClaimAge),
    piaMonthly: person.ssPiaMonthly ?? PERSON_DEFAULTS.ssPiaMonthly,
    salary: person.salary ?? PERSON_DEFAULTS.salary,
    deathYear: Math.max(
      startYear,
      birthYear + (person.lifeExpectancy ?? PERSON_DEFAULTS.lifeExpectancy),
    ),
  };
}

function findFirstDeath(people) {
  if (people.length < 2) return null;
  const [first, second] = people;
  const isSecondEarlier =
    second.deathYear === first.deathYear
      ? second.birthDate < first.birthDate
      : second.deathYear < first.deathYear;
  const personIndex = isSecondEarlier ? 1 : 0;
  return { personIndex, year: people[personIndex].deathYear };
}

/**
 * Returns the plan's dates. `people` are as in `resolvePerson`, and `firstDeath` is null for one
 * person. `workEndYears` has each person's first year without wages, through retirement or death,
 * and `fullRetirementYear` is the first year in which nobody works.
 */
export function createTimeline(plan) {
  const { startYear, household } = plan;
  const people = plan.people.map((person) => resolvePerson(person, plan));
  const firstDeath = findFirstDeath(people);
  const workEndYears = people.map(({ retirementYear }, index) =>
    index === firstDeath?.personIndex
      ? Math.min(retirementYear, firstDeath.year + 1)
      : retirementYear,
  );
  const youngest = people.reduce((result, person) =>
    person.birthDate > result.birthDate ? person : result,
  );
  const retirees = people.filter(
    ({ retirementYear }, index) =>
      index !== firstDeath?.personIndex || retirementYear <= firstDeath.year,
  );
  const planEndAge = household.planEndAge ?? HOUSEHOLD_DEFAULTS.planEndAge;
  return {
    startYear,
    endYear: Math.max(startYear, youngest.birthYear + planEndAge),
    people,
    youngest,
    firstDeath,
    workEndYears,
    firstRetirementYear: Math.min(...retirees.map((person) => person.retirementYear)),
    fullRetirementYear: Math.max(startYear, ...workEndYears),
  };
}
