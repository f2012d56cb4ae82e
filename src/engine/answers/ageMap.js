import { createRetireAgesPatch, listAdjustablePeople } from './retireAges';
import { tryPatch } from './trials';

const AXIS_LENGTH = 7;

/** Centers the ages on the person's choice, and shifts them to stay inside the allowed range. */
function createAxis({ id, retireAge, minimumAge, maximumAge }, maxLength) {
  const length = Math.min(maxLength, maximumAge - minimumAge + 1);
  const centeredAge = retireAge - Math.floor(maxLength / 2);
  const firstAge = Math.max(minimumAge, Math.min(centeredAge, maximumAge - length + 1));
  const ages = Array.from({ length }, (_, index) => firstAge + index);
  return { personId: id, selectedAge: retireAge, ages };
}

/**
 * Returns the `{ columns, rows }` of `createAgeMap` without projecting. A missing axis is null.
 * A lower `columnCount` returns a subrange of the map's columns.
 */
export function createAgeAxes(plan, columnCount = AXIS_LENGTH) {
  const [columns = null, rows = null] = listAdjustablePeople(plan).map((person, index) =>
    createAxis(person, index === 0 ? columnCount : AXIS_LENGTH),
  );
  return { columns, rows };
}

function* createRow(plan, columns, rowAges) {
  const cells = [];
  for (const age of columns.ages) {
    const patch = createRetireAgesPatch(plan, { ...rowAges, [columns.personId]: age });
    cells.push(yield* tryPatch(plan, patch));
  }
  return cells;
}

/**
 * Tries each pair of retirement ages around the current choice. Returns `{ columns, rows, cells }`:
 * an axis is `{ personId, selectedAge, ages }` with ascending ages, and `cells[row][column]` is a
 * trial. With one working person, `rows` is null and `cells` has one row; with none, returns null.
 */
export function* createAgeMap(plan) {
  const { columns, rows } = createAgeAxes(plan);
  if (columns === null) return null;
  const agesByRow = rows === null ? [{}] : rows.ages.map((age) => ({ [rows.personId]: age }));
  const cells = [];
  for (const rowAges of agesByRow) cells.push(yield* createRow(plan, columns, rowAges));
  return { columns, rows, cells };
}
