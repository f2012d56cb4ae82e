import { normalizeTypedText } from './normalizeTypedText';

const MAX_TEXT_LENGTH = 40;
const MIN_MONTH_PREFIX_LENGTH = 3;
const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

/** Splits `text` into [month, day, year] tokens, or returns null if it has another shape. */
function splitDate(text) {
  const compactMatch = /^(\d{2})(\d{2})(\d{4}|\d{2})$/.exec(text);
  if (compactMatch) {
    const isYearFirst = text.length === 8 && /^(19|20)/.test(text);
    return isYearFirst
      ? [text.slice(4, 6), text.slice(6), text.slice(0, 4)]
      : compactMatch.slice(1);
  }

  if (/[^a-z\d ,./'’-]/.test(text)) return null;
  const tokens = text.replace(/(\d)(st|nd|rd|th)\b/, '$1').match(/\d+|[a-z]+/g) ?? [];
  if (tokens.length !== 3) return null;

  const [first, second, third] = tokens;
  if (/^\d{4}$/.test(first)) return [second, third, first];
  return /^\d/.test(second) ? tokens : [second, first, third];
}

/** Returns the 1-based month of a numeric or named `token`, or 0 for an unknown name. */
function parseMonth(token) {
  if (/^\d/.test(token)) return Number(token);
  if (token.length < MIN_MONTH_PREFIX_LENGTH) return 0;
  return MONTH_NAMES.findIndex((name) => name.startsWith(token)) + 1;
}

/**
 * Parses a calendar date in US order, in ISO order or with a month name. Returns
 * `{ value: 'YYYY-MM-DD' }` in every time zone, or `{ error }`, a key of `errors` in forms.json.
 */
export function parseDate(text) {
  const tokens = text.length <= MAX_TEXT_LENGTH && splitDate(normalizeTypedText(text));
  if (!tokens) return { error: 'notDate' };

  const [monthToken, dayToken, yearToken] = tokens;
  const month = parseMonth(monthToken);
  if (month === 0 || !/^\d{1,2}$/.test(dayToken)) return { error: 'notDate' };
  if (!/^[1-9]\d{3}$/.test(yearToken)) return { error: 'fourDigitYear' };
  if (month > MONTH_NAMES.length) return { error: 'monthFirst' };

  const date = new Date(Date.UTC(Number(yearToken), month - 1, Number(dayToken)));
  if (date.getUTCMonth() !== month - 1) return { error: 'dayOutOfRange' };
  return { value: date.toISOString().slice(0, 10) };
}
