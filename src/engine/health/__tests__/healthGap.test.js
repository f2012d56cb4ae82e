import { createPerson, createPlan } from '../../__tests__/benefitFixtures';
import { calculateProjection } from '../../projection';
import { calculateHealthGap } from '../..';
import { estimateHealthGap, getHealthGapDefaults } from '../healthGap';
import cases from './cases/healthGap.json';

test.each(cases)('$id matches the reference', ({ expected, ...input }) => {
  expect(calculateHealthGap(input)).toEqual({
    ...expected,
    subsidyAnnual: expect.closeTo(expected.subsidyAnnual),
    netCostAnnual: expected.netCostAnnual && expect.closeTo(expected.netCostAnnual),
  });
});

describe('estimateHealthGap', () => {
  // Dana retires in 2032 and starts Medicare in June 2035; Luis, in 2034 and October 2036.
  const dana = createPerson('dana', { retireAge: 62 });
  const luis = createPerson('luis', { birthDate: '1971-10-20', retireAge: 63 });

  function estimateGap(magi, household) {
    return estimateHealthGap(createPlan([dana, luis], { household }), {
      magi,
      premiumMonthly: 1000,
    });
  }

  test('charges the months from each retirement to Medicare', () => {
    expect(estimateGap(60000).years.map(({ year, premium }) => [year, premium])).toEqual([
      [2032, 12000],
      [2033, 12000],
      [2034, 24000],
      [2035, 17000],
      [2036, 9000],
    ]);
  });

  test('keeps the net cost when one partner starts Medicare, and prorates the last year', () => {
    const netCosts = estimateGap(60000).years.map(({ netCost }) => Math.round(netCost));
    expect(netCosts).toEqual([5700, 5700, 5700, 5700, 4275]);
  });

  test('charges nothing while a working partner covers both', () => {
    expect(estimateGap(60000, { hasPartnerHealthCoverage: true }).years[0].year).toBe(2034);
  });

  test('reports the distance to the cliff', () => {
    expect(estimateGap(60000)).toMatchObject({ status: 'eligible', distanceToCliff: 26560 });
  });

  test('charges the full premium one dollar over the cliff', () => {
    expect(estimateGap(86561)).toMatchObject({
      distanceToCliff: -1,
      totalSubsidy: 0,
      annualCostPerPerson: 12000,
    });
  });

  test('reports the income needed, and no cost, in the Medicaid range', () => {
    expect(estimateGap(25000, { stateCode: 'IL' })).toMatchObject({
      status: 'medicaid',
      distanceToFloor: expect.closeTo(4863.2),
      totalNetCost: null,
    });
  });

  test('follows the age curve without a typed premium', () => {
    const { years } = estimateHealthGap(createPlan([dana]), { magi: 100000 });
    expect(years.map(({ premium }) => Math.round(premium))).toEqual([18964, 19486, 19803, 8251]);
  });

  test('has no years for a retirement after 65', () => {
    const gap = estimateHealthGap(createPlan([{ ...dana, retireAge: 66 }]), { magi: 50000 });
    expect(gap).toMatchObject({ years: [], annualCostPerPerson: null });
  });
});

describe('getHealthGapDefaults', () => {
  const plan = createPlan([createPerson('dana', { retireAge: 60, salary: 90000 })], {
    accounts: [{ id: 'ira', holderId: 'dana', type: 'tradIra', balance: 900000, returnPct: 5 }],
    scenario: { annualSpending: 40000 },
  });

  test('uses the first year of retirement', () => {
    expect(getHealthGapDefaults(plan, calculateProjection(plan)).magiYear).toBe(2030);
  });

  test('reproduces the projected health cost of that year', () => {
    const projection = calculateProjection(plan);
    const row = projection.years[2030 - 2027];
    const { years } = estimateHealthGap(plan, getHealthGapDefaults(plan, projection));
    expect(years[0].netCost).toBeCloseTo(row.healthCost / row.inflationFactor, 0);
  });
});
