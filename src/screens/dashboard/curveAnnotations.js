import { getShortName } from '../../utils/describeScenario';

// `timeline` is the result of createTimeline(plan); its people are in the order of plan.people.

/** Returns the point that the readout shows before any scrubbing. */
export function getMiddlePoint(points) {
  return points[Math.floor(points.length / 2)];
}

/** Returns `{ year, role, initial }` for each person who has yet to retire. */
export function getRetirementMarkers(plan, timeline) {
  return plan.people.flatMap(({ role, displayLabel }, index) => {
    const { hasRetired, retirementYear } = timeline.people[index];
    const [initial] = displayLabel.trim().toUpperCase();
    return hasRetired ? [] : [{ year: retirementYear, role, initial }];
  });
}

/** Returns `{ name, age }` for each person whom the projection assumes to be alive in `year`. */
export function getLivingAges(plan, { people, firstDeath }, year) {
  return plan.people.flatMap((person, index) => {
    const hasDied = index === firstDeath?.personIndex && year > firstDeath.year;
    const name = getShortName(person);
    return hasDied ? [] : [{ name, age: year - people[index].birthYear }];
  });
}
