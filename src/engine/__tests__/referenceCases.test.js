import { calculateProjection } from '../projection';
import cases from './cases/projection-cases.json';

const TOLERANCE_DOLLARS = 2;

const checks = cases.flatMap(({ id, rule, plan, expected }) =>
  Object.entries(expected).flatMap(([year, amountsByPath]) =>
    Object.entries(amountsByPath).map(([path, amount]) => ({
      id,
      rule,
      plan,
      year: Number(year),
      path,
      amount,
    })),
  ),
);

test.each(checks)('$id: $rule ($path)', ({ plan, year, path, amount }) => {
  const row = calculateProjection(plan).years.find((candidate) => candidate.year === year);
  const actual = path.split('.').reduce((value, key) => value[key], row);

  expect(Math.abs(actual - amount)).toBeLessThanOrEqual(TOLERANCE_DOLLARS);
});
