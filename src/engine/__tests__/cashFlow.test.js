import {
  closeToDollars,
  createAccount,
  createCashFlow,
  createRetiree,
  createWorker,
  projectYears,
} from './planBuilders';

describe('while working', () => {
  const people = [createWorker('a', 45, { salary: 60000 })];
  const savings = createAccount('other', 500000);

  test('take-home pay is wages less contributions, payroll tax and the tax on wages', () => {
    const accounts = [createAccount('k401', 0, { annualContribution: 10000 })];

    // 60,000 - 10,000 - 7.65% × 60,000 - the tax on 50,000.
    expect(projectYears({ people, accounts })[0].takeHomePay).toBeCloseTo(50000 - 4590 - 3752);
  });

  test.each([
    ['tradIra', 3752],
    ['hsa', 3752],
    ['rothIra', 4952],
    ['taxable', 4952],
  ])('a contribution of 10,000 to %s leaves a federal tax of %d', (type, fedTax) => {
    const accounts = [createAccount(type, 0, { annualContribution: 10000 })];

    expect(projectYears({ people, accounts })[0].fedTax).toBeCloseTo(fedTax);
  });

  test.each([
    ['k401', 1000, 1000],
    ['k401', 9000, 3000],
    ['tradIra', 9000, 0],
  ])('a 5%% match on %s with a contribution of %d is %d', (type, annualContribution, match) => {
    const accounts = [createAccount(type, 0, { annualContribution, matchPct: 5 })];

    expect(projectYears({ people, accounts })[0].employerMatch).toBe(match);
  });

  test('pay is assumed to cover any spending', () => {
    const [row] = projectYears({ people, accounts: [savings], annualSpending: 200000 });

    expect(row.netWorth).toBe(500000);
  });

  test('pay left over is not saved', () => {
    expect(projectYears({ people, annualSpending: 1000 })[0].netWorth).toBe(0);
  });

  test('a dated expense beyond the pay left over is withdrawn', () => {
    const cashFlows = [createCashFlow('expense', 30000)];
    const [row] = projectYears({ people, accounts: [savings], cashFlows, annualSpending: 40000 });

    expect(row.withdrawals.other).toBeCloseTo(70000 - (60000 - 4590 - 4952));
  });

  test('spending beyond the pay is withdrawn once the partner has retired', () => {
    const [row] = projectYears({
      people: [...people, createRetiree('b', 55)],
      accounts: [savings],
      annualSpending: 80000,
    });

    // The joint tax is 2,560 + 12% × (60,000 - 33,200 - 25,600).
    expect(row.withdrawals.other).toBeCloseTo(80000 - (60000 - 4590 - 2704));
  });

  test('a joint account takes contributions while either person works', () => {
    const years = projectYears({
      people: [createRetiree('a', 60), createWorker('b', 64)],
      accounts: [
        createAccount('taxable', 0, { holderId: null, annualContribution: 1000 }),
        createAccount('taxable', 0, { annualContribution: 7 }),
      ],
    });

    expect([years[0].contributions, years[1].contributions]).toEqual([1000, 0]);
  });
});

describe('dated income and expenses', () => {
  const people = [createRetiree('a', 50)];

  test('a cash flow runs from its first year through its last', () => {
    const cashFlows = [createCashFlow('expense', 100, { startYear: 2028, endYear: 2029 })];
    const years = projectYears({ people, cashFlows });

    expect(years.slice(0, 4).map(({ expenses }) => expenses)).toEqual([0, 100, 100, 0]);
  });

  test.each([
    [true, 1100],
    [false, 1000],
  ])(
    'with isInflationAdjusted %s, a pension of 1,000 becomes %d',
    (isInflationAdjusted, amount) => {
      const cashFlows = [createCashFlow('pension', 1000, { isInflationAdjusted })];
      const years = projectYears({ people, cashFlows, household: { inflationPct: 10 } });

      expect(years[1].pensionIncome).toBeCloseTo(amount);
    },
  );

  test.each([
    ['taxableIncome', 3752],
    ['taxFreeIncome', 0],
  ])('a surplus from %s is reinvested after a tax of %d', (type, tax) => {
    const [row] = projectYears({ people, cashFlows: [createCashFlow(type, 50000)] });

    expect(row.balances.taxable).toBeCloseTo(50000 - tax);
  });

  test('a pension counts for the state exclusion of its holder only', () => {
    const getStateTax = (holderId) =>
      projectYears({
        people: [createRetiree('a', 61), createRetiree('b', 55)],
        cashFlows: [createCashFlow('pension', 80000, { holderId })],
        household: { stateCode: 'NY' },
      })[0].stateTax;

    expect(getStateTax('b') - getStateTax('a')).toBeCloseTo(20000 * 0.053);
  });

  test('records in the name of somebody outside the plan are left out', () => {
    const [row] = projectYears({
      people,
      accounts: [createAccount('other', 1000, { holderId: 'former' })],
      cashFlows: [createCashFlow('pension', 1000, { holderId: 'former' })],
    });

    expect(row.netWorth).toBe(0);
  });
});

