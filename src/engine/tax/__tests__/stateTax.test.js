import { getTaxYears, isStateTaxEstimated } from '..';
import { calculateHouseholdTaxes } from './taxFixtures';

function calculateStateTax(stateCode, people, options) {
  return calculateHouseholdTaxes({ stateCode, people, ...options }).stateTax;
}

describe('coverage', () => {
  const people = [{ age: 50, wages: 200000 }];

  test.each(['AK', 'FL', 'NV', 'NH', 'SD', 'TN', 'TX', 'WA', 'WY'])('%s charges 0', (stateCode) => {
    expect(calculateStateTax(stateCode, people)).toBe(0);
  });

  test('a state that is not modeled gives null, not 0', () => {
    expect(calculateStateTax('OR', people)).toBeNull();
    expect(isStateTaxEstimated('OR')).toBe(false);
  });

  test.each([
    ['CA', 2026],
    ['NY', 2027],
    ['TX', 2027],
    ['OR', null],
  ])('the tax year of %s is %p', (stateCode, state) => {
    expect(getTaxYears(stateCode)).toEqual({ federal: 2027, state });
  });
});

describe.each([
  ['CA', { pretaxContribution: true, iraContribution: true, hsaContribution: false }],
  ['NY', { pretaxContribution: true, iraContribution: true, hsaContribution: true }],
  ['PA', { pretaxContribution: false, iraContribution: false, hsaContribution: true }],
  ['IL', { pretaxContribution: true, iraContribution: true, hsaContribution: true }],
  ['NJ', { pretaxContribution: true, iraContribution: false, hsaContribution: false }],
  ['MA', { pretaxContribution: true, iraContribution: false, hsaContribution: true }],
  ['GA', { pretaxContribution: true, iraContribution: true, hsaContribution: true }],
  ['NC', { pretaxContribution: true, iraContribution: true, hsaContribution: true }],
  ['VA', { pretaxContribution: true, iraContribution: true, hsaContribution: true }],
])('contributions in %s', (stateCode, isDeductibleByField) => {
  test.each(Object.entries(isDeductibleByField))('%s is deductible: %p', (field, isDeductible) => {
    const expected = calculateStateTax(stateCode, [
      { age: 50, wages: isDeductible ? 86000 : 90000 },
    ]);

    expect(calculateStateTax(stateCode, [{ age: 50, wages: 90000, [field]: 4000 }])).toBeCloseTo(
      expected,
    );
  });
});

describe('Roth conversions', () => {
  test.each([
    ['PA', 'exempts one at any age', { age: 50, rothConversion: 90000 }, 0],
    ['IL', 'exempts one at any age', { age: 50, rothConversion: 90000 }, 0],
    [
      'NY',
      'shares the exclusion with pensions',
      { age: 60, rothConversion: 20000, pension: 16000 },
      0.038 * 8000,
    ],
    [
      'GA',
      'shares the exclusion with pensions',
      { age: 62, rothConversion: 40000, pension: 20000 },
      0.0499 * 10000,
    ],
    ['NJ', 'excludes one from age 62', { age: 62, rothConversion: 75000 }, 0],
    ['MA', 'taxes one', { age: 60, rothConversion: 54400 }, 0.05 * 50000],
    ['NC', 'taxes one', { age: 60, rothConversion: 62750 }, 0.0349 * 50000],
  ])('%s %s', (stateCode, _, person, expected) => {
    expect(calculateStateTax(stateCode, [person])).toBeCloseTo(expected);
  });

  test('VA reduces the age deduction by one', () => {
    const taxableIncome = 56000 - (12000 - 6000) - 9200 - 930 - 800;

    expect(
      calculateStateTax('VA', [{ age: 66, pension: 50000, rothConversion: 6000 }]),
    ).toBeCloseTo(720 + 0.0575 * (taxableIncome - 17000));
  });
});

describe('California', () => {
  test('adds 2.5% of a penalized withdrawal, which credits do not offset', () => {
    const people = [{ age: 50, traditionalWithdrawal: 8000, penalizedWithdrawal: 8000 }];

    expect(calculateStateTax('CA', people)).toBeCloseTo(200);
  });

  test('adds 1% above $1,000,000', () => {
    const calculateTax = (taxableIncome) =>
      calculateStateTax('CA', [{ age: 50, wages: taxableIncome + 5900 }]);

    expect(calculateTax(1100000) - calculateTax(1000000)).toBeCloseTo(0.133 * 100000);
  });

  test('indexes its figures from 2026', () => {
    const baseTax = calculateStateTax('CA', [{ age: 66, pension: 90000 }], { year: 2026 });

    const tax = calculateStateTax('CA', [{ age: 66, pension: 90000 * 1.03 }], {
      year: 2027,
      inflationPct: 3,
    });

    expect(tax).toBeCloseTo(baseTax * 1.03);
  });
});

