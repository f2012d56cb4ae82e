import { ANN, createResult } from '../../scenarios/__tests__/createPlan';
import { compareWithNow } from '../compareWithNow';

const { plan, figures } = createResult({ balance: 1_000_000 });
const SNAPSHOT = { ...plan, figures };

function createComparison(options, dollarMode = 'today') {
  const now = createResult({ balance: 1_000_000, ...options });
  const result = compareWithNow(SNAPSHOT, now, dollarMode);
  return { ...result, rows: Object.fromEntries(result.figureRows.map((row) => [row.id, row])) };
}

it('subtracts then from now', () => {
  expect(createComparison({ balance: 1_200_000 }).rows.netWorthToday).toMatchObject({
    values: ['$1.00M', '$1.20M'],
    difference: '+$200K',
  });
});

it('lists the assumptions that changed', () => {
  expect(createComparison({ annualSpending: 60000 }).changedRows).toMatchObject([
    { label: 'Spending', values: ['$50,000/yr', '$60,000/yr'] },
  ]);
});

it('restates an earlier year’s dollars at the frozen inflation rate', () => {
  const { rows, notes } = createComparison({ startYear: 2031 });
  // $1,000,000 × 1.025^4
  expect(rows.netWorthToday.values[0]).toBe('$1.10M');
  expect(notes[0]).toContain('raised from 2027 dollars');
});

it('shows no difference at retirement for a plan that went as projected', () => {
  const { rows } = createComparison({
    startYear: 2031,
    balance: 1_000_000 * 1.05 ** 4,
    annualSpending: 50000 * 1.025 ** 4,
  });
  expect(rows.netWorthAtRetirement.difference).toBe('$0');
});

it('leaves future dollars as they were', () => {
  expect(createComparison({ startYear: 2031 }, 'future').rows.netWorthToday.values[0]).toBe(
    '$1.00M',
  );
});

it('does not subtract lifetime taxes that cover different years', () => {
  expect(createComparison({ startYear: 2028 }).rows.lifetimeTax.difference).toBeNull();
});

it('notes that a person has left the plan', () => {
  const { notes, rows } = createComparison({ people: [ANN] });
  expect(notes).toEqual([expect.stringContaining('different households')]);
  expect(rows.netWorthAt85).toMatchObject({ label: 'At age 85', caption: '2060 and 2058' });
});
