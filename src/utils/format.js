import { format, parseISO } from 'date-fns';

// Plain string operations replace Intl.NumberFormat, which is too slow on Hermes for large tables.

const MINUS_SIGN = '−';
const EM_DASH = '—';
const THOUSAND = 1e3;
const MILLION = 1e6;
const COMPACT_UNITS = [
  { divisor: 1e12, suffix: 'T' },
  { divisor: 1e9, suffix: 'B' },
  { divisor: MILLION, suffix: 'M' },
  { divisor: THOUSAND, suffix: 'K' },
];
const BASE_UNIT = { divisor: 1, suffix: '' };

function groupDigits(wholeNumber) {
  let digits = String(wholeNumber);
  let groups = '';
  while (digits.length > 3) {
    groups = `,${digits.slice(-3)}${groups}`;
    digits = digits.slice(0, -3);
  }
  return digits + groups;
}

/** Rounds half away from zero, so that a value and its negation print the same digits. */
function roundToStep(value, step) {
  return Math.sign(value) * Math.round(Math.abs(value) / step) * step;
}

function getNegativeSign(value) {
  return value < 0 ? MINUS_SIGN : '';
}

function getPositiveSign(value) {
  return value > 0 ? '+' : '';
}

function getCompactUnit(amount) {
  return COMPACT_UNITS.find(({ divisor }) => Math.abs(amount) >= divisor) ?? BASE_UNIT;
}

/** Returns the dollar value of the last digit that `formatCompactCurrency` prints for `amount`. */
function getCompactStep(amount) {
  const magnitude = Math.abs(amount);
  if (magnitude < THOUSAND) return 1;
  if (magnitude < 10 * THOUSAND) return 100;
  if (magnitude < MILLION) return THOUSAND;
  return 10 ** (Math.floor(Math.log10(magnitude)) - 2);
}

function roundToCompact(amount) {
  return roundToStep(amount, getCompactStep(amount));
}

/** Prints every significant digit of `amount` in its compact unit, with no trailing zeros. */
function formatInCompactUnit(amount, currencySymbol) {
  const { divisor, suffix } = getCompactUnit(amount);
  return `${getNegativeSign(amount)}${currencySymbol}${Math.abs(amount) / divisor}${suffix}`;
}

/** Whole dollars: `$612,400`, `−$1,200`. */
export function formatCurrency(amount) {
  const rounded = roundToStep(amount, 1);
  return `${getNegativeSign(rounded)}$${groupDigits(Math.abs(rounded))}`;
}

/** Whole dollars, or an em dash for an amount that rounds to zero. */
export function formatTableCurrency(amount) {
  return Math.abs(amount) < 0.5 ? EM_DASH : formatCurrency(amount);
}

/** Projection figure: `$950`, `$7.5K`, `$836K`, `$1.40M`, `$12.3M`. */
export function formatCompactCurrency(amount) {
  const rounded = roundToCompact(amount);
  if (Math.abs(rounded) < MILLION) return formatInCompactUnit(rounded, '$');
  const { divisor, suffix } = getCompactUnit(rounded);
  return `${getNegativeSign(rounded)}$${(Math.abs(rounded) / divisor).toPrecision(3)}${suffix}`;
}

/** Axis tick: `$0`, `$500K`, `$2M`, `$1.5M`. */
export function formatAxisCurrency(amount) {
  return formatInCompactUnit(roundToCompact(amount), '$');
}

/** Map cell, at most four characters before the suffix: `836K`, `1.1M`, `12M`. */
export function formatCellAmount(amount) {
  const stepMultiplier = Math.abs(amount) < MILLION ? 1 : 10;
  return formatInCompactUnit(roundToStep(amount, getCompactStep(amount) * stepMultiplier), '');
}

/** Returns `amount − baseAmount` in dollars, after rounding both as `formatCompactCurrency` does. */
export function getCompactDifference(amount, baseAmount) {
  return roundToCompact(amount) - roundToCompact(baseAmount);
}

/** Unsigned exact difference of the two compact figures as displayed: `$524K`. */
export function formatCompactDistance(amount, baseAmount) {
  const distance = Math.abs(getCompactDifference(amount, baseAmount));
  if (distance === roundToCompact(distance)) return formatCompactCurrency(distance);
  return distance % THOUSAND === 0 ? formatInCompactUnit(distance, '$') : formatCurrency(distance);
}

/** Signed exact difference of the two compact figures as displayed: `+$11K`, `−$220K`, `$0`. */
export function formatCompactDifference(amount, baseAmount) {
  const difference = getCompactDifference(amount, baseAmount);
  const sign = getPositiveSign(difference) + getNegativeSign(difference);
  return sign + formatCompactDistance(amount, baseAmount);
}

/** `percent` is in percentage points: 5.5 gives `5.5%`. Trailing zeros are omitted. */
export function formatPercent(percent, maxDecimalCount = 2) {
  const rounded = Number(percent.toFixed(maxDecimalCount));
  return `${getNegativeSign(rounded)}${Math.abs(rounded)}%`;
}

/** Age in completed half years: `62`, `59½`. */
export function formatAge(age) {
  return `${Math.floor(age)}${age % 1 >= 0.5 ? '½' : ''}`;
}

// parseISO reads a date-only string as local midnight, so the day is the same in every time zone.
function parseDateValue(value) {
  return typeof value === 'string' ? parseISO(value) : value;
}

/** `Jan 8, 2027`, from a `YYYY-MM-DD` string or epoch milliseconds. */
export function formatDate(value) {
  return format(parseDateValue(value), 'MMM d, yyyy');
}

/** `January 4, 1973`, from a `YYYY-MM-DD` string or epoch milliseconds. */
export function formatLongDate(value) {
  return format(parseDateValue(value), 'MMMM d, yyyy');
}
