// Each parser returns `{ value }` or `{ error }`; `error` is a key of `errors` in forms.json.
import { normalizeTypedText } from './normalizeTypedText';

const MAX_TEXT_LENGTH = 40;
const CENT_DIGIT_COUNT = 2;
const YEAR_DIGIT_COUNT = 4;
const EXPONENT_BY_SUFFIX = { k: 3, thousand: 3, m: 6, mm: 6, million: 6, b: 9, billion: 9 };

const DIGITS = '([\\d.,](?:[\\d., ]*[\\d.,])?)';
const SUFFIXES = Object.keys(EXPONENT_BY_SUFFIX).join('|');
const AMOUNT_PATTERN = new RegExp(
  `^([-+]?) ?\\$? ?${DIGITS} ?(${SUFFIXES})? ?(?:\\$|usd|dollars)?$`,
);
const PERCENT_PATTERN = new RegExp(`^([-+]?) ?${DIGITS} ?(?:%|percent)?$`);
const PLAIN_PATTERN = new RegExp(`^([-+]?) ?${DIGITS}$`);
const INTEGER_PART_PATTERN = /^(\d*|[1-9]\d{0,2}(,\d{3})+|[1-9]\d{0,2}( \d{3})+)$/;

function findSeparatorError(digits) {
  const [integerPart, fractionPart = '', ...extraParts] = digits.split('.');
  if (/,\d{1,2}$/.test(digits)) return 'decimalComma';
  if (extraParts.length > 0) return 'multiplePeriods';
  if (!INTEGER_PART_PATTERN.test(integerPart) || /\D/.test(fractionPart)) return 'digitGrouping';
  return null;
}

function parseDecimal(text, pattern, mismatchError) {
  if (text.length > MAX_TEXT_LENGTH) return { error: 'numberTooLong' };
  // `$-5` and `-$5` are the same amount.
  const match = pattern.exec(normalizeTypedText(text).replace(/^\$ ?-/, '-$'));
  if (!match || !/\d/.test(match[2])) return { error: mismatchError };

  const [, sign, digits, suffix] = match;
  const error = findSeparatorError(digits);
  if (error) return { error };

  // Exponent notation avoids the rounding error of multiplying, as in 1.1 * 1e6.
  const exponent = EXPONENT_BY_SUFFIX[suffix] ?? 0;
  const magnitude = Number(`${digits.replace(/[, ]/g, '')}e${exponent}`);
  return {
    value: sign === '-' && magnitude > 0 ? -magnitude : magnitude,
    fractionDigitCount: (digits.split('.')[1] ?? '').length - exponent,
  };
}

/** Parses dollars, such as `$1,250.50`, `1 250` or `1.2M`. `1.250` is ambiguous and an error. */
export function parseAmount(text) {
  const { value, error, fractionDigitCount } = parseDecimal(text, AMOUNT_PATTERN, 'notAmount');
  if (error) return { error };
  return fractionDigitCount > CENT_DIGIT_COUNT ? { error: 'fractionalCents' } : { value };
}

/** Parses percentage points: `5`, `5.` and `5%` all give 5. */
export function parsePercent(text) {
  const { value, error } = parseDecimal(text, PERCENT_PATTERN, 'notPercent');
  return error ? { error } : { value };
}

export function parseInteger(text) {
  const { value, error } = parseDecimal(text, PLAIN_PATTERN, 'notInteger');
  if (error) return { error };
  return Number.isInteger(value) ? { value } : { error: 'notInteger' };
}

export function parseYear(text) {
  const { value, error } = parseInteger(text);
  const isYear = !error && value > 0 && String(value).length === YEAR_DIGIT_COUNT;
  return isYear ? { value } : { error: 'fourDigitYear' };
}
