import { calculateProjection, convertToTodayDollars, resolvePerson } from '../projection';
import {
  closeToDollars,
  createAccount,
  createCashFlow,
  createPlan,
  createRetiree,
  createWorker,
  projectYears,
  START_YEAR,
} from './planBuilders';

describe('ages', () => {
  const scenario = { retireAges: { a: 62, unknown: 50 }, claimAges: { a: 70 } };
  const resolve = (person) => resolvePerson(person, { scenario, startYear: START_YEAR });

  test('the scenario overrides the retirement and claim ages', () => {
    expect(resolve(createWorker('a', 55))).toMatchObject({ retirementYear: 2034, claimAge: 70 });
  });

  test('a retired person takes no retirement override', () => {
    expect(resolve(createRetiree('a', 55, { retireAge: 65 })).retirementYear).toBe(2027);
  });

  test('a stored retirement age that has passed means retired', () => {
    expect(resolve(createWorker('a', 58, { retireAge: 56 }))).toMatchObject({ hasRetired: true });
  });

  test('a claim that has happened takes no override', () => {
    const person = createRetiree('a', 64, { hasClaimedSocialSecurity: true, ssClaimAge: 62 });

    expect(resolve(person).claimAge).toBe(62);
  });

  test('the plan ends in the year in which the younger person reaches the end age', () => {
    const years = projectYears({ people: [createRetiree('a', 60), createRetiree('b', 55)] });

    expect(years.at(-1)).toMatchObject({ year: 2067, ages: [100, 95] });
  });

  test('a person past the end age gets one row', () => {
    expect(projectYears({ people: [createRetiree('a', 97)] })).toHaveLength(1);
  });

  test('wages stop in the year of the retirement age', () => {
    const years = projectYears({ people: [createWorker('a', 63)] });

    expect(years.slice(0, 3).map(({ wages }) => wages)).toEqual([100000, 100000, 0]);
  });
});

describe('dollars', () => {
  const options = {
    people: [createRetiree('a', 50)],
    accounts: [createAccount('other', 100000)],
    household: { inflationPct: 10, stateCode: 'OR' },
    annualSpending: 10000,
  };

  test('spending grows with inflation', () => {
    expect(projectYears(options)[2].spending).toBeCloseTo(12100);
  });

  test('today’s dollars deflate amounts and leave the year, ages and null alone', () => {
    expect(convertToTodayDollars(projectYears(options)[1])).toMatchObject({
      year: 2028,
      ages: [51],
      stateTax: null,
      withdrawals: { other: closeToDollars(10000) },
      netWorth: closeToDollars(79000 / 1.1),
    });
  });
});

describe('the survivor', () => {
  const people = [
    createRetiree('a', 60, { lifeExpectancy: 60 }),
    createRetiree('b', 60, { lifeExpectancy: 61 }),
  ];

  test('files jointly in the year of the death and single afterwards', () => {
    const cashFlows = [createCashFlow('pension', 50000, { holderId: 'b' })];
    const years = projectYears({ people, cashFlows });

    // (50,000 - 33,200) × 10%; then 1,280 + (50,000 - 16,600 - 12,800) × 12%.
    expect([years[0].fedTax, years[1].fedTax]).toEqual([1680, 3752].map(closeToDollars));
  });

  test('spends the survivor percentage until the end, past their own life expectancy', () => {
    const household = { survivorSpendingPct: 75 };
    const years = projectYears({ people, household, annualSpending: 40000 });

    expect([years[0], years[1], years.at(-1)].map((row) => row.spending)).toEqual([4e4, 3e4, 3e4]);
  });

  test('receives the survivor share of a pension', () => {
    const cashFlows = [createCashFlow('pension', 20000, { survivorPct: 50 })];

    expect(projectYears({ people, cashFlows })[1].pensionIncome).toBe(10000);
  });

  test('still pays an expense of the deceased', () => {
    const cashFlows = [createCashFlow('expense', 20000, { survivorPct: 0 })];

    expect(projectYears({ people, cashFlows })[1].expenses).toBe(20000);
  });

  test('is the younger person when both deaths fall in one year', () => {
    const years = projectYears({
      people: [
        createRetiree('a', 58, { lifeExpectancy: 58 }),
        createRetiree('b', 60, { lifeExpectancy: 60 }),
      ],
      cashFlows: [createCashFlow('pension', 1000), createCashFlow('pension', 7, { holderId: 'b' })],
    });

    expect(years[1].pensionIncome).toBe(1000);
  });

  test('takes RMDs from inherited accounts by their own age', () => {
    const years = projectYears({
      people: [createRetiree('a', 80, { lifeExpectancy: 80 }), createRetiree('b', 65)],
      accounts: [createAccount('tradIra', 202000)],
    });

    expect([years[0].rmd, years[1].rmd]).toEqual([closeToDollars(10000), 0]);
  });

  test('receives the larger Social Security benefit', () => {
    const years = projectYears({
      people: [
        createRetiree('a', 66, { ssPiaMonthly: 3000, lifeExpectancy: 70 }),
        createRetiree('b', 66, { ssPiaMonthly: 2000 }),
      ],
    });

    expect([years[4].ssIncome, years[5].ssIncome]).toEqual([60000, 36000]);
  });

  test('does not continue the contributions of the deceased', () => {
    const years = projectYears({
      people: [createWorker('a', 50, { lifeExpectancy: 50 }), createWorker('b', 50)],
      accounts: [createAccount('k401', 0, { annualContribution: 5000 })],
    });

    expect([years[0].contributions, years[1].contributions]).toEqual([5000, 0]);
  });
});

describe('the signal', () => {
  // Five rows, at ages 50 to 54, that each spend 10,000.
  const project = (balance, cashFlows = []) =>
    calculateProjection(
      createPlan({
        people: [createRetiree('a', 50)],
        accounts: [createAccount('other', balance)],
        household: { planEndAge: 54 },
        annualSpending: 10000,
        cashFlows,
      }),
    );

  test.each([
    [49999, 'red', 'depleted', 2031],
    [50000, 'yellow', 'lowReserve', null],
    [69999, 'yellow', 'lowReserve', null],
    [70001, 'yellow', 'depletedSoonAfter', null],
    [99999, 'yellow', 'depletedSoonAfter', null],
    [100000, 'green', 'funded', null],
  ])('a balance of %d is %s for the reason %s', (balance, signal, code, depletionYear) => {
    expect(project(balance)).toMatchObject({ signal, signalReason: { code }, depletionYear });
  });

  test('stays red when a later inheritance refills the accounts', () => {
    const inheritance = createCashFlow('taxFreeIncome', 900000, { startYear: 2030 });

    expect(project(15000, [inheritance])).toMatchObject({ signal: 'red', depletionYear: 2028 });
  });
});
