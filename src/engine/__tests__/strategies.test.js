import {
  closeToDollars,
  createAccount,
  createRetiree,
  createWorker,
  projectYears,
  listDrawnTypes,
  SINGLE_CEILING,
  SINGLE_CEILING_TAX,
  COUPLE_SUBSIDY_CLIFF,
} from './planBuilders';

describe('conventional', () => {
  test('draws cash, taxable, traditional, Roth and the HSA in turn', () => {
    const types = ['other', 'taxable', 'tradIra', 'rothIra', 'hsa'];
    const years = projectYears({
      people: [createRetiree('a', 60)],
      accounts: types.map((type) => createAccount(type, 10000)),
      annualSpending: 10000,
    });

    expect(years.slice(0, 5).flatMap(listDrawnTypes)).toEqual(types);
  });

  test('draws accounts of one class pro rata', () => {
    const [row] = projectYears({
      people: [createRetiree('a', 60), createRetiree('b', 62)],
      accounts: [
        createAccount('k401', 300000),
        createAccount('tradIra', 100000, { holderId: 'b' }),
      ],
      annualSpending: 20000,
    });

    expect(row.withdrawals).toMatchObject({
      k401: closeToDollars(15000),
      tradIra: closeToDollars(5000),
    });
  });

  test('realizes gains in proportion to the balance after growth', () => {
    const years = projectYears({
      people: [createRetiree('a', 50)],
      accounts: [createAccount('taxable', 100000, { costBasis: 55000, returnPct: 10 })],
      annualSpending: 10000,
    });

    expect([years[0].magi, years[1].magi]).toEqual(
      [5000, 10000 * (1 - 50 / 110)].map(closeToDollars),
    );
  });

  test('realizes no loss when the basis exceeds the balance', () => {
    const [row] = projectYears({
      people: [createRetiree('a', 50)],
      accounts: [createAccount('taxable', 100000, { costBasis: 150000 })],
      annualSpending: 10000,
    });

    expect(row.magi).toBe(0);
  });

  test('takes the RMD from the opening balance, before any other account', () => {
    const [row] = projectYears({
      people: [createRetiree('a', 75)],
      accounts: [createAccount('k401', 246000, { returnPct: 10 }), createAccount('other', 1e6)],
      annualSpending: 30000,
    });

    expect(row.withdrawals).toMatchObject({
      k401: closeToDollars(10000),
      other: closeToDollars(20000 + 12 * 209.4),
    });
  });
});

describe('early access', () => {
  const getFirstRow = (person, accounts, annualSpending = 9000) =>
    projectYears({ people: [person], accounts, annualSpending })[0];

  test.each([
    ['k401', 55, 0],
    ['k401', 54, 1000],
    ['tradIra', 55, 1000],
  ])('at 57, %s of a holder who retired at %d has a penalty of %d', (type, retireAge, penalty) => {
    const row = getFirstRow(createRetiree('a', 57, { retireAge }), [createAccount(type, 1e6)]);

    expect(row.penalty).toEqual(closeToDollars(penalty));
  });

  test.each([
    ['1968-06-30', 0],
    ['1968-07-01', 1000],
  ])('a birth on %s gives a penalty of %d in 2027', (birthDate, penalty) => {
    const row = getFirstRow(createRetiree('a', 59, { birthDate }), [createAccount('tradIra', 1e6)]);

    expect(row.penalty).toEqual(closeToDollars(penalty));
  });

  test('Roth contributions come before penalized traditional money', () => {
    const accounts = [
      createAccount('tradIra', 1e6),
      createAccount('rothIra', 50000, { contributionBasis: 4500 }),
    ];

    expect(getFirstRow(createRetiree('a', 50), accounts).withdrawals).toMatchObject({
      rothIra: closeToDollars(4500),
      tradIra: closeToDollars(5000),
    });
  });

  test('Roth earnings are taxed and penalized once the contributions are spent', () => {
    const years = projectYears({
      people: [createRetiree('a', 50)],
      accounts: [createAccount('rothIra', 1e6, { contributionBasis: 41248 })],
      annualSpending: 41248,
    });

    expect(years.slice(0, 2)).toMatchObject([
      { fedTax: 0, penalty: 0 },
      { fedTax: closeToDollars(3752), penalty: closeToDollars(5000) },
    ]);
  });

  test('Roth contributions made during the plan are free to withdraw', () => {
    const years = projectYears({
      people: [createWorker('a', 49, { retireAge: 50 })],
      accounts: [createAccount('rothIra', 100000, { annualContribution: 7000 })],
      annualSpending: 7000,
    });

    expect(years[1]).toMatchObject({ totalWithdrawal: 7000, penalty: closeToDollars(0) });
  });

  test('the HSA comes after penalized money', () => {
    const accounts = [createAccount('hsa', 1e6), createAccount('tradIra', 1e6)];

    expect(listDrawnTypes(getFirstRow(createRetiree('a', 50), accounts))).toEqual(['tradIra']);
  });
});

