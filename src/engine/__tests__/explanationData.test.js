import * as fc from 'fast-check';
import {
  calculateProjection,
  getKeyFigures,
  getMilestones,
  getRollForward,
  itemizeYear,
} from '../projection';
import { createPlanArbitrary } from './planArbitrary';
import {
  closeToDollars,
  createAccount,
  createCashFlow,
  createPlan,
  createRetiree,
  createWorker,
} from './planBuilders';

const SETTINGS = { seed: 2027, numRuns: 100 };

const sumField = (items, field) => items.reduce((sum, item) => sum + item[field], 0);

function getFigures(options) {
  const plan = createPlan(options);
  return getKeyFigures(plan, calculateProjection(plan));
}

describe('getKeyFigures', () => {
  test('net worth at retirement opens the first year in which nobody works', () => {
    const figures = getFigures({
      people: [createWorker('a', 64), createWorker('b', 63)],
      accounts: [createAccount('rothIra', 100000, { returnPct: 10 })],
      household: { inflationPct: 10 },
    });

    expect(figures.netWorthAtRetirement).toMatchObject({
      year: 2029,
      future: closeToDollars(121000),
      today: closeToDollars(100000),
    });
  });

  test('age 85 is that of the younger person', () => {
    const figures = getFigures({ people: [createRetiree('a', 80), createRetiree('b', 70)] });

    expect(figures.netWorthAt85.year).toBe(2042);
  });

  test('net worth at 85 is null once that age has passed', () => {
    expect(getFigures({ people: [createRetiree('a', 86)] }).netWorthAt85).toBeNull();
  });

  test('the part still to be taxed is traditional money plus unrealized gains', () => {
    const figures = getFigures({
      people: [createRetiree('a', 50)],
      accounts: [
        createAccount('k401', 1000),
        createAccount('rothIra', 5000),
        createAccount('taxable', 900, { costBasis: 600 }),
      ],
      household: { planEndAge: 55 },
    });

    expect(figures.untaxedAtEnd.future).toBe(1300);
  });

  test('lifetime tax in today’s dollars sums the deflated years', () => {
    const { lifetimeTax } = getFigures({
      people: [createRetiree('a', 50)],
      cashFlows: [createCashFlow('pension', 50000)],
      household: { planEndAge: 51, inflationPct: 10, stateCode: 'OR' },
    });

    expect(lifetimeTax).toMatchObject({
      today: closeToDollars(2 * 3752),
      future: closeToDollars(2.1 * 3752),
      state: null,
    });
  });
});

test('the roll-forward adds up to each net worth in both dollar modes', () => {
  const property = fc.property(createPlanArbitrary(), (plan) => {
    const projection = calculateProjection(plan);
    const figures = getKeyFigures(plan, projection);
    const netWorths = [figures.netWorthToday, figures.netWorthAtRetirement, figures.netWorthAtEnd];
    for (const figure of netWorths.filter(Boolean)) {
      const {
        opening,
        ownContributions,
        employerMatch,
        growth,
        reinvested,
        withdrawals,
        inflation,
      } = getRollForward(projection, figure);
      for (const mode of ['today', 'future']) {
        const added = sumField(
          [opening, ownContributions, employerMatch, growth, reinvested],
          mode,
        );

        expect(added - withdrawals[mode] - inflation[mode]).toBeCloseTo(figure[mode], 1);
      }
    }
  });
  fc.assert(property, SETTINGS);
});

describe('getMilestones', () => {
  const listMilestones = (options) => {
    const plan = createPlan(options);
    const milestones = getMilestones(plan, calculateProjection(plan));
    return milestones.map(({ type, year, personId }) => [year, type, personId]);
  };

  test('lists the events by year, and none of a person after their death', () => {
    const milestones = listMilestones({
      people: [
        createWorker('a', 60, { retireAge: 62, ssPiaMonthly: 2000 }),
        createRetiree('b', 60, { lifeExpectancy: 66 }),
      ],
      accounts: [createAccount('k401', 1e6)],
    });

    expect(milestones).toEqual([
      [2029, 'retirement', 'a'],
      [2032, 'medicare', 'a'],
      [2032, 'medicare', 'b'],
      [2033, 'death', 'b'],
      [2034, 'claim', 'a'],
      [2042, 'rmd', 'a'],
    ]);
  });

  test('omits past events and includes the depletion', () => {
    const milestones = listMilestones({ people: [createRetiree('a', 70)], annualSpending: 1000 });

    expect(milestones).toEqual([[2027, 'depletion', null]]);
  });
});

describe('itemizeYear', () => {
  test('its parts add up to the row of the projection', () => {
    const property = fc.property(createPlanArbitrary(), fc.nat(), (plan, index) => {
      const { years } = calculateProjection(plan);
      const row = years[index % years.length];
      const details = itemizeYear(plan, row.year);
      const enrollees = [details.marketplace, details.medicare].flatMap(
        (part) => part?.enrollees ?? [],
      );
      const expenses = details.cashFlows.filter(({ type }) => type === 'expense');
      const benefits = ['own', 'spousal', 'survivor'].map((field) =>
        sumField(details.socialSecurity, field),
      );

      expect(details.row).toEqual(row);
      expect(details.taxSteps.federal.at(-1).amount).toBe(row.fedTax);
      expect(details.penalty.base * details.penalty.rate).toBe(row.penalty);
      expect(sumField(enrollees, 'amount') - row.subsidy).toBeCloseTo(row.healthCost);
      expect(sumField(expenses, 'amount')).toBeCloseTo(row.expenses);
      expect(
        benefits[0] + benefits[1] + benefits[2] - sumField(details.socialSecurity, 'withheld'),
      ).toBeCloseTo(row.ssIncome);
      expect(
        sumField(Object.values(details.sources), 'drawn') + sumField(details.rmds, 'amount'),
      ).toBeCloseTo(row.totalWithdrawal);
    });
    fc.assert(property, SETTINGS);
  });

  test('names the floor and Medicaid for a MAGI under the floor', () => {
    const household = { stateCode: 'CA', benchmarkPremiumMonthly: 1000 };
    const plan = createPlan({ people: [createRetiree('a', 60)], household });

    expect(itemizeYear(plan, 2027).marketplace).toMatchObject({
      status: 'medicaid',
      magi: 0,
      pricedMagi: closeToDollars(1.38 * 15960),
    });
  });

  test('gives the room that sized a conversion', () => {
    const plan = createPlan({
      people: [createRetiree('a', 60)],
      accounts: [createAccount('k401', 1e6)],
      cashFlows: [createCashFlow('pension', 20000)],
      strategy: 'rothLadder',
    });

    expect(itemizeYear(plan, 2027).conversion).toMatchObject({
      bracketTop: 52025,
      bracketRoom: 48625,
      subsidyRoom: null,
      amount: 48625,
    });
  });
});
