import * as fc from 'fast-check';
import {
  applyScenarioPatch,
  compareStrategies,
  createAgeMap,
  findAnswers,
  runToCompletion,
} from '../answers';
import { calculateProjection } from '../projection';
import { createPlanArbitrary } from './planArbitrary';
import { createAccount, createPlan, createRetiree, createWorker } from './planBuilders';

function createCouplePlan(options) {
  return createPlan({
    people: [
      createWorker('a', 54, { retireAge: 56, ssPiaMonthly: 3000 }),
      createWorker('b', 52, { retireAge: 55, ssPiaMonthly: 2000 }),
    ],
    accounts: [
      createAccount('k401', 700000, { annualContribution: 20000 }),
      createAccount('taxable', 400000, { holderId: 'b' }),
    ],
    household: {
      stateCode: 'CA',
      inflationPct: 2.5,
      defaultReturnPct: 5,
      benchmarkPremiumMonthly: null,
    },
    annualSpending: 100000,
    ...options,
  });
}

const RETIRED_COUPLE = [createRetiree('a', 60), createRetiree('b', 60)];
const getAnswers = (plan) => runToCompletion(findAnswers(plan));
const getSignal = (plan, patch) => calculateProjection(applyScenarioPatch(plan, patch)).signal;

describe('the earliest retirement', () => {
  test('is green, and the year before is not', () => {
    const plan = createCouplePlan();
    const { year, patch } = getAnswers(plan).earliestRetirement;

    expect(patch.retireAges).toEqual({ a: year - 1973, b: year - 1975 });
    expect(getSignal(plan, patch)).toBe('green');
    expect(getSignal(plan, { retireAges: { a: year - 1974, b: year - 1976 } })).not.toBe('green');
  });

  test('is not before the younger person turns 50', () => {
    const people = [createWorker('a', 54), createWorker('b', 45)];
    const { earliestRetirement } = getAnswers(createCouplePlan({ people, annualSpending: 0 }));

    expect(earliestRetirement).toMatchObject({ year: 2032, previousTrial: null });
  });

  test('is null when everyone has retired', () => {
    expect(getAnswers(createCouplePlan({ people: RETIRED_COUPLE })).earliestRetirement).toBeNull();
  });
});

describe('the maximum spending', () => {
  test('divides a balance without growth over the plan and the five extra years', () => {
    const plan = createPlan({
      people: [createRetiree('a', 50)],
      accounts: [createAccount('other', 127000)],
      household: { planEndAge: 54 },
    });

    expect(getAnswers(plan).maximumSpending.annualSpending).toBe(12500);
  });

  test('is green and $500 more is not, for random plans', () => {
    const property = fc.property(createPlanArbitrary(), (plan) => {
      const annualSpending = getAnswers(plan).maximumSpending?.annualSpending ?? 0;

      expect(annualSpending === 0 || getSignal(plan, { annualSpending }) === 'green').toBe(true);
      expect(getSignal(plan, { annualSpending: annualSpending + 500 })).not.toBe('green');
    });
    fc.assert(property, { seed: 2027, numRuns: 25 });
  });

  test('is null without any money', () => {
    expect(getAnswers(createPlan({ people: RETIRED_COUPLE })).maximumSpending).toBeNull();
  });
});

describe('the smallest change', () => {
  const plan = createCouplePlan();

  test('working longer is green, and one year less is not', () => {
    const { yearCount, patch } = getAnswers(plan).smallestChange.workLonger;
    const retireAges = { a: 56 + yearCount - 1, b: 55 + yearCount - 1 };

    expect(getSignal(plan, patch)).toBe('green');
    expect(getSignal(plan, { retireAges })).not.toBe('green');
  });

  test('only one person works longer when that is enough', () => {
    const annualSpending = getAnswers(plan).maximumSpending.annualSpending + 500;
    const { workLonger } = getAnswers(createCouplePlan({ annualSpending })).smallestChange;

    expect(workLonger.delays).toEqual([{ personId: 'a', yearCount: 1 }]);
  });

  test('spending less is green, and a reduction of $500 less is not', () => {
    const { reduction } = getAnswers(plan).smallestChange.spendLess;

    expect(getSignal(plan, { annualSpending: 100000 - reduction })).toBe('green');
    expect(getSignal(plan, { annualSpending: 100500 - reduction })).not.toBe('green');
  });

  test('is null for a green plan', () => {
    expect(getAnswers(createCouplePlan({ annualSpending: 30000 })).smallestChange).toBeNull();
  });

  test('no retirement age is offered when none up to 75 is green', () => {
    expect(getAnswers(createCouplePlan({ annualSpending: 900000 }))).toMatchObject({
      earliestRetirement: null,
      smallestChange: { workLonger: null },
    });
  });
});

