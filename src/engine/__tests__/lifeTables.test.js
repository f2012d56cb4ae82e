import { getRmdDivisor, getRmdStartAge } from '../lifeTables';

test.each([
  ['1950-12-31', 72],
  ['1951-01-01', 73],
  ['1959-12-31', 73],
  ['1960-01-01', 75],
])('RMDs for a birth on %s start at %i', (birthDate, expected) => {
  expect(getRmdStartAge(birthDate)).toBe(expected);
});

test.each([
  [73, 26.5],
  [90, 12.2],
  [125, 2],
])('the RMD divisor at %i is %d', (age, expected) => {
  expect(getRmdDivisor(age)).toBe(expected);
});
