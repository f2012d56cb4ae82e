import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';

import { formatAxisCurrency } from '../../utils/format';

export const X_LABEL_WIDTH = 44;

const X_AXIS_HEIGHT = 24;
const X_LABEL_END_INSET = 16;
const RIGHT_INSET = 6;
const Y_LABEL_CHARACTER_WIDTH = 8;
const Y_LABEL_GAP = 8;
const Y_TICK_SPACING = 61;
const X_TICK_SPACING = 60;
const MAX_OVERFLOW_RATIO = 1.15;
// Gives all-zero data a valid domain and whole-dollar ticks.
const MIN_DOMAIN_MAXIMUM = 1000;

/** Returns the upper bound of a y-domain that contains every value in `values`. */
export function getDomainMaximum(values) {
  return Math.max(MIN_DOMAIN_MAXIMUM, ...values);
}

export function getPointsMaximum(points) {
  return getDomainMaximum(points.map(({ value }) => value));
}

/**
 * Returns `lockedMaximum` while `maximum` still fits the space above the domain. Beyond that it is
 * doubled as often as needed, so that the curve never leaves the chart.
 */
export function extendLockedMaximum(lockedMaximum, maximum) {
  const doublingCount = Math.ceil(Math.log2(maximum / (lockedMaximum * MAX_OVERFLOW_RATIO)));
  return lockedMaximum * 2 ** Math.max(0, doublingCount);
}

/**
 * Lays out a chart with a dollar y-axis from 0 to `maximumValue`. Lengths are in points.
 * The left edge depends on the widest y-axis label.
 */
export function createPlot({ width, height, topInset, xDomain, maximumValue }) {
  const bottom = height - X_AXIS_HEIGHT;
  const getY = scaleLinear([0, maximumValue], [bottom, topInset]);
  const yTicks = getY
    .ticks(Math.max(2, Math.round((bottom - topInset) / Y_TICK_SPACING)))
    .map((value) => ({ y: getY(value), label: formatAxisCurrency(value) }));
  const labelLength = Math.max(...yTicks.map(({ label }) => label.length));
  const left = labelLength * Y_LABEL_CHARACTER_WIDTH + Y_LABEL_GAP;
  const right = width - RIGHT_INSET;
  const getX = scaleLinear(xDomain, [left, right]);
  const xTicks = getX.ticks(Math.floor((right - left) / X_TICK_SPACING)).filter(Number.isInteger);

  return { width, height, left, right, top: topInset, bottom, getX, getY, xTicks, yTicks };
}

/**
 * Returns `{ value, x }` for each x-axis label, `x` being its center. `priorityValues` come first,
 * and a value is omitted when its label would overlap an earlier one.
 */
export function selectXLabels({ getX, xTicks, width }, priorityValues) {
  return [...priorityValues, ...xTicks]
    .map((value) => ({ value, x: Math.min(getX(value), width - X_LABEL_END_INSET) }))
    .reduce((selected, label) => {
      const hasRoom = selected.every(({ x }) => Math.abs(x - label.x) >= X_LABEL_WIDTH);
      return hasRoom ? [...selected, label] : selected;
    }, []);
}

/** Converts `{ year, value }` points to `[x, y]` coordinates. */
export function getCoordinates({ getX, getY }, points) {
  return points.map(({ year, value }) => [getX(year), getY(value)]);
}

export const createLinePath = line().curve(curveMonotoneX).digits(1);

export function createAreaPath(coordinates, bottom) {
  return area()
    .curve(curveMonotoneX)
    .digits(1)
    .y0(bottom)
    .y1(([, y]) => y)(coordinates);
}

/** Returns the point of `year`, or undefined when the series does not include that year. */
export function findPoint(points, year) {
  return points?.find((point) => point.year === year);
}
