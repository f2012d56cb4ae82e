// Dates are `YYYY-MM-DD` strings. A month index is `year * 12 + month`, with January as 0.
import { addMonths, formatISO, parseISO } from 'date-fns';

export const MONTHS_PER_YEAR = 12;
export const PENALTY_FREE_AGE_MONTHS = 59.5 * MONTHS_PER_YEAR;
export const QCD_AGE_MONTHS = 70.5 * MONTHS_PER_YEAR;
export const MEDICARE_AGE = 65;

export function getBirthYear(birthDate) {
  return Number(birthDate.slice(0, 4));
}

export function getMonthIndex(date) {
  return Number(date.slice(0, 4)) * MONTHS_PER_YEAR + Number(date.slice(5, 7)) - 1;
}

export function getYearOfMonth(monthIndex) {
  return Math.floor(monthIndex / MONTHS_PER_YEAR);
}

/**
 * Returns the month index from which Social Security and Medicare count age. An age is attained
 * on the day before the birthday, so a birth on the 1st counts in the previous month.
 */
export function getAgeBaseMonth(birthDate) {
  return getMonthIndex(birthDate) - (birthDate.endsWith('-01') ? 1 : 0);
}

/** Returns the calendar year of age 59½. */
export function getPenaltyFreeYear(birthDate) {
  return getYearOfMonth(getMonthIndex(birthDate) + PENALTY_FREE_AGE_MONTHS);
}

/** Returns the calendar year of age 70½. */
export function getQcdStartYear(birthDate) {
  return getYearOfMonth(getMonthIndex(birthDate) + QCD_AGE_MONTHS);
}

export function getMedicareStartMonth(birthDate) {
  return getAgeBaseMonth(birthDate) + MEDICARE_AGE * MONTHS_PER_YEAR;
}

/** Returns how many months of `year`, 0 to 12, precede `monthIndex`. */
export function countMonthsBefore(monthIndex, year) {
  return Math.min(MONTHS_PER_YEAR, Math.max(0, monthIndex - year * MONTHS_PER_YEAR));
}

/** Returns `date` plus `monthCount` months, clamped to the end of the month. */
export function addMonthsToDate(date, monthCount) {
  return formatISO(addMonths(parseISO(date), monthCount), { representation: 'date' });
}
