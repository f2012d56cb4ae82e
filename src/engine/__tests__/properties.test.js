import * as fc from 'fast-check';
import { RANGES, STRATEGIES } from '../../../functions/shared/limits.js';
import { calculateProjection } from '../projection';
import { simulateUntil } from '../projection/simulation';
import { evaluateWithdrawal, findWithdrawal } from '../projection/withdrawal';
import { openYear } from '../projection/yearContext';
import { createPlanArbitrary } from './planArbitrary';
import { createAccount, createPlan, createRetiree, createWorker } from './planBuilders';

const SETTINGS = { seed: 2027, numRuns: 200 };
const SIGNED_FIELDS = ['growth', 'need', 'extraTax'];

const sumValues = (record) => Object.values(record).reduce((sum, value) => sum + value, 0);

/** Compares within a cent, or within rounding error for amounts in the trillions. */
function isEqualAmount(first, second, row) {
  return Math.abs(first - second) <= Math.max(0.01, 1e-12 * row.openingNetWorth);
}

const ROW_INVARIANTS = {
  'cash in equals cash out': (row) => {
    const income = row.ssIncome + row.pensionIncome + row.otherIncome;
    const paySpent = Math.min(row.takeHomePay, row.livingCosts + row.expenses);
    const cashIn = paySpent + row.wageTax + income + sumValues(row.withdrawals) + row.shortfall;
    const tax = row.fedTax + (row.stateTax ?? 0) + row.penalty;
    return isEqualAmount(cashIn, row.livingCosts + row.expenses + tax + row.reinvested, row);
  },
  'the balances roll forward': (row) => {
    const change = row.contributions + row.growth + row.reinvested - row.totalWithdrawal;
    return isEqualAmount(row.openingNetWorth + change, sumValues(row.balances), row);
  },
  'no amount is negative or non-finite': ({ ages, balances, withdrawals, ...row }) =>
    [...Object.entries(row), ...Object.entries(balances), ...Object.entries(withdrawals)].every(
      ([field, value]) =>
        typeof value !== 'number' ||
        (Number.isFinite(value) && (value >= 0 || SIGNED_FIELDS.includes(field))),
    ),
  'no shortfall occurs while an account holds money': (row) =>
    row.shortfall === 0 || row.netWorth < 0.01,
  'only an RMD is withdrawn in a year with a surplus': (row) =>
    row.reinvested < 1 || row.totalWithdrawal === row.rmd,
};

function expectRowsToSatisfy(plan, invariant) {
  expect(calculateProjection(plan).years.filter((row) => !invariant(row))).toEqual([]);
}

function freezeDeeply(value) {
  if (typeof value !== 'object' || value === null) return value;
  Object.values(value).forEach(freezeDeeply);
  return Object.freeze(value);
}

describe('random plans', () => {
  const assertForPlans = (predicate) =>
    fc.assert(fc.property(createPlanArbitrary(), predicate), SETTINGS);

  test.each(Object.entries(ROW_INVARIANTS))('%s', (_, invariant) => {
    assertForPlans((plan) => expectRowsToSatisfy(plan, invariant));
  });

  test('the input is not mutated', () => {
    assertForPlans((plan) => {
      const serializedPlan = JSON.stringify(plan);
      calculateProjection(freezeDeeply(plan));

      expect(JSON.stringify(plan)).toBe(serializedPlan);
    });
  });

  test('no smaller withdrawal meets the need', () => {
    // Dollar steps cover the small cliffs near the answer, and coarse steps cover the rest.
    const listSmallerAmounts = (amount) =>
      Array.from({ length: 250 }, (_, index) => [amount - 1 - index, ((amount - 1) * index) / 250])
        .flat()
        .filter((smallerAmount) => smallerAmount >= 0 && amount >= 1);

    const property = fc.property(createPlanArbitrary(), fc.nat(12), (plan, yearOffset) => {
      const year = Math.min(
        plan.startYear + yearOffset,
        calculateProjection(plan).years.at(-1).year,
      );
      const context = openYear(simulateUntil(plan, year), year);
      const sufficientAmounts = listSmallerAmounts(findWithdrawal(context).amount).filter(
        (amount) => evaluateWithdrawal(context, amount).deficit <= 0,
      );

      expect(sufficientAmounts).toEqual([]);
    });
    fc.assert(property, SETTINGS);
  });
});

describe('the limits', () => {
  const couples = {
    'ages 18 and 18': [createWorker('a', 18), createWorker('b', 18)],
    'ages 90 and 90': [createRetiree('a', 90), createRetiree('b', 90, { lifeExpectancy: 90 })],
    'a 25-year gap': [createRetiree('a', 70, { lifeExpectancy: 90 }), createWorker('b', 45)],
  };
  const cases = Object.keys(couples).flatMap((name) =>
    Object.values(RANGES.amount).flatMap((amount) =>
      Object.values(RANGES.returnPct).map((returnPct) => [name, amount, returnPct]),
    ),
  );

  test.each(cases)('%s with $%d at %d%% keep every invariant', (name, amount, returnPct) => {
    const accounts = ['k401', 'rothIra', 'taxable', 'hsa'].map((type) =>
      createAccount(type, amount, { returnPct, annualContribution: amount, costBasis: 0 }),
    );
    const household = { stateCode: 'NY', inflationPct: 2.5, benchmarkPremiumMonthly: null };
    for (const strategy of STRATEGIES) {
      const people = couples[name];
      const plan = createPlan({ people, accounts, household, strategy, annualSpending: amount });
      Object.values(ROW_INVARIANTS).forEach((invariant) => expectRowsToSatisfy(plan, invariant));
    }
  });
});
