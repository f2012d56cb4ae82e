import { calculateProjection } from '../../../engine';
import {
  createAccount,
  createCashFlow,
  createPlan,
  createRetiree,
  createWorker,
} from '../../../engine/__tests__/planBuilders';
import { i18n } from '../../../i18n';
import { buildExplanation } from '../buildExplanation';

const createAna = (age, fields) => createRetiree('a', age, { displayLabel: 'Ana', ...fields });
const createBen = (age, fields) => createRetiree('b', age, { displayLabel: 'Ben', ...fields });
const createPension = (amount, fields) =>
  createCashFlow('pension', amount, { id: 'pension', name: 'School pension', ...fields });

function explainFigure(request, { dollarMode = 'today', ...options }) {
  const plan = createPlan({ strategy: 'conventional', ...options });
  const projection = calculateProjection(plan);
  return buildExplanation(request, { plan, projection, dollarMode, i18n });
}

/** Returns each row and total of `explanation` as one line of text. */
function listLines({ groups }) {
  const signs = { plus: '+ ', minus: '- ' };
  return groups.flatMap(({ rows, total }) => [
    ...rows.map(({ operator, label, value }) => `${signs[operator] ?? ''}${label} ${value}`),
    `= ${total.label} ${total.value}`,
  ]);
}

describe('an ending balance', () => {
  const options = {
    people: [createWorker('a', 40, { displayLabel: 'Ana' })],
    accounts: [createAccount('rothIra', 100000, { returnPct: 5 })],
    household: { inflationPct: 2.5 },
  };
  const request = { figure: 'netWorth', year: 2028 };

  test('starts from the previous row in future dollars', () => {
    expect(
      listLines(explainFigure(request, { ...options, dollarMode: 'future' })).slice(0, 3),
    ).toEqual(['End of 2027 $105,000', '+ Investment returns $5,250', '= End of 2028 $110,250']);
  });

  test('subtracts inflation in today’s dollars', () => {
    // 5,250 / 1.025 = 5,122, and 105,000 - 105,000 / 1.025 = 2,561.
    expect(listLines(explainFigure(request, options)).slice(0, 4)).toEqual([
      'End of 2027 $105,000',
      '+ Investment returns $5,122',
      '- Inflation $2,561',
      '= End of 2028 $107,561',
    ]);
  });
});

describe('a withdrawal', () => {
  test('goes from the year’s costs to the part of one source', () => {
    const explanation = explainFigure(
      { figure: 'roth', year: 2027 },
      {
        people: [createAna(62)],
        accounts: [createAccount('other', 15000), createAccount('rothIra', 500000)],
        cashFlows: [
          createPension(10000),
          createCashFlow('expense', 6000, { id: 'roof', name: 'New roof' }),
        ],
        annualSpending: 40000,
      },
    );

    expect(listLines(explanation)).toEqual([
      'Spending $40,000',
      '+ New roof $6,000',
      '- Other income $10,000',
      '= From all accounts $36,000',
      'From all accounts $36,000',
      '- From cash and other $15,000',
      '= From Roth $21,000',
    ]);
  });

  test('names a required distribution with its divisor', () => {
    const { sentence } = explainFigure(
      { figure: 'traditional', year: 2027 },
      { people: [createAna(75)], accounts: [createAccount('tradIra', 246000)] },
    );

    expect(sentence).toContain('At 75, Ana must take at least $10,000: $246,000 divided by 24.6.');
  });
});

describe('state tax', () => {
  const request = { figure: 'stateTax', year: 2027 };

  test('in New York excludes only the income of the person over 59½', () => {
    const lines = listLines(
      explainFigure(request, {
        people: [createAna(62), createBen(55)],
        cashFlows: [createPension(30000), createPension(25000, { id: 'other', holderId: 'b' })],
        household: { stateCode: 'NY' },
      }),
    );

    expect(lines.filter((line) => line.includes('exclusion'))).toEqual([
      '- Ana’s retirement exclusion $20,000',
    ]);
  });

  test('in Oregon is not estimated, and has no arithmetic', () => {
    const options = { people: [createAna(62)], household: { stateCode: 'OR' } };

    expect(explainFigure(request, options)).toMatchObject({ figure: 'Not estimated', groups: [] });
    expect(listLines(explainFigure({ figure: 'lifetimeTax' }, options))).toContain(
      'State tax Not estimated',
    );
  });
});

describe('a health cost', () => {
  const explainHealth = (stateCode, income) =>
    explainFigure(
      { figure: 'healthCost', year: 2027 },
      {
        people: [createAna(60)],
        cashFlows: [createPension(income)],
        household: { stateCode, benchmarkPremiumMonthly: 1000 },
      },
    );

  test.each([
    ['CA', 5000, 'as if you had that much. At your actual income you may qualify for Medicaid'],
    ['TX', 5000, 'as if you had that much. Texas hasn’t expanded Medicaid'],
    ['TX', 40000, 'so a subsidy pays part of it'],
    ['TX', 90000, 'so you pay the full price'],
  ])('in %s at an income of $%d says "%s"', (stateCode, income, expectedText) => {
    expect(explainHealth(stateCode, income).sentence).toContain(expectedText);
  });

  test('shows the subsidy that is lost above the cliff as $0', () => {
    expect(listLines(explainHealth('TX', 90000))).toEqual([
      'Ana’s marketplace plan $12,000',
      '+ ACA subsidy $0',
      '= Health cost $12,000',
    ]);
  });
});

describe('the signal', () => {
  // Ana turns 95 in 2027, so the plan has one row.
  const explainSignal = (balance) =>
    explainFigure(
      { figure: 'signal' },
      {
        people: [createAna(95)],
        accounts: [createAccount('other', balance)],
        annualSpending: 50000,
      },
    );

  test.each([
    [30000, 'Runs short', 'Shortfall'],
    [100000, 'Tight', 'Missing to be on track'],
    [200000, 'Tight', 'Beyond two years of spending'],
    [900000, 'On track', 'Beyond two years of spending'],
  ])('with $%d reads "%s" and ends in "%s"', (balance, figure, label) => {
    expect(explainSignal(balance)).toMatchObject({ figure, groups: [{ total: { label } }] });
  });
});

test('a name that looks like a placeholder stays text', () => {
  const displayLabel = '{{age}} $t(titles.signal)';

  const { sentence } = explainFigure(
    { figure: 'year', year: 2027 },
    { people: [createAna(62, { displayLabel })] },
  );

  expect(sentence).toContain(`${displayLabel} turns 62.`);
});
