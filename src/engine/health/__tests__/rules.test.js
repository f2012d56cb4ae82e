import { calculateMedicarePremium, getDefaultMonthlyPremium } from '../premiums';
import { createHealthRules } from '../rules';
import { calculateSubsidy, getApplicablePct } from '../subsidy';
import cases from './cases/healthGap.json';

function createRules(options) {
  return createHealthRules({
    year: 2027,
    stateCode: 'CA',
    householdSize: 2,
    filingStatus: 'mfj',
    inflationPct: 3,
    ...options,
  });
}

test.each(cases.filter(({ benchmarkSource }) => benchmarkSource === 'default'))(
  'the default premium matches $id',
  ({ ages, benchmarkAnnual }) => {
    const premium = ages
      .filter((age) => age < 65)
      .reduce((sum, age) => sum + 12 * getDefaultMonthlyPremium(createRules(), age), 0);
    expect(Math.round(premium)).toBe(benchmarkAnnual);
  },
);

test.each([
  ['mfj', 224000, 209.4],
  ['mfj', 224001, 293.1],
  ['mfj', 749999, 670],
  ['mfj', 750000, 711.8],
  ['single', 112001, 293.1],
])('Part B for %s with a MAGI of %i is %d a month', (filingStatus, magi, expected) => {
  expect(calculateMedicarePremium(createRules({ filingStatus }), magi)).toBe(expected);
});

describe('in a later year', () => {
  const rules = createRules({ year: 2037 });
  const inflationFactor = 1.03 ** 10;

  test('the subsidy grows with inflation', () => {
    const costs = { magi: 60000 * inflationFactor, benchmarkAnnual: 36879 * inflationFactor };
    expect(calculateSubsidy(rules, costs)).toBeCloseTo(31179 * inflationFactor);
  });

  test('Part B and its thresholds grow with inflation', () => {
    expect(calculateMedicarePremium(rules, 300000)).toBeCloseTo(209.4 * inflationFactor);
  });

  test('a MAGI exactly at the floor counts as 138% of the poverty line', () => {
    expect(getApplicablePct(rules, rules.subsidyFloor)).toBe(3.54);
  });
});
