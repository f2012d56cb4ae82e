import { randomUUID } from 'node:crypto';

export function createPerson(fields, ownerId, role) {
  return { ...fields, id: randomUUID(), ownerId, role, updatedAt: Date.now() };
}

export function findPersonByRole(people, role) {
  return people.find((person) => person.role === role);
}

/** Returns `scenario` with `transformEntries` applied to the entries of both age maps. */
export function mapAgeEntries(scenario, transformEntries) {
  const transformAges = (ages) => Object.fromEntries(transformEntries(Object.entries(ages)));
  return {
    ...scenario,
    retireAges: transformAges(scenario.retireAges),
    claimAges: transformAges(scenario.claimAges),
  };
}

/**
 * Returns `plan` with `people` as its people, the filing status for their number, and no scenario
 * age of anyone else. No `updatedAt` changes, so an edit that is queued on a device still applies.
 */
export function setPeople(plan, people) {
  const personIds = people.map((person) => person.id);
  const filterEntries = (entries) => entries.filter(([personId]) => personIds.includes(personId));
  return {
    ...plan,
    household: { ...plan.household, filingStatus: people.length > 1 ? 'mfj' : 'single' },
    people,
    scenarios: plan.scenarios.map((scenario) => mapAgeEntries(scenario, filterEntries)),
  };
}
