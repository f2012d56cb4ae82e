import { resolveFigure } from '../indexing';

const OPTIONS = { year: 2029, filingStatus: 'mfj', inflationPct: 100 };

test('an indexed figure is inflated from its own tax year', () => {
  expect(resolveFigure({ taxYear: 2026, isIndexed: true, value: [0, 10] }, OPTIONS)).toEqual([
    0, 80,
  ]);
});

test('an indexed figure is not deflated before its tax year', () => {
  expect(resolveFigure({ taxYear: 2030, isIndexed: true, value: 10 }, OPTIONS)).toBe(10);
});

test('a fixed figure keeps its nominal value', () => {
  expect(resolveFigure({ taxYear: 2026, isIndexed: false, value: 10 }, OPTIONS)).toBe(10);
});

test('a nested pair resolves by filing status', () => {
  const figure = { taxYear: 2027, isIndexed: false, value: { limit: { single: 1, mfj: 2 } } };

  expect(resolveFigure(figure, OPTIONS)).toEqual({ limit: 2 });
});

test('the latest change in force replaces the value and its indexing', () => {
  const changes = [
    { taxYear: 2028, isIndexed: true, value: 20 },
    { taxYear: 2030, isIndexed: false, value: 30 },
  ];

  expect(resolveFigure({ taxYear: 2027, isIndexed: false, value: 10, changes }, OPTIONS)).toBe(40);
});
