import { listDifferingRows, listScenarioRows } from '../../../utils/assumptionRows';
import { listFigureRows } from '../../../utils/figureRows';
import { describeTradeOff } from '../tradeOff';
import { ANN, BEN, createPlan, createResult } from './createPlan';

function createSide({ signal = 'green', balance = 0, depletionYear = null, ...scenario } = {}) {
  const netWorthAtEnd = { year: 2070, today: balance, future: balance * 2 };
  return {
    plan: createPlan(scenario),
    figures: { signal, depletionYear, endYear: 2070, netWorthAtEnd },
  };
}

const getSentence = (first, second, dollarMode = 'today') =>
  describeTradeOff(createSide(first), createSide(second), dollarMode).text;

function listRows(optionsList) {
  const sides = optionsList
    .map(createResult)
    .map(({ plan, figures }) => ({ people: plan.people, figures }));
  return listFigureRows(sides, { dollarMode: 'today' });
}

describe('describeTradeOff', () => {
  it('subtracts the rounded ending balances', () => {
    expect(getSentence({ retireAges: { ann: 60 }, balance: 836_400 }, { balance: 1_355_100 })).toBe(
      'With “Plan”, Ann retires 2 years sooner, so you end with $524K less and stay on track.',
    );
  });

  it('uses the dollar mode', () => {
    expect(getSentence({ annualSpending: 49000, balance: 100_000 }, {}, 'future')).toContain(
      'you spend $1,000 less a year, so you end with $200K more',
    );
  });

  it('names two changes', () => {
    expect(getSentence({ retireAges: { ann: 61, ben: 63 } }, {})).toContain(
      'Ann retires a year sooner and Ben retires a year later, so you end with about the same',
    );
  });

  it('counts the changes after the first when there are three', () => {
    const changes = { claimAges: { ben: 70 }, strategy: 'rothLadder', keepsSubsidy: true };
    expect(getSentence(changes, {})).toContain(
      'Ben claims 3 years later and 2 other things change',
    );
  });

  it('treats an age that equals the person’s own as no change', () => {
    expect(getSentence({ retireAges: { ann: 62 } }, {})).toContain('the same assumptions');
  });

  it.each([
    [['yellow'], ['green'], 'the plan gets tight'],
    [['green'], ['yellow'], 'get on track'],
    [['red', 2060], ['green'], 'runs out in 2060 instead of lasting to 2070'],
    [['yellow'], ['red', 2060], 'lasts to 2070 instead of running out in 2060'],
    [['red', 2063], ['red', 2060], 'runs out 3 years later, in 2063'],
    [['red', 2060], ['red', 2060], 'still runs out in 2060'],
  ])('describes the outcome %j against %j', (first, second, expected) => {
    const createOutcome = ([signal, depletionYear]) => ({ signal, depletionYear });
    expect(
      getSentence({ returnOverridePct: 4, ...createOutcome(first) }, createOutcome(second)),
    ).toContain(expected);
  });
});

describe('listFigureRows', () => {
  it('names both years when the scenarios retire in different years', () => {
    const [retirement] = listRows([{ retireAges: { ben: 65 } }, {}]);
    expect(retirement).toMatchObject({ label: 'At retirement', caption: '2040 and 2037' });
  });

  it('lists the opening net worth instead of retirement once everyone has retired', () => {
    const people = [ANN, BEN].map((person) => ({ ...person, isRetired: true }));
    expect(listRows([{ people }, { people }]).map(({ label }) => label)).toEqual([
      'At plan start',
      'Ben at 85',
      'At plan end',
      'Lifetime tax',
    ]);
  });

  it('adds the year that the money runs out for a side that runs short', () => {
    expect(listRows([{ balance: 1000 }, {}]).at(-1)).toMatchObject({
      label: 'Runs out in',
      values: ['2035', null],
    });
  });

  it('omits age 85 once it has passed', () => {
    const people = [{ ...ANN, birthDate: '1939-06-01' }];
    expect(listRows([{ people }]).map(({ id }) => id)).not.toContain('netWorthAt85');
  });
});

describe('listDifferingRows', () => {
  it('ignores a retirement age that no longer applies', () => {
    const people = [{ ...ANN, isRetired: true }, BEN];
    const rows = listDifferingRows(
      listScenarioRows(createPlan({ people, retireAges: { ann: 70, ben: 60 } })),
      listScenarioRows(createPlan({ people })),
    );
    expect(rows).toMatchObject([{ label: 'Ben retires at', values: ['60', '62'] }]);
  });
});
