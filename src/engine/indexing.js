/**
 * Resolves the dated figures of the bundled data files for one calendar year.
 *
 * A figure is `{ taxYear, isIndexed, source, value, changes? }`. `value` is any JSON value, and a
 * `{ single, mfj }` pair at any depth resolves to the member for the filing status. `changes` lists
 * enacted replacements, each `{ taxYear, isIndexed, value }`, in ascending order of `taxYear`.
 */

/** Returns the inflation multiplier from `taxYear` to `year`, or 1 if `year` is not later. */
export function calculateIndexFactor(taxYear, year, inflationPct) {
  return year > taxYear ? (1 + inflationPct / 100) ** (year - taxYear) : 1;
}

function resolveValue(value, filingStatus, indexFactor) {
  if (typeof value === 'number') return value * indexFactor;
  if (value === null || typeof value !== 'object') return value;
  if (Array.isArray(value)) {
    return value.map((element) => resolveValue(element, filingStatus, indexFactor));
  }
  if ('mfj' in value) return resolveValue(value[filingStatus], filingStatus, indexFactor);

  const resolvedValue = {};
  for (const key of Object.keys(value)) {
    resolvedValue[key] = resolveValue(value[key], filingStatus, indexFactor);
  }
  return resolvedValue;
}

/**
 * Returns the value of `figure` in force in `year`. Every number in an indexed value is inflated
 * from the value's own tax year, so rates belong in a separate, fixed figure.
 */
export function resolveFigure(figure, { year, filingStatus, inflationPct }) {
  let version = figure;
  for (const change of figure.changes ?? []) {
    if (change.taxYear <= year) version = change;
  }
  const indexFactor = version.isIndexed
    ? calculateIndexFactor(version.taxYear, year, inflationPct)
    : 1;
  return resolveValue(version.value, filingStatus, indexFactor);
}

/** Applies `resolveFigure` to every figure of a `{ name: figure }` map. */
export function resolveFigures(figures, options) {
  return Object.fromEntries(
    Object.keys(figures).map((name) => [name, resolveFigure(figures[name], options)]),
  );
}
