// `ages` maps a person id to a retirement age. `map` is a result of createAgeMap, or null.

const listAxes = ({ columns, rows }) => [columns, rows].filter(Boolean);

export const listPersonIds = (axes) => listAxes(axes).map(({ personId }) => personId);

/** Returns the `ages` of the cell at `columnAge` and `rowAge`. */
export function getCellAges({ columns, rows }, columnAge, rowAge) {
  return { [columns.personId]: columnAge, ...(rows && { [rows.personId]: rowAge }) };
}

/** Returns the trial at `ages` plus `yearOffset` years each, or undefined outside the map. */
export function findTrial(map, ages, yearOffset = 0) {
  if (!map) return undefined;
  const getIndex = (axis) => (axis ? axis.ages.indexOf(ages[axis.personId] + yearOffset) : 0);
  return map.cells[getIndex(map.rows)]?.[getIndex(map.columns)];
}

export function isOnMap(axes, ages) {
  return listAxes(axes).every((axis) => axis.ages.includes(ages[axis.personId]));
}

/** Returns whether `ages` lie on an edge of `axes` beyond which `centeredAxes` would extend. */
export function canExtendMap(axes, centeredAxes, ages) {
  return listAxes(axes).some((axis, index) => {
    const isOnEdge = [axis.ages[0], axis.ages.at(-1)].includes(ages[axis.personId]);
    return isOnEdge && listAxes(centeredAxes)[index].ages[0] !== axis.ages[0];
  });
}