describe('the what-ifs', () => {
  const plan = createCouplePlan({ annualSpending: 50000 });
  const findWhatIf = (type) => getAnswers(plan).whatIfs.find((whatIf) => whatIf.type === type);
  const getEndingBalance = (changes) =>
    calculateProjection({ ...plan, ...changes }).years.at(-1).netWorth;

  test.each([
    ['lowerReturns', { household: { ...plan.household, defaultReturnPct: 4 } }],
    ['higherInflation', { household: { ...plan.household, inflationPct: 3.5 } }],
    ['earlyDeath', { people: [{ ...plan.people[0], lifeExpectancy: 75 }, plan.people[1]] }],
  ])('%s equals the projection of the changed plan', (type, changes) => {
    expect(findWhatIf(type).endingBalance.future).toBe(getEndingBalance(changes));
  });

  test('the Social Security cut takes 22% from 2033', () => {
    const people = [createRetiree('a', 66, { ssPiaMonthly: 1000 })];
    const socialSecurityCut = findWhatIf('socialSecurityCut').params;
    const { years } = calculateProjection({ ...createPlan({ people }), socialSecurityCut });

    expect([years[5].ssIncome, years[6].ssIncome]).toEqual([12000, 9360]);
  });

  test('lower returns have a patch when all returns are equal', () => {
    expect(findWhatIf('lowerReturns').patch).toEqual({ returnOverridePct: 4 });
  });

  test('a death at 75 is left out for a person who is older', () => {
    const people = [createRetiree('a', 76), createRetiree('b', 70)];
    const deaths = getAnswers(createPlan({ people })).whatIfs.filter(
      ({ type }) => type === 'earlyDeath',
    );

    expect(deaths.map(({ params }) => params.personId)).toEqual(['b']);
  });
});

describe('the age map', () => {
  const getAgeMap = (options) => runToCompletion(createAgeMap(createCouplePlan(options)));

  test('each cell has the signal of the projection at its ages', () => {
    const options = { annualSpending: 80000 };
    const { columns, rows, cells } = getAgeMap(options);
    const expectedSignals = rows.ages.map((b) =>
      columns.ages.map((a) => getSignal(createCouplePlan(options), { retireAges: { a, b } })),
    );

    expect(cells.map((row) => row.map(({ signal }) => signal))).toEqual(expectedSignals);
    expect(new Set(expectedSignals.flat())).toEqual(new Set(['red', 'yellow', 'green']));
  });

  test.each([
    [54, 62, [59, 60, 61, 62, 63, 64, 65]],
    [54, 55, [54, 55, 56, 57, 58, 59, 60]],
    [40, 51, [50, 51, 52, 53, 54, 55, 56]],
    [54, 74, [69, 70, 71, 72, 73, 74, 75]],
    [73, 74, [73, 74, 75]],
  ])('at age %d, a choice of %d gives the ages %j', (age, retireAge, ages) => {
    expect(getAgeMap({ people: [createWorker('a', age, { retireAge })] }).columns.ages).toEqual(
      ages,
    );
  });

  test('has one row when the partner has retired', () => {
    const ageMap = getAgeMap({ people: [createRetiree('a', 60), createWorker('b', 55)] });

    expect(ageMap).toMatchObject({ columns: { personId: 'b' }, rows: null, cells: { length: 1 } });
  });

  test('is null when everyone has retired', () => {
    expect(getAgeMap({ people: RETIRED_COUPLE })).toBeNull();
  });

  test('yields once per projection', () => {
    expect([...createAgeMap(createCouplePlan())]).toHaveLength(49);
  });
});

describe('the strategy comparison', () => {
  const compare = (keepsSubsidy) =>
    runToCompletion(
      compareStrategies(
        createPlan({
          people: [createRetiree('a', 63), createRetiree('b', 63)],
          accounts: [createAccount('tradIra', 1e6), createAccount('other', 1e6)],
          household: { benchmarkPremiumMonthly: 1000, planEndAge: 64 },
          annualSpending: 50000,
          keepsSubsidy,
        }),
      ),
    );

  test.each([false, true])(
    'with keepsSubsidy %s, only the ladder has a subsidy at stake',
    (isOn) => {
      expect(compare(isOn).map(({ subsidyAtStake }) => subsidyAtStake)).toMatchObject([
        null,
        null,
        { years: [2027, 2028], future: expect.closeTo(2 * (24000 - 0.1022 * 86559), 0) },
      ]);
    },
  );

  test.each([
    [false, 48000],
    [true, 2 * 0.1022 * 86559],
  ])('with keepsSubsidy %s, the ladder’s health cost is %d', (isOn, cost) => {
    expect(compare(isOn)[2].figures.lifetimeHealthCost.future).toBeCloseTo(cost);
  });
});
