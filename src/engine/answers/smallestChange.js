import { createCappedAgesPatch, listAdjustablePeople } from './retireAges';
import { tryPatch } from './trials';

function getPlannedAge({ retireAge, currentAge }) {
  return Math.max(retireAge, currentAge);
}

function getRemainingYearCount(person) {
  return person.maximumAge - getPlannedAge(person);
}

function* tryWorkingLonger(plan, people, yearCount) {
  const patch = createCappedAgesPatch(plan, people, (person) => getPlannedAge(person) + yearCount);
  const trial = yield* tryPatch(plan, patch);
  const delays = people.map((person) => ({
    personId: person.id,
    yearCount: patch.retireAges[person.id] - getPlannedAge(person),
  }));
  return { ...trial, yearCount, delays };
}

/**
 * Finds the fewest extra working years that give a green signal, for one person alone where that is
 * enough. Returns the trial with its `yearCount` and each affected person's `delays`, or null.
 */
export function* findWorkExtension(plan) {
  const people = listAdjustablePeople(plan).filter((person) => getRemainingYearCount(person) > 0);
  const maximumYearCount = Math.max(0, ...people.map(getRemainingYearCount));
  for (let yearCount = 1; yearCount <= maximumYearCount; yearCount += 1) {
    const jointTrial = yield* tryWorkingLonger(plan, people, yearCount);
    if (jointTrial.signal !== 'green') continue;
    if (people.length === 1) return jointTrial;
    for (const person of people) {
      const soloTrial = yield* tryWorkingLonger(plan, [person], yearCount);
      if (soloTrial.signal === 'green') return soloTrial;
    }
    return jointTrial;
  }
  return null;
}

/** Returns `maximumSpending` with the `reduction` from the planned spending, or null if none. */
export function getSpendingReduction(plan, maximumSpending) {
  if (maximumSpending === null) return null;
  const reduction = plan.scenario.annualSpending - maximumSpending.annualSpending;
  return reduction > 0 ? { ...maximumSpending, reduction } : null;
}
