import { createCappedAgesPatch, listAdjustablePeople } from './retireAges';
import { tryPatch } from './trials';

/**
 * Finds the first year in which everyone who still works can retire with a green signal. Whoever
 * reaches the maximum age earlier retires then. Returns the trial with its `year` and the trial of
 * the year before (`previousTrial`, null if no earlier year is allowed), or null.
 */
export function* findEarliestRetirement(plan) {
  const people = listAdjustablePeople(plan);
  if (people.length === 0) return null;
  const firstYear = Math.max(...people.map(({ birthYear, minimumAge }) => birthYear + minimumAge));
  const lastYear = Math.max(...people.map(({ birthYear, maximumAge }) => birthYear + maximumAge));

  let previousTrial = null;
  // A later year can be worse, for example past a subsidy cliff, so bisection would be unsound.
  for (let year = firstYear; year <= lastYear; year += 1) {
    const patch = createCappedAgesPatch(plan, people, ({ birthYear }) => year - birthYear);
    const trial = yield* tryPatch(plan, patch);
    if (trial.signal === 'green') return { ...trial, year, previousTrial };
    previousTrial = trial;
  }
  return null;
}
