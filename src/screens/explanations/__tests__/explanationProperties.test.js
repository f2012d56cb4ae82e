import * as fc from 'fast-check';

import { calculateProjection } from '../../../engine';
import { createPlanArbitrary } from '../../../engine/__tests__/planArbitrary';
import { i18n } from '../../../i18n';
import { formatCompactCurrency, formatCurrency } from '../../../utils/format';
import { convertAmount, YEAR_FIGURES } from '../../../utils/yearFigures';
import { buildExplanation } from '../buildExplanation';

const SEED = 2027;
const COLUMN_NAMES = ['year', ...Object.keys(YEAR_FIGURES)];
const COMPACT_FIGURES = [
  'netWorthToday',
  'netWorthAtRetirement',
  'netWorthAt85',
  'netWorthAtEnd',
  'untaxedAtEnd',
  'lifetimeTax',
  'lifetimeHealthCost',
  'subsidyAtStake',
];
const PLAN_FIGURES = [...COMPACT_FIGURES, 'signal', 'depletion', 'incomeChart'];
// Matches a failed calculation, a leftover placeholder, and a key that i18next returned as text.
const BROKEN_TEXT = /NaN|undefined|null|Infinity|\{\{|\[object|[a-z]\.[a-z]| {2}|^[ ’]| $|^$/i;

const inputsArbitrary = fc
  .tuple(createPlanArbitrary(), fc.constantFrom('today', 'future'))
  .map(([enginePlan, dollarMode]) => {
    const plan = {
      ...enginePlan,
      people: enginePlan.people.map((person) => ({ ...person, displayLabel: `Name ${person.id}` })),
      cashFlows: enginePlan.cashFlows.map((cashFlow, index) => ({
        ...cashFlow,
        id: `cashFlow${index}`,
        name: `Cash flow ${index}`,
      })),
    };
    return { plan, dollarMode };
  });

function assertForPlans(numRuns, predicate) {
  const property = fc.property(inputsArbitrary, ({ plan, dollarMode }) =>
    predicate({ plan, dollarMode, i18n, projection: calculateProjection(plan) }),
  );
  fc.assert(property, { seed: SEED, numRuns, endOnFailure: true });
}

function parseDollars(text) {
  return Number(text.replace('−', '-').replace(/[$,]/g, ''));
}

function sumRows(rows) {
  return rows
    .filter(({ value }) => value !== 'Not estimated')
    .reduce((sum, row) => sum + (row.operator === 'minus' ? -1 : 1) * parseDollars(row.value), 0);
}

function listTexts(value) {
  if (typeof value === 'string') return [value];
  return value && typeof value === 'object' ? Object.values(value).flatMap(listTexts) : [];
}

function expectSoundExplanation(explanation) {
  const { title, sentence, articleId, groups } = explanation;
  expect({
    title,
    hasRequiredText: Boolean(title && sentence && articleId),
    brokenTexts: listTexts(explanation).filter((text) => BROKEN_TEXT.test(text)),
    unbalancedGroups: groups.filter(
      ({ rows, total }) => sumRows(rows) !== parseDollars(total.value),
    ),
  }).toEqual({ title, hasRequiredText: true, brokenTexts: [], unbalancedGroups: [] });
}

test('every cell of the annual table has complete text and rows that sum to the cell', () => {
  assertForPlans(12, (inputs) => {
    for (const row of inputs.projection.years) {
      expectSoundExplanation(buildExplanation({ figure: 'year', year: row.year }, inputs));
      for (const [figure, getAmount] of Object.entries(YEAR_FIGURES)) {
        const explanation = buildExplanation({ figure, year: row.year }, inputs);
        const amount = convertAmount(getAmount(row), row, inputs.dollarMode);
        const cellText = amount === null ? 'Not estimated' : formatCurrency(amount);

        expectSoundExplanation(explanation);
        expect(explanation.figure).toBe(cellText);
        if (amount >= 0.5) expect(explanation.groups.at(-1).total.value).toBe(cellText);
      }
    }
  });
});

test('every key figure and column header has complete text and rows that sum to their total', () => {
  assertForPlans(60, (inputs) => {
    for (const figure of [...PLAN_FIGURES, ...COLUMN_NAMES]) {
      expectSoundExplanation(buildExplanation({ figure }, inputs));
    }
  });
});

test('the total of a key figure rounds to its compact form', () => {
  assertForPlans(30, (inputs) => {
    const explanations = COMPACT_FIGURES.map((figure) => buildExplanation({ figure }, inputs));

    for (const { figure, groups } of explanations.filter(({ groups }) => groups.length > 0)) {
      expect(formatCompactCurrency(parseDollars(groups[0].total.value))).toBe(figure);
    }
  });
});
