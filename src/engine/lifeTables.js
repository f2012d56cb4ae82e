import lifeTables from './data/lifeTables.json';
import { getBirthYear } from './dates';

/**
 * Returns the first age with a required minimum distribution (26 USC 401(a)(9)). People born
 * before July 1949 started at 70½; all of them are past 72, so 72 gives the same result.
 */
export function getRmdStartAge(birthDate) {
  const birthYear = getBirthYear(birthDate);
  if (birthYear >= 1960) return 75;
  return birthYear >= 1951 ? 73 : 72;
}

/** Returns the Uniform Lifetime Table divisor for an `age` of 72 or more. */
export function getRmdDivisor(age) {
  return lifeTables.uniformLifetime[Math.min(age, lifeTables.maximumAge)];
}
