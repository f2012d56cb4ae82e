import { calculateSocialSecurity } from '../..';
import cases from './cases/socialSecurity.json';

describe.each(cases)('$id', ({ people, expected }) => {
  test.each(['ownMonthly', 'spousalMonthly', 'survivorMonthly'])('%s is within $1', (key) => {
    const [first, second] = calculateSocialSecurity({ people })[key];
    expect(Math.abs(first - expected[key][0])).toBeLessThanOrEqual(1);
    expect(Math.abs(second - expected[key][1])).toBeLessThanOrEqual(1);
  });

  test('the lifetime total is within 0.5%', () => {
    const total = calculateSocialSecurity({ people }).lifetimeHouseholdTotal;
    const expectedTotal = expected.lifetimeHouseholdTotal;
    expect(Math.abs(total - expectedTotal)).toBeLessThanOrEqual(expectedTotal * 0.005);
  });
});
