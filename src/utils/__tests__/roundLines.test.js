import { roundLines } from '../roundLines';

const createLines = (...amounts) => amounts.map((amount) => ({ amount }));

test('gives a missing dollar to the line with the largest remainder', () => {
  expect(roundLines(createLines(10.3, 20.45, 30.25), 61)).toEqual([10, 21, 30]);
});

test('takes an excess dollar from the line that was rounded up most', () => {
  expect(roundLines(createLines(10.55, 20.9, -5.3), 26.15)).toEqual([10, 21, -5]);
});

test('leaves a pinned line at its own rounding', () => {
  const lines = [{ amount: 10.49, isPinned: true }, { amount: 5.02 }];

  expect(roundLines(lines, 15.51)).toEqual([10, 6]);
});

test('does not conceal lines that fail to sum to the total', () => {
  expect(roundLines(createLines(10, 20), 100)).toEqual([11, 21]);
});