describe('New York', () => {
  test.each([
    [true, 0],
    [false, 0.038 * 8000 - 45],
  ])('at 59, with isRetirementAge %p, charges %d', (isRetirementAge, expected) => {
    const people = [{ age: 59, isRetirementAge, traditionalWithdrawal: 16000 }];

    expect(calculateStateTax('NY', people)).toBeCloseTo(expected);
  });

  test.each([
    [2027, 2000000, 0.0965],
    [2027, 6000000, 0.103],
    [2027, 30000000, 0.109],
    [2033, 6000000, 0.0882],
  ])(
    'in %i recaptures the lower brackets, so that %i is taxed at %f',
    (year, taxableIncome, rate) => {
      const tax = calculateStateTax('NY', [{ age: 50, wages: taxableIncome + 8000 }], { year });

      expect(Math.abs(tax - rate * taxableIncome)).toBeLessThan(2);
    },
  );
});

describe('Pennsylvania', () => {
  test('exempts a withdrawal before 59½', () => {
    expect(calculateStateTax('PA', [{ age: 50, traditionalWithdrawal: 80000 }])).toBe(0);
  });

  test('taxes other income', () => {
    expect(calculateStateTax('PA', [{ age: 70, otherIncome: 20000 }])).toBeCloseTo(614);
  });
});

describe('Illinois', () => {
  test.each([
    [240000, 10000 - 2925],
    [240001, 10000],
  ])('with an exempt conversion of %i taxes %i of interest', (rothConversion, taxableIncome) => {
    const tax = calculateStateTax('IL', [{ age: 60, rothConversion }], { interest: 10000 });

    expect(tax).toBeCloseTo(0.0495 * taxableIncome);
  });

  test.each([
    [2028, 2925 * 1.03 ** 2],
    [2029, 1000],
  ])('in %i has an exemption of %d', (year, exemption) => {
    const tax = calculateStateTax('IL', [{ age: 50, wages: 50000 }], { year, inflationPct: 3 });

    expect(tax).toBeCloseTo(0.0495 * (50000 - exemption));
  });
});

describe('New Jersey', () => {
  test.each([
    [100000, 0],
    [100001, 280 + 0.0175 * (50000.5 - 2000 - 20000)],
    [150001, 1645 + 0.05525 * (148001 - 80000)],
  ])('drops the exclusion at cliffs: a conversion of %i costs %d', (rothConversion, expected) => {
    expect(calculateStateTax('NJ', [{ age: 63, rothConversion }, { age: 63 }])).toBeCloseTo(
      expected,
    );
  });
});

describe('Massachusetts', () => {
  test('adds 4% above a threshold indexed from 2026', () => {
    const people = [{ age: 60, pension: 2004400 }];

    expect(calculateStateTax('MA', people, { inflationPct: 3 })).toBeCloseTo(
      0.05 * 2000000 + 0.04 * (2000000 - 1107750 * 1.03),
    );
  });

  test('gives two exemptions to a household of one that files jointly', () => {
    const tax = calculateStateTax('MA', [{ age: 60, pension: 58800 }], { filingStatus: 'mfj' });

    expect(tax).toBeCloseTo(0.05 * 50000);
  });
});

describe('North Carolina', () => {
  test.each([
    [2029, 0.0349],
    [2030, 0.0324],
    [2033, 0.0299],
  ])('in %i charges %f after a fixed deduction', (year, rate) => {
    const tax = calculateStateTax('NC', [{ age: 70, pension: 62750 }], { year, inflationPct: 3 });

    expect(tax).toBeCloseTo(rate * 50000);
  });
});

describe('Virginia', () => {
  test.each([
    [2027, 9200],
    [2028, 9300],
    [2030, 3000],
  ])('in %i has a standard deduction of %i', (year, deduction) => {
    const tax = calculateStateTax('VA', [{ age: 50, wages: 60000 }], { year, inflationPct: 3 });

    expect(tax).toBeCloseTo(720 + 0.0575 * (60000 - deduction - 930 - 17000));
  });

  test('waives the income test by birth year, not by age', () => {
    const people = [{ age: 89, pension: 100000 }];

    const difference =
      calculateStateTax('VA', people, { year: 2029 }) -
      calculateStateTax('VA', [{ age: 91, pension: 100000 }], { year: 2029 });

    expect(difference).toBeCloseTo(0.0575 * 12000);
  });
});
