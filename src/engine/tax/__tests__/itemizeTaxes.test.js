import { itemizeTaxes } from '..';
import { createTaxArguments } from './taxFixtures';

function listStateSteps(household) {
  return itemizeTaxes(...createTaxArguments(household)).state;
}

test('the state steps show what was excluded for whom', () => {
  const people = [
    { age: 66, traditionalWithdrawal: 30000, socialSecurity: 24000 },
    { age: 61, pension: 12000 },
  ];

  const steps = listStateSteps({ stateCode: 'NY', people });

  expect(steps.map(({ code, personIndex, amount }) => [code, personIndex, amount])).toEqual([
    ['traditionalWithdrawal', 0, 30000],
    ['pension', 1, 12000],
    ['socialSecurity', 0, 24000],
    ['totalIncome', null, 66000],
    ['socialSecurityExclusion', 0, -24000],
    ['newYorkExclusion', 0, -20000],
    ['newYorkExclusion', 1, -12000],
    ['standardDeduction', null, -16050],
    ['unusedDeductions', null, 6050],
    ['taxableIncome', null, 0],
    ['stateTax', null, 0],
  ]);
});

test('an exclusion lost at a cliff is a line of 0 with the limit', () => {
  const steps = listStateSteps({ stateCode: 'NJ', people: [{ age: 70, pension: 150001 }] });

  expect(steps).toContainEqual(
    expect.objectContaining({ code: 'exclusionLost', amount: 0, params: { limit: 150000 } }),
  );
});

test('a state that is not estimated has no steps', () => {
  expect(listStateSteps({ stateCode: 'OR', people: [{ age: 70, pension: 50000 }] })).toBeNull();
});
