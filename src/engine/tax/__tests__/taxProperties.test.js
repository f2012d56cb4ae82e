import * as fc from 'fast-check';

import { calculateBracketRoom, calculateTaxes, isStateTaxEstimated, itemizeTaxes } from '..';
import { STATE_CODES } from '../../../../functions/shared/limits';
import taxSteps from '../../../i18n/en/taxSteps.json';
import { createTaxArguments } from './taxFixtures';

const RUN_OPTIONS = { seed: 20270110, numRuns: 150 };
const ESTIMATED_STATE_CODES = STATE_CODES.filter(isStateTaxEstimated);

/** Half of the amounts are 0, as on real returns. */
function createAmountArbitrary(max) {
  return fc.oneof(fc.constant(0), fc.integer({ min: 0, max }));
}

function createHouseholdArbitrary(stateCode) {
  return fc.constantFrom(6000, 20000, 60000, 300000, 100000000).chain((maxAmount) => {
    const amount = createAmountArbitrary(maxAmount);
    const person = fc.record({
      age: fc.integer({ min: 18, max: 100 }),
      wages: amount,
      pretaxContribution: createAmountArbitrary(10000),
      iraContribution: createAmountArbitrary(7500),
      hsaContribution: createAmountArbitrary(4500),
      traditionalWithdrawal: amount,
      rothConversion: amount,
      pension: amount,
      otherIncome: amount,
      socialSecurity: createAmountArbitrary(60000),
      penalizedWithdrawal: amount,
    });
    return fc.record({
      stateCode: fc.constant(stateCode),
      year: fc.oneof(fc.constant(2027), fc.integer({ min: 2027, max: 2100 })),
      inflationPct: fc.constantFrom(0, 2.5, 6),
      people: fc.array(person, { minLength: 1, maxLength: 2 }),
      longTermGains: amount,
      interest: amount,
    });
  });
}

function assertForHouseholds(stateCode, assertProperty) {
  const property = fc.property(createHouseholdArbitrary(stateCode), (household) => {
    assertProperty(...createTaxArguments(household));
  });
  fc.assert(property, RUN_OPTIONS);
}

function expectStepsToAddUp(steps, expectedTax) {
  const sumBySection = { income: 0, tax: 0 };
  for (const { section, kind, amount } of steps) {
    if (kind === 'line') sumBySection[section] += amount;
    else expect(amount).toBeCloseTo(sumBySection[section], 4);
  }
  expect(steps.at(-1)).toMatchObject({ section: 'tax', kind: 'total', amount: expectedTax });
}

function listTextProblems({ code, personIndex, params }) {
  const text = taxSteps.steps[code];
  if (!text?.label) return [`${code} has no label`];
  const values = { ...params, name: personIndex };
  return [...`${text.label} ${text.hint}`.matchAll(/{{(\w+)}}/g)]
    .filter(([, variableName]) => !Number.isFinite(values[variableName]))
    .map(([, variableName]) => `${code} has no value for ${variableName}`);
}

describe.each(ESTIMATED_STATE_CODES)('in %s', (stateCode) => {
  test('the steps add up to each subtotal and to the tax', () => {
    assertForHouseholds(stateCode, (rules, income) => {
      const { federalTax, stateTax } = calculateTaxes(rules, income);
      const { federal, state } = itemizeTaxes(rules, income);

      expectStepsToAddUp(federal, federalTax);
      expectStepsToAddUp(state, stateTax);
    });
  });

  test('both taxes are finite and not negative', () => {
    assertForHouseholds(stateCode, (rules, income) => {
      const { federalTax, stateTax } = calculateTaxes(rules, income);

      expect(Math.min(federalTax, stateTax)).toBeGreaterThanOrEqual(0);
      expect(federalTax + stateTax).toBeLessThan(Infinity);
    });
  });

  test('every step has a label and a value for each variable of its text', () => {
    assertForHouseholds(stateCode, (rules, income) => {
      const { federal, state } = itemizeTaxes(rules, income);

      expect([...federal, ...state].flatMap(listTextProblems)).toEqual([]);
    });
  });
});

test('exactly the 18 estimated states have a summary sentence', () => {
  expect(ESTIMATED_STATE_CODES).toHaveLength(18);
  expect(Object.keys(taxSteps.states).sort()).toEqual([...ESTIMATED_STATE_CODES].sort());
});

test('converting the bracket room reaches the top of the 12% bracket', () => {
  assertForHouseholds('TX', (rules, income) => {
    const bracketTop = rules.federal.bracketThresholds[2];
    const expected = Math.max(bracketTop, calculateTaxes(rules, income).ordinaryTaxableIncome);

    income.people[0].rothConversion += calculateBracketRoom(rules, income);

    expect(calculateTaxes(rules, income).ordinaryTaxableIncome).toBeCloseTo(expected, 2);
  });
});
