import { i18n } from '../../i18n';
import { listDifferingRows, listScenarioRows } from '../../utils/assumptionRows';
import { listFigureRows } from '../../utils/figureRows';
import { formatPercent } from '../../utils/format';
import { listHouseholdRows } from '../../utils/snapshotRows';

/** Returns the figures of `snapshot` with each `today` amount in the dollars of `year`. */
function restateFigures({ figures, household, startYear }, year) {
  const factor = (1 + household.inflationPct / 100) ** (year - startYear);
  const restateFigure = (figure) =>
    figure?.today === undefined ? figure : { ...figure, today: figure.today * factor };
  return Object.fromEntries(
    Object.entries(figures).map(([name, value]) => [name, restateFigure(value)]),
  );
}

const listAssumptionRows = (plan) => [...listScenarioRows(plan), ...listHouseholdRows(plan)];

// Joining a partner's plan changes person ids, so a person is matched by birth date as well.
function hasSamePeople(first, second) {
  const isInSecond = ({ id, birthDate }) =>
    second.people.some((person) => person.id === id || person.birthDate === birthDate);
  return first.people.length === second.people.length && first.people.every(isInSecond);
}

/**
 * Compares `snapshot` with `now`, the `{ plan, figures }` of its scenario today. Returns the table
 * rows `figureRows` and `changedRows`, each with the value of then first and
 * the difference of now less then, and the `notes` that they need.
 */
export function compareWithNow(snapshot, now, dollarMode) {
  const thenYear = snapshot.startYear;
  const nowYear = now.plan.startYear;
  const isLaterYear = nowYear > thenYear;
  const sides = [
    { people: snapshot.people, figures: restateFigures(snapshot, nowYear) },
    { people: now.plan.people, figures: now.figures },
  ];
  const noteValues = { thenYear, nowYear, rate: formatPercent(snapshot.household.inflationPct) };

  return {
    figureRows: listFigureRows(sides, { dollarMode, isOverTime: true }).map((row) =>
      isLaterYear && row.id === 'lifetimeTax' ? { ...row, difference: null } : row,
    ),
    changedRows: listDifferingRows(listAssumptionRows(snapshot), listAssumptionRows(now.plan)),
    notes: [
      isLaterYear && dollarMode === 'today' && 'restated',
      isLaterYear && 'taxYears',
      !hasSamePeople(snapshot, now.plan) && 'peopleChanged',
    ]
      .filter(Boolean)
      .map((key) => i18n.t(`decisions:thenAndNow.${key}`, noteValues)),
  };
}
