import * as fc from 'fast-check';

import {
  formatAge,
  formatAxisCurrency,
  formatCellAmount,
  formatCompactCurrency,
  formatCompactDifference,
  formatCurrency,
  formatDate,
  formatLongDate,
  formatPercent,
  formatTableCurrency,
} from '../format';

const SUFFIX_MULTIPLIERS = { K: 1e3, M: 1e6, B: 1e9 };

function parseDisplayedAmount(text) {
  const magnitude = Number(text.replace(/[^\d.]/g, '')) * (SUFFIX_MULTIPLIERS[text.at(-1)] ?? 1);
  return Math.round(text.startsWith('−') ? -magnitude : magnitude);
}

describe('whole dollars', () => {
  test.each([
    [0, '$0'],
    [-0.4, '$0'],
    [999.5, '$1,000'],
    [612400, '$612,400'],
    [100000000, '$100,000,000'],
    [-1200.5, '−$1,201'],
  ])('formatCurrency prints %p as %s', (amount, expected) => {
    expect(formatCurrency(amount)).toBe(expected);
  });

  test('formatTableCurrency prints an em dash for an amount that rounds to zero', () => {
    expect([0, 0.49, 0.5].map(formatTableCurrency)).toEqual(['—', '—', '$1']);
  });
});

describe('compact amounts', () => {
  test.each([
    [0, '$0', '$0', '0'],
    [950, '$950', '$950', '950'],
    [999.6, '$1K', '$1K', '1K'],
    [7520, '$7.5K', '$7.5K', '7.5K'],
    [836400, '$836K', '$836K', '836K'],
    [999500, '$1.00M', '$1M', '1M'],
    [1400000, '$1.40M', '$1.4M', '1.4M'],
    [2044900, '$2.04M', '$2.04M', '2M'],
    [9996000, '$10.0M', '$10M', '10M'],
    [12345678, '$12.3M', '$12.3M', '12M'],
    [999600000, '$1.00B', '$1B', '1B'],
    [-220000, '−$220K', '−$220K', '−220K'],
  ])('%p is %s as a figure, %s on an axis and %s in a cell', (amount, figure, axis, cell) => {
    expect(formatCompactCurrency(amount)).toBe(figure);
    expect(formatAxisCurrency(amount)).toBe(axis);
    expect(formatCellAmount(amount)).toBe(cell);
  });
});

describe('formatCompactDifference', () => {
  test.each([
    [2044900, 2255100, '−$220K'],
    [413400, 401600, '+$11K'],
    [836000, 1360000, '−$524K'],
    [2040000, 836000, '+$1.204M'],
    [836100, 836400, '$0'],
  ])('prints %p minus %p as %s', (amount, baseAmount, expected) => {
    expect(formatCompactDifference(amount, baseAmount)).toBe(expected);
  });

  test('equals the difference of the two displayed figures', () => {
    const amounts = fc.oneof(fc.nat(20000), fc.nat(3e6), fc.nat(2e9));
    const property = fc.property(amounts, amounts, (amount, baseAmount) => {
      const expected =
        parseDisplayedAmount(formatCompactCurrency(amount)) -
        parseDisplayedAmount(formatCompactCurrency(baseAmount));
      expect(parseDisplayedAmount(formatCompactDifference(amount, baseAmount))).toBe(expected);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('rates, ages and dates', () => {
  test.each([
    [5.5, '5.5%'],
    [70, '70%'],
    [0.1 + 0.2, '0.3%'],
    [-1.256, '−1.26%'],
  ])('formatPercent prints %p as %s', (percent, expected) => {
    expect(formatPercent(percent)).toBe(expected);
  });

  test('formatAge prints a half year as a fraction', () => {
    expect([62, 59.5].map(formatAge)).toEqual(['62', '59½']);
  });

  test('a date string prints its own calendar day', () => {
    expect(formatLongDate('1973-01-01')).toBe('January 1, 1973');
  });

  test('epoch milliseconds print the local calendar day', () => {
    expect(formatDate(new Date(2027, 0, 8, 23, 59).getTime())).toBe('Jan 8, 2027');
  });
});
