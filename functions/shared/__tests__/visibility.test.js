import { isVisibilityLowered } from '../visibility';

it.each([
  ['private', 'private', false],
  ['private', 'total', false],
  ['private', 'full', false],
  ['total', 'private', true],
  ['total', 'total', false],
  ['total', 'full', false],
  ['full', 'private', true],
  ['full', 'total', true],
  ['full', 'full', false],
])('isVisibilityLowered(%s, %s) is %s', (from, to, expected) => {
  expect(isVisibilityLowered(from, to)).toBe(expected);
});
