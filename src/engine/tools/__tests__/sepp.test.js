import { createPerson, createPlan } from '../../__tests__/benefitFixtures';
import { calculateSepp } from '../..';
import { estimateSepp, getSeppDefaults, getSeppLockEndDate } from '../sepp';
import cases from './cases/sepp.json';

test.each(cases.filter(({ balance }) => balance))('$id has the reference amounts', (seppCase) => {
  const tolerance = seppCase.origin === 'formula' ? 0.01 : 0.5;
  const methods = Object.keys(seppCase.expected).filter((key) => key !== 'lockEndDate');
  const amounts = calculateSepp(seppCase);
  for (const method of methods) {
    expect(Math.abs(amounts[method] - seppCase.expected[method])).toBeLessThanOrEqual(tolerance);
  }
});

test.each(cases.filter(({ birthDate }) => birthDate))('$id has the reference lock', (seppCase) => {
  expect(getSeppLockEndDate(seppCase)).toBe(seppCase.expected.lockEndDate);
});

describe('estimateSepp', () => {
  const input = {
    birthDate: '1972-06-15',
    today: '2027-01-10',
    age: 55,
    balance: 500000,
    interestRatePct: 5,
  };

  test('a start at the current age is locked for five years from today', () => {
    expect(estimateSepp(input)).toMatchObject({ lockEndDate: '2032-01-10', lockEndAge: 60 });
  });

  test('gives each method per year and per month', () => {
    const amounts = estimateSepp(input).methods.map(({ method, annual, monthly }) => [
      method,
      Math.round(annual),
      Math.round(monthly),
    ]);
    expect(amounts).toEqual([
      ['rmd', 15823, 1319],
      ['amortization', 31807, 2651],
      ['annuitization', 33537, 2795],
    ]);
  });

  test('a start at a later age is locked from that birthday', () => {
    expect(estimateSepp({ ...input, age: 58 }).lockEndDate).toBe('2035-06-15');
  });

  test('a start in the past has a lock age but no date', () => {
    expect(estimateSepp({ ...input, age: 45 })).toMatchObject({
      lockEndDate: null,
      lockEndAge: 59.5,
    });
  });

  test.each([
    [59, true],
    [59.5, false],
    [60, false],
  ])('eligibility at %d is %s', (age, isEligible) => {
    expect(estimateSepp({ ...input, age }).isEligible).toBe(isEligible);
  });

  test.each([
    ['1967-07-11', true],
    ['1967-07-10', false],
  ])('eligibility today for a birth on %s is %s', (birthDate, isEligible) => {
    expect(estimateSepp({ ...input, birthDate, age: 60 }).isEligible).toBe(isEligible);
  });

  test.each([
    [5, false],
    [5.1, true],
  ])('isAboveAllowedRate at %d percent is %s', (interestRatePct, expected) => {
    expect(estimateSepp({ ...input, interestRatePct }).isAboveAllowedRate).toBe(expected);
  });
});

test('the default balance is the largest pre-tax account of the person', () => {
  const dana = createPerson('dana');
  const accounts = [
    { holderId: 'dana', type: 'tradIra', balance: 200000 },
    { holderId: 'dana', type: 'rothIra', balance: 300000 },
    { holderId: 'luis', type: 'k401', balance: 400000 },
  ];
  expect(getSeppDefaults(createPlan([dana], { accounts }), dana)).toEqual({
    age: 57,
    balance: 200000,
    interestRatePct: 5,
  });
});
