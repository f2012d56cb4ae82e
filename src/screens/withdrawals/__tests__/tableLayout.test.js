import { calculateProjection } from '../../../engine';
import {
  createAccount,
  createPlan,
  createRetiree,
  createWorker,
} from '../../../engine/__tests__/planBuilders';
import { createTableLayout } from '../table/tableLayout';

function createLayout(options) {
  const plan = createPlan(options);
  const projection = calculateProjection(plan);
  return createTableLayout({ plan, projection, dollarMode: 'today', fontScale: 1 });
}

const listColumnNames = (options) => createLayout(options).columns.map(({ name }) => name);

test('omits the optional columns that are $0 in every year', () => {
  const options = {
    people: [createRetiree('a', 62)],
    accounts: [createAccount('rothIra', 900000)],
  };

  expect(listColumnNames(options)).toEqual([
    'roth',
    'federalTax',
    'stateTax',
    'healthCost',
    'netWorth',
  ]);
});

test('adds the penalty and shortfall columns to a plan that has them', () => {
  const names = listColumnNames({
    people: [createRetiree('a', 52)],
    accounts: [createAccount('tradIra', 100000)],
    annualSpending: 40000,
  });

  expect(names).toEqual(expect.arrayContaining(['penalty', 'shortfall']));
});

test('puts a milestone directly above the row of its year', () => {
  const { rows, milestones, milestoneHeight } = createLayout({
    people: [createWorker('a', 60, { retireAge: 62 })],
    accounts: [createAccount('rothIra', 900000)],
  });

  const retirement = milestones.find(({ type }) => type === 'retirement');
  expect(rows.find(({ row }) => row.year === 2029).top).toBe(retirement.top + milestoneHeight);
});
