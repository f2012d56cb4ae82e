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

// A value that is not indexed is the same in every year, so it is resolved once per filing status.
const fixedValuesByVersion = new Map();

function resolveFixedValue(version, filingStatus) {
  if (!fixedValuesByVersion.has(version)) fixedValuesByVersion.set(version, {});
  const values = fixedValuesByVersion.get(version);
  values[filingStatus] ??= resolveValue(version.value, filingStatus, 1);
  return values[filingStatus];
}

/**
 * Returns the value of `figure` in force in `year`, which must not be mutated. Every number in an
 * indexed value is inflated from the value's own tax year, so rates belong in a fixed figure.
 */
export function resolveFigure(figure, { year, filingStatus, inflationPct }) {
  const version = figure.changes?.filter(({ taxYear }) => taxYear <= year).pop() ?? figure;
  if (!version.isIndexed) return resolveFixedValue(version, filingStatus);
  const indexFactor = calculateIndexFactor(version.taxYear, year, inflationPct);
  return resolveValue(version.value, filingStatus, indexFactor);
}

/** Applies `resolveFigure` to every figure of a `{ name: figure }` map. */
export function resolveFigures(figures, options) {
  const values = {};
  for (const name in figures) values[name] = resolveFigure(figures[name], options);
  return values;
}
