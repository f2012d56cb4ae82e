import { resolvePerson } from '../projection/timeline';

/** The inclusive range of retirement ages that the sliders and the answers offer. */
export const RETIRE_AGE_RANGE = { min: 50, max: 75 };

/**
 * Returns the people whose retirement age can still be chosen, as in `resolvePerson`, each with the
 * inclusive range `minimumAge` to `maximumAge`.
 */
export function listAdjustablePeople(plan) {
  return plan.people
    .map((person) => resolvePerson(person, plan))
    .filter(({ hasRetired, currentAge }) => !hasRetired && currentAge <= RETIRE_AGE_RANGE.max)
    .map((person) => ({
      ...person,
      minimumAge: Math.max(RETIRE_AGE_RANGE.min, person.currentAge),
      maximumAge: RETIRE_AGE_RANGE.max,
    }));
}

/** Returns a patch that sets `agesByPersonId` and keeps the scenario's age for anyone else. */
export function createRetireAgesPatch({ people, scenario }, agesByPersonId) {
  const entries = people.map(({ id }) => [id, agesByPersonId[id] ?? scenario.retireAges?.[id]]);
  return { retireAges: Object.fromEntries(entries.filter(([, age]) => age !== undefined)) };
}

/** Returns a patch in which each of `people` retires at `getAge(person)`, at most the maximum. */
export function createCappedAgesPatch(plan, people, getAge) {
  const entries = people.map((person) => [person.id, Math.min(person.maximumAge, getAge(person))]);
  return createRetireAgesPatch(plan, Object.fromEntries(entries));
}
