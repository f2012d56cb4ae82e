import { createPerson, createPlan } from '../../__tests__/benefitFixtures';
import { estimateQcd, getQcdDefaults } from '../qcd';

function estimateGift(input) {
  return estimateQcd(createPlan([createPerson('dana')]), {
    birthDate: '1956-07-10',
    today: '2027-01-10',
    giftAmount: 10000,
    iraBalance: 500000,
    marginalRatePct: 22,
    ...input,
  });
}

test('the savings are the gift times the marginal rate', () => {
  expect(estimateGift()).toMatchObject({ savings: 2200, limitedBy: null });
});

test.each([
  ['2027-01-09', false],
  ['2027-01-10', true],
])('eligibility on %s, with 70½ on January 10, is %s', (today, isEligible) => {
  expect(estimateGift({ today }).isEligible).toBe(isEligible);
});

test('the annual limit caps the gift', () => {
  const estimate = estimateGift({ giftAmount: 200000 });
  expect(estimate).toMatchObject({ qualifiedAmount: 114000, limitedBy: 'annualLimit' });
});

test('the IRA balance caps the gift', () => {
  expect(estimateGift({ iraBalance: 4000 })).toMatchObject({
    savings: 880,
    limitedBy: 'iraBalance',
  });
});

describe('getQcdDefaults', () => {
  const dana = createPerson('dana');
  const accounts = [
    { id: 'ira', holderId: 'dana', type: 'tradIra', balance: 900000, returnPct: 5 },
    { id: 'work', holderId: 'dana', type: 'k401', balance: 2000000, returnPct: 5 },
  ];
  const plan = createPlan([dana], { accounts, scenario: { annualSpending: 80000 } });

  test('the balance leaves out a 401(k)', () => {
    expect(getQcdDefaults(plan, dana).iraBalance).toBe(900000);
  });

  test('the rate is that of the projected year of 70½', () => {
    expect(getQcdDefaults(plan, dana)).toMatchObject({ rateYear: 2040, marginalRatePct: 22 });
  });
});
