import {
  addMonthsToDate,
  countMonthsBefore,
  getMedicareStartMonth,
  getPenaltyFreeYear,
  getQcdStartYear,
} from '../dates';

test.each([
  ['1970-06-30', 2029, 2040],
  ['1970-07-01', 2030, 2041],
])('a birth on %s reaches 59½ in %i and 70½ in %i', (birthDate, penaltyFreeYear, qcdYear) => {
  expect(getPenaltyFreeYear(birthDate)).toBe(penaltyFreeYear);
  expect(getQcdStartYear(birthDate)).toBe(qcdYear);
});

test.each([
  ['1965-06-15', 5],
  ['1965-06-01', 4],
  ['1966-01-01', 11],
])('a birth on %s leaves %i months of 2030 before Medicare', (birthDate, expected) => {
  expect(countMonthsBefore(getMedicareStartMonth(birthDate), 2030)).toBe(expected);
});

test('adding months clamps to the end of the month', () => {
  expect(addMonthsToDate('2027-08-31', 6)).toBe('2028-02-29');
});
