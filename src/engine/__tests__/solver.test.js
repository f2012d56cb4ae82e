import { solveWithdrawal } from '../projection/solver';

const MAX_EVALUATION_COUNT = 150;

function extrapolate(_, lower, next) {
  const slope = (lower.deficit - next.deficit) / (next.amount - lower.amount);
  return next.amount + next.deficit / slope;
}

function solve(getNeed, maximum = 1e9) {
  const evaluate = jest.fn((_, amount) => ({ amount, deficit: getNeed(amount) - amount }));
  const outcome = solveWithdrawal({ evaluate, extrapolate }, null, 0, maximum);
  return { ...outcome, evaluationCount: evaluate.mock.calls.length };
}

test('a linear need takes three evaluations', () => {
  expect(solve((amount) => 800 + 0.2 * amount)).toMatchObject({ amount: 1000, evaluationCount: 3 });
});

test('a root below a cliff is preferred to the root above it', () => {
  const getNeed = (amount) => 800 + 0.5 * Math.min(amount, 400) + (amount > 1001 ? 500 : 0);

  expect(solve(getNeed).amount).toBeCloseTo(1000);
});

test('a cliff just below the first root moves the answer past the cliff', () => {
  expect(solve((amount) => 800 + 0.2 * amount + (amount > 999 ? 400 : 0)).amount).toBeCloseTo(1500);
});

test('a need that drops at a threshold is met at that threshold', () => {
  expect(solve((amount) => (amount < 700 ? 1000 : 500)).amount).toBeCloseTo(700, 1);
});

test('a need that rises as fast as the amount ends in a bounded number of evaluations', () => {
  const outcome = solve((amount) => 1 + Math.min(amount, 50000));

  expect(outcome.amount).toBeCloseTo(50001, 1);
  expect(outcome.evaluationCount).toBeLessThan(MAX_EVALUATION_COUNT);
});

test('an unreachable need returns the maximum with its deficit', () => {
  expect(solve((amount) => 800 + 0.2 * amount, 900)).toMatchObject({ amount: 900, deficit: 80 });
});
