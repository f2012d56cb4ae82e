import {
  closeToDollars,
  createAccount,
  createCashFlow,
  createRetiree,
  createWorker,
  projectYears,
  listDrawnTypes,
  SINGLE_CEILING,
  SINGLE_CEILING_TAX,
  COUPLE_SUBSIDY_CLIFF,
} from './planBuilders';

describe('rothLadder', () => {
  const accounts = [createAccount('tradIra', 2e6), createAccount('other', 1e6)];
  const project = (options) =>
    projectYears({
      strategy: 'rothLadder',
      people: [createRetiree('a', 50)],
      accounts,
      ...options,
    });

  test('converts from the first retirement, not before', () => {
    const years = project({
      people: [
        createWorker('a', 50, { salary: 0, retireAge: 60 }),
        createWorker('b', 50, { salary: 0, retireAge: 51 }),
      ],
    });

    expect([years[0].rothConversion, years[1].rothConversion]).toEqual([0, 137250]);
  });

  test('does not start at the planned retirement of a person who died the year before', () => {
    const years = project({
      people: [
        createWorker('a', 60, { salary: 0, retireAge: 61, lifeExpectancy: 60 }),
        createWorker('b', 60, { salary: 0, retireAge: 63 }),
      ],
    });

    expect(years.find(({ rothConversion }) => rothConversion > 0).year).toBe(2030);
  });

  test('stops at the holder’s RMD age', () => {
    const years = project({
      people: [createRetiree('a', 72)],
      accounts: [createAccount('k401', 5e5)],
    });

    expect(years.slice(0, 2).map(({ rothConversion }) => rothConversion > 0)).toEqual([
      true,
      false,
    ]);
  });

  test('converts only the room that the withdrawal leaves', () => {
    const [row] = project({
      people: [createRetiree('a', 60)],
      accounts: [createAccount('tradIra', 1e6)],
      annualSpending: 30000,
    });

    expect(row).toMatchObject({
      totalWithdrawal: closeToDollars(30000 + SINGLE_CEILING_TAX),
      rothConversion: closeToDollars(SINGLE_CEILING - 30000 - SINGLE_CEILING_TAX),
    });
  });

  test('an implicit Roth earns the return of its source', () => {
    const years = project({ accounts: [createAccount('tradIra', 10000, { returnPct: 10 })] });

    expect(years[1].balances.rothIra).toBeCloseTo(12100);
  });

  test('an existing Roth takes the conversion at its own return', () => {
    const years = project({
      accounts: [createAccount('tradIra', 10000), createAccount('rothIra', 0, { returnPct: 5 })],
    });

    expect(years[1].balances.rothIra).toBeCloseTo(10500);
  });

  test.each([
    [2031, 1000],
    [2032, 0],
  ])('a 2027 conversion withdrawn in %d has a penalty of %d and no tax', (year, penalty) => {
    const years = project({
      accounts: [createAccount('tradIra', 15000)],
      cashFlows: [createCashFlow('expense', 9000, { startYear: year, endYear: year })],
    });

    expect(years[year - 2027]).toMatchObject({ penalty: closeToDollars(penalty), magi: 0 });
  });

  test('a recent conversion is left alone while traditional money remains', () => {
    const years = project({ accounts: [createAccount('tradIra', 2e6)], annualSpending: 20000 });

    expect(listDrawnTypes(years[1])).toEqual(['tradIra']);
  });

  test('with keepsSubsidy, converts up to the cliff until Medicare starts', () => {
    const years = project({
      people: [createRetiree('a', 65), createRetiree('b', 65)],
      household: { benchmarkPremiumMonthly: 1000 },
      keepsSubsidy: true,
    });

    expect(years[0].rothConversion).toBeCloseTo(COUPLE_SUBSIDY_CLIFF - 1);
    expect(years[1].rothConversion).toBeGreaterThan(137250);
  });
});
