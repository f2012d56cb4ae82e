import { getMedicareStartMonth, getYearOfMonth } from '../dates';
import { getRmdStartAge } from '../lifeTables';
import { createTimeline } from './timeline';

function listPersonMilestones(person, { years }) {
  const { birthDate, birthYear, retirementYear } = person;
  const rmdYear = birthYear + getRmdStartAge(birthDate);
  const medicareYear = Math.max(retirementYear, getYearOfMonth(getMedicareStartMonth(birthDate)));
  const hasRmd = years.some(({ year, rmd }) => year === rmdYear && rmd > 0);
  return [
    !person.hasRetired && { type: 'retirement', year: retirementYear },
    !person.hasClaimed && person.hasBenefit && { type: 'claim', year: birthYear + person.claimAge },
    { type: 'medicare', year: medicareYear },
    hasRmd && { type: 'rmd', year: rmdYear },
  ].filter(Boolean);
}

/**
 * Returns the events inside the plan, by year, as `{ type, year, personId, age }`. `type` is
 * `retirement`, `claim`, `medicare`, `rmd`, `death` or `depletion`; the last names no person.
 */
export function getMilestones(plan, projection) {
  const { people, firstDeath, startYear, endYear } = createTimeline(plan);
  const hasBenefit = people.some(({ piaMonthly }) => piaMonthly > 0);
  const milestones = people.flatMap((person, personIndex) => {
    const events = listPersonMilestones({ ...person, hasBenefit }, projection);
    const lifeEvents =
      personIndex === firstDeath?.personIndex
        ? [
            ...events.filter(({ year }) => year <= firstDeath.year),
            { type: 'death', year: firstDeath.year },
          ]
        : events;
    return lifeEvents.map((event) => ({
      ...event,
      personId: person.id,
      age: event.year - person.birthYear,
    }));
  });
  if (projection.depletionYear !== null) {
    milestones.push({
      type: 'depletion',
      year: projection.depletionYear,
      personId: null,
      age: null,
    });
  }
  return milestones
    .filter(({ year }) => year >= startYear && year <= endYear)
    .sort((first, second) => first.year - second.year);
}