describe('bracketFill', () => {
  const project = (options) =>
    projectYears({
      strategy: 'bracketFill',
      people: [createRetiree('a', 60)],
      accounts: [
        createAccount('tradIra', 1e6),
        createAccount('taxable', 20000),
        createAccount('rothIra', 10000),
      ],
      ...options,
    });

  test('takes only what is needed from traditional accounts', () => {
    expect(project({ annualSpending: 10000 })[0].withdrawals).toMatchObject({
      tradIra: closeToDollars(10000),
      taxable: 0,
    });
  });

  test('fills the bracket, then draws taxable and Roth', () => {
    const annualSpending = SINGLE_CEILING - SINGLE_CEILING_TAX + 25000;

    expect(project({ annualSpending })[0].withdrawals).toMatchObject({
      tradIra: closeToDollars(SINGLE_CEILING),
      taxable: closeToDollars(20000),
      rothIra: closeToDollars(5000),
    });
  });

  test('returns to traditional accounts when the others are empty', () => {
    const annualSpending = SINGLE_CEILING - SINGLE_CEILING_TAX + 30000 + 7800;

    expect(project({ annualSpending })[0].withdrawals.tradIra).toEqual(
      closeToDollars(SINGLE_CEILING + 10000),
    );
  });

  test('counts the Social Security that the withdrawal makes taxable', () => {
    const people = [createRetiree('a', 63, { ssPiaMonthly: 2000, ssClaimAge: 62 })];

    expect(project({ people, annualSpending: 80000 })[0].withdrawals.tradIra).toEqual(
      closeToDollars(SINGLE_CEILING - 0.85 * 12 * 1400),
    );
  });

  test('does not fill the bracket with penalized money', () => {
    const [row] = project({ people: [createRetiree('a', 50)], annualSpending: 10000 });

    expect(listDrawnTypes(row)).toEqual(['taxable']);
  });

  test('with keepsSubsidy, gives up the fill when only gains fit under the cliff', () => {
    const [row] = project({
      people: [createRetiree('a', 60), createRetiree('b', 60)],
      accounts: [createAccount('tradIra', 1e6), createAccount('taxable', 1e6, { costBasis: 1e5 })],
      household: { benchmarkPremiumMonthly: 1000 },
      annualSpending: 87000,
      keepsSubsidy: true,
    });

    expect(row).toMatchObject({
      isAboveSubsidyCliff: false,
      totalWithdrawal: closeToDollars(87000 + 0.1022 * (COUPLE_SUBSIDY_CLIFF - 1)),
    });
  });

  test('with keepsSubsidy, leaves room under the cliff for the gains that follow', () => {
    const [row] = project({
      people: [createRetiree('a', 60), createRetiree('b', 60)],
      accounts: [createAccount('tradIra', 1e6), createAccount('taxable', 1e6, { costBasis: 5e5 })],
      household: { benchmarkPremiumMonthly: 1000 },
      annualSpending: 110000,
      keepsSubsidy: true,
    });

    expect(row.withdrawals.tradIra + row.withdrawals.taxable / 2).toEqual(
      closeToDollars(COUPLE_SUBSIDY_CLIFF - 1),
    );
  });
});