describe('returns', () => {
  const options = {
    people: [createRetiree('a', 50)],
    cashFlows: [createCashFlow('taxFreeIncome', 1000, { endYear: 2027 })],
    household: { defaultReturnPct: 4 },
  };

  test('a surplus earns the default return from the next year', () => {
    expect(projectYears(options)[1].netWorth).toBeCloseTo(1040);
  });

  test('the override replaces every return', () => {
    const accounts = [createAccount('rothIra', 1000, { returnPct: 9 })];

    expect(projectYears({ ...options, accounts, returnOverridePct: 0 })[1].netWorth).toBe(2000);
  });
});

describe('health cost', () => {
  const household = { benchmarkPremiumMonthly: 1000 };
  const couple = [createRetiree('a', 61), createRetiree('b', 61)];
  const getFirstHealthCost = (pension, options) =>
    projectYears({
      people: couple,
      cashFlows: [createCashFlow('pension', pension)],
      household,
      ...options,
    })[0].healthCost;

  test('a MAGI at the cliff pays 10.22% of it', () => {
    expect(getFirstHealthCost(86560)).toBeCloseTo(86560 * 0.1022);
  });

  test('a MAGI one dollar past the cliff pays the default premium in full', () => {
    const options = { household: { benchmarkPremiumMonthly: null } };

    expect(getFirstHealthCost(86561, options)).toEqual(closeToDollars(37097));
  });

  test('a MAGI under the floor is priced at the floor', () => {
    expect(getFirstHealthCost(0)).toBeCloseTo(21640 * 0.0215);
  });

  test.each([
    [true, 0],
    [false, 12000],
  ])(
    'with hasPartnerHealthCoverage %s, a worker’s partner pays %d',
    (hasPartnerHealthCoverage, cost) => {
      const options = {
        people: [createRetiree('a', 61), createWorker('b', 61)],
        household: { ...household, hasPartnerHealthCoverage },
      };

      expect(getFirstHealthCost(0, options)).toBe(cost);
    },
  );

  test('the year of turning 65 splits into marketplace and Medicare months', () => {
    const options = { people: [createRetiree('a', 65)] };

    expect(getFirstHealthCost(100000, options)).toBeCloseTo(5 * 1000 + 7 * 209.4);
  });

  test('a worker over 65 pays no Medicare premium', () => {
    expect(getFirstHealthCost(0, { people: [createWorker('a', 67, { retireAge: 70 })] })).toBe(0);
  });

  test('IRMAA follows the income of two years before', () => {
    const years = projectYears({
      people: [createRetiree('a', 66)],
      cashFlows: [createCashFlow('taxableIncome', 120000, { startYear: 2028, endYear: 2028 })],
    });

    expect(years.slice(2, 5).map(({ healthCost }) => healthCost)).toEqual(
      [209.4, 293.1, 209.4].map((monthly) => closeToDollars(12 * monthly)),
    );
  });

  test('IRMAA in the first two rows ignores the first row’s withdrawals', () => {
    const years = projectYears({
      people: [createRetiree('a', 66)],
      accounts: [createAccount('tradIra', 5e6)],
      cashFlows: [createCashFlow('pension', 120000)],
      annualSpending: 600000,
    });

    expect(years.slice(0, 3).map(({ healthCost }) => healthCost)).toEqual(
      [293.1, 293.1, 711.8].map((monthly) => closeToDollars(12 * monthly)),
    );
  });

  test('the subsidy is kept when a withdrawal on either side of the cliff meets the need', () => {
    const [row] = projectYears({
      people: couple,
      accounts: [createAccount('tradIra', 2e6)],
      household,
      annualSpending: 71000,
    });

    // w = 71,000 + 10.22% × w + 2,560 + 12% × (w - 58,800).
    expect(row.withdrawals.tradIra).toEqual(closeToDollars(66504 / 0.7778));
  });

  test('the withdrawal pays the full premium when none below the cliff meets the need', () => {
    const [row] = projectYears({
      people: couple,
      accounts: [createAccount('tradIra', 2e6)],
      household,
      annualSpending: 72000,
    });

    expect(row.withdrawals.tradIra).toEqual(closeToDollars((72000 + 24000 - 4496) / 0.88));
  });
});
